/**
 * Removes the files of photos that are on no map any more. It runs at launch, so Undo still finds
 * them. A photo that the server never received exists nowhere else, so it becomes a draft again.
 */
export async function removeUnusedFiles({ photoFiles, mapData }) {
  const files = Object.values(photoFiles.store.getState().filesById);
  if (files.length === 0) return;

  const retainedIds = await mapData.listRetainedPhotoIds();
  for (const { photoId, state } of files) {
    if (retainedIds.has(photoId)) {
      // The app was killed between adding this draft to a map and recording that.
      if (state === "draft") await photoFiles.updateFile(photoId, "saved");
    } else if (state === "pending") {
      await photoFiles.updateFile(photoId, "draft", { itemId: null });
    } else if (state !== "draft") {
      await photoFiles.deleteFile(photoId);
    }
  }
}
