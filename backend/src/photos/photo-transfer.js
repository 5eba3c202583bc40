import {
  assertPermitted,
  authorizeMapAction,
  lockMapAccess,
} from "../authority/index.js";
import { runTransaction } from "../database/database.js";
import { ApiError } from "../http/api-error.js";
import { PROTOCOL_LIMITS } from "../protocol-limits.js";
import { findEntity } from "../sync/queries.js";
import { writeEntities } from "../sync/write-entities.js";
import { detectImageType } from "./image-type.js";
import { buildPhotoKey } from "./photo-files.js";

async function loadPhoto(database, { mapId, photoId }) {
  const photo = await findEntity(database, mapId, photoId);
  if (photo?.entity !== "photo")
    throw new ApiError(
      404,
      "photo_not_found",
      `Map ${mapId} has no photo ${photoId}`,
    );
  return photo;
}

function assertAcceptableImage(bytes) {
  const { photoBytes } = PROTOCOL_LIMITS;
  if (bytes.length > photoBytes) {
    throw new ApiError(
      413,
      "body_too_large",
      `file must be at most ${photoBytes} bytes, got ${bytes.length}`,
    );
  }
  if (!detectImageType(bytes))
    throw new ApiError(
      415,
      "unsupported_image",
      "file must be a JPEG, PNG or WebP image",
    );
}

/** Advances the photo's sequence but not its version, so that no queued edit of it becomes stale. */
function markPhotoUploaded(database, request) {
  return runTransaction(database, async (transaction) => {
    const { map } = await lockMapAccess(transaction, request);
    const photo = await loadPhoto(transaction, request);

    const sequence = map.sequence + 1;
    const uploadedPhoto = {
      ...photo,
      sequence,
      isUploaded: true,
    };
    await writeEntities(transaction, {
      map: { ...map, sequence },
      entities: [uploadedPhoto],
    });
    return uploadedPhoto;
  });
}

/**
 * Stores the bytes of a photo whose metadata has synced. The first upload is final,
 * and a resend succeeds even if the map was archived in between.
 *
 * @param {object} dependencies
 * @param {{ mapId: string, photoId: string, userId: string }} request
 * @param {Buffer} bytes
 */
export async function uploadPhoto({ database, objectStore }, request, bytes) {
  const access = await authorizeMapAction(database, {
    ...request,
    action: "read",
  });
  const photo = await loadPhoto(database, request);
  if (photo.isUploaded) return photo;

  assertPermitted(access, "edit");
  assertAcceptableImage(bytes);
  await objectStore.putObject(buildPhotoKey(request), bytes);
  return markPhotoUploaded(database, request);
}

/** Returns a photo's bytes to a member of its map. */
export async function downloadPhoto({ database, objectStore }, request) {
  await authorizeMapAction(database, { ...request, action: "read" });
  const photo = await loadPhoto(database, request);

  const isAvailable = photo.isUploaded && !photo.deleted;
  const bytes =
    isAvailable && (await objectStore.getObject(buildPhotoKey(request)));
  if (!bytes)
    throw new ApiError(
      404,
      "photo_not_found",
      `Photo ${request.photoId} has no file`,
    );
  return bytes;
}
