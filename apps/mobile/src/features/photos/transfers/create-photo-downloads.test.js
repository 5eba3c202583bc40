import { createPhotoDownloads } from "./create-photo-downloads.js";

/** Downloads the photos with `photoIds`, and resolves with the ids that were saved. */
async function downloadPhotos(photoIds, onRequest) {
  const savedIds = [];
  const downloads = createPhotoDownloads({
    photoFiles: {
      getFile: (id) => savedIds.includes(id),
      saveDownload: (id) => savedIds.push(id),
    },
    mapData: {
      listPhotos: () => photoIds.map((id) => ({ id, isUploaded: true })),
    },
    apiClient: { downloadPhoto: (mapId, id) => onRequest(id) },
  });

  await downloads.downloadMapPhotos("map");
  return savedIds;
}

test("a photo that is added during a download is fetched too", async () => {
  const photoIds = ["first"];
  const addSecondPhoto = (id) => id === "first" && photoIds.push("second");

  expect(await downloadPhotos(photoIds, addSecondPhoto)).toEqual([
    "first",
    "second",
  ]);
});

test("a photo that the server lacks does not stop the others", async () => {
  const refuseFirstPhoto = (id) =>
    id === "first" && Promise.reject({ code: "photo_not_found" });

  expect(await downloadPhotos(["first", "second"], refuseFirstPhoto)).toEqual([
    "second",
  ]);
});
