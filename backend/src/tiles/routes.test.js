import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import Database from "libsql";
import sharp from "sharp";
import { createTestServer } from "../../test-support/server.js";
import {
  createTemporaryDirectory,
  startUpstreamServer,
  writeLayerConfig,
} from "../../test-support/upstream.js";

// Blue, with a red south-east quarter.
const TILE = await sharp(
  Buffer.from(
    '<svg width="256" height="256"><path d="M0 0h256v256H0z" fill="blue"/><path d="M128 128h128v128H128z" fill="red"/></svg>',
  ),
)
  .png()
  .toBuffer();
const SOURCE = {
  id: "source",
  name: "Source",
  role: "basemap",
  bounds: [1, -85, 180, -1],
  maxZoom: 1,
  attribution: "Test",
};
const AGENCY_FIELDS = {
  role: "agency",
  headers: { Authorization: "Bearer secret" },
};

async function startServerWithSource(t, fields) {
  const env = await writeLayerConfig(t, {
    tileSources: [{ ...SOURCE, ...fields }],
  });
  return createTestServer(t, { env });
}

async function startServerWithRemoteSource(
  t,
  { path = "/{z}/{y}/{x}", ...fields } = {},
) {
  const upstream = await startUpstreamServer(t, () => TILE);
  return {
    upstream,
    server: await startServerWithSource(t, {
      url: upstream.url + path,
      ...fields,
    }),
  };
}

async function readFirstPixel(bytes) {
  return [
    ...(await sharp(bytes).ensureAlpha().raw().toBuffer()).subarray(0, 4),
  ];
}

test("MBTiles rows are counted from the south", async (t) => {
  const file = join(await createTemporaryDirectory(t), "source map.mbtiles");
  const mbtiles = new Database(file);
  mbtiles.exec(
    "CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)",
  );
  mbtiles.prepare("INSERT INTO tiles VALUES (?, ?, ?, ?)").run(1, 1, 0, TILE);
  mbtiles.close();
  const server = await startServerWithSource(t, { file });

  const response = await server.anonymous.get("/tiles/source/1/1/1");

  assert.deepEqual(response.body, TILE);
});

test("a tile above maxZoom shows its own part of the ancestor", async (t) => {
  const { server } = await startServerWithRemoteSource(t);

  const southEast = await server.anonymous.get("/tiles/source/2/3/3");
  const northEast = await server.anonymous.get("/tiles/source/2/3/2");

  assert.deepEqual(await readFirstPixel(southEast.body), [255, 0, 0, 255]);
  assert.deepEqual(await readFirstPixel(northEast.body), [0, 0, 255, 255]);
});

test("a source's opacity is applied to its tiles", async (t) => {
  const { server } = await startServerWithRemoteSource(t, { opacity: 0.4 });

  const response = await server.anonymous.get("/tiles/source/1/1/1");

  assert.deepEqual(await readFirstPixel(response.body), [0, 0, 255, 102]);
});

test("a WMS is asked for the tile's bounds in EPSG:3857", async (t) => {
  const { server, upstream } = await startServerWithRemoteSource(t, {
    path: "/wms?BBOX={bbox}",
  });

  await server.anonymous.get("/tiles/source/1/1/1");

  assert.equal(
    upstream.requests[0].url.search,
    "?BBOX=0,-20037508.342789244,20037508.342789244,0",
  );
});

test("concurrent requests for a tile cause one upstream request", async (t) => {
  const { server, upstream } = await startServerWithRemoteSource(t);

  await Promise.all(
    [1, 2, 3].map(() => server.anonymous.get("/tiles/source/1/1/1")),
  );

  assert.equal(upstream.requests.length, 1);
});

test("a tile outside the source's bounds returns 404", async (t) => {
  const { server } = await startServerWithRemoteSource(t);

  const response = await server.anonymous.get("/tiles/source/1/0/0");

  assert.equal(response.body.error.code, "tile_not_found");
});

test("a WMS exception with status 200 returns 502", async (t) => {
  const { server, upstream } = await startServerWithRemoteSource(t);
  upstream.respond = () => "<ServiceExceptionReport/>";

  const response = await server.anonymous.get("/tiles/source/1/1/1");

  assert.equal(response.status, 502);
});

test("an agency tile returns 401 when signed out", async (t) => {
  const { server } = await startServerWithRemoteSource(t, AGENCY_FIELDS);

  assert.equal((await server.anonymous.get("/tiles/source/1/1/1")).status, 401);
});

test("an agency tile returns 403 for the ticket of a user who is not authorised", async (t) => {
  const { server } = await startServerWithRemoteSource(t, AGENCY_FIELDS);
  const user = await server.createUser();
  const { ticket } = (await user.post("/tickets", { resource: "tiles:source" }))
    .body;

  const response = await server.anonymous.get(
    `/tiles/source/1/1/1?ticket=${ticket}`,
  );

  assert.equal(response.status, 403);
});

test("an authorised user's agency tile must not be stored", async (t) => {
  const { server } = await startServerWithRemoteSource(t, AGENCY_FIELDS);
  const user = await server.createUser({ agencyAuthorised: true });
  const { ticket } = (await user.post("/tickets", { resource: "tiles:source" }))
    .body;

  const response = await server.anonymous.get(
    `/tiles/source/1/1/1?ticket=${ticket}`,
  );

  assert.deepEqual(
    [response.status, response.headers.get("Cache-Control")],
    [200, "no-store"],
  );
});

test("GET /layers hides agency layers from a user who is not authorised", async (t) => {
  const { server } = await startServerWithRemoteSource(t, AGENCY_FIELDS);
  const user = await server.createUser();

  assert.deepEqual((await user.get("/layers")).body.tileSources, []);
});

test("GET /layers lists an agency layer without its address or credentials", async (t) => {
  const { server } = await startServerWithRemoteSource(t, AGENCY_FIELDS);
  const user = await server.createUser({ agencyAuthorised: true });

  const { body } = await user.get("/layers");

  assert.deepEqual(body.tileSources, [
    {
      ...SOURCE,
      role: "agency",
      style: null,
      tone: "light",
      minZoom: 0,
      tileSizePx: 256,
      allowsOffline: false,
      averageTileBytes: 25_000,
    },
  ]);
});
