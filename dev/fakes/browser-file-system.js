import { createFakeFileSystem } from "./file-system.js";

// dev/preview/public/file-system-worker.js serves this cache under this path.
const CACHE_NAME = "phone-files";
const ROOT_PATH = "/phone-files/";

async function startServiceWorker() {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;

  const controllerChange = new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve, { once: true });
  });
  await serviceWorker.register("/file-system-worker.js");
  const registration = await serviceWorker.ready;
  registration.active.postMessage("claim");
  await controllerChange;
}

async function readSizes(cache) {
  const [requests, responses] = await Promise.all([
    cache.keys(),
    cache.matchAll(),
  ]);
  return new Map(
    requests.map((request, index) => [
      request.url,
      Number(responses[index].headers.get("Content-Length")),
    ]),
  );
}

/** Browsers recognise images by their content, so only a document needs its type. */
function buildResponse(uri, bytes) {
  const contentType = uri.endsWith(".html")
    ? "text/html"
    : "application/octet-stream";
  return new Response(bytes, {
    headers: { "Content-Type": contentType, "Content-Length": bytes.length },
  });
}

/**
 * Returns the preview's file system. Its files survive a reload, and a service worker answers
 * their URIs, so images, frames, workers and the map load them as a phone loads `file://`.
 */
export async function createBrowserFileSystem({ network } = {}) {
  const [cache] = await Promise.all([
    caches.open(CACHE_NAME),
    startServiceWorker(),
  ]);

  return createFakeFileSystem({
    rootUri: window.location.origin + ROOT_PATH,
    sizesByUri: await readSizes(cache),
    storage: {
      get: async (uri) => (await cache.match(uri)).arrayBuffer(),
      set: (uri, bytes) => cache.put(uri, buildResponse(uri, bytes)),
      delete: (uri) => cache.delete(uri),
    },
    network,
  });
}

/** Deletes every file, as uninstalling the app does. Reload the page afterwards. */
export async function deleteBrowserFiles() {
  await caches.delete(CACHE_NAME);
}
