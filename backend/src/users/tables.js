import { boolean, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { epochTimestamp } from "../database/columns.js";

export const vehicleType = pgEnum("vehicle_type", [
  "light_unit",
  "tanker",
  "command",
  "aircraft",
  "other",
]);

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  callsign: text(),
  vehicleType: vehicleType().notNull().default("other"),
  agencyAuthorised: boolean().notNull().default(false),
  /** Pro granted by the operator, which does not expire. */
  hasProGrant: boolean().notNull().default(false),
  /** The latest expiry of the user's store purchases. */
  subscriptionExpiresAt: epochTimestamp(),
  /** Null for a person who was added by email and has not signed in yet. */
  firstSignInAt: epochTimestamp(),
});
