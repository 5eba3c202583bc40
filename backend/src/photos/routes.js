import { z } from "@hono/zod-openapi";
import { requireSession } from "../auth/middleware.js";
import { defineRoute } from "../http/route-definition.js";
import { idSchema } from "../http/schemas.js";
import { PROTOCOL_LIMITS } from "../protocol-limits.js";
import { addPersonNames } from "../sync/queries.js";
import { photoSchema } from "../sync/schemas.js";

import { detectImageType } from "./image-type.js";
import { downloadPhoto, uploadPhoto } from "./photo-transfer.js";

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const photoIdsSchema = z.object({ mapId: idSchema, photoId: idSchema });

const fileSchema = z
  .instanceof(File)
  .openapi({ type: "string", format: "binary" });

/** Photo bytes. Photo metadata syncs as edits. */
export function registerPhotoRoutes(app, dependencies) {
  app.openapi(
    defineRoute({
      method: "post",
      path: "/photos",
      operationId: "uploadPhoto",
      summary: "Upload a photo's bytes; idempotent by photoId",
      middleware: requireSession(dependencies),
      body: photoIdsSchema.extend({ file: fileSchema }),
      bodyType: "multipart/form-data",
      maxBodyBytes: PROTOCOL_LIMITS.photoBytes + MULTIPART_OVERHEAD_BYTES,
      response: photoSchema,
      errors: [403, 404, 413, 415],
    }),
    async (c) => {
      const { mapId, photoId, file } = c.req.valid("form");
      const bytes = Buffer.from(await file.arrayBuffer());

      const photo = await uploadPhoto(
        dependencies,
        { mapId, photoId, userId: c.get("user").id },
        bytes,
      );
      const [namedPhoto] = await addPersonNames(dependencies.database, [photo]);
      return c.json(namedPhoto);
    },
  );

  app.openapi(
    defineRoute({
      method: "get",
      path: "/maps/{mapId}/photos/{photoId}",
      operationId: "downloadPhoto",
      summary: "Get a photo's bytes, with a session or a ticket",
      middleware: requireSession(
        dependencies,
        (c) => `photos:${c.req.param("mapId")}`,
      ),
      params: photoIdsSchema,
      query: z.object({ ticket: z.string().optional() }),
      responseType: "image/*",
      errors: [403, 404],
    }),
    async (c) => {
      const bytes = await downloadPhoto(dependencies, {
        ...c.req.valid("param"),
        userId: c.get("user").id,
      });

      return c.body(bytes, 200, {
        "Content-Type": detectImageType(bytes),
        "Cache-Control": "private, max-age=3600",
        "X-Content-Type-Options": "nosniff",
        Vary: "Authorization",
      });
    },
  );
}
