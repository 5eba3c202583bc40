import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { buildCirclePolygon } from "./circle.js";
import { computeDestination, measureDistanceM } from "./geodesy.js";

const centreArbitrary = fc.record({
  lat: fc.double({ min: -89, max: 89, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test("each vertex of a circle is within 1 mm of its great-circle destination", () => {
  fc.assert(
    fc.property(
      centreArbitrary,
      fc.integer({ min: 1, max: 2_000_000 }),
      fc.nat(64),
      (centre, radiusM, index) => {
        const expected = computeDestination(
          centre,
          radiusM,
          (-360 * index) / 64,
        );

        const polygon = buildCirclePolygon([centre.lon, centre.lat], radiusM);

        const [lon, lat] = polygon.coordinates[0][index];
        assert.ok(measureDistanceM({ lat, lon }, expected) < 0.001);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
