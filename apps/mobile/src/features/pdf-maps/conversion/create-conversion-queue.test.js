import {
  finishNextJob,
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

test("a free user's sheet gets the overview and no more", async () => {
  app = await launchPdfMaps();
  const id = await addSampleSheet(app);

  await finishNextJob(app);
  await app.renderer.waitUntilIdle();
  await app.conversionQueue.queueFullDetail(id);

  expect(app.pdfLibrary.getPdfMap(id)).toMatchObject({
    detail: "overview",
    maxZoom: 14,
    conversion: null,
  });
});

test("a half-finished conversion leaves the sheet on its overview", async () => {
  app = await launchPdfMaps({ isPro: true });
  const { id } = await startFullConversion(app);

  expect(app.pdfLibrary.getPdfMap(id)).toMatchObject({
    detail: "overview",
    maxZoom: 14,
    conversion: { detail: "full", progress: 0.4 },
  });
});

test("a finished conversion replaces the overview", async () => {
  app = await launchPdfMaps({ isPro: true });
  const { id, job } = await startFullConversion(app);

  job.sendResult({ maxZoom: 15 });
  await app.renderer.waitUntilIdle();

  expect(app.pdfLibrary.getPdfMap(id)).toMatchObject({
    detail: "full",
    maxZoom: 15,
  });
  expect(await listSheetEntries(app, id)).toEqual(["full", "thumbnail.jpg"]);
});

test("cancelling a conversion deletes its tiles and keeps the overview", async () => {
  app = await launchPdfMaps({ isPro: true });
  const { id } = await startFullConversion(app);

  await app.conversionQueue.cancelConversion(id);

  expect(await listSheetEntries(app, id)).toEqual([
    "overview",
    "thumbnail.jpg",
  ]);
});

test("the pages of a map book get only their overviews until full detail is asked for", async () => {
  app = await launchPdfMaps({ isPro: true });
  for (let sheetCount = 0; sheetCount < 11; sheetCount++)
    await addSampleSheet(app);

  await finishNextJob(app);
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

test("a new sheet's overview interrupts a full conversion", async () => {
  app = await launchPdfMaps({ isPro: true });
  await startFullConversion(app);

  await addSampleSheet(app, { pageIndex: 1 });

  expect((await app.renderer.waitForJob()).parameters).toMatchObject({
    detail: "overview",
    page: { index: 1 },
  });
});

test("an interrupted conversion continues before a later one", async () => {
  app = await launchPdfMaps({ isPro: true });
  await startFullConversion(app);
  await addSampleSheet(app, { pageIndex: 1 });

  await finishNextJob(app);

  expect((await app.renderer.waitForJob()).parameters).toMatchObject({
    page: { index: 0 },
    checkpoint: 4,
  });
});

test("the screen stays awake only while a conversion runs", async () => {
  app = await launchPdfMaps({ isPro: true });
  const { job } = await startFullConversion(app);
  expect([...app.deviceLog.keepAwakeTags]).toEqual(["pdf-conversion"]);

  job.sendResult({ maxZoom: 15 });
  await app.renderer.waitUntilIdle();

  expect([...app.deviceLog.keepAwakeTags]).toEqual([]);
});

describe("cropping", () => {
  test("a sheet keeps its margins if its edge tiles cannot be made", async () => {
    app = await launchPdfMaps({ isPro: true });
    const { id } = await startFullConversion(app);

    const cropping = app.conversionQueue.setMargins(id, false);
    (await app.renderer.waitForJob()).sendError("out_of_memory");

    await expect(cropping).rejects.toMatchObject({ code: "out_of_memory" });
    expect(app.pdfLibrary.getPdfMap(id).hasMargins).toBe(true);
  });

  test("a conversion that ends during cropping gets its own edge tiles", async () => {
    app = await launchPdfMaps({ isPro: true });
    const { id, job } = await startFullConversion(app);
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
