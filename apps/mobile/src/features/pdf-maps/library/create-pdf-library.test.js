import {
  addSampleSheet,
  launchPdfMaps,
  listStoredFiles,
} from "../../../../test/pdf-maps.js";
import { createPdfLibrary } from "./create-pdf-library.js";
import { listLibraryEntries, measureStorageBytes } from "./library-order.js";

let app;

beforeEach(async () => {
  app = await launchPdfMaps();
  app.stopQueue();
});

async function reloadLibrary() {
  const pdfLibrary = createPdfLibrary(app);
  await pdfLibrary.loadPdfMaps();
  return pdfLibrary;
}

function listSortedNames(sortOrder, position = null) {
  return listLibraryEntries(app.pdfLibrary.listPdfMaps(), {
    sortOrder,
    position,
  }).map(({ pdfMap }) => pdfMap.name);
}

test("a sheet's name and display survive a relaunch", async () => {
  const id = await addSampleSheet(app);
  const changes = {
    name: "Division B",
    isVisible: false,
    hasMargins: false,
    opacity: 0.6,
  };

  await app.pdfLibrary.updatePdfMap(id, changes);

  expect((await reloadLibrary()).getPdfMap(id)).toMatchObject(changes);
});

test("deleting one of a PDF's sheets keeps the original", async () => {
  const id = await addSampleSheet(app);
  await addSampleSheet(app, { pageIndex: 1 });

  await app.pdfLibrary.deletePdfMap(id);

  expect(await app.fileSystem.hasPath("pdf-maps/documents/abc/ops.pdf")).toBe(
    true,
  );
});

test("deleting a PDF's last sheet leaves no file", async () => {
  await app.pdfLibrary.deletePdfMap(await addSampleSheet(app));

  expect(listStoredFiles(app)).toEqual([]);
});

test("a launch deletes the files that no sheet uses", async () => {
  const id = await addSampleSheet(app);
  await app.pdfLibrary.updatePdfMap(id, { detail: "full", conversion: null });
  for (const path of [
    "documents/old/a.pdf",
    "sheets/old/thumbnail.jpg",
    `sheets/${id}/overview/0`,
    `sheets/${id}/full/0`,
  ]) {
    await app.fileSystem.writeText(`pdf-maps/${path}`, "x");
  }

  await reloadLibrary();

  expect(listStoredFiles(app)).toEqual([
    "pdf-maps/documents/abc/ops.pdf",
    `pdf-maps/sheets/${id}/full/0`,
    `pdf-maps/sheets/${id}/thumbnail.jpg`,
  ]);
});

test("storage counts a shared original once", async () => {
  await app.pdfLibrary.updatePdfMap(await addSampleSheet(app), {
    tilesSizeBytes: 30,
  });
  await app.pdfLibrary.updatePdfMap(
    await addSampleSheet(app, { pageIndex: 1 }),
    { tilesSizeBytes: 4 },
  );

  expect(measureStorageBytes(app.pdfLibrary.listPdfMaps())).toBe(1034);
});

test("A to Z sorts page numbers by value", async () => {
  await addSampleSheet(app, { name: "Book, page 10" });
  await addSampleSheet(app, { name: "Book, page 2" });

  expect(listSortedNames("name")).toEqual(["Book, page 2", "Book, page 10"]);
});

test("Nearest puts the sheet that the user is on first", async () => {
  await app.pdfLibrary.updatePdfMap(
    await addSampleSheet(app, { name: "Whole fire" }),
    { createdAt: 0 },
  );
  await addSampleSheet(app, { name: "Detail", pageIndex: 1 });

  expect(listSortedNames("nearest", { lat: -33.625, lon: 150.37 })).toEqual([
    "Whole fire",
    "Detail",
  ]);
});
