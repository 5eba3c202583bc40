import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  uuid,
} from "drizzle-orm/pg-core";
import { maps } from "../maps/tables.js";

export const entityKind = pgEnum("entity_kind", [
  "item",
  "photo",
  "trackChunk",
]);

/**
 * Items, photo metadata and track chunks. One table gives them one ordered change feed.
 * Times are epoch milliseconds, as in `fieldUpdatedAt`. The author columns have no foreign key:
 * work outlives its author's account.
 */
export const entities = pgTable(
  "entities",
  {
    mapId: uuid()
      .notNull()
      .references(() => maps.id, { onDelete: "cascade" }),
    id: uuid().notNull(),
    kind: entityKind().notNull(),
    version: integer().notNull(),
    deleted: boolean().notNull(),
    sequence: bigint({ mode: "number" }).notNull(),
    authorId: uuid().notNull(),
    updatedById: uuid().notNull(),
    createdAt: bigint({ mode: "number" }).notNull(),
    updatedAt: bigint({ mode: "number" }).notNull(),
    fields: json().notNull(),
    fieldUpdatedAt: json().notNull(),

    // Derived from `fields`, so that queries need not parse it.
    sizeBytes: integer().notNull(),
    itemId: uuid(),
    firstPointAt: bigint({ mode: "number" }),
    lastPointAt: bigint({ mode: "number" }),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.mapId] }),
    index().on(table.mapId, table.sequence),
  ],
);

/** Every edit that was applied, with the version that it produced, so that a resend changes nothing. */
export const appliedEdits = pgTable(
  "applied_edits",
  {
    mapId: uuid()
      .notNull()
      .references(() => maps.id, { onDelete: "cascade" }),
    id: uuid().notNull(),
    version: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.mapId] })],
);
