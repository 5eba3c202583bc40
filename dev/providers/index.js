import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { AMERICAN_INCIDENT_ROUTES } from "./american-incident-routes.js";
import { AUSTRALIAN_INCIDENT_ROUTES } from "./australian-incident-routes.js";
import { CAMERA_ROUTES } from "./camera-routes.js";
import { HOTSPOT_ROUTES } from "./hotspot-routes.js";
import { buildDevLayerConfig } from "./layer-config.js";
import { OVERLAY_ROUTES } from "./overlay-routes.js";
import { WEATHER_ROUTES } from "./weather-routes.js";

// Keyed by the first segment of the path.
const ROUTES = new Map(
  Object.entries({
    ...AUSTRALIAN_INCIDENT_ROUTES,
    ...AMERICAN_INCIDENT_ROUTES,
    ...HOTSPOT_ROUTES,
    ...WEATHER_ROUTES,
    ...CAMERA_ROUTES,
    ...OVERLAY_ROUTES,
  }),
);

async function buildResponse({ url: requestPath, headers }) {
  const url = new URL(requestPath, `http://${headers.host}`);
  const serveRoute = ROUTES.get(url.pathname.split("/")[1]);
  if (!serveRoute) return new Response(null, { status: 404 });
  return serveRoute({ url, headers, nowMs: Date.now() });
}

async function handleRequest(incoming, outgoing) {
  const response = await buildResponse(incoming).catch(
    (error) => new Response(error.message, { status: 400 }),
  );
  outgoing.writeHead(response.status, Object.fromEntries(response.headers));
  outgoing.end(Buffer.from(await response.arrayBuffer()));
}

/**
 * Serves the exercise area on loopback in each provider's own format, so that the backend's real
 * adapters run in development and no real provider is contacted.
 *
 * @returns {Promise<{ env: { LAYERS_CONFIG_FILE: string }, stop(): Promise<void> }>} `env` is for the backend.
 */
export async function startProviderServer() {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");

  const origin = `http://127.0.0.1:${server.address().port}`;
  const configDirectory = await mkdtemp(
    path.join(tmpdir(), "flankline-layers-"),
  );
  const configFile = path.join(configDirectory, "layers.json");
  await writeFile(configFile, JSON.stringify(buildDevLayerConfig(origin)));

  return {
    env: { LAYERS_CONFIG_FILE: configFile },
    async stop() {
      server.close().closeAllConnections();
      await rm(configDirectory, { recursive: true });
    },
  };
}
