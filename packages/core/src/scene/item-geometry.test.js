import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildLine,
  buildPoint,
  buildSquare,
  convertToPoint,
} from "./fixtures/scene-items.js";
import { getItemBounds, getItemCentre } from "./item-geometry.js";

test("a line's centre is halfway along it", () => {
  const { lat, lon } = getItemCentre(buildLine("trail", [0, 0], [100, 40]));

  assert.deepEqual(convertToPoint([lon, lat]), [50, 20]);
});

test("an area's centre is never in its hole", () => {
  const { lat, lon } = getItemCentre(buildSquare("fire", [100, 60]));

  assert.deepEqual(convertToPoint([lon, lat]).map(Math.abs), [80, 0]);
});

test("a circle's bounds include its radius", () => {
  const bounds = getItemBounds(
    buildPoint("clearance", [0, 0], { type: "circle", radiusM: 1112 }),
  );

  assert.deepEqual(
    bounds.map((degrees) => degrees.toFixed(3)),
    ["-0.010", "-0.010", "0.010", "0.010"],
  );
});
