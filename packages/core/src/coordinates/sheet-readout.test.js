import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  applyRegionalShift,
  createCrsConverter,
  resolveCrs,
} from "../crs/index.js";
import { computeDestination, measureDistanceM } from "../measurement/index.js";
import {
  findSheetGrid,
  formatCoordinate,
  formatCoordinateParts,
  parseCoordinateQuery,
} from "./index.js";

const RUN_OPTIONS = {
  seed: 9,
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 150),
};

// The EPSG code and centre of each sheet. The first six lie across a zone boundary.
const SHEETS = [
  [7855, -33.6, 150], // GDA2020 / MGA zone 55
  [28356, -33.6, 150], // GDA94 / MGA zone 56
  [20255, -37.2, 144], // AGD66 / AMG zone 55
  [26710, 40, -120], // NAD27 / UTM zone 10N
  [26706, 61.2, -150], // NAD27 / UTM zone 6N
  [32630, 52.2, 0], // WGS 84 / UTM zone 30N
  [2193, -43.5, 172.6], // NZTM
  [27700, 50.6, -3.9], // British National Grid
];

const distancesM = fc.noBias(fc.nat(20_000));
const bearingsDeg = fc.noBias(fc.nat(359));

const crewsOnSheets = fc
  .tuple(fc.constantFrom(...SHEETS), distancesM, bearingsDeg)
  .map(([[epsg, lat, lon], distanceM, bearingDeg]) => {
    const reference = { lat, lon };
    const crs = applyRegionalShift(resolveCrs({ epsg }), [lon, lat]);
    const { gridSystem, zone } = findSheetGrid(crs, reference);
    return {
      crs,
      position: computeDestination(reference, distanceM, bearingDeg),
      options: { reference, gridSystem, sheetZone: zone },
    };
  });

test("the readout has the figures that the open sheet prints", () => {
  const property = fc.property(crewsOnSheets, ({ crs, position, options }) => {
    const printedPoint = createCrsConverter(crs).fromLonLat([
      position.lon,
      position.lat,
    ]);

    const figures = formatCoordinate(position, "grid", options)
      .split(" ")
      .slice(-2);

    for (const [axis, valueM] of printedPoint.entries())
      assert.ok(Math.abs((valueM % 100_000) - Number(figures[axis])) < 1);
  });
  fc.assert(property, RUN_OPTIONS);
});

const SPOKEN_FORMS = {
  "whole reference": (position, options) =>
    formatCoordinate(position, "grid", options),
  "easting and northing": (position, options) =>
    formatCoordinate(position, "utm", options),
  "square and figures": (position, options) =>
    formatCoordinate(position, "grid", options).split(" ").slice(-3).join(" "),
  "six-figure reference": (position, options) =>
    formatCoordinateParts(position, "grid", options)
      .filter(({ emphasis }) => emphasis)
      .map(({ text }) => text)
      .join(" "),
};

for (const [formName, formatText] of Object.entries(SPOKEN_FORMS)) {
  test(`a teammate with the same sheet finds the readout's ${formName}`, () => {
    const property = fc.property(crewsOnSheets, ({ position, options }) => {
      const text = formatText(position, options);

      const { candidates } = parseCoordinateQuery(text, options);

      assert.ok(
        candidates.some(
          (candidate) => measureDistanceM(candidate, position) < 75,
        ),
        text,
      );
    });
    fc.assert(property, RUN_OPTIONS);
  });
}
