import { and, eq } from "drizzle-orm";
import { entities } from "../sync/tables.js";

/** The object store key of a photo's bytes. */
export function buildPhotoKey({ mapId, photoId }) {
  return `${mapId}/${photoId}`;
}

/** The keys of a map's photos. Deleted photos keep their file, because they can be restored. */
export async function listPhotoKeys(database, mapId) {
  const photos = await database
    .select({ mapId: entities.mapId, photoId: entities.id })
    .from(entities)
    .where(and(eq(entities.mapId, mapId), eq(entities.kind, "photo")));
  return photos.map(buildPhotoKey);
}

/** Deletes files whose rows are already gone. A failure is logged for the operator, not thrown. */
export async function deletePhotoFiles({ objectStore, logger }, keys) {
  for (const key of keys) {
    await objectStore
      .deleteObject(key)
      .catch((err) => logger.error({ err, key }, "photo file not deleted"));
  }
}
