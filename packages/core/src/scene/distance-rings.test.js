import assert from "node:assert/strict";
import { test } from "node:test";
import { measureDistanceM } from "../measurement/index.js";
import { buildRingScene, listRingIntervals } from "./distance-rings.js";

const CENTRE = { lat: -33.65, lon: 150.35 };

function buildRings({ units = "metric", obstacles, ...view } = {}) {
  return buildRingScene({
    centre: CENTRE,
    interval: listRingIntervals(units)[2],
    view: { centre: CENTRE, zoom: 14, headingDeg: 0, ...view },
    obstacles,
    tone: "light",
  });
}

const listTexts = ({ labels }) => labels.map(({ text }) => text);

test("the fifth 500 m ring is 2,500 m from the centre all the way round", () => {
  const distancesM = buildRings()
    .polylines.at(-1)
    .coordinates.map(([lon, lat]) =>
      Math.round(measureDistanceM(CENTRE, { lat, lon })),
    );

  assert.deepEqual(new Set(distancesM), new Set([2500]));
});

test("each ring is labelled with its radius", () => {
  assert.deepEqual(listTexts(buildRings()), [
    "500 m",
    "1 km",
    "1.5 km",
    "2 km",
    "2.5 km",
  ]);
});

test("imperial rings are round in miles", () => {
  assert.deepEqual(listTexts(buildRings({ units: "imperial" })), [
    "0.5 mi",
    "1 mi",
    "1.5 mi",
    "2 mi",
    "2.5 mi",
  ]);
});

test("rings too close on screen are labelled alternately", () => {
  assert.deepEqual(listTexts(buildRings({ zoom: 13 })), ["1 km", "2 km"]);
});

test("a label moves along its ring to clear a marker", () => {
  const { coordinate } = buildRings().labels[1];

  const { labels } = buildRings({ obstacles: [{ coordinate }] });

  assert.equal(labels[1].text, "1 km");
  assert.notDeepEqual(labels[1].coordinate, coordinate);
});

test("labels lie towards a view that is north of the rings", () => {
  const { labels } = buildRings({ centre: { lat: -33.63, lon: 150.35 } });

  assert.deepEqual(
    labels[1].coordinate.map((degrees) => degrees.toFixed(3)),
    ["150.350", "-33.641"],
  );
});
