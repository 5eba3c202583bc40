/** Only maps that can hold an unsent photo are read. A photo copied from "Not sent" is found once its map is open. */
function listCandidateMaps({ photoFiles, mapData }) {
  const { maps, currentMapId } = mapData.store.getState();
  const unsentFiles = photoFiles.listFiles("saved", "pending");
  const mapIds = new Set([
    currentMapId,
    ...unsentFiles.map(({ draft }) => draft.mapId),
  ]);
  return maps.filter((map) => map.kind === "shared" && mapIds.has(map.id));
}

/** Lists the user's photos on shared maps that the server lacks, and records each file's state. */
export async function listPendingUploads({ photoFiles, mapData }) {
  const pendingPhotos = [];

  for (const { id: mapId } of listCandidateMaps({ photoFiles, mapData })) {
    for (const photo of await mapData.listPhotos(mapId)) {
      const file = photoFiles.getFile(photo.id);
      if (!file?.draft) continue;

      const state = photo.isUploaded ? "uploaded" : "pending";
      if (file.state !== state || file.draft.mapId !== mapId)
        await photoFiles.updateFile(photo.id, state, { mapId });
      if (!photo.isUploaded) pendingPhotos.push(photo);
    }
  }
  return pendingPhotos;
}
