/**
 * Removes the files of photos that are on no map any more. It runs at launch, so Undo still finds
 * them. A photo that the server never received exists nowhere else, so it becomes a draft again.
 */
export async function removeUnusedFiles({ photoFiles, mapData }) {
  const files = photoFiles.listFiles(
    "saved",
    "pending",
    "uploaded",
    "downloaded",
  );
  if (files.length === 0) return;

  const retainedIds = await mapData.listRetainedPhotoIds();
  for (const { photoId, state } of files.filter(
    (file) => !retainedIds.has(file.photoId),
  )) {
    if (state === "pending")
      await photoFiles.updateFile(photoId, "draft", { itemId: null });
    else await photoFiles.deleteFile(photoId);
  }
}
