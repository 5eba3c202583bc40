import assert from "node:assert/strict";
import { test } from "node:test";
import { buildElevationProfile } from "./elevation-profile.js";

const buildLine = (altitudes) => [
  { points: altitudes.map((alt) => ({ alt })) },
];

test("averages each height with its neighbours", () => {
  assert.deepEqual(
    buildElevationProfile(buildLine([900, 900, 930, 900, 900])),
    {
      elevationsM: [900, 910, 910, 910, 900],
      minElevationM: 900,
      maxElevationM: 910,
    },
  );
});

test("returns null when the phone reports too few heights", () => {
  assert.equal(buildElevationProfile(buildLine([null, 900, null, null])), null);
});
