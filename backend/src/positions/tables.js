import {
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  uuid,
} from "drizzle-orm/pg-core";
import { epochTimestamp } from "../database/columns.js";
import { maps } from "../maps/tables.js";
import { users } from "../users/tables.js";

function createFixColumns() {
  return {
    mapId: uuid()
      .notNull()
      .references(() => maps.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    at: epochTimestamp().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
  };
}

/** Each member's newest fix on each map. */
export const livePositions = pgTable(
  "live_positions",
  {
    ...createFixColumns(),
    headingDeg: doublePrecision(),
    speed: doublePrecision(),
    accuracyM: doublePrecision(),
    /** When sharing last ended. A time, so that a delayed older fix does not restart it. */
    stoppedAt: epochTimestamp(),
  },
  (table) => [
    primaryKey({ columns: [table.mapId, table.userId] }),
    index().on(table.userId),
  ],
);

/** Queried only in raw SQL. The export is for drizzle-kit, which generates the migrations. */
export const positionHistory = pgTable(
  "position_history",
  createFixColumns(),
  (table) => [
    primaryKey({ columns: [table.mapId, table.at, table.userId] }),
    index().on(table.userId),
  ],
);
