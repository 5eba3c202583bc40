import {
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { epochTimestamp } from "../database/columns.js";
import { users } from "../users/tables.js";

export const appStore = pgEnum("app_store", ["apple", "google"]);

export const purchases = pgTable(
  "purchases",
  {
    store: appStore().notNull(),
    /** Apple's original transaction id, or Google's purchase token. */
    purchaseId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    expiresAt: epochTimestamp().notNull(),
    /** When the store stated this status. An older receipt cannot overwrite it. */
    statusAt: epochTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index().on(table.userId),
  ],
);
