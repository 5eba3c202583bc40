import { sql } from "drizzle-orm";
import {
  index,
  pgEnum,
  pgTable,
  pgView,
  primaryKey,
  uuid,
} from "drizzle-orm/pg-core";
import { epochTimestamp } from "../database/columns.js";
import { maps } from "../maps/tables.js";
import { teams } from "../teams/tables.js";
import { users } from "../users/tables.js";

/** In ascending order, so that SQL's `max` gives the highest role. */
export const mapRole = pgEnum("map_role", ["viewer", "editor", "owner"]);

export const memberSource = pgEnum("member_source", [
  "creator",
  "invite",
  "added",
]);

export const userGrants = pgTable(
  "user_grants",
  {
    mapId: uuid()
      .notNull()
      .references(() => maps.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    role: mapRole().notNull(),
    source: memberSource().notNull(),
    createdAt: epochTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.mapId, table.userId] }),
    index().on(table.userId),
  ],
);

export const teamGrants = pgTable(
  "team_grants",
  {
    mapId: uuid()
      .notNull()
      .references(() => maps.id, { onDelete: "cascade" }),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: "cascade" }),
    role: mapRole().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.mapId, table.teamId] }),
    index().on(table.teamId),
  ],
);

/** One row per member of a map, with the highest of their direct and team grants. */
export const effectiveRoles = pgView("effective_roles", {
  mapId: uuid("map_id").notNull(),
  userId: uuid("user_id").notNull(),
  role: mapRole("role").notNull(),
}).as(sql`
  select map_id, user_id, max(role) as role
  from (
    select map_id, user_id, role from user_grants
    union all
    select map_id, user_id, role from team_grants join team_members using (team_id)
  ) as grants
  group by map_id, user_id
`);
