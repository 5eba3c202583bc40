import { z } from "@hono/zod-openapi";
import { idSchema } from "../http/schemas.js";
import { roleSchema } from "../maps/schemas.js";
import { personSchema } from "../users/schemas.js";
import { memberSource } from "./tables.js";

const memberSchema = personSchema
  .extend({
    role: roleSchema.openapi({
      description: "The highest of the direct and team roles",
    }),
    directRole: roleSchema.nullable(),
    source: z.enum(memberSource.enumValues).nullable(),
    teamIds: z.array(idSchema),
  })
  .openapi("Member");

const teamGrantSchema = z
  .object({
    teamId: idSchema,
    name: z.string(),
    role: roleSchema,
    memberCount: z.int(),
    ownerName: z.string(),
  })
  .openapi("TeamGrant");

export const memberListSchema = z.object({
  members: z.array(memberSchema),
  teams: z.array(teamGrantSchema),
});
