import { serializeError } from "../protocol.js";
import { createImageSender } from "./image-sender.js";

/**
 * @typedef {object} JobContext
 * @property {WebAssembly.Module} wasmModule PDFium, compiled.
 * @property {ReturnType<typeof createImageSender>["sendImage"]} sendImage
 * @property {() => void} sendHeartbeat
 */

/**
 * Makes this Worker run the job that the page starts.
 *
 * @param {Record<string, (parameters: object, context: JobContext) => unknown>} jobsByName
 */
export function serveJobs(jobsByName) {
  const { sendImage, releaseBuffer } = createImageSender();
  const sendHeartbeat = () => self.postMessage({ type: "heartbeat" });

  async function runJob({ jobName, parameters, wasmModule }) {
    try {
      const context = { wasmModule, sendImage, sendHeartbeat };
      const result = await jobsByName[jobName](parameters, context);
      self.postMessage({ type: "result", result });
    } catch (error) {
      self.postMessage({ type: "error", error: serializeError(error) });
    }
  }

  self.onmessage = ({ data: message }) => {
    if (message.type === "start") runJob(message);
    if (message.type === "release") releaseBuffer(message.buffer);
  };
}
