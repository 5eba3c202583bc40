import { createStore } from "zustand/vanilla";

/**
 * @typedef {object} PhotoFile The files of one photo on this phone.
 * @property {string} photoId
 * @property {"draft" | "saved" | "pending" | "uploaded" | "downloaded"} state A `draft` is on no map
 *   yet, `saved` needs no upload so far, and `pending` does. Only `downloaded` has no original.
 * @property {string | null} originalExtension
 * @property {import("./create-photo-drafts.js").Draft | null} draft Kept so that a photo can be recovered.
 */

const DISPLAY_EDGE_PX = 2048;
const THUMBNAIL_EDGE_PX = 480;
const JPEG_FIRST_BYTE = 0xff;
const ROOT_DIRECTORY = "photos";

const getDirectory = (photoId) => `${ROOT_DIRECTORY}/${photoId}`;
const readExtension = (uri) =>
  uri.match(/\.(\w{3,4})$/)?.[1].toLowerCase() ?? "jpg";

/**
 * @param {Pick<PhotoFile, "photoId" | "originalExtension">} file
 * @param {"original" | "display" | "thumbnail"} size Without an original, the display copy stands in.
 */
export function getPhotoPath({ photoId, originalExtension }, size) {
  if (size === "original" && originalExtension)
    return `${getDirectory(photoId)}/original.${originalExtension}`;
  return `${getDirectory(photoId)}/${size === "thumbnail" ? "thumbnail" : "display"}.jpg`;
}

/** Keeps photo files on disk, with their index in SQLite and in `store`. A row is written after its files. */
export function createPhotoFiles({ database, fileSystem, imageManipulator }) {
  const store = createStore(() => ({ filesById: {} }));
  const getFile = (photoId) => store.getState().filesById[photoId];

  async function loadFiles() {
    const rows = await database.all(
      "SELECT photo_id AS photoId, state, original_extension AS originalExtension, draft FROM photo_files ORDER BY rowid",
    );
    const entries = rows.map((row) => [
      row.photoId,
      { ...row, draft: JSON.parse(row.draft) },
    ]);
    store.setState({ filesById: Object.fromEntries(entries) });
  }

  async function writeRow(file) {
    await database.run(
      `INSERT INTO photo_files (photo_id, state, original_extension, draft) VALUES (?, ?, ?, ?)
       ON CONFLICT (photo_id) DO UPDATE SET state = excluded.state, draft = excluded.draft`,
      [
        file.photoId,
        file.state,
        file.originalExtension,
        JSON.stringify(file.draft),
      ],
    );
    store.setState(({ filesById }) => ({
      filesById: { ...filesById, [file.photoId]: file },
    }));
  }

  async function writeResizedCopy(file, sourceSize, targetSize, maxEdgePx) {
    const sourceUri = fileSystem.getUri(getPhotoPath(file, sourceSize));
    const { bytes, width, height } = await imageManipulator.resizeImage(
      sourceUri,
      maxEdgePx,
    );
    await fileSystem.writeBytes(getPhotoPath(file, targetSize), bytes);
    return { width, height };
  }

  async function writeWithRollback(photoId, writeFiles) {
    try {
      await writeFiles();
    } catch (error) {
      await fileSystem.deletePath(getDirectory(photoId));
      throw error;
    }
  }

  /** Keeps the image at `sourceUri` untouched, with a smaller copy for display and upload. */
  function saveDraft(photoId, sourceUri, draft) {
    const file = {
      photoId,
      state: "draft",
      originalExtension: readExtension(sourceUri),
    };

    return writeWithRollback(photoId, async () => {
      await fileSystem.copyFile(sourceUri, getPhotoPath(file, "original"));
      const displaySize = await writeResizedCopy(
        file,
        "original",
        "display",
        DISPLAY_EDGE_PX,
      );
      await writeResizedCopy(file, "display", "thumbnail", THUMBNAIL_EDGE_PX);
      await writeRow({ ...file, draft: { ...draft, ...displaySize } });
    });
  }

  /** The server also accepts PNG and WebP, but a display copy is always a JPEG. */
  function saveDownload(photoId, bytes) {
    const file = {
      photoId,
      state: "downloaded",
      originalExtension: null,
      draft: null,
    };

    return writeWithRollback(photoId, async () => {
      await fileSystem.writeBytes(getPhotoPath(file, "display"), bytes);
      if (bytes[0] !== JPEG_FIRST_BYTE)
        await writeResizedCopy(file, "display", "display", DISPLAY_EDGE_PX);
      await writeResizedCopy(file, "display", "thumbnail", THUMBNAIL_EDGE_PX);
      await writeRow(file);
    });
  }

  async function deleteFile(photoId) {
    await database.run("DELETE FROM photo_files WHERE photo_id = ?", [photoId]);
    const { [photoId]: _deletedFile, ...filesById } =
      store.getState().filesById;
    store.setState({ filesById });
    await fileSystem.deletePath(getDirectory(photoId));
  }

  return {
    store,
    loadFiles,
    getFile,
    listFiles: (...states) =>
      Object.values(store.getState().filesById).filter(({ state }) =>
        states.includes(state),
      ),
    getSizeBytes: (photoId) => fileSystem.getSizeBytes(getDirectory(photoId)),
    saveDraft,
    saveDownload,
    deleteFile,

    /** Changes the state of one of the user's own photos, and any fields of its draft. */
    updateFile(photoId, state, draftChanges) {
      const file = getFile(photoId);
      return writeRow({
        ...file,
        state,
        draft: { ...file.draft, ...draftChanges },
      });
    },
  };
}
