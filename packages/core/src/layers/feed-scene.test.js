import assert from "node:assert/strict";
import { test } from "node:test";
import { buildFeedScene, countOmittedAreas } from "./feed-scene.js";

const VIEW = { bounds: [150, -34, 151, -33], zoom: 10 };
const CENTRE = { lat: -33.5, lon: 150.5 };
const STEP = {
  time: 0,
  windFromDeg: 225,
  windSpeedKmh: 30,
  temperatureC: 34,
  rainMm: 0,
};
const DENSE_HOTSPOTS = Array.from({ length: 1000 }, (_, index) => ({
  lat: -34 + (index % 40) / 40,
  lon: 150 + Math.floor(index / 40) / 25,
  detectedAt: 0,
  count: 1,
}));

const buildTriangle = (sizeDeg) => [
  [
    [150.5, -33.5],
    [150.5 + sizeDeg, -33.5],
    [150.5, -33.5 + sizeDeg],
    [150.5, -33.5],
  ],
];

const CROWDED_FEEDS = {
  incidents: {
    body: {
      incidents: [
        {
          ...CENTRE,
          id: "complex",
          polygons: Array(100).fill(buildTriangle(0.1)),
        },
        { ...CENTRE, id: "small", polygons: [buildTriangle(0.01)] },
      ],
    },
  },
};

function listMarkers(feedId, body, nowMs = 0) {
  return buildFeedScene({ [feedId]: { body } }, VIEW, {
    t: String,
    nowMs,
    weatherMode: "wind",
  }).markers;
}

test("a south-westerly's arrow points north-east", () => {
  const [arrow] = listMarkers("weather", {
    forecasts: [{ ...CENTRE, steps: [STEP] }],
  });

  assert.equal(arrow.rotationDeg, 45);
});

test("a forecast that has run out draws no arrow", () => {
  assert.deepEqual(
    listMarkers(
      "weather",
      { forecasts: [{ ...CENTRE, steps: [STEP] }] },
      3_600_000,
    ),
    [],
  );
});

test("overlapping incidents show the highest alert level", () => {
  const incidents = ["advice", "emergency", null].map((alertLevel, id) => ({
    ...CENTRE,
    id,
    alertLevel,
    polygons: [],
  }));

  assert.deepEqual(
    listMarkers("incidents", { incidents }).map(({ markerId }) => markerId),
    ["incident-emergency"],
  );
});

test("dense hotspots stay within the phone's marker budget", () => {
  assert.ok(
    listMarkers("hotspots-world", { hotspots: DENSE_HOTSPOTS }).length <= 70,
  );
});

test("grouping leaves no hotspot out", () => {
  const markers = listMarkers("hotspots-world", { hotspots: DENSE_HOTSPOTS });

  assert.equal(
    markers.flatMap(({ selection }) => selection.records).length,
    1000,
  );
});

test("a fire of many parts does not displace a smaller fire's perimeter", () => {
  const { polygons } = buildFeedScene(CROWDED_FEEDS, VIEW, { t: String });

  assert.equal(polygons[1].key, "small:0");
});

test("perimeters beyond the phone's budget are counted", () => {
  assert.equal(countOmittedAreas(CROWDED_FEEDS, VIEW.bounds), 53);
});
