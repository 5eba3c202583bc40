import {
  addSampleSheet,
  launchPdfMaps,
  listStoredFiles,
} from "../../../../test/pdf-maps.js";

let phone;

afterEach(async () => {
  phone.stopQueue();
  await phone.renderer.waitUntilIdle();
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
  const job = await phone.renderer.waitForJob();
  await sendTile(job);
  job.sendResult({ maxZoom });
}

/** Leaves a Pro phone with one sheet whose full conversion has written its first tile. */
async function startFullConversion() {
  phone = await launchPdfMaps({ isPro: true });
  const id = await addSampleSheet(phone);
  await finishNextJob();

  const job = await phone.renderer.waitForJob();
  await sendTile(job, 4);
  return { id, job };
}

const listSheetEntries = async (id) =>
  (await phone.fileSystem.listDirectory(`pdf-maps/sheets/${id}`)).sort();
const listFailureCodes = () =>
  phone.conversionQueue.store.getState().failures.map(({ code }) => code);

test("a free user's sheet gets the overview and no more", async () => {
  phone = await launchPdfMaps();
  const id = await addSampleSheet(phone);

  await finishNextJob();
  await phone.renderer.waitUntilIdle();
  await phone.conversionQueue.queueFullDetail(id);

  expect(phone.library.getPdfMap(id)).toMatchObject({
    detail: "overview",
    maxZoom: 14,
    conversion: null,
  });
});

test("a half-finished conversion leaves the sheet on its overview", async () => {
  const { id } = await startFullConversion();

  expect(phone.library.getPdfMap(id)).toMatchObject({
    detail: "overview",
    maxZoom: 14,
    conversion: { detail: "full", progress: 0.4 },
  });
});

test("a finished conversion replaces the overview", async () => {
  const { id, job } = await startFullConversion();

  job.sendResult({ maxZoom: 15 });
  await phone.renderer.waitUntilIdle();

  expect(phone.library.getPdfMap(id)).toMatchObject({
    detail: "full",
    maxZoom: 15,
  });
  expect(await listSheetEntries(id)).toEqual(["full", "thumbnail.jpg"]);
});

test("cancelling a conversion deletes its tiles and keeps the overview", async () => {
  const { id } = await startFullConversion();

  await phone.conversionQueue.cancelConversion(id);

  expect(await listSheetEntries(id)).toEqual(["overview", "thumbnail.jpg"]);
});

test("the pages of a map book get only their overviews until full detail is asked for", async () => {
  phone = await launchPdfMaps({ isPro: true });
  for (let sheetCount = 0; sheetCount < 11; sheetCount++)
    await addSampleSheet(phone);

  await finishNextJob();
  await phone.renderer.waitForJob();

  expect(phone.library.listPdfMaps()[0]).toMatchObject({
    detail: "overview",
    conversion: null,
  });
});

test("cancelling an import of two pages leaves no file", async () => {
  phone = await launchPdfMaps();
  const id = await addSampleSheet(phone);
  await addSampleSheet(phone, { pageIndex: 1 });
  await sendTile(await phone.renderer.waitForJob());

  await phone.conversionQueue.cancelImport(phone.library.getPdfMap(id));
  await phone.renderer.waitUntilIdle();

  expect(listStoredFiles(phone)).toEqual([]);
});

test("a conversion resumes from its checkpoint after the WebView is killed", async () => {
  await startFullConversion();

  await phone.tileRenderer.closeSession();

  expect((await phone.renderer.waitForJob()).parameters).toMatchObject({
    detail: "full",
    checkpoint: 4,
  });
});

test("a conversion resumes from its checkpoint after a relaunch", async () => {
  await startFullConversion();
  phone.stopQueue();

  phone = await launchPdfMaps({ isPro: true, services: phone });

  expect((await phone.renderer.waitForJob()).parameters).toMatchObject({
    detail: "full",
    checkpoint: 4,
  });
});

test("a checkpoint whose tiles are gone is not resumed", async () => {
  const { id } = await startFullConversion();
  await phone.fileSystem.deletePath(`pdf-maps/sheets/${id}/full`);

  await phone.tileRenderer.closeSession();

  expect(
    (await phone.renderer.waitForJob()).parameters.checkpoint,
  ).toBeUndefined();
});

test("a WebView that is killed in the background is mounted again in the foreground", async () => {
  await startFullConversion();
  phone.simulator.setState({ isAppActive: false });
  await phone.tileRenderer.closeSession();
  await phone.renderer.waitUntilIdle();

  phone.simulator.setState({ isAppActive: true });

  expect((await phone.renderer.waitForJob()).parameters.checkpoint).toBe(4);
});

test("three kills with no progress end the conversion", async () => {
  await startFullConversion();

  await phone.tileRenderer.closeSession();
  for (let killCount = 1; killCount < 3; killCount++) {
    await phone.renderer.waitForJob();
    await phone.tileRenderer.closeSession();
  }
  await phone.renderer.waitUntilIdle();

  expect(listFailureCodes()).toEqual(["out_of_memory"]);
});

test("a new sheet's overview interrupts a full conversion", async () => {
  await startFullConversion();

  await addSampleSheet(phone, { pageIndex: 1 });

  expect((await phone.renderer.waitForJob()).parameters).toMatchObject({
    detail: "overview",
    page: { index: 1 },
  });
});

test("an interrupted conversion continues before a later one", async () => {
  await startFullConversion();
  await addSampleSheet(phone, { pageIndex: 1 });

  await finishNextJob();

  expect((await phone.renderer.waitForJob()).parameters).toMatchObject({
    page: { index: 0 },
    checkpoint: 4,
  });
});

test("a conversion that would not fit is refused before it starts", async () => {
  const { id } = await startFullConversion();
  await phone.conversionQueue.cancelConversion(id);
  phone.fileSystem.setFreeBytes(10e6);

  await phone.conversionQueue.queueFullDetail(id);
  await phone.renderer.waitUntilIdle();

  expect(listFailureCodes()).toEqual(["disk_full"]);
});

test("a disk that fills during a conversion leaves only the overview", async () => {
  const { id, job } = await startFullConversion();
  phone.fileSystem.setFreeBytes(0);

  await sendTile(job, 5);
  await phone.renderer.waitUntilIdle();

  expect(listFailureCodes()).toEqual(["disk_full"]);
  expect(await listSheetEntries(id)).toEqual(["overview", "thumbnail.jpg"]);
});

test("a render that hangs fails and leaves no file", async () => {
  phone = await launchPdfMaps();
  await addSampleSheet(phone);
  const job = await phone.renderer.waitForJob();
  phone.tileRenderer.store.getState().session.client.setSuspended(true);

  jest.useFakeTimers();
  phone.tileRenderer.store.getState().session.client.setSuspended(false);
  await sendTile(job);
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  await phone.renderer.waitUntilIdle();

  expect(listFailureCodes()).toEqual(["render_timeout"]);
  expect(listStoredFiles(phone)).toEqual([]);
});

test("a failed sheet does not stop the next one", async () => {
  phone = await launchPdfMaps();
  await addSampleSheet(phone, { name: "First" });
  await addSampleSheet(phone, { name: "Second", pageIndex: 1 });

  (await phone.renderer.waitForJob()).sendError("damaged");
  await finishNextJob();
  await phone.renderer.waitUntilIdle();

  expect(phone.library.listPdfMaps()).toMatchObject([
    { name: "Second", detail: "overview" },
  ]);
});

test("the screen stays awake only while a conversion runs", async () => {
  const { job } = await startFullConversion();
  expect([...phone.deviceLog.keepAwakeTags]).toEqual(["pdf-conversion"]);

  job.sendResult({ maxZoom: 15 });
  await phone.renderer.waitUntilIdle();

  expect([...phone.deviceLog.keepAwakeTags]).toEqual([]);
});
