import { launchPhotos } from "../../../../test/photos.js";
import { createPhotoFiles } from "./create-photo-files.js";
import { removeUnusedFiles } from "./remove-unused-files.js";

const GPS_TAGS = {
  DateTimeOriginal: "2026:10:17 13:58:00",
  GPSLatitude: 33.7,
  GPSLatitudeRef: "S",
  GPSLongitude: 150.3,
  GPSLongitudeRef: "E",
};
const BLANKED_TAGS = {
  ...GPS_TAGS,
  GPSLatitude: 0,
  GPSLatitudeRef: "",
  GPSLongitude: 0,
  GPSLongitudeRef: "",
};

test("a photo without GPS is placed at the current fix, as approximate", async () => {
  const { importPhotos, listDrafts } = await launchPhotos();

  await importPhotos([{}]);

  expect(listDrafts()).toMatchObject([
    { position: { lat: -33.65, lon: 150.35 }, isApproximate: true },
  ]);
});

test("a photo whose position Android hid is not placed at the current fix", async () => {
  const { importPhotos, listDrafts } = await launchPhotos();

  await importPhotos([{ exif: BLANKED_TAGS }]);

  expect(listDrafts()).toMatchObject([
    { position: null, positionSource: "hidden" },
  ]);
});

test("the same photo from Files replaces the one whose position was hidden", async () => {
  const { importPhotos, listDrafts } = await launchPhotos();
  await importPhotos([{ exif: BLANKED_TAGS }]);

  await importPhotos([{ exif: GPS_TAGS }], { replacesHidden: true });

  expect(listDrafts()).toMatchObject([
    { position: { lat: -33.7, lon: 150.3 } },
  ]);
});

test("a magnetic heading is stored from true north", async () => {
  const { importPhotos, listDrafts } = await launchPhotos();

  await importPhotos([
    { exif: { ...GPS_TAGS, GPSImgDirection: 355, GPSImgDirectionRef: "M" } },
  ]);

  expect(listDrafts()[0].headingDeg).toBeCloseTo(7.5, 0);
});

test("a file that is not an image does not stop the others", async () => {
  const { importPhotos, listDrafts } = await launchPhotos();

  await importPhotos([{ bytes: Uint8Array.of(1) }, {}]);

  expect(listDrafts()).toHaveLength(1);
});

test("a photo that fills the disk leaves no files", async () => {
  const { services, captureDraft } = await launchPhotos();
  services.fileSystem.setFreeBytes(9);

  await expect(captureDraft()).rejects.toMatchObject({ code: "disk_full" });

  expect(await services.fileSystem.listDirectory("photos")).toEqual([]);
});

test("the original is kept in its own format", async () => {
  const { services, importPhotos, photoFiles } = await launchPhotos();

  await importPhotos([{ name: "IMG_1.HEIC" }]);

  const [{ photoId }] = photoFiles.listFiles("draft");
  expect(
    await services.fileSystem.hasPath(`photos/${photoId}/original.heic`),
  ).toBe(true);
});

test("a draft survives a restart", async () => {
  const { services, captureDraft } = await launchPhotos();
  await captureDraft({ note: "Gate" });

  const photoFiles = createPhotoFiles(services);
  await photoFiles.loadFiles();

  expect(photoFiles.listFiles("draft")).toMatchObject([
    { draft: { note: "Gate" } },
  ]);
});

test("the files of a deleted photo are removed at launch", async () => {
  const phone = await launchPhotos();
  const keptId = await phone.addPhoto();
  await phone.mapData.deletePhoto(phone.mapId, await phone.addPhoto());

  await removeUnusedFiles(phone);

  expect(await phone.services.fileSystem.listDirectory("photos")).toEqual([
    keptId,
  ]);
});

test("a photo that left its map before it was uploaded becomes a draft again", async () => {
  const phone = await launchPhotos();
  const photoId = await phone.addPhoto({ note: "Gate" });
  await phone.photoFiles.updateFile(photoId, "pending");
  await phone.mapData.deletePhoto(phone.mapId, photoId);

  await removeUnusedFiles(phone);

  expect(phone.listDrafts()).toMatchObject([{ note: "Gate" }]);
});
