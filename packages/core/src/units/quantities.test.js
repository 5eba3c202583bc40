import assert from "node:assert/strict";
import { test } from "node:test";
import {
  formatArea,
  formatBearing,
  formatByteSize,
  formatDistance,
  getCompassPoint,
  getScaleBar,
} from "./quantities.js";

const CASES = [
  [formatDistance, [574.4], "574 m"],
  [formatDistance, [999.6], "1.00 km"],
  [formatDistance, [55_240], "55.2 km"],
  [formatDistance, [250, "imperial"], "820 ft"],
  [formatDistance, [1609.344, "imperial"], "1.00 mi"],
  [formatDistance, [1609.344, "chains"], "80.0 ch"],
  [formatArea, [640], "640 m²"],
  [formatArea, [2_110_000], "211 ha"],
  [formatArea, [10_000, "imperial"], "2.47 ac"],
  [formatBearing, [14], "014°"],
  [formatBearing, [359.7], "000°"],
  [getCompassPoint, [340], "N"],
  [getCompassPoint, [116], "SE"],
  [formatByteSize, [2_400_000], "2.4 MB"],
];

for (const [formatValue, parameters, expected] of CASES) {
  test(`${formatValue.name}(${parameters}) is ${expected}`, () => {
    assert.equal(formatValue(...parameters), expected);
  });
}

test("getScaleBar rounds down to 1, 2 or 5 times a power of ten", () => {
  assert.deepEqual(getScaleBar(4800), { distanceM: 2000, label: "2 km" });
});
