import { serializeError } from "../protocol.js";
import { decodeBase64 } from "./base64.js";
import { cropTile, rasterizeSvg, transcodeImage } from "./image-jobs.js";
import { createWorkerJobRunner } from "./worker-jobs.js";

const storeChunk = ({ base64 }) =>
  URL.createObjectURL(new Blob([decodeBase64(base64)]));

/** These need the document. Every other job runs in a Worker. */
const PAGE_JOBS = { cropTile, rasterizeSvg, storeChunk, transcodeImage };

const sendMessage = (message) =>
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
const workerJobRunner = createWorkerJobRunner(sendMessage);

async function startJob({ jobId, jobName, parameters }) {
  try {
    const result = await (jobName in PAGE_JOBS
      ? PAGE_JOBS[jobName](parameters)
      : workerJobRunner.runJob({ jobId, jobName, parameters }));
    sendMessage({ type: "result", jobId, result });
  } catch (error) {
    sendMessage({ type: "error", jobId, error: serializeError(error) });
  }
}

function handleMessageEvent(event) {
  const message = JSON.parse(event.data);
  if (message.type === "start") startJob(message);
  if (message.type === "acknowledge")
    workerJobRunner.acknowledgeOutput(message.jobId);
  if (message.type === "cancel") workerJobRunner.stopJob(message.jobId);
}

// react-native-webview dispatches to `window` on iOS and to `document` on Android.
window.addEventListener("message", handleMessageEvent);
document.addEventListener("message", handleMessageEvent);
sendMessage({ type: "ready" });
