import assert from "node:assert/strict";
import { test } from "node:test";
import { createAdapterContext } from "../../../../test-support/upstream.js";
import { metNorway } from "./met-norway.js";
import { openMeteo } from "./open-meteo.js";

const position = { lat: -33.644581, lon: 150.35 };
const MET_DETAILS = {
  air_temperature: 34,
  wind_speed: 10,
  wind_from_direction: 225,
};
const MET_BODY = {
  properties: {
    timeseries: [
      {
        time: "2026-10-17T03:00:00Z",
        data: { instant: { details: MET_DETAILS } },
      },
    ],
  },
};
const OPEN_METEO_BODY = {
  utc_offset_seconds: 39_600,
  hourly_units: {
    temperature_2m: "°C",
    wind_speed_10m: "km/h",
    precipitation: "mm",
  },
  hourly: {
    time: [1_792_206_000, 1_792_209_600],
    temperature_2m: [34, 33],
    relative_humidity_2m: [18, 20],
    wind_speed_10m: [30, 30],
    wind_gusts_10m: [45, 45],
    wind_direction_10m: [225, 225],
    precipitation: [0, 2.5],
  },
};

test("MET Norway wind is converted from m/s to km/h", async () => {
  const { steps } = await metNorway.fetchForecast(
    createAdapterContext(MET_BODY, { position }),
  );

  assert.equal(steps[0].windSpeedKmh, 36);
});

test("MET Norway is sent at most four decimals", async () => {
  const context = createAdapterContext(MET_BODY, { position });

  await metNorway.fetchForecast(context);

  assert.equal(context.requests[0].url.search, "?lat=-33.6446&lon=150.3500");
});

test("MET Norway's 304 keeps the previous forecast", async () => {
  const previousForecast = {
    steps: [{ time: 1 }],
    lastModified: "Sat, 17 Oct 2026 03:00:00 GMT",
  };
  const context = createAdapterContext(new Response(null, { status: 304 }), {
    position,
    previousForecast,
  });

  const { steps } = await metNorway.fetchForecast(context);

  assert.deepEqual(steps, [{ time: 1 }]);
});

test("Open-Meteo rain is moved to the start of its hour", async () => {
  const { steps } = await openMeteo.fetchForecast(
    createAdapterContext(OPEN_METEO_BODY, { position }),
  );

  assert.deepEqual(
    [steps[0].time, steps[0].rainMm],
    [Date.parse("2026-10-17T03:00:00Z"), 2.5],
  );
});
