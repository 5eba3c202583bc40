import { launchPhotos } from "../../../../test/photos.js";
import { writePhotoReport } from "./write-photos.js";

/** Prints a report on Android, and returns its HTML and the edge length of its last image. */
async function printReport({ photoCount, bytesPerPixel }) {
  const { services, addPhoto, listPhotos } = await launchPhotos({
    device: { platform: "android" },
  });
  const createEmptyFile = () =>
    services.fileSystem.addExternalFile("empty", new Uint8Array());
  services.assets = { resolveUri: createEmptyFile };
  services.printer = { printToFile: jest.fn(createEmptyFile) };

  for (let count = 0; count < photoCount; count++) await addPhoto();
  const resizeImage = jest
    .spyOn(services.imageManipulator, "resizeImage")
    .mockImplementation(async (uri, edgePx) => ({
      bytes: new Uint8Array(edgePx ** 2 * bytesPerPixel),
    }));

  const request = { title: "Photos", photos: await listPhotos(), items: [] };
  await writePhotoReport(services, request, "report.pdf", { onProgress() {} });
  return {
    html: services.printer.printToFile.mock.lastCall[0],
    edgePx: resizeImage.mock.lastCall[1],
  };
}

test("a short report has full-size images", async () => {
  const { edgePx } = await printReport({ photoCount: 2, bytesPerPixel: 0.25 });

  expect(edgePx).toBe(1000);
});

test("a report with 20 MB of images is reduced to what Android can print", async () => {
  const { html } = await printReport({ photoCount: 20, bytesPerPixel: 1 });

  expect(html.length).toBeLessThan(13_000_000);
});
