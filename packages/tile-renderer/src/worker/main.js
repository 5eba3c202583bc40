import { serializeError } from "../protocol.js";
import { createImageSender } from "./image-sender.js";
import { inspect } from "./inspect.js";
import { renderPages } from "./render-pages.js";
import { renderTiles } from "./render-tiles.js";

/**
 * @typedef {object} JobContext
 * @property {WebAssembly.Module} wasmModule PDFium, compiled.
 * @property {ReturnType<typeof createImageSender>["sendImage"]} sendImage
 * @property {() => void} sendHeartbeat
 */

const JOBS = { inspect, renderPages, renderTiles };

const { sendImage, releasePixels } = createImageSender();
const sendHeartbeat = () => self.postMessage({ type: "heartbeat" });

async function runJob({ jobName, parameters, wasmModule }) {
  try {
    const result = await JOBS[jobName](parameters, {
      wasmModule,
      sendImage,
      sendHeartbeat,
    });
    self.postMessage({ type: "result", result });
  } catch (error) {
    self.postMessage({ type: "error", error: serializeError(error) });
  }
}

self.onmessage = ({ data: message }) => {
  if (message.type === "start") runJob(message);
  if (message.type === "release") releasePixels(message.pixels);
};
