import { z } from "@hono/zod-openapi";
import { getPlan, getPlanLimits } from "../authority/index.js";
import {
  createNameSchema,
  idSchema,
  timestampSchema,
} from "../http/schemas.js";
import { vehicleType } from "./tables.js";

export const MAX_DISPLAY_NAME_LENGTH = 60;
const MAX_CALLSIGN_LENGTH = 24;

export const profileSchema = z.object({
  displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH).min(1),
  callsign: createNameSchema(MAX_CALLSIGN_LENGTH).nullable(),
  vehicleType: z.enum(vehicleType.enumValues),
});

/** What members of a map or team see of each other. It has no email address. */
export const personSchema = profileSchema
  .extend({ userId: idSchema })
  .openapi("Person");

export const userSchema = profileSchema
  .extend({
    id: idSchema,
    email: z.email(),
    plan: z.enum(["free", "pro"]),
    planExpiresAt: timestampSchema.nullable(),
    agencyAuthorised: z.boolean(),
    limits: z.object({
      maps: z.int(),
      activeSharedMaps: z.int(),
      itemsPerMap: z.int(),
      photosPerItem: z.int(),
      trackHistoryDays: z.int().nullable(),
    }),
  })
  .openapi("User");

/** Converts a row of `users` to `userSchema`. */
export function serializeUser(user, now) {
  const plan = getPlan(user, now);
  const isSubscribed = plan === "pro" && !user.hasProGrant;

  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    callsign: user.callsign,
    vehicleType: user.vehicleType,
    plan,
    planExpiresAt: isSubscribed ? user.subscriptionExpiresAt : null,
    agencyAuthorised: user.agencyAuthorised,
    limits: getPlanLimits(user, now),
  };
}
