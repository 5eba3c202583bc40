import { z } from "@hono/zod-openapi";
import { errorSchema, idSchema, timestampSchema } from "../http/schemas.js";
import { mapSchema } from "../maps/schemas.js";
import { PROTOCOL_LIMITS } from "../protocol-limits.js";
import {
  itemFieldsSchema,
  photoFieldsSchema,
  trackChunkFieldsSchema,
} from "./entity-kinds.js";
import { entityKind } from "./tables.js";

const MAX_PAGE_LENGTH = 2000;

const fieldTimesSchema = z.record(z.string(), timestampSchema);

const replacedVersionSchema = z
  .object({
    version: z.int().openapi({
      description: "The entity's last version that had these values",
    }),
    authorId: idSchema,
    replacedById: idSchema,
    payload: z.record(z.string(), z.unknown()),
  })
  .openapi("ReplacedVersion");

const entityMetadataShape = {
  id: idSchema,
  mapId: idSchema,
  version: z.int(),
  deleted: z.boolean(),
  sequence: z.int(),
  authorId: idSchema,
  authorName: z.string().nullable(),
  updatedById: idSchema,
  updatedByName: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  fieldUpdatedAt: fieldTimesSchema,
  fieldUpdatedById: z.record(z.string(), idSchema).optional(),
  replacedVersions: z.array(replacedVersionSchema).optional(),
};

const itemSchema = itemFieldsSchema
  .extend({ entity: z.literal("item"), ...entityMetadataShape })
  .openapi("Item");

export const photoSchema = photoFieldsSchema
  .extend({
    entity: z.literal("photo"),
    isUploaded: z.boolean(),
    ...entityMetadataShape,
  })
  .openapi("Photo");

const trackChunkSchema = trackChunkFieldsSchema
  .extend({ entity: z.literal("trackChunk"), ...entityMetadataShape })
  .openapi("TrackChunk");

const entitySchema = z
  .discriminatedUnion("entity", [itemSchema, photoSchema, trackChunkSchema])
  .openapi("Entity");

export const editSchema = z
  .object({
    id: idSchema,
    entity: z.enum(entityKind.enumValues),
    entityId: idSchema,
    op: z.enum(["create", "update", "delete", "restore"]),
    baseVersion: z.int().nonnegative(),
    payload: z.unknown().optional().openapi({
      description: "The changed fields of the Item, Photo or TrackChunk",
    }),
    updatedAt: timestampSchema,
    fieldUpdatedAt: fieldTimesSchema.nullish().openapi({
      description: "Overrides updatedAt for the fields that it names",
    }),
    replacedFields: z.array(z.string()).optional().openapi({
      description:
        "The fields of an update that replace a concurrent change. The entity keeps their values in replacedVersions",
    }),
  })
  .openapi("Edit");

// Edits are validated one by one, so that an invalid one is rejected without the rest of its batch.
export const editBatchSchema = z.object({
  edits: z
    .array(
      z.unknown().openapi({
        type: "object",
        allOf: [{ $ref: "#/components/schemas/Edit" }],
      }),
    )
    .max(PROTOCOL_LIMITS.editsPerBatch),
  omitAppliedEntities: z.boolean().default(false),
});

const editResultSchema = z
  .discriminatedUnion("status", [
    z.object({
      editId: z.string(),
      status: z.literal("applied"),
      version: z.int(),
      isDuplicate: z.boolean(),
      entity: entitySchema.optional(),
    }),
    z.object({
      editId: z.string(),
      status: z.literal("conflict"),
      entity: entitySchema,
    }),
    z.object({
      editId: z.string(),
      status: z.literal("rejected"),
      code: z.string(),
      message: z.string(),
    }),
  ])
  .openapi("EditResult");

export const editResultsSchema = z
  .object({
    results: z.array(editResultSchema),
    sequence: z.int(),
    serverTime: timestampSchema,
    error: errorSchema.shape.error.optional(),
  })
  .openapi("EditResults");

export const changesQuerySchema = z.object({
  since: z.coerce.number().int().nonnegative().default(0),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_LENGTH)
    .default(MAX_PAGE_LENGTH),
});

export const changesPageSchema = z
  .object({
    changes: z.array(entitySchema),
    cursor: z.int(),
    hasMore: z.boolean(),
    map: mapSchema,
    serverTime: timestampSchema,
  })
  .openapi("ChangesPage");
