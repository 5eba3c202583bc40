import { z } from "@hono/zod-openapi";
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampParameterSchema,
  timestampSchema,
} from "../http/schemas.js";
import { PROTOCOL_LIMITS } from "../protocol-limits.js";
import { personSchema } from "../users/schemas.js";

/** iOS reports an unknown course, speed or accuracy as a negative number. */
const measurementSchema = z
  .number()
  .nullish()
  .overwrite((value) => (value >= 0 ? value : null));

export const fixSchema = z
  .object({
    lat: latitudeSchema,
    lon: longitudeSchema,
    at: timestampSchema,
    headingDeg: measurementSchema,
    speed: measurementSchema.openapi({ description: "Metres per second" }),
    accuracyM: measurementSchema,
  })
  .openapi("Fix");

export const fixBatchSchema = z.object({
  fixes: z.array(fixSchema).min(1).max(PROTOCOL_LIMITS.positionsPerRequest),
});

export const livePositionSchema = z
  .object({
    ...personSchema.shape,
    ...fixSchema.shape,
    mapId: idSchema,
    isSharing: z.boolean(),
  })
  .openapi("LivePosition");

export const historyQuerySchema = z
  .object({
    from: timestampParameterSchema,
    to: timestampParameterSchema,
    userId: idSchema.optional(),
  })
  .refine(({ from, to }) => from <= to, "from must not be after to");

const historyPointSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  t: timestampSchema,
});

export const historySchema = z
  .object({
    tracks: z.array(
      personSchema.extend({ points: z.array(historyPointSchema) }),
    ),
    intervalMs: z.int().openapi({
      description: "Each track has at most one point per interval",
    }),
  })
  .openapi("History");
