import { z } from "@hono/zod-openapi";

const MAX_TIMESTAMP = Date.UTC(3000, 0, 1);

export const idSchema = z.guid().toLowerCase();

/** Fractions are rounded, because iOS reports the time of a fix to below a millisecond. */
export const timestampSchema = z
  .number()
  .min(0)
  .max(MAX_TIMESTAMP)
  .overwrite(Math.round)
  .openapi({ description: "Epoch milliseconds" });

export const timestampParameterSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(MAX_TIMESTAMP);

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

export const errorSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      retryAfterMs: z.int().optional(),
    }),
  })
  .openapi("Error");

/** A trimmed, single-line name. PostgreSQL's `text` cannot hold NUL. */
export function createNameSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (name) => !/\p{Cc}/u.test(name),
      "must not contain control characters",
    );
}
