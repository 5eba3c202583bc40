import {
  inspectSamplePdf,
  launchPdfMaps,
  listStoredFiles,
} from "../../../../test/pdf-maps.js";
import { findImportedSheet } from "./add-sheets.js";
import { createPdfImport } from "./create-pdf-import.js";

const LINK = "https://maps.example.org/ops.pdf";

let app;

beforeEach(async () => {
  app = await launchPdfMaps();
  app.stopQueue();
});

async function pickFile({
  fileName = "ops.pdf",
  bytes = new Uint8Array([1, 2, 3]),
} = {}) {
  const source = await app.fileSystem.addExternalFile(fileName, bytes);
  return createPdfImport(app, { source, fileName });
}

async function resolveInspection(pdfImport, inspection) {
  const reading = pdfImport.readPdf();
  (await app.renderer.waitForJob()).sendResult(inspection);
  (await app.renderer.waitForJob()).sendResult({});
  await reading;
}

async function reviewSample(options) {
  const pdfImport = await pickFile(options);
  await resolveInspection(pdfImport, await inspectSamplePdf());
  return pdfImport;
}

function getFrame(pdfImport, pageIndex, viewportIndex = 0) {
  const page = pdfImport.store.getState().pages[pageIndex];
  return { name: "Operations", page, viewport: page.viewports[viewportIndex] };
}

async function readFailureCode(pdfImport) {
  await pdfImport.readPdf();
  return pdfImport.store.getState().failure.code;
}

describe("bad files", () => {
  test("a PDF with no georeferencing fails", async () => {
    const pdfImport = await pickFile();

    await resolveInspection(pdfImport, {
      pages: [{ index: 0, mainViewport: null }],
    });

    expect(pdfImport.store.getState().failure.code).toBe("not_georeferenced");
  });

  test.each([
    "not_pdf",
    "truncated",
    "unsupported_projection",
    "too_many_pages",
  ])("%s keeps its code and leaves no file", async (code) => {
    const pdfImport = await pickFile();
    const failureCode = readFailureCode(pdfImport);

    (await app.renderer.waitForJob()).sendError(code);
    expect(await failureCode).toBe(code);

    await pdfImport.closeImport();
    expect(listStoredFiles(app)).toEqual([]);
  });

  test("a file over 250 MB is refused before it is copied", async () => {
    jest.spyOn(app.fileSystem, "getSizeBytes").mockResolvedValue(270e6);

    expect(await readFailureCode(await pickFile())).toBe("file_too_large");
    expect(listStoredFiles(app)).toEqual([]);
  });

  test("a nearly full disk is refused before the file is copied", async () => {
    app.fileSystem.setFreeBytes(1e6);

    expect(await readFailureCode(await pickFile())).toBe("disk_full");
    expect(listStoredFiles(app)).toEqual([]);
  });

  test("a file that has gone is unreadable", async () => {
    const pdfImport = createPdfImport(app, {
      source: "temporary/gone.pdf",
      fileName: "gone.pdf",
    });

    expect(await readFailureCode(pdfImport)).toBe("file_unreadable");
  });
});

describe("links", () => {
  const mockDownload = (download) =>
    jest.spyOn(app.fileSystem, "downloadFile").mockImplementation(download);

  test("a link cannot be downloaded offline", async () => {
    app.simulator.setState({ isOnline: false });

    expect(await readFailureCode(createPdfImport(app, { link: LINK }))).toBe(
      "link_offline",
    );
  });

  test("a 404 is a refused link", async () => {
    mockDownload(() =>
      Promise.reject(
        Object.assign(new Error("response has status 404"), { status: 404 }),
      ),
    );

    expect(await readFailureCode(createPdfImport(app, { link: LINK }))).toBe(
      "link_refused",
    );
  });

  test("a download stops as soon as its size is known to be over 250 MB", async () => {
    mockDownload(async (url, path, { signal, onProgress }) => {
      onProgress({ bytesWritten: 1000, totalBytes: 900e6 });
      if (signal.aborted) throw new Error("The operation was aborted.");
    });

    expect(await readFailureCode(createPdfImport(app, { link: LINK }))).toBe(
      "file_too_large",
    );
  });

  test("a link to a web page says so", async () => {
    mockDownload((url, path) => app.fileSystem.writeText(path, "<html>"));
    const failureCode = readFailureCode(createPdfImport(app, { link: LINK }));

    (await app.renderer.waitForJob()).sendError("not_pdf");

    expect(await failureCode).toBe("link_not_pdf");
  });
});

describe("adding", () => {
  test("the same bytes under another name are recognised", async () => {
    const first = await reviewSample();
    const [added] = await first.addFrames([getFrame(first, 0)]);

    const second = await reviewSample({ fileName: "ops (1).pdf" });

    const { fingerprint } = second.store.getState();
    expect(
      findImportedSheet(app.pdfLibrary.listPdfMaps(), {
        ...getFrame(second, 0),
        fingerprint,
      }),
    ).toBe(added);
  });

  test("a new edition under the same name is not a repeat", async () => {
    const first = await reviewSample();
    await first.addFrames([getFrame(first, 0)]);

    const second = await reviewSample({ bytes: new Uint8Array([4, 5, 6]) });

    const { fingerprint } = second.store.getState();
    expect(
      findImportedSheet(app.pdfLibrary.listPdfMaps(), {
        ...getFrame(second, 0),
        fingerprint,
      }),
    ).toBeUndefined();
  });

  test("several pages are added without margins, so that they join", async () => {
    const pdfImport = await reviewSample();

    const added = await pdfImport.addFrames([
      getFrame(pdfImport, 0),
      getFrame(pdfImport, 1),
    ]);

    expect(added.map(({ hasMargins }) => hasMargins)).toEqual([false, false]);
  });

  test("an inset is added without the map around it", async () => {
    const pdfImport = await reviewSample();

    const [added] = await pdfImport.addFrames([getFrame(pdfImport, 0, 1)]);

    expect(added.hasMargins).toBe(false);
  });

  test("closing after adding keeps one copy of the original", async () => {
    const pdfImport = await reviewSample();
    await pdfImport.addFrames([getFrame(pdfImport, 0), getFrame(pdfImport, 1)]);

    await pdfImport.closeImport();

    expect(listStoredFiles(app)).toEqual([
      expect.stringMatching(/^pdf-maps\/documents\/\w+\/ops\.pdf$/),
    ]);
  });
});
