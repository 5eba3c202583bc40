import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

// Neither table has a foreign key, which would be checked once per row of a batch.
// Rows are written and deleted only under their map's row lock, and work outlives its author's account.

export const entityKind = pgEnum("entity_kind", [
  "item",
  "photo",
  "trackChunk",
]);

/** Items, photo metadata and track chunks. One table gives them one ordered change feed. */
export const entities = pgTable(
  "entities",
  {
    /** The entity as JSON, stored as text so that the change feed can send it without parsing it. */
    document: text().notNull(),

    // Copied or derived from the document, for queries.
    id: uuid().notNull(),
    mapId: uuid().notNull(),
    kind: entityKind().notNull(),
    deleted: boolean().notNull(),
    sequence: bigint({ mode: "number" }).notNull(),
    authorId: uuid().notNull(),
    updatedById: uuid().notNull(),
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
    id: uuid().notNull(),
    mapId: uuid().notNull(),
    version: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.mapId, table.id] })],
);

/** One row, with the identity that the database had when a server last connected. See database-restore.js. */
export const databaseIdentity = pgTable("database_identity", {
  id: integer().primaryKey(),
  identity: text().notNull(),
});
