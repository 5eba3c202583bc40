import { RendererError } from "../protocol.js";
import { decodeBase64 } from "./base64.js";
import { OUTPUT_ENCODER_FACTORIES } from "./output-encoders.js";

/** Removing the element frees megabytes of text. */
function takeEmbeddedText(elementId) {
  const element = document.getElementById(elementId);
  element.remove();
  return element.textContent;
}

function createScriptUrl(elementId) {
  const script = new Blob([takeEmbeddedText(elementId)], {
    type: "text/javascript",
  });
  return URL.createObjectURL(script);
}

async function compilePdfium() {
  if (typeof WebAssembly === "undefined") {
    throw new RendererError(
      "webassembly_unavailable",
      "WebAssembly is undefined in this WebView",
    );
  }
  return WebAssembly.compile(decodeBase64(takeEmbeddedText("pdfium-wasm")));
}

/**
 * Runs each PDF job in its own Worker. Terminating a Worker is the only way to interrupt a render
 * call, and the only way to release WebAssembly memory.
 *
 * @param {(message: object) => void} sendMessage Delivers a message to the app.
 */
export function createWorkerJobRunner(sendMessage) {
  // Only `inspect` needs pdf-lib, which is slow to load.
  const inspectWorkerUrl = createScriptUrl("inspect-worker");
  const renderWorkerUrl = createScriptUrl("render-worker");
  const jobs = new Map();
  let wasmModulePromise;

  function stopJob(jobId) {
    const job = jobs.get(jobId);
    job?.worker.terminate();
    job?.encoder?.close?.();
    jobs.delete(jobId);
  }

  /** Resolves once the app has handled `output`. */
  function sendOutput(job, output) {
    return new Promise((resolve) => {
      job.acknowledge = resolve;
      sendMessage({ type: "output", jobId: job.jobId, output });
    });
  }

  async function handleWorkerMessage(job, message) {
    if (message.type === "heartbeat")
      return sendMessage({ type: "heartbeat", jobId: job.jobId });
    if (message.type === "result") return job.resolve(message.result);
    if (message.type === "error") throw message.error;

    const output = job.encoder.encodeImage(message.image);
    const { buffer } = message.image;
    job.worker.postMessage({ type: "release", buffer }, [buffer]);
    if (output) await sendOutput(job, output);
  }

  function runJob({ jobId, jobName, parameters }) {
    return new Promise((resolve, reject) => {
      const worker = new Worker(
        jobName === "inspect" ? inspectWorkerUrl : renderWorkerUrl,
      );
      const job = {
        jobId,
        worker,
        resolve,
        encoder: OUTPUT_ENCODER_FACTORIES[jobName]?.(),
      };
      jobs.set(jobId, job);

      // Messages are handled in order, so a slow app makes the Worker wait.
      let queue = Promise.resolve();
      worker.onmessage = ({ data }) => {
        queue = queue.then(() => handleWorkerMessage(job, data));
        queue.catch(reject);
      };
      worker.onerror = (event) =>
        reject(new Error(`Worker failed: ${event.message}`));

      wasmModulePromise ??= compilePdfium();
      wasmModulePromise
        .then((wasmModule) =>
          worker.postMessage({
            type: "start",
            jobName,
            parameters,
            wasmModule,
          }),
        )
        .catch(reject);
    }).finally(() => stopJob(jobId));
  }

  return {
    runJob,
    stopJob,
    acknowledgeOutput: (jobId) => jobs.get(jobId)?.acknowledge(),
  };
}
