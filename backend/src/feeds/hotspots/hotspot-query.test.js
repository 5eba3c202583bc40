import assert from "node:assert/strict";
import { test } from "node:test";
import { queryHotspots } from "./hotspot-query.js";
import { buildHotspotSnapshot } from "./hotspot-snapshot.js";

const NOW_MS = Date.parse("2026-10-17T00:00:00Z");
const HOUR_MS = 3_600_000;
const WORLD = [-180, -90, 180, 90];

function buildSnapshot(rows, options) {
  const hotspots = rows.map(({ lat = -33, lon = 150, ageHours = 1 }) => ({
    lat,
    lon,
    detectedAt: NOW_MS - ageHours * HOUR_MS,
  }));
  return buildHotspotSnapshot(hotspots, {
    windowHours: 72,
    nowMs: NOW_MS,
    ...options,
  });
}

async function listLongitudes(snapshot, { bounds = WORLD, sinceMs = 0 } = {}) {
  const hotspots = await queryHotspots(snapshot, { bounds, sinceMs });
  return hotspots.map(({ lon }) => lon);
}

// More than two batches.
const DENSE_ROWS = Array.from({ length: 40_000 }, (_, index) => ({
  lat: -40 + (index % 50),
  lon: 50 + Math.floor(index / 50) / 8,
  ageHours: 5,
}));

test("a query leaves out detections older than sinceMs", async () => {
  const snapshot = buildSnapshot([
    { lon: 151, ageHours: 7 },
    { lon: 152, ageHours: 5 },
  ]);

  assert.deepEqual(
    await listLongitudes(snapshot, { sinceMs: NOW_MS - 6 * HOUR_MS }),
    [152],
  );
});

test("bounds may cross the antimeridian", async () => {
  const snapshot = buildSnapshot([{ lon: 179 }, { lon: -179 }, { lon: 10 }]);

  assert.deepEqual(
    await listLongitudes(snapshot, { bounds: [170, -40, -170, -30] }),
    [179, -179],
  );
});

test("aggregation returns at most 1000 hotspots", async () => {
  const longitudes = await listLongitudes(buildSnapshot(DENSE_ROWS));

  assert.ok(longitudes.length <= 1000);
});

test("aggregation counts every detection", async () => {
  const groups = await queryHotspots(buildSnapshot(DENSE_ROWS), {
    bounds: WORLD,
    sinceMs: 0,
  });

  assert.equal(
    groups.reduce((sum, { count }) => sum + count, 0),
    40_000,
  );
});

test("a group is placed at its newest detection", async () => {
  const snapshot = buildSnapshot([
    ...DENSE_ROWS,
    { lon: 100.12345, ageHours: 1 },
  ]);

  const [firstLongitude] = await listLongitudes(snapshot);

  assert.equal(firstLongitude, 100.12345);
});

test("a refresh replaces its window and keeps older detections", async () => {
  const previousSnapshot = buildSnapshot([
    { lon: 151, ageHours: 30 },
    { lon: 152, ageHours: 2 },
  ]);

  const snapshot = buildSnapshot([{ lon: 153, ageHours: 2 }], {
    previousSnapshot,
    windowHours: 12,
  });

  assert.deepEqual(await listLongitudes(snapshot), [153, 151]);
});
