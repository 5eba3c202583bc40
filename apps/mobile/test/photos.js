import { EMPTY_JPEG_BYTES } from "@flankline/dev/fakes/photo-services.js";
import { getMapData, startMapData } from "../src/features/map-data/index.js";
import {
  getPhotoDrafts,
  getPhotoFiles,
} from "../src/features/photos/instances.js";
import { getPositionTracker } from "../src/features/position/index.js";
import { createTestServices } from "./services.js";

export const FIX = { lat: -33.65, lon: 150.35, acc: 4 };

/** Starts a phone on its private map, with `fix` as its position unless that is null. */
export async function launchPhotos({ fix = FIX, ...options } = {}) {
  const services = await createTestServices(options);
  await startMapData(services);
  if (fix)
    await getPositionTracker(services).receiveFixes([
      { ...fix, t: Date.now() },
    ]);

  const mapData = getMapData(services);
  const mapId = mapData.getCurrentMap().id;
  const photoDrafts = getPhotoDrafts(services);
  const photoFiles = getPhotoFiles(services);

  async function captureDraft(fields) {
    const uri = await services.fileSystem.addExternalFile(
      "camera.jpg",
      EMPTY_JPEG_BYTES,
    );
    return photoDrafts.saveCapture({
      uri,
      fix: FIX,
      headingDeg: null,
      takenAt: 1000,
      note: "",
      ...fields,
    });
  }

  async function addPhoto(fields) {
    const photoId = await captureDraft(fields);
    await photoDrafts.addDraftToMap(photoId, mapId);
    return photoId;
  }

  async function importPhotos(photos, importOptions) {
    services.photoLibrary.queuePhotos(photos);
    await photoDrafts.importPhotos(
      await services.photoLibrary.pickPhotos(),
      importOptions,
    );
  }

  /** Resolves with the id of an item that has the free plan's five photos. */
  async function createFullItem() {
    const geometry = { type: "Point", coordinates: [150.35, -33.65] };
    const { id: itemId } = await mapData.createItem(mapId, {
      type: "point",
      name: "Dam",
      geometry,
    });
    for (let count = 0; count < 5; count++) await addPhoto({ itemId });
    return itemId;
  }

  return {
    services,
    mapData,
    mapId,
    photoDrafts,
    photoFiles,
    addPhoto,
    captureDraft,
    createFullItem,
    importPhotos,
    listDrafts: () => photoFiles.listFiles("draft").map(({ draft }) => draft),
    listPhotos: () => mapData.listPhotos(mapId),
  };
}
