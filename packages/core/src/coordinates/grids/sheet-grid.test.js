import assert from "node:assert/strict";
import { test } from "node:test";
import { resolveCrs } from "../../crs/index.js";
import { findSheetGrid } from "./sheet-grid.js";

const RIDGE = { lat: -33.65, lon: 150.35 };
const OREGON = { lat: 44.3, lon: -121.6 };

const SHEETS = [
  ["GDA2020 MGA zone 56", 7856, RIDGE, { gridSystem: "mga2020", zone: 56 }],
  [
    "GDA94 MGA zone 55, past its boundary",
    28355,
    RIDGE,
    { gridSystem: "mga94", zone: 55 },
  ],
  ["AGD66 AMG zone 56", 20256, RIDGE, { gridSystem: "amg66", zone: 56 }],
  ["NAD27 UTM zone 10", 26710, OREGON, { gridSystem: "nad27-utm", zone: 10 }],
  ["NAD83 UTM zone 10", 26910, OREGON, { gridSystem: "wgs84-utm", zone: 10 }],
  ["NAD27 Oregon North", 32026, OREGON, { gridSystem: "nad27-utm" }],
  [
    "NZTM",
    2193,
    { lat: -43.5, lon: 172.6 },
    { gridSystem: "nztm", zone: undefined },
  ],
  [
    "British National Grid",
    27700,
    { lat: 50.6, lon: -3.9 },
    { gridSystem: "bng", zone: undefined },
  ],
  ["NSW Lambert", 3308, RIDGE, null],
];

for (const [crsName, epsg, position, expectedGrid] of SHEETS) {
  test(`a sheet in ${crsName} has the grid system ${expectedGrid?.gridSystem ?? "null"}`, () => {
    assert.deepEqual(
      findSheetGrid(resolveCrs({ epsg }), position),
      expectedGrid,
    );
  });
}
