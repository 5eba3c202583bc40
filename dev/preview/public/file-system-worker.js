// Serves the files that dev/fakes/browser-file-system.js stores. Other requests pass through.
const CACHE_NAME = "phone-files";
const ROOT_PATH = "/phone-files/";

async function readFile(url) {
  const response = await caches.match(url.origin + url.pathname, {
    cacheName: CACHE_NAME,
  });
  return response ?? new Response(null, { status: 404 });
}

self.addEventListener("install", () => self.skipWaiting());

// A page is uncontrolled on its first visit and after a forced reload.
self.addEventListener("message", (event) =>
  event.waitUntil(self.clients.claim()),
);

self.addEventListener("fetch", (event) => {
  const url = new URL(event.request.url);
  if (url.pathname.startsWith(ROOT_PATH)) event.respondWith(readFile(url));
});
