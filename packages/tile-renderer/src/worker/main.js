import { serializeError } from "../protocol.js";
import { inspect } from "./inspect.js";
import { renderPages } from "./render-pages.js";
import { renderTiles } from "./render-tiles.js";

/**
 * @typedef {object} JobContext
 * @property {WebAssembly.Module} wasmModule PDFium, compiled.
 * @property {(output: object) => Promise<void>} sendOutput
 * @property {() => void} sendHeartbeat
 */

const JOBS = { inspect, renderPages, renderTiles };

let acknowledgement = Promise.resolve();
let resolveAcknowledgement;

/** Waits for the previous output's acknowledgement, so the job works while the app writes. */
async function sendOutput(output) {
  await acknowledgement;
  acknowledgement = new Promise((resolve) => {
    resolveAcknowledgement = resolve;
  });
  self.postMessage({ type: "output", output });
}

const sendHeartbeat = () => self.postMessage({ type: "heartbeat" });

async function runJob({ jobName, parameters, wasmModule }) {
  try {
    const result = await JOBS[jobName](parameters, {
      wasmModule,
      sendOutput,
      sendHeartbeat,
    });
    await acknowledgement;
    self.postMessage({ type: "result", result });
  } catch (error) {
    self.postMessage({ type: "error", error: serializeError(error) });
  }
}

self.onmessage = ({ data: message }) => {
  if (message.type === "start") runJob(message);
  if (message.type === "acknowledge") resolveAcknowledgement();
};
