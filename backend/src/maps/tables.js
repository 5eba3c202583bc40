import {
  bigint,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { epochTimestamp } from "../database/columns.js";
import { users } from "../users/tables.js";

export const symbolSet = pgEnum("symbol_set", ["AAHS", "NWCG", "agency"]);

export const maps = pgTable(
  "maps",
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    /** The Owner whose plan sets the map's limits. */
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    symbolSet: symbolSet().notNull(),
    /** The sync cursor. It is only incremented under this row's lock. */
    sequence: bigint({ mode: "number" }).notNull().default(0),
    /** Exclusive `[start, end]` ranges of sequence numbers that were lost in a database restore. */
    lostSequenceRanges: jsonb().notNull().default([]),
    itemCount: integer().notNull().default(0),
    inviteCode: text().notNull().unique("maps_invite_code_unique"),
    inviteExpiresAt: epochTimestamp().notNull(),
    createdAt: epochTimestamp().notNull(),
    updatedAt: epochTimestamp().notNull(),
    archivedAt: epochTimestamp(),
  },
  (table) => [index().on(table.ownerId)],
);
