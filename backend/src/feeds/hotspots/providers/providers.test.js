import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildPointCollection,
  createAdapterContext,
} from "../../../../test-support/upstream.js";
import { deaHotspots } from "./dea-hotspots.js";
import { nasaFirms } from "./nasa-firms.js";

const FIRMS_HEADER =
  "latitude,longitude,acq_date,acq_time,satellite,confidence,frp";
const DEA_ROW = {
  id: 1,
  latitude: -33.6,
  longitude: 150.3,
  datetime: "2026-10-15T03:27:31Z",
  power: -999,
};

test("a truncated DEA response is requested again in halves", async () => {
  const bodiesByFilter = {
    "hours_since_hotspot>=0 AND hours_since_hotspot<6": {
      ...buildPointCollection([DEA_ROW]),
      numberMatched: 2,
    },
    "hours_since_hotspot>=0 AND hours_since_hotspot<3": buildPointCollection([
      DEA_ROW,
    ]),
    "hours_since_hotspot>=3 AND hours_since_hotspot<6": buildPointCollection([
      { ...DEA_ROW, id: 2 },
    ]),
  };
  const context = createAdapterContext(
    (url) => bodiesByFilter[url.searchParams.get("CQL_FILTER")],
    { windowHours: 6 },
  );

  assert.equal((await deaHotspots.fetchRecords(context)).length, 2);
});

test("a DEA power of -999 is unknown", async () => {
  const [hotspot] = await deaHotspots.fetchRecords(
    createAdapterContext(buildPointCollection([DEA_ROW]), { windowHours: 6 }),
  );

  assert.equal(hotspot.powerMw, null);
});

test("a FIRMS time without zero padding is read as HHMM", async () => {
  const context = createAdapterContext(
    `${FIRMS_HEADER}\n48.1,-64.9,2025-08-23,26,N20,n,0.7`,
    { windowHours: 6 },
  );

  const [hotspot] = await nasaFirms.fetchRecords(context);

  assert.equal(hotspot.detectedAt, Date.parse("2025-08-23T00:26:00Z"));
});

test("72 hours of FIRMS data come from the 7-day file", async () => {
  const context = createAdapterContext(FIRMS_HEADER, { windowHours: 72 });

  await nasaFirms.fetchRecords(context);

  assert.match(context.requests[0].url.pathname, /_Global_7d\.csv$/);
});

test("a FIRMS error does not reveal the API key", async () => {
  const context = createAdapterContext(
    new Response("Invalid MAP_KEY", { status: 400 }),
    { windowHours: 72, settings: { apiKey: "secret" } },
  );

  await assert.rejects(nasaFirms.fetchRecords(context), {
    message: "provider.invalid answered with status 400",
  });
});
