import { RendererError } from "./protocol.js";

const DEFAULT_STALL_TIMEOUT_MS = 90_000;

/**
 * Creates the app's side of the protocol for one mounted WebView. Jobs wait for the page to be ready.
 *
 * @param {object} options
 * @param {(text: string) => void} options.postMessage Delivers a message to the page.
 * @param {number} [options.stallTimeoutMs] A job that is silent for this long fails with `render_timeout`.
 */
export function createRendererClient({
  postMessage,
  stallTimeoutMs = DEFAULT_STALL_TIMEOUT_MS,
}) {
  const jobs = new Map();
  let nextJobId = 1;
  let isReady = false;
  let isClosed = false;
  let isSuspended = false;

  function sendMessage(message) {
    if (isReady && !isClosed) postMessage(JSON.stringify(message));
  }

  function restartStallTimer(job) {
    clearTimeout(job.stallTimer);
    if (isSuspended || job.pendingOutput) return;

    job.stallTimer = setTimeout(() => {
      const message = `job ${job.jobName} sent nothing for ${stallTimeoutMs} ms`;
      failJob(job, new RendererError("render_timeout", message));
    }, stallTimeoutMs);
  }

  function startJob(job) {
    const { jobId, jobName, parameters } = job;
    restartStallTimer(job);
    sendMessage({ type: "start", jobId, jobName, parameters });
  }

  function removeJob(job) {
    clearTimeout(job.stallTimer);
    job.signal?.removeEventListener("abort", job.handleAbort);
    return jobs.delete(job.jobId);
  }

  async function failJob(job, error) {
    if (!removeJob(job)) return;
    sendMessage({ type: "cancel", jobId: job.jobId });

    // The caller deletes partial output on rejection, so its last write must have ended.
    await job.pendingOutput?.catch(() => {});
    job.reject(error);
  }

  function failAllJobs(reason) {
    for (const job of jobs.values()) {
      failJob(job, new RendererError("renderer_terminated", reason));
    }
  }

  async function handleOutput(job, output) {
    clearTimeout(job.stallTimer);
    job.pendingOutput = Promise.resolve(output).then(job.onOutput);
    try {
      await job.pendingOutput;
    } catch (error) {
      return failJob(job, error);
    }

    job.pendingOutput = null;
    if (!jobs.has(job.jobId)) return;
    restartStallTimer(job);
    sendMessage({ type: "acknowledge", jobId: job.jobId });
  }

  function handleReady() {
    if (isReady) return failAllJobs("the renderer page was reloaded");
    isReady = true;
    jobs.forEach(startJob);
  }

  function receiveMessage(text) {
    const message = JSON.parse(text);
    if (message.type === "ready") return handleReady();

    const job = jobs.get(message.jobId);
    if (!job) return;

    if (message.type === "heartbeat") {
      restartStallTimer(job);
    } else if (message.type === "output") {
      handleOutput(job, message.output);
    } else if (message.type === "result") {
      removeJob(job);
      job.resolve(message.result);
    } else {
      const { error } = message;
      failJob(job, new RendererError(error.code, error.message, error));
    }
  }

  function runJob(jobName, parameters, { signal, onOutput } = {}) {
    return new Promise((resolve, reject) => {
      const job = {
        jobId: nextJobId++,
        jobName,
        parameters,
        signal,
        onOutput,
        resolve,
        reject,
      };
      job.handleAbort = () =>
        failJob(
          job,
          new RendererError("cancelled", `job ${jobName} was aborted`),
        );
      jobs.set(job.jobId, job);

      if (signal?.aborted) return job.handleAbort();
      if (isClosed) return failAllJobs("the renderer client is closed");
      signal?.addEventListener("abort", job.handleAbort);
      startJob(job);
    });
  }

  /** Writes the `edge` set of a converted sheet from its stored `margin` tiles, one at a time. */
  async function cropTiles(parameters, { signal, readTile, writeTile }) {
    for (const region of await runJob("planCrop", parameters, { signal })) {
      const { tileSet, z, x, y } = region;
      const base64 = await readTile({ tileSet: "margin", z, x, y });
      const cropped = await runJob("cropTile", { base64, region }, { signal });
      await writeTile({ tileSet, z, x, y, base64: cropped.base64 });
    }
  }

  return {
    receiveMessage,
    cropTiles,

    /** iOS suspends the page in the background, so that time must not count as a stall. */
    setSuspended(value) {
      isSuspended = value;
      jobs.forEach(restartStallTimer);
    },

    close() {
      isClosed = true;
      failAllJobs("the renderer client is closed");
    },

    storeChunk: (base64, options) => runJob("storeChunk", { base64 }, options),
    inspect: (parameters, options) => runJob("inspect", parameters, options),
    renderPages: (parameters, { signal, onPage }) =>
      runJob("renderPages", parameters, { signal, onOutput: onPage }),
    renderTiles: (parameters, { signal, onTiles }) =>
      runJob("renderTiles", parameters, { signal, onOutput: onTiles }),
    rasterizeSvg: (parameters, options) =>
      runJob("rasterizeSvg", parameters, options),
    transcodeImage: (parameters, options) =>
      runJob("transcodeImage", parameters, options),
  };
}
