import {
  addSampleSheet,
  launchPdfMaps,
  listStoredFiles,
} from "../../../../test/pdf-maps.js";
import { createPdfLibrary } from "./create-pdf-library.js";
import { listLibraryEntries, measureStorageBytes } from "./library-order.js";

let phone;

beforeEach(async () => {
  phone = await launchPdfMaps();
  phone.stopQueue();
});

async function reloadLibrary() {
  const library = createPdfLibrary(phone);
  await library.loadPdfMaps();
  return library;
}

function listSortedNames(sortOrder, position = null) {
  return listLibraryEntries(phone.library.listPdfMaps(), {
    sortOrder,
    position,
  }).map(({ pdfMap }) => pdfMap.name);
}

test("a sheet's name and display survive a relaunch", async () => {
  const id = await addSampleSheet(phone);
  const changes = {
    name: "Division B",
    isVisible: false,
    hasMargins: false,
    opacity: 0.6,
  };

  await phone.library.updatePdfMap(id, changes);

  expect((await reloadLibrary()).getPdfMap(id)).toMatchObject(changes);
});

test("deleting one of a PDF's sheets keeps the original", async () => {
  const id = await addSampleSheet(phone);
  await addSampleSheet(phone, { pageIndex: 1 });

  await phone.library.deletePdfMap(id);

  expect(await phone.fileSystem.hasPath("pdf-maps/documents/abc/ops.pdf")).toBe(
    true,
  );
});

test("deleting a PDF's last sheet leaves no file", async () => {
  await phone.library.deletePdfMap(await addSampleSheet(phone));

  expect(listStoredFiles(phone)).toEqual([]);
});

test("a launch deletes the files that no sheet uses", async () => {
  const id = await addSampleSheet(phone);
  await phone.library.updatePdfMap(id, { detail: "full", conversion: null });
  for (const path of [
    "documents/old/a.pdf",
    "sheets/old/thumbnail.jpg",
    `sheets/${id}/overview/0`,
    `sheets/${id}/full/0`,
  ]) {
    await phone.fileSystem.writeText(`pdf-maps/${path}`, "x");
  }

  await reloadLibrary();

  expect(listStoredFiles(phone)).toEqual([
    "pdf-maps/documents/abc/ops.pdf",
    `pdf-maps/sheets/${id}/full/0`,
    `pdf-maps/sheets/${id}/thumbnail.jpg`,
  ]);
});

test("storage counts a shared original once", async () => {
  await phone.library.updatePdfMap(await addSampleSheet(phone), {
    tilesSizeBytes: 30,
  });
  await phone.library.updatePdfMap(
    await addSampleSheet(phone, { pageIndex: 1 }),
    { tilesSizeBytes: 4 },
  );

  expect(measureStorageBytes(phone.library.listPdfMaps())).toBe(1034);
});

test("A to Z sorts page numbers by value", async () => {
  await addSampleSheet(phone, { name: "Book, page 10" });
  await addSampleSheet(phone, { name: "Book, page 2" });

  expect(listSortedNames("name")).toEqual(["Book, page 2", "Book, page 10"]);
});

test("Nearest puts the sheet that the user is on first", async () => {
  await phone.library.updatePdfMap(
    await addSampleSheet(phone, { name: "Whole fire" }),
    { createdAt: 0 },
  );
  await addSampleSheet(phone, { name: "Detail", pageIndex: 1 });

  expect(listSortedNames("nearest", { lat: -33.625, lon: 150.37 })).toEqual([
    "Whole fire",
    "Detail",
  ]);
});
