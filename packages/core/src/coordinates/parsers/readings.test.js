import assert from "node:assert/strict";
import { test } from "node:test";
import { collectMatches } from "./readings.js";

class HermesRegExp extends RegExp {
  *[Symbol.matchAll](text) {
    for (const occurrence of super[Symbol.matchAll](text))
      yield Object.assign(occurrence, { groups: undefined });
  }
}

test("occurrences keep their named groups where matchAll drops them", () => {
  const pattern = new HermesRegExp("E(?<easting>\\d+)", "g");

  const matches = collectMatches(
    { text: "E12 E34" },
    pattern,
    ({ groups }) => ({ readings: [{ easting: groups.easting }] }),
  );

  assert.deepEqual(
    matches.map(({ readings }) => readings[0].easting),
    ["12", "34"],
  );
});
