import {
  finishNextJob,
  listFailureCodes,
  listSheetEntries,
  sendTile,
  startFullConversion,
} from "../../../../test/conversions.js";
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

test("a conversion resumes from its checkpoint after the WebView is killed", async () => {
  app = await launchPdfMaps({ isPro: true });
  await startFullConversion(app);

  await app.tileRenderer.closeSession();

  expect((await app.renderer.waitForJob()).parameters).toMatchObject({
    detail: "full",
    checkpoint: 4,
  });
});

test("a conversion resumes from its checkpoint after a relaunch", async () => {
  app = await launchPdfMaps({ isPro: true });
  await startFullConversion(app);
  app.stopQueue();

  app = await launchPdfMaps({ isPro: true, services: app });

  expect((await app.renderer.waitForJob()).parameters).toMatchObject({
    detail: "full",
    checkpoint: 4,
  });
});

test("a checkpoint whose tiles are gone is not resumed", async () => {
  app = await launchPdfMaps({ isPro: true });
  const { id } = await startFullConversion(app);
  await app.fileSystem.deletePath(`pdf-maps/sheets/${id}/full`);

  await app.tileRenderer.closeSession();

  expect(
    (await app.renderer.waitForJob()).parameters.checkpoint,
  ).toBeUndefined();
});

test("a WebView that is killed in the background is mounted again in the foreground", async () => {
  app = await launchPdfMaps({ isPro: true });
  await startFullConversion(app);
  app.simulator.setState({ isAppActive: false });
  await app.tileRenderer.closeSession();
  await app.renderer.waitUntilIdle();

  app.simulator.setState({ isAppActive: true });

  expect((await app.renderer.waitForJob()).parameters.checkpoint).toBe(4);
});

test("three kills with no progress end the conversion", async () => {
  app = await launchPdfMaps({ isPro: true });
  await startFullConversion(app);

  await app.tileRenderer.closeSession();
  for (let killCount = 1; killCount < 3; killCount++) {
    await app.renderer.waitForJob();
    await app.tileRenderer.closeSession();
  }
  await app.renderer.waitUntilIdle();

  expect(listFailureCodes(app)).toEqual(["out_of_memory"]);
});

test("a conversion that would not fit is refused before it starts", async () => {
  app = await launchPdfMaps({ isPro: true });
  const { id } = await startFullConversion(app);
  await app.conversionQueue.cancelConversion(id);
  app.fileSystem.setFreeBytes(10e6);

  await app.conversionQueue.queueFullDetail(id);
  await app.renderer.waitUntilIdle();

  expect(listFailureCodes(app)).toEqual(["disk_full"]);
});

test("a disk that fills during a conversion leaves only the overview", async () => {
  app = await launchPdfMaps({ isPro: true });
  const { id, job } = await startFullConversion(app);
  app.fileSystem.setFreeBytes(0);

  await sendTile(job, 5);
  await app.renderer.waitUntilIdle();

  expect(listFailureCodes(app)).toEqual(["disk_full"]);
  expect(await listSheetEntries(app, id)).toEqual([
    "overview",
    "thumbnail.jpg",
  ]);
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

  expect(listFailureCodes(app)).toEqual(["render_timeout"]);
  expect(await listSheetEntries(app, id)).toEqual(["thumbnail.jpg"]);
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
    await finishNextJob(app);
    await app.renderer.waitUntilIdle();

    expect(app.pdfLibrary.getPdfMap(id).detail).toBe("overview");
  });

  test("leaves no file and no failure once it is cancelled", async () => {
    await app.conversionQueue.cancelConversion(id);

    expect(listStoredFiles(app)).toEqual([]);
    expect(listFailureCodes(app)).toEqual([]);
  });
});

test("a failed sheet does not stop the next one", async () => {
  app = await launchPdfMaps();
  await addSampleSheet(app, { name: "First" });
  await addSampleSheet(app, { name: "Second", pageIndex: 1 });

  (await app.renderer.waitForJob()).sendError("damaged");
  await finishNextJob(app);
  await app.renderer.waitUntilIdle();

  expect(app.pdfLibrary.listPdfMaps()).toMatchObject([
    { name: "First", detail: null },
    { name: "Second", detail: "overview" },
  ]);
});
