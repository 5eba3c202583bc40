import { readFileSync } from "node:fs";
import { readGeoPdf } from "@flankline/core/geopdf";
import { createConversionQueue } from "../src/features/pdf-maps/conversion/create-conversion-queue.js";
import { addSheets } from "../src/features/pdf-maps/importing/add-sheets.js";
import { createPdfLibrary } from "../src/features/pdf-maps/library/create-pdf-library.js";
import { createTileRenderer } from "../src/features/tile-renderer/create-tile-renderer.js";
import { createScriptedRenderer } from "./scripted-renderer.js";
import { createTestServices } from "./services.js";

let sampleInspection;

/** Returns the georeferencing of the exercise's operations PDF: a map with an inset, a second map, and a page of text. */
export function inspectSamplePdf() {
  const samplePath =
    require.resolve("@flankline/dev/exercise-area/kestrel-ridge-operations.pdf");
  sampleInspection ??= readGeoPdf(new Uint8Array(readFileSync(samplePath)));
  return sampleInspection;
}

/** Starts the PDF maps' engines as a launch does. Pass an earlier result as `services` to relaunch. */
export async function launchPdfMaps({ isPro = false, services } = {}) {
  const deviceServices = services ?? (await createTestServices());
  const pdfLibrary = createPdfLibrary(deviceServices);
  const tileRenderer = createTileRenderer(deviceServices);
  const renderer = createScriptedRenderer(tileRenderer);
  const conversionQueue = createConversionQueue({
    ...deviceServices,
    pdfLibrary,
    tileRenderer,
    isPro: () => isPro,
  });

  await pdfLibrary.loadPdfMaps();
  return {
    ...deviceServices,
    pdfLibrary,
    tileRenderer,
    renderer,
    conversionQueue,
    stopQueue: conversionQueue.startQueue(),
  };
}

/** Adds a page of the sample to the library, queued for its overview, and returns its id. */
export async function addSampleSheet(
  dependencies,
  { name = "Operations", pageIndex = 0 } = {},
) {
  const { pages } = await inspectSamplePdf();
  const pdfPath = await dependencies.fileSystem.addExternalFile(
    "ops.pdf",
    new Uint8Array(1000),
  );
  const review = {
    pdfPath,
    pages,
    fingerprint: "abc",
    fileName: "ops.pdf",
    fileSizeBytes: 1000,
    thumbnailPaths: { [pageIndex]: pdfPath },
  };

  const page = pages[pageIndex];
  const [pdfMap] = await addSheets(dependencies, review, [
    { name, page, viewport: page.mainViewport },
  ]);
  dependencies.conversionQueue?.processQueue();
  return pdfMap.id;
}

/** Returns the stored files, apart from the renderer's own page. */
export function listStoredFiles({ fileSystem }) {
  return fileSystem
    .listFiles()
    .filter((path) => path !== "temporary/renderer/renderer.html");
}
