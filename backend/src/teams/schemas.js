import { z } from "@hono/zod-openapi";
import { createNameSchema, idSchema } from "../http/schemas.js";
import { roleSchema } from "../maps/schemas.js";
import { personSchema } from "../users/schemas.js";

const MAX_TEAM_NAME_LENGTH = 120;

export const teamParamsSchema = z.object({ teamId: idSchema });

export const teamSettingsSchema = z.object({
  name: createNameSchema(MAX_TEAM_NAME_LENGTH).min(1),
});

export const teamSchema = teamSettingsSchema
  .extend({ id: idSchema, ownerId: idSchema, memberCount: z.int() })
  .openapi("Team");

export const teamDetailSchema = teamSchema
  .extend({
    members: z.array(personSchema),
    candidates: z.array(personSchema).openapi({
      description: "The people on the team's active maps who are not in it",
    }),
    maps: z.array(
      z.object({
        mapId: idSchema,
        name: z.string(),
        role: roleSchema,
        itemCount: z.int(),
      }),
    ),
  })
  .openapi("TeamDetail");
