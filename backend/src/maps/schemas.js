import { z } from "@hono/zod-openapi";
import { getMapLimits } from "../authority/index.js";
import {
  createNameSchema,
  idSchema,
  timestampSchema,
} from "../http/schemas.js";
import { mapRole } from "../members/tables.js";
import { symbolSet } from "./tables.js";

const MAX_MAP_NAME_LENGTH = 120;

export const mapParamsSchema = z.object({ mapId: idSchema });

export const roleSchema = z.enum(mapRole.enumValues);

export const symbolSetSchema = z.enum(symbolSet.enumValues);

export const mapSettingsSchema = z.object({
  name: createNameSchema(MAX_MAP_NAME_LENGTH).min(1),
  symbolSet: symbolSetSchema,
});

export const mapSchema = mapSettingsSchema
  .extend({
    id: idSchema,
    kind: z.literal("shared"),
    state: z.enum(["active", "archived"]),
    ownerId: idSchema,
    role: roleSchema,
    limits: z.object({ itemsPerMap: z.int(), photosPerItem: z.int() }),
    sequence: z.int(),
    itemCount: z.int(),
    memberCount: z
      .int()
      .optional()
      .openapi({ description: "Absent from the changes feed" }),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    archivedAt: timestampSchema.nullable(),
  })
  .openapi("Map");

/** Converts a MapAccess to `mapSchema`. */
export function serializeMap({ map, owner, role, memberCount }, now) {
  return {
    id: map.id,
    name: map.name,
    kind: "shared",
    state: map.archivedAt === null ? "active" : "archived",
    ownerId: map.ownerId,
    symbolSet: map.symbolSet,
    role,
    limits: getMapLimits(owner, now),
    sequence: map.sequence,
    itemCount: map.itemCount,
    memberCount,
    createdAt: map.createdAt,
    updatedAt: map.updatedAt,
    archivedAt: map.archivedAt,
  };
}
