import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { createTestServer, START_TIME } from "../../test-support/server.js";
import {
  buildPointCollection,
  startUpstreamServer,
  writeLayerConfig,
} from "../../test-support/upstream.js";

const BBOX = "bbox=150,-34,151,-33";
const HOUR_MS = 3_600_000;
const NSW_FEED = buildPointCollection([
  { guid: "42", title: "Kestrel Ridge Rd", description: "FIRE: Yes" },
]);
const JPEG = await sharp({
  create: { width: 8, height: 8, channels: 3, background: "red" },
})
  .jpeg()
  .toBuffer();

async function startServerWithProvider(t, providerId, handleRequest) {
  const upstream = await startUpstreamServer(t, handleRequest);
  const providers = {
    [providerId]: { url: upstream.url, imageOrigins: [upstream.url] },
  };
  const server = await createTestServer(t, {
    env: await writeLayerConfig(t, { providers }),
  });
  return { server, upstream };
}

function buildCameraList(href) {
  const [feature] = buildPointCollection([
    { title: "Sawpit Hill", region: "SYD_WEST", direction: "N-E", href },
  ]).features;
  return { features: [{ ...feature, id: "1" }] };
}

test("GET /feeds/incidents keeps its fires and their age during an outage", async (t) => {
  const { server, upstream } = await startServerWithProvider(
    t,
    "nsw-rfs",
    () => NSW_FEED,
  );
  await server.anonymous.get(`/feeds/incidents?${BBOX}`);
  upstream.respond = () => "<html>Bad Gateway</html>";
  server.clock.advance(HOUR_MS);

  const { body } = await server.anonymous.get(`/feeds/incidents?${BBOX}`);

  assert.deepEqual(
    body.incidents.map(({ id }) => id),
    ["nsw-rfs:42"],
  );
  assert.deepEqual(body.statuses, [
    {
      providerId: "nsw-rfs",
      fetchedAt: START_TIME,
      isFailing: true,
      isRefreshing: false,
    },
  ]);
});

test("GET /feeds/incidents does not ask a provider that is outside the area", async (t) => {
  const { server, upstream } = await startServerWithProvider(
    t,
    "nsw-rfs",
    () => NSW_FEED,
  );

  await server.anonymous.get("/feeds/incidents?bbox=-122,44,-121,45");

  assert.equal(upstream.requests.length, 0);
});

test("GET /feeds/incidents returns 400 for a latitude-first bbox", async (t) => {
  const { server } = await startServerWithProvider(
    t,
    "nsw-rfs",
    () => NSW_FEED,
  );

  const response = await server.anonymous.get(
    "/feeds/incidents?bbox=-34,150,-33,151",
  );

  assert.equal(response.status, 400);
});

test("GET /feeds/hotspots does not empty during an outage longer than its window", async (t) => {
  const feed = buildPointCollection([
    {
      id: 1,
      latitude: -33.6,
      longitude: 150.3,
      datetime: "2026-10-17T03:00:00Z",
    },
  ]);
  const { server, upstream } = await startServerWithProvider(
    t,
    "dea-hotspots",
    () => feed,
  );
  const path = `/feeds/hotspots?${BBOX}&region=australia&hours=6`;
  await server.anonymous.get(path);
  upstream.respond = () => new Response(null, { status: 503 });
  server.clock.advance(8 * HOUR_MS);

  const { body } = await server.anonymous.get(path);

  assert.equal(body.hotspots.length, 1);
});

test("providers are sent a User-Agent that names Flankline and a contact", async (t) => {
  const { server, upstream } = await startServerWithProvider(
    t,
    "met-norway",
    () => ({}),
  );

  await server.anonymous.get("/feeds/weather/point?lat=-33.64&lon=150.35");

  assert.equal(
    upstream.requests[0].headers["user-agent"],
    "Flankline/1.0 (https://flankline.test)",
  );
});

test("GET /feeds/cameras lists cameras without their image addresses", async (t) => {
  const { server } = await startServerWithProvider(
    t,
    "nsw-live-traffic",
    (url) => buildCameraList(`${url.origin}/image`),
  );

  const { body } = await server.anonymous.get(`/feeds/cameras?${BBOX}`);

  assert.deepEqual(body.cameras, [
    {
      id: "nsw-live-traffic:1",
      name: "Sawpit Hill",
      region: "Sydney west",
      direction: "north-east",
      isInService: true,
      lat: -33.64,
      lon: 150.35,
    },
  ]);
});

test("a camera's image is typed by its content", async (t) => {
  const handleRequest = (url) =>
    url.pathname === "/image" ? JPEG : buildCameraList(`${url.origin}/image`);
  const { server } = await startServerWithProvider(
    t,
    "nsw-live-traffic",
    handleRequest,
  );

  const response = await server.anonymous.get(
    "/feeds/cameras/nsw-live-traffic:1/image",
  );

  assert.equal(response.headers.get("Content-Type"), "image/jpeg");
});

test("a page served in place of a camera's image returns 502", async (t) => {
  const handleRequest = (url) =>
    url.pathname === "/image"
      ? "<html>Use a browser</html>"
      : buildCameraList(`${url.origin}/image`);
  const { server } = await startServerWithProvider(
    t,
    "nsw-live-traffic",
    handleRequest,
  );

  const response = await server.anonymous.get(
    "/feeds/cameras/nsw-live-traffic:1/image",
  );

  assert.equal(response.status, 502);
});

test("an image outside imageOrigins is not requested", async (t) => {
  const unlistedHost = await startUpstreamServer(t, () => JPEG);
  const { server } = await startServerWithProvider(t, "nsw-live-traffic", () =>
    buildCameraList(unlistedHost.url),
  );

  const response = await server.anonymous.get(
    "/feeds/cameras/nsw-live-traffic:1/image",
  );

  assert.deepEqual([response.status, unlistedHost.requests.length], [502, 0]);
});
