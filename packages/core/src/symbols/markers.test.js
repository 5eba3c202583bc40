import assert from "node:assert/strict";
import { test } from "node:test";
import {
  getItemMarkerId,
  getItemMarkerRotationDeg,
  getMarkerDrawing,
  listMarkerIds,
} from "./markers.js";
import { SYMBOLS } from "./symbol-catalogue.js";

test("every marker has only absolute M, L, C and Z path commands", () => {
  const invalidIds = listMarkerIds().filter((markerId) =>
    getMarkerDrawing(markerId).shapes.some(
      ({ d }) => !/^M[MLCZ\d .-]+$/.test(d),
    ),
  );

  assert.deepEqual(invalidIds, []);
});

test("the statuses of a point differ in more than colour", () => {
  const describeInGreyscale = (shapes) =>
    JSON.stringify(shapes.map(({ d, dash }) => [d, dash]));

  const ambiguousSymbols = SYMBOLS.filter(
    ({ geometry, drawings }) =>
      geometry === "point" &&
      new Set(drawings.map(describeInGreyscale)).size < drawings.length,
  );

  assert.deepEqual(ambiguousSymbols, []);
});

test("a point's marker follows its status", () => {
  assert.equal(
    getItemMarkerId({
      type: "point",
      symbolCode: "aahs-fire-origin",
      status: "unconfirmed",
    }),
    "aahs-fire-origin--unconfirmed",
  );
});

test("an imported colour takes the nearest plain marker", () => {
  assert.equal(
    getItemMarkerId({ type: "point", colour: "#ff0000" }),
    "plain--red",
  );
});

test("an arrow drawn pointing right turns 270° to point north", () => {
  assert.equal(
    getItemMarkerRotationDeg({
      type: "point",
      symbolCode: "aahs-fire-direction",
      rotationDeg: 0,
    }),
    270,
  );
});

test("a symbol that is not rotatable ignores rotationDeg", () => {
  assert.equal(
    getItemMarkerRotationDeg({
      type: "point",
      symbolCode: "aahs-helipad",
      rotationDeg: 45,
    }),
    undefined,
  );
});
