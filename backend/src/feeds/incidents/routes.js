import { z } from "@hono/zod-openapi";
import { defineRoute } from "../../http/route-definition.js";
import {
  boundsParameterSchema,
  intersectsBounds,
} from "../../layers/bounds.js";
import { feedStatusSchema } from "../feed-status.js";
import { listEnabledProviders } from "../providers.js";
import { queryIncidents } from "./incident-snapshot.js";
import { incidentSchema } from "./incident.js";

/** Leaves out another feed's copy of an incident, unless the original's provider is failing. */
function mergeIncidents(feeds, bounds) {
  const workingProviderIds = feeds
    .filter(({ snapshot, status }) => snapshot && !status.isFailing)
    .map(({ provider }) => provider.id);

  return feeds.flatMap(({ provider, snapshot }) =>
    queryIncidents(snapshot ?? [], bounds)
      .filter(
        (incident) => !workingProviderIds.includes(incident.originProviderId),
      )
      .map((incident) => ({
        ...incident,
        id: `${provider.id}:${incident.id}`,
        providerId: provider.id,
      })),
  );
}

/** `GET /feeds/incidents`. */
export function registerIncidentRoutes(app, { layerConfig, readSnapshot }) {
  app.openapi(
    defineRoute({
      method: "get",
      path: "/feeds/incidents",
      operationId: "listIncidents",
      summary: "List the fires and fire warnings in an area",
      security: [],
      query: z.object({ bbox: boundsParameterSchema }),
      response: z.object({
        incidents: z.array(
          z
            .object({ ...incidentSchema.shape, providerId: z.string() })
            .openapi("Incident"),
        ),
        statuses: z.array(feedStatusSchema),
      }),
    }),
    async (c) => {
      const { bbox } = c.req.valid("query");
      const providers = listEnabledProviders(layerConfig, "incidents").filter(
        (provider) => intersectsBounds(provider.bounds, bbox),
      );
      const feeds = await Promise.all(providers.map(readSnapshot));

      return c.json({
        incidents: mergeIncidents(feeds, bbox),
        statuses: feeds.map(({ status }) => status),
      });
    },
  );
}
