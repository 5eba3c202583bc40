import { boolean, customType, index, pgTable, text } from "drizzle-orm/pg-core";
import { epochTimestamp } from "../../database/columns.js";

const bytea = customType({ dataType: () => "bytea" });

/** The last good value of each feed, forecast and camera image. */
export const feedCache = pgTable(
  "feed_cache",
  {
    key: text().primaryKey(),
    payload: bytea(),
    fetchedAt: epochTimestamp(),
    expiresAt: epochTimestamp().notNull(),
    isFailing: boolean().notNull().default(false),
    leaseExpiresAt: epochTimestamp(),
  },
  (table) => [index().on(table.expiresAt)],
);
