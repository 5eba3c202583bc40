import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { epochTimestamp } from "../database/columns.js";
import { users } from "../users/tables.js";

export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: epochTimestamp().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    expiresAt: epochTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The sessions of deleted accounts, with no link to the person, so that each phone can be told of the deletion. */
export const deletedAccountSessions = pgTable("deleted_account_sessions", {
  tokenHash: text().primaryKey(),
  expiresAt: epochTimestamp().notNull(),
});
