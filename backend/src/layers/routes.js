import { z } from "@hono/zod-openapi";
import { compress } from "hono/compress";
import { identifyUser } from "../auth/middleware.js";
import { PROVIDERS } from "../feeds/providers.js";
import { registerFeedRoutes } from "../feeds/routes.js";
import { defineRoute } from "../http/route-definition.js";
import { registerTileRoutes } from "../tiles/routes.js";
import { boundsSchema } from "./bounds.js";
import { publicTileSourceSchema, readLayerConfig } from "./layer-config.js";

const providerSchema = z.object({
  id: z.string(),
  kind: z.enum(["incidents", "hotspots", "weather", "cameras"]),
  region: z.enum(["australia", "world"]).optional(),
  name: z.string(),
  attribution: z.string(),
  attributionUrl: z.string().optional(),
  bounds: boundsSchema,
  lockReason: z.enum(["permission", "credentials", "disabled"]).nullable(),
});

const catalogueSchema = z
  .object({
    providers: z.array(providerSchema),
    tileSources: z.array(publicTileSourceSchema),
  })
  .openapi("LayerCatalogue");

/** Parsing strips every field that is not public, such as addresses and credentials. */
function buildCatalogue(layerConfig) {
  const providers = PROVIDERS.map((provider) => ({
    ...provider,
    lockReason: layerConfig.providers[provider.id]?.enabled
      ? null
      : (provider.requirement ?? "disabled"),
  }));
  return catalogueSchema.parse({
    providers,
    tileSources: layerConfig.tileSources,
  });
}

/** The layer catalogue, and the tiles and feeds that it lists. */
export function registerLayerRoutes(app, dependencies) {
  const layerConfig = readLayerConfig(dependencies.config);
  const { providers, tileSources } = buildCatalogue(layerConfig);
  const publicSources = tileSources.filter(({ role }) => role !== "agency");

  app.openapi(
    defineRoute({
      method: "get",
      path: "/layers",
      operationId: "getLayerCatalogue",
      summary:
        "List providers and tile sources, with agency layers for an authorised user",
      security: [{}, { session: [] }],
      middleware: [compress(), identifyUser(dependencies)],
      response: catalogueSchema,
    }),
    (c) => {
      const isAuthorised = c.get("user")?.agencyAuthorised;
      c.header("Cache-Control", "no-store");
      return c.json({
        providers,
        tileSources: isAuthorised ? tileSources : publicSources,
      });
    },
  );

  registerTileRoutes(app, { ...dependencies, layerConfig });
  registerFeedRoutes(app, { ...dependencies, layerConfig });
}
