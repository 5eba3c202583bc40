import { RendererError } from "../protocol.js";
import { decodeBase64 } from "./base64.js";

/** Removing the element frees megabytes of text. */
function takeEmbeddedText(elementId) {
  const element = document.getElementById(elementId);
  element.remove();
  return element.textContent;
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
  const workerSource = new Blob([takeEmbeddedText("worker-source")], {
    type: "text/javascript",
  });
  const workerUrl = URL.createObjectURL(workerSource);
  const workersByJobId = new Map();
  let wasmModulePromise;

  function stopJob(jobId) {
    workersByJobId.get(jobId)?.terminate();
    workersByJobId.delete(jobId);
  }

  async function runJob({ jobId, jobName, parameters }) {
    const worker = new Worker(workerUrl);
    workersByJobId.set(jobId, worker);
    wasmModulePromise ??= compilePdfium();

    try {
      return await new Promise((resolve, reject) => {
        worker.onerror = (event) =>
          reject(new Error(`Worker failed: ${event.message}`));
        worker.onmessage = ({ data: message }) => {
          if (message.type === "result") resolve(message.result);
          else if (message.type === "error") reject(message.error);
          else sendMessage({ ...message, jobId });
        };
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
      });
    } finally {
      stopJob(jobId);
    }
  }

  return {
    runJob,
    stopJob,
    acknowledgeOutput: (jobId) =>
      workersByJobId.get(jobId)?.postMessage({ type: "acknowledge" }),
  };
}
