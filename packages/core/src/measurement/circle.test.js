import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { buildCirclePolygon, isRingOnCircle } from "./circle.js";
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

for (const [offsetM, expected] of [
  [-0.6, false],
  [-0.4, true],
  [0.4, true],
  [0.6, false],
]) {
  test(`isRingOnCircle is ${expected} for a vertex ${offsetM} m from a circle, at a tolerance of 0.5 m`, () =>
    fc.assert(
      fc.property(
        fc.tuple(
          fc.integer({ min: -180, max: 180 }),
          fc.integer({ min: -89, max: 89 }),
        ),
        fc.integer({ min: 1, max: 20_000_000 }),
        (centre, radiusM) => {
          const [ring] = buildCirclePolygon(centre, radiusM).coordinates;
          ring[9] = buildCirclePolygon(
            centre,
            radiusM + offsetM,
          ).coordinates[0][9];

          assert.equal(
            isRingOnCircle(ring, { centre, radiusM, toleranceM: 0.5 }),
            expected,
          );
        },
      ),
      { seed: 2, numRuns: 200 },
    ));
}
