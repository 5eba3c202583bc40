import { readExifTags, readPhotoMetadata } from "@flankline/core/photos";
import { createStore } from "zustand/vanilla";
import { buildImportedFields } from "./imported-fields.js";

/**
 * @typedef {object} Draft
 * @property {"camera" | "library"} origin
 * @property {{ lat: number, lon: number } | null} position
 * @property {"camera" | "exif" | "currentLocation" | "manual" | "hidden" | "none"} positionSource
 * @property {boolean} isApproximate
 * @property {number | null} headingDeg From true north.
 * @property {number} takenAt
 * @property {string} note
 * @property {string | null} itemId
 * @property {string} [mapId] Set once the photo is on a map.
 */

const MAX_EXACT_ACCURACY_M = 50;
const MAX_EXACT_FIX_AGE_MS = 10_000;

function isExactFix({ acc, t }, takenAt) {
  return acc <= MAX_EXACT_ACCURACY_M && takenAt - t <= MAX_EXACT_FIX_AGE_MS;
}

/**
 * Every new photo is first stored as a draft, so a plan limit, a missing position or a killed app
 * loses nothing. `store` holds the progress of the latest import.
 */
export function createPhotoDrafts({
  photoFiles,
  mapData,
  waitForFix,
  fileSystem,
  clock,
  idGenerator,
}) {
  const store = createStore(() => ({ remainingCount: 0, importErrors: [] }));

  /** Resolves with the new draft's id. `fix` and `headingDeg` are those of the moment of the shutter. */
  async function saveCapture({
    uri,
    fix,
    headingDeg,
    takenAt,
    note,
    itemId = null,
  }) {
    const photoId = idGenerator.createId();
    await photoFiles.saveDraft(photoId, uri, {
      origin: "camera",
      position: fix ? { lat: fix.lat, lon: fix.lon } : null,
      positionSource: fix ? "camera" : "none",
      isApproximate: fix !== null && !isExactFix(fix, takenAt),
      headingDeg,
      takenAt,
      note,
      itemId,
    });
    return photoId;
  }

  /** Both sources are needed: Android's picker omits the time zone, and iOS can re-encode the file without EXIF. */
  async function readMetadata({ uri, exif }) {
    const fileTags = readExifTags(await fileSystem.readBytes(uri));
    return readPhotoMetadata({ ...fileTags, ...exif });
  }

  function findHiddenDuplicate({ takenAt }) {
    return photoFiles
      .listFiles("draft")
      .find(
        ({ draft }) =>
          draft.positionSource === "hidden" && draft.takenAt === takenAt,
      );
  }

  async function importPhoto(
    asset,
    fixPromise,
    { itemId = null, replacesHidden },
  ) {
    const metadata = await readMetadata(asset);
    const fix = metadata.position ? null : await fixPromise;
    const fields = buildImportedFields(metadata, fix, clock.now());
    const hiddenDuplicate = replacesHidden && findHiddenDuplicate(fields);

    await photoFiles.saveDraft(idGenerator.createId(), asset.uri, {
      ...fields,
      origin: "library",
      note: "",
      itemId,
    });
    if (hiddenDuplicate) await photoFiles.deleteFile(hiddenDuplicate.photoId);
  }

  /**
   * Stores picked photos as drafts, one at a time to bound memory. One bad file does not stop the rest.
   *
   * @param {{ itemId?: string, replacesHidden?: boolean }} [options] With `replacesHidden`, a photo
   *   replaces the draft taken at the same time whose position was hidden.
   */
  async function importPhotos(assets, options = {}) {
    store.setState(({ remainingCount }) => ({
      remainingCount: remainingCount + assets.length,
      importErrors: [],
    }));

    const fixPromise = waitForFix();
    for (const asset of assets) {
      try {
        await importPhoto(asset, fixPromise, options);
      } catch (error) {
        store.setState(({ importErrors }) => ({
          importErrors: [...importErrors, error],
        }));
      }
      store.setState(({ remainingCount }) => ({
        remainingCount: remainingCount - 1,
      }));
    }
  }

  function placeDraft(photoId, position) {
    return photoFiles.updateFile(photoId, "draft", {
      position,
      positionSource: "manual",
      isApproximate: false,
    });
  }

  /** Turns a placed draft into a photo of a map, with `changes`. If the map refuses it, it stays a draft. */
  async function addDraftToMap(photoId, mapId, changes) {
    const draft = { ...photoFiles.getFile(photoId).draft, ...changes, mapId };
    await mapData.createPhoto(mapId, {
      ...draft,
      ...draft.position,
      id: photoId,
    });
    await photoFiles.updateFile(photoId, "saved", draft);
  }

  return {
    store,
    saveCapture,
    importPhotos,
    placeDraft,
    addDraftToMap,
    discardDraft: photoFiles.deleteFile,
  };
}
