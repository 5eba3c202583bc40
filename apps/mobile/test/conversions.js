import { addSampleSheet } from "./pdf-maps.js";

/** Sends one tile as the renderer does. The job's progress becomes a tenth of `checkpoint`. */
export function sendTile(job, checkpoint = 1) {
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

/** Waits for a render job, and completes it with one tile. */
export async function finishNextJob(app, maxZoom = 14) {
  const job = await app.renderer.waitForJob();
  await sendTile(job);
  job.sendResult({ maxZoom });
}

/** Adds a sheet to a Pro `app`, and writes the first tile of its full conversion. */
export async function startFullConversion(app) {
  const id = await addSampleSheet(app);
  await finishNextJob(app);

  const job = await app.renderer.waitForJob();
  await sendTile(job, 4);
  return { id, job };
}

/** Lists the directory of the sheet `id`, sorted by name. */
export const listSheetEntries = async (app, id) =>
  (await app.fileSystem.listDirectory(`pdf-maps/sheets/${id}`)).sort();

/** Lists the error code of each failed conversion. */
export const listFailureCodes = (app) =>
  app.conversionQueue.store.getState().failures.map(({ code }) => code);
