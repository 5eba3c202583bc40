import { z } from "@hono/zod-openapi";
import { identifyUser } from "../auth/middleware.js";
import { ApiError } from "../http/api-error.js";
import { defineRoute } from "../http/route-definition.js";
import { MAX_TILE_ZOOM } from "../layers/layer-config.js";
import { detectImageType } from "./tile-image.js";
import { createTileLoader } from "./tile-source.js";

const tileIndexSchema = z.coerce.number().int().min(0);

function assertAgencyAccess(user) {
  if (!user)
    throw new ApiError(
      401,
      "unauthenticated",
      "A valid session or ticket is required",
    );
  if (!user.agencyAuthorised) {
    throw new ApiError(
      403,
      "agency_not_authorised",
      "The user is not authorised for agency layers",
    );
  }
}

/** `GET /tiles/{sourceId}/{z}/{x}/{y}`, for basemaps, overlays and agency layers. */
export function registerTileRoutes(app, dependencies) {
  const { layerConfig, logger } = dependencies;
  const sourcesById = new Map(
    layerConfig.tileSources.map((source) => [
      source.id,
      { ...source, loadTile: createTileLoader(source, layerConfig) },
    ]),
  );

  async function loadImage(source, tile) {
    try {
      const bytes = await source.loadTile(tile);
      return bytes && { bytes, type: await detectImageType(bytes) };
    } catch (err) {
      logger.warn({ err, sourceId: source.id }, "tile source failed");
      throw new ApiError(
        502,
        "tile_source_unavailable",
        `Tile source ${source.id} did not supply an image`,
      );
    }
  }

  app.openapi(
    defineRoute({
      method: "get",
      path: "/tiles/{sourceId}/{z}/{x}/{y}",
      operationId: "getTile",
      summary:
        "Get an XYZ tile. An agency layer needs an authorised user's session or ticket",
      security: [{}, { session: [] }],
      middleware: [
        identifyUser(dependencies, (c) => `tiles:${c.req.param("sourceId")}`),
      ],
      params: z.object({
        sourceId: z.string(),
        z: tileIndexSchema.max(MAX_TILE_ZOOM),
        x: tileIndexSchema,
        y: tileIndexSchema,
      }),
      query: z.object({ ticket: z.string().optional() }),
      responseType: "image/*",
      errors: [401, 403, 404, 502],
    }),
    async (c) => {
      const { sourceId, ...tile } = c.req.valid("param");
      const source = sourcesById.get(sourceId);
      if (!source)
        throw new ApiError(
          404,
          "tile_source_not_found",
          `No tile source has id ${sourceId}`,
        );
      if (Math.max(tile.x, tile.y) >= 2 ** tile.z) {
        throw new ApiError(
          400,
          "invalid_request",
          `x and y must be less than ${2 ** tile.z} at z ${tile.z}`,
        );
      }

      const isAgencyLayer = source.role === "agency";
      if (isAgencyLayer) assertAgencyAccess(c.get("user"));

      const image = await loadImage(source, tile);
      if (!image)
        throw new ApiError(
          404,
          "tile_not_found",
          `Tile source ${sourceId} does not cover this tile`,
        );

      return c.body(image.bytes, 200, {
        "Content-Type": image.type,
        "Cache-Control": isAgencyLayer ? "no-store" : "public, max-age=86400",
      });
    },
  );
}
