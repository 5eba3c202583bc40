import { z } from "@hono/zod-openapi";
import { ApiError } from "../../http/api-error.js";
import { defineRoute } from "../../http/route-definition.js";
import {
  boundsParameterSchema,
  containsPosition,
  intersectsBounds,
} from "../../layers/bounds.js";
import { buildFeedStatus, feedStatusSchema } from "../feed-status.js";
import { listEnabledProviders } from "../providers.js";
import { createCameraImageReader } from "./camera-image.js";
import { cameraSchema } from "./camera.js";

const cameraParamsSchema = z.object({ cameraId: z.string().max(200) });

const qualifyCameraId = (provider, camera) => `${provider.id}:${camera.id}`;

function listCamerasInBounds({ provider, snapshot }, bounds) {
  return (snapshot ?? [])
    .filter(({ lat, lon }) => containsPosition(bounds, lat, lon))
    .map((camera) =>
      cameraSchema.parse({ ...camera, id: qualifyCameraId(provider, camera) }),
    );
}

/** The camera list, and each camera's image and its time. */
export function registerCameraRoutes(app, dependencies) {
  const { layerConfig, readSnapshot } = dependencies;
  const providers = listEnabledProviders(layerConfig, "cameras");
  const readCameraImage = createCameraImageReader(dependencies);

  async function findImage(cameraId) {
    const provider = providers.find(({ id }) => cameraId.startsWith(`${id}:`));
    const cameras = provider && (await readSnapshot(provider)).snapshot;
    const camera = cameras?.find(
      (candidate) => qualifyCameraId(provider, candidate) === cameraId,
    );
    if (!camera)
      throw new ApiError(
        404,
        "camera_not_found",
        `No camera has id ${cameraId}`,
      );

    const entry = await readCameraImage(provider, camera);
    return { image: entry.value, status: buildFeedStatus(provider, entry) };
  }

  app.openapi(
    defineRoute({
      method: "get",
      path: "/feeds/cameras",
      operationId: "listCameras",
      summary: "List the traffic cameras in an area",
      security: [],
      query: z.object({ bbox: boundsParameterSchema }),
      response: z.object({
        cameras: z.array(z.object(cameraSchema.shape).openapi("TrafficCamera")),
        statuses: z.array(feedStatusSchema),
      }),
    }),
    async (c) => {
      const { bbox } = c.req.valid("query");
      const feeds = await Promise.all(
        providers
          .filter(({ bounds }) => intersectsBounds(bounds, bbox))
          .map(readSnapshot),
      );
      return c.json({
        cameras: feeds.flatMap((feed) => listCamerasInBounds(feed, bbox)),
        statuses: feeds.map(({ status }) => status),
      });
    },
  );

  app.openapi(
    defineRoute({
      method: "get",
      path: "/feeds/cameras/{cameraId}",
      operationId: "getCameraStatus",
      summary: "Get the time of a camera's latest image",
      security: [],
      params: cameraParamsSchema,
      response: z.object({
        takenAt: z
          .number()
          .nullable()
          .describe("Null if the provider does not state it"),
        status: feedStatusSchema,
      }),
      errors: [404],
    }),
    async (c) => {
      const { image, status } = await findImage(c.req.valid("param").cameraId);
      return c.json({ takenAt: image?.takenAt ?? null, status });
    },
  );

  app.openapi(
    defineRoute({
      method: "get",
      path: "/feeds/cameras/{cameraId}/image",
      operationId: "getCameraImage",
      summary: "Get a camera's latest image",
      security: [],
      params: cameraParamsSchema,
      responseType: "image/*",
      errors: [404, 502],
    }),
    async (c) => {
      const { cameraId } = c.req.valid("param");
      const { image } = await findImage(cameraId);
      if (!image)
        throw new ApiError(
          502,
          "camera_unavailable",
          `Camera ${cameraId} did not supply an image`,
        );

      return c.body(image.bytes, 200, {
        "Content-Type": image.type,
        "Cache-Control": "public, max-age=30",
      });
    },
  );
}
