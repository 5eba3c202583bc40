import { z } from "@hono/zod-openapi";
import { defineRoute } from "../../http/route-definition.js";
import {
  boundsParameterSchema,
  intersectsBounds,
} from "../../layers/bounds.js";
import { feedStatusSchema } from "../feed-status.js";
import { listEnabledProviders } from "../providers.js";
import { queryHotspots } from "./hotspot-query.js";
import { hotspotSchema } from "./hotspot.js";

const HOUR_MS = 3_600_000;

/** `GET /feeds/hotspots`. */
export function registerHotspotRoutes(app, { layerConfig, readSnapshot }) {
  app.openapi(
    defineRoute({
      method: "get",
      path: "/feeds/hotspots",
      operationId: "listHotspots",
      summary: "List the satellite hotspots in an area, aggregated above 1000",
      security: [],
      query: z.object({
        bbox: boundsParameterSchema,
        region: z.enum(["australia", "world"]),
        hours: z.enum(["6", "12", "24", "72"]).transform(Number),
      }),
      response: z.object({
        hotspots: z.array(z.object(hotspotSchema.shape).openapi("Hotspot")),
        statuses: z.array(feedStatusSchema),
      }),
    }),
    async (c) => {
      const { bbox, region, hours } = c.req.valid("query");
      const provider = listEnabledProviders(layerConfig, "hotspots").find(
        (candidate) =>
          candidate.region === region &&
          intersectsBounds(candidate.bounds, bbox),
      );
      if (!provider) return c.json({ hotspots: [], statuses: [] });

      const { snapshot, status } = await readSnapshot(provider);
      if (!snapshot) return c.json({ hotspots: [], statuses: [status] });

      // The window ends at the last good fetch, so that an outage does not slowly empty the map.
      const sinceMs = status.fetchedAt - hours * HOUR_MS;
      return c.json({
        hotspots: await queryHotspots(snapshot, { bounds: bbox, sinceMs }),
        statuses: [status],
      });
    },
  );
}
