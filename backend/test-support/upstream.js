import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createUpstreamClient } from "../src/feeds/upstream/upstream-client.js";

/** `body` is a Response, text, bytes, or a value to send as JSON. */
function buildResponse(body) {
  if (body instanceof Response) return body;
  const isRaw = typeof body === "string" || body instanceof Uint8Array;
  return new Response(isRaw ? body : JSON.stringify(body));
}

/**
 * Returns the argument of an adapter's `fetchRecords` or `fetchForecast`, with no network.
 *
 * @param {unknown | ((url: URL) => unknown)} body The body of every response, or a function that returns it.
 */
export function createAdapterContext(body, { settings, ...options } = {}) {
  const requests = [];
  const skippedRecordErrors = [];

  async function fetchFixture(address, { headers }) {
    const url = new URL(address);
    requests.push({ url, headers });
    return buildResponse(typeof body === "function" ? body(url) : body);
  }

  return {
    client: createUpstreamClient({ userAgent: "test", fetch: fetchFixture }),
    settings: { url: "https://provider.invalid", ...settings },
    reportSkippedRecord: (error) => skippedRecordErrors.push(error),
    requests,
    skippedRecordErrors,
    ...options,
  };
}

/** Returns a GeoJSON collection with one Point feature per `properties` object. */
export function buildPointCollection(
  propertiesList,
  coordinates = [150.35, -33.64],
) {
  const geometry = { type: "Point", coordinates };
  return {
    features: propertiesList.map((properties) => ({ geometry, properties })),
  };
}

/** Starts a loopback server that answers with `upstream.respond(url)` and records its requests. */
export async function startUpstreamServer(t, respond) {
  const upstream = { respond, requests: [] };
  const server = createServer(async (incoming, outgoing) => {
    const url = new URL(incoming.url, upstream.url);
    upstream.requests.push({ url, headers: incoming.headers });

    const response = buildResponse(await upstream.respond(url));
    outgoing.writeHead(response.status, Object.fromEntries(response.headers));
    outgoing.end(Buffer.from(await response.arrayBuffer()));
  }).listen(0, "127.0.0.1");

  await once(server, "listening");
  t.after(() => server.close().closeAllConnections());
  upstream.url = `http://127.0.0.1:${server.address().port}`;
  return upstream;
}

/** Returns a directory that is deleted after the test. */
export async function createTemporaryDirectory(t) {
  const directory = await mkdtemp(join(tmpdir(), "flankline-layers-"));
  t.after(() => rm(directory, { recursive: true }));
  return directory;
}

/** Writes a layer configuration file, and returns the environment that names it. */
export async function writeLayerConfig(t, layerConfig) {
  const filePath = join(await createTemporaryDirectory(t), "layers.json");
  await writeFile(filePath, JSON.stringify(layerConfig));
  return { LAYERS_CONFIG_FILE: filePath };
}
