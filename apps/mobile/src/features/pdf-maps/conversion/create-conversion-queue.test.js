import {
  addSampleSheet,
  launchPdfMaps,
  listStoredFiles,
} from "../../../../test/pdf-maps.js";

let app;

afterEach(async () => {
  app.stopQueue();
  await app.renderer.waitUntilIdle();
});

function sendTile(job, checkpoint = 1) {
  const tile = {
    tileSet: "interior",
    z: 14,
    x: 7,
    y: checkpoint,
    base64: "AAAA",
  };
  return job.sendOutput({
    tiles: [tile],
    checkpoint,
    progress: checkpoint / 10,
  });
}

async function finishNextJob(maxZoom = 14) {
  const job = await app.renderer.waitForJob();
  await sendTile(job);
  job.sendResult({ maxZoom });
}

/** Leaves a Pro phone with one sheet whose full conversion has written its first tile. */
async function startFullConversion() {
  app = await launchPdfMaps({ isPro: true });
  const id = await addSampleSheet(app);
  await finishNextJob();

  const job = await app.renderer.waitForJob();
  await sendTile(job, 4);
  return { id, job };
}

const listSheetEntries = async (id) =>
  (await app.fileSystem.listDirectory(`pdf-maps/sheets/${id}`)).sort();
const listFailureCodes = () =>
  app.conversionQueue.store.getState().failures.map(({ code }) => code);

test("a free user's sheet gets the overview and no more", async () => {
  app = await launchPdfMaps();
  const id = await addSampleSheet(app);

  await finishNextJob();
  await app.renderer.waitUntilIdle();
  await app.conversionQueue.queueFullDetail(id);

  expect(app.pdfLibrary.getPdfMap(id)).toMatchObject({
    detail: "overview",
    maxZoom: 14,
    conversion: null,
  });
});

test("a half-finished conversion leaves the sheet on its overview", async () => {
  const { id } = await startFullConversion();

  expect(app.pdfLibrary.getPdfMap(id)).toMatchObject({
    detail: "overview",
    maxZoom: 14,
    conversion: { detail: "full", progress: 0.4 },
  });
});

test("a finished conversion replaces the overview", async () => {
  const { id, job } = await startFullConversion();

  job.sendResult({ maxZoom: 15 });
  await app.renderer.waitUntilIdle();

  expect(app.pdfLibrary.getPdfMap(id)).toMatchObject({
    detail: "full",
    maxZoom: 15,
  });
  expect(await listSheetEntries(id)).toEqual(["full", "thumbnail.jpg"]);
});

test("cancelling a conversion deletes its tiles and keeps the overview", async () => {
  const { id } = await startFullConversion();

  await app.conversionQueue.cancelConversion(id);

  expect(await listSheetEntries(id)).toEqual(["overview", "thumbnail.jpg"]);
});

test("the pages of a map book get only their overviews until full detail is asked for", async () => {
  app = await launchPdfMaps({ isPro: true });
  for (let sheetCount = 0; sheetCount < 11; sheetCount++)
    await addSampleSheet(app);

  await finishNextJob();
  await app.renderer.waitForJob();

  expect(app.pdfLibrary.listPdfMaps()[0]).toMatchObject({
    detail: "overview",
    conversion: null,
  });
});

test("cancelling an import of two pages leaves no file", async () => {
  app = await launchPdfMaps();
  const id = await addSampleSheet(app);
  await addSampleSheet(app, { pageIndex: 1 });
  await sendTile(await app.renderer.waitForJob());

  await app.conversionQueue.cancelImport(app.pdfLibrary.getPdfMap(id));
  await app.renderer.waitUntilIdle();

  expect(listStoredFiles(app)).toEqual([]);
});

test("a conversion resumes from its checkpoint after the WebView is killed", async () => {
  await startFullConversion();

  await app.tileRenderer.closeSession();

  expect((await app.renderer.waitForJob()).parameters).toMatchObject({
    detail: "full",
    checkpoint: 4,
  });
});

test("a conversion resumes from its checkpoint after a relaunch", async () => {
  await startFullConversion();
  app.stopQueue();

  app = await launchPdfMaps({ isPro: true, services: app });

  expect((await app.renderer.waitForJob()).parameters).toMatchObject({
    detail: "full",
    checkpoint: 4,
  });
});

test("a checkpoint whose tiles are gone is not resumed", async () => {
  const { id } = await startFullConversion();
  await app.fileSystem.deletePath(`pdf-maps/sheets/${id}/full`);

  await app.tileRenderer.closeSession();

  expect(
    (await app.renderer.waitForJob()).parameters.checkpoint,
  ).toBeUndefined();
});

test("a WebView that is killed in the background is mounted again in the foreground", async () => {
  await startFullConversion();
  app.simulator.setState({ isAppActive: false });
  await app.tileRenderer.closeSession();
  await app.renderer.waitUntilIdle();

  app.simulator.setState({ isAppActive: true });

  expect((await app.renderer.waitForJob()).parameters.checkpoint).toBe(4);
});

test("three kills with no progress end the conversion", async () => {
  await startFullConversion();

  await app.tileRenderer.closeSession();
  for (let killCount = 1; killCount < 3; killCount++) {
    await app.renderer.waitForJob();
    await app.tileRenderer.closeSession();
  }
  await app.renderer.waitUntilIdle();

  expect(listFailureCodes()).toEqual(["out_of_memory"]);
});

test("a new sheet's overview interrupts a full conversion", async () => {
  await startFullConversion();

  await addSampleSheet(app, { pageIndex: 1 });

  expect((await app.renderer.waitForJob()).parameters).toMatchObject({
    detail: "overview",
    page: { index: 1 },
  });
});

test("an interrupted conversion continues before a later one", async () => {
  await startFullConversion();
  await addSampleSheet(app, { pageIndex: 1 });

  await finishNextJob();

  expect((await app.renderer.waitForJob()).parameters).toMatchObject({
    page: { index: 0 },
    checkpoint: 4,
  });
});

test("a conversion that would not fit is refused before it starts", async () => {
  const { id } = await startFullConversion();
  await app.conversionQueue.cancelConversion(id);
  app.fileSystem.setFreeBytes(10e6);

  await app.conversionQueue.queueFullDetail(id);
  await app.renderer.waitUntilIdle();

  expect(listFailureCodes()).toEqual(["disk_full"]);
});

test("a disk that fills during a conversion leaves only the overview", async () => {
  const { id, job } = await startFullConversion();
  app.fileSystem.setFreeBytes(0);

  await sendTile(job, 5);
  await app.renderer.waitUntilIdle();

  expect(listFailureCodes()).toEqual(["disk_full"]);
  expect(await listSheetEntries(id)).toEqual(["overview", "thumbnail.jpg"]);
});

test("a render that hangs fails and leaves no tile", async () => {
  app = await launchPdfMaps();
  const id = await addSampleSheet(app);
  const job = await app.renderer.waitForJob();
  app.tileRenderer.store.getState().session.client.setSuspended(true);

  jest.useFakeTimers();
  app.tileRenderer.store.getState().session.client.setSuspended(false);
  await sendTile(job);
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  await app.renderer.waitUntilIdle();

  expect(listFailureCodes()).toEqual(["render_timeout"]);
  expect(await listSheetEntries(id)).toEqual(["thumbnail.jpg"]);
});

describe("a failed overview", () => {
  let id;

  beforeEach(async () => {
    app = await launchPdfMaps();
    id = await addSampleSheet(app);
    (await app.renderer.waitForJob()).sendError("out_of_memory");
    await app.renderer.waitUntilIdle();
  });

  test("can be tried again without another import", async () => {
    await app.conversionQueue.retryConversion(id);
    await finishNextJob();
    await app.renderer.waitUntilIdle();

    expect(app.pdfLibrary.getPdfMap(id).detail).toBe("overview");
  });

  test("leaves no file and no failure once it is cancelled", async () => {
    await app.conversionQueue.cancelConversion(id);

    expect(listStoredFiles(app)).toEqual([]);
    expect(listFailureCodes()).toEqual([]);
  });
});

test("a failed sheet does not stop the next one", async () => {
  app = await launchPdfMaps();
  await addSampleSheet(app, { name: "First" });
  await addSampleSheet(app, { name: "Second", pageIndex: 1 });

  (await app.renderer.waitForJob()).sendError("damaged");
  await finishNextJob();
  await app.renderer.waitUntilIdle();

  expect(app.pdfLibrary.listPdfMaps()).toMatchObject([
    { name: "First", detail: null },
    { name: "Second", detail: "overview" },
  ]);
});

test("the screen stays awake only while a conversion runs", async () => {
  const { job } = await startFullConversion();
  expect([...app.deviceLog.keepAwakeTags]).toEqual(["pdf-conversion"]);

  job.sendResult({ maxZoom: 15 });
  await app.renderer.waitUntilIdle();

  expect([...app.deviceLog.keepAwakeTags]).toEqual([]);
});

describe("cropping", () => {
  test("a sheet keeps its margins if its edge tiles cannot be made", async () => {
    const { id } = await startFullConversion();

    const cropping = app.conversionQueue.setMargins(id, false);
    (await app.renderer.waitForJob()).sendError("out_of_memory");

    await expect(cropping).rejects.toMatchObject({ code: "out_of_memory" });
    expect(app.pdfLibrary.getPdfMap(id).hasMargins).toBe(true);
  });

  test("a conversion that ends during cropping gets its own edge tiles", async () => {
    const { id, job } = await startFullConversion();
    app.conversionQueue.setMargins(id, false);
    const overviewCrop = await app.renderer.waitForJob();

    job.sendResult({ maxZoom: 15 });
    overviewCrop.sendResult([]);

    expect(await app.renderer.waitForJob()).toMatchObject({
      jobName: "planCrop",
      parameters: { maxZoom: 15 },
    });
  });
});
