import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { measureDistanceM } from "../measurement/index.js";
import {
  describeQueryError,
  formatCoordinate,
  parseCoordinateQuery,
} from "./index.js";

const readFixture = (fileName) =>
  JSON.parse(
    readFileSync(new URL(`./fixtures/${fileName}`, import.meta.url), "utf8"),
  );
const searchCases = readFixture("search-cases.json");
const mgrsPairs = readFixture("mgrs-pairs.json");

for (const { id, input, reference, gridSystem, expected } of searchCases) {
  test(`${id}: ${JSON.stringify(input)}`, () => {
    const { status, reason, candidates } = parseCoordinateQuery(input, {
      reference,
      gridSystem,
    });

    assert.equal(status, expected.status);
    assert.equal(reason, expected.reason);
    assert.equal(candidates.length, expected.candidates.length);
    for (const position of expected.candidates) {
      const match = candidates.find(
        (candidate) =>
          measureDistanceM(candidate, position) <= expected.toleranceM,
      );
      assert.ok(
        match,
        `no candidate within ${expected.toleranceM} m of ${position.lat}, ${position.lon}`,
      );
      assert.equal(match.precisionM, expected.precisionM);
    }
  });
}

test("every invalid search case has a complete explanation", () => {
  for (const { input, reference, gridSystem } of searchCases.filter(
    ({ expected }) => expected.reason,
  )) {
    const { title, message } = describeQueryError(
      parseCoordinateQuery(input, { reference, gridSystem }),
    );

    assert.doesNotMatch(`${title} ${message}`, /undefined|NaN/, input);
  }
});

test("each position of the MGRS pairs formats to its reference", () => {
  for (const pair of mgrsPairs)
    assert.equal(formatCoordinate(pair, "mgrs"), pair.mgrs);
});

test("each reference of the MGRS pairs parses to within 1 cm of its centre", () => {
  for (const { mgrs, centre } of mgrsPairs) {
    const { status, candidates } = parseCoordinateQuery(mgrs);

    assert.equal(status, "ok", mgrs);
    assert.ok(measureDistanceM(candidates[0], centre) <= 0.01, mgrs);
  }
});
