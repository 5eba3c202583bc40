import {
  inspectSamplePdf,
  launchPdfMaps,
  listStoredFiles,
} from "../../../../test/pdf-maps.js";
import { createPdfImport } from "../importing/create-pdf-import.js";

const PASSWORD = "ridge 7";

let app;

beforeEach(async () => {
  app = await launchPdfMaps();
  app.stopQueue();
});

afterEach(async () => {
  app.stopQueue();
  await app.renderer.waitUntilIdle();
});

async function pickLockedPdf() {
  const source = await app.fileSystem.addExternalFile(
    "ops.pdf",
    new Uint8Array(3),
  );
  const pdfImport = createPdfImport(app, { source, fileName: "ops.pdf" });
  const reading = pdfImport.readPdf();
  (await app.renderer.waitForJob()).sendError("password_required");
  await reading;
  return pdfImport;
}

async function unlockSample() {
  const pdfImport = await pickLockedPdf();
  const unlocking = pdfImport.unlockPdf(PASSWORD);
  (await app.renderer.waitForJob()).sendResult(await inspectSamplePdf());
  (await app.renderer.waitForJob()).sendResult({});
  await unlocking;
  return pdfImport;
}

async function addLockedSheet() {
  const pdfImport = await unlockSample();
  const [page] = pdfImport.store.getState().pages;
  const [pdfMap] = await pdfImport.addFrames([
    { name: "Operations", page, viewport: page.mainViewport },
  ]);
  return pdfMap;
}

test("a wrong password leaves the import locked", async () => {
  const unlocking = (await pickLockedPdf()).unlockPdf("ridge 8");

  (await app.renderer.waitForJob()).sendError("password_required");

  expect(await unlocking).toBe(false);
});

test("closing a locked import leaves no file", async () => {
  await (await pickLockedPdf()).closeImport();

  expect(listStoredFiles(app)).toEqual([]);
});

test("the password of a PDF that is only reviewed is not saved", async () => {
  const review = (await unlockSample()).store.getState();

  expect(await app.pdfLibrary.readPassword(review)).toBeUndefined();
});

test("a conversion after a relaunch gets the password", async () => {
  await addLockedSheet();

  app = await launchPdfMaps({ services: app });

  const { parameters } = await app.renderer.waitForJob();
  expect(parameters.source.password).toBe("ridge 7");
});

test("a sheet's record does not hold the password", async () => {
  expect(JSON.stringify(await addLockedSheet())).not.toContain("ridge 7");
});

test("deleting a PDF's last sheet deletes its password", async () => {
  const pdfMap = await addLockedSheet();

  await app.pdfLibrary.deletePdfMap(pdfMap.id);

  expect(await app.pdfLibrary.readPassword(pdfMap)).toBeUndefined();
});

test("importing a PDF again restores its lost password", async () => {
  const pdfMap = await addLockedSheet();
  await app.secureStore.deleteItem(`pdf-password.${pdfMap.fingerprint}`);

  await unlockSample();

  expect(await app.pdfLibrary.readPassword(pdfMap)).toBe("ridge 7");
});

test("a keystore that cannot be read gives no password", async () => {
  jest.spyOn(app.errorReporter, "reportError").mockImplementation(() => {});
  jest.spyOn(app.secureStore, "getItem").mockRejectedValue(new Error("locked"));

  expect(
    await app.pdfLibrary.readPassword({ fingerprint: "abc" }),
  ).toBeUndefined();
});
