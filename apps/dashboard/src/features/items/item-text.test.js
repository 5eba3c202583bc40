import assert from "node:assert/strict";
import { test } from "node:test";
import { formatArea, formatDistance } from "@flankline/core/units";
import { findReplacedNote, listItemMeasurements } from "./item-text.js";

const buildItem = (notesAuthorId) => ({
  fieldUpdatedById: { notes: notesAuthorId },
  replacedVersions: [{ authorId: "coordinator", payload: { notes: "Dry" } }],
});

test("a replaced note is found for its author", () => {
  assert.equal(findReplacedNote(buildItem("crew"), "coordinator"), "Dry");
});

test("a replaced note is not found once its author has written the note again", () => {
  assert.equal(
    findReplacedNote(buildItem("coordinator"), "coordinator"),
    undefined,
  );
});

test("an outline that crosses itself has a perimeter and no area", () => {
  const ring = [
    [150, -33],
    [150.01, -33.01],
    [150.01, -33],
    [150, -33.01],
    [150, -33],
  ];
  const item = {
    type: "polygon",
    geometry: { type: "Polygon", coordinates: [ring] },
  };

  const measurements = listItemMeasurements(item, {
    formatArea,
    formatDistance,
  });

  assert.deepEqual(
    measurements.map(({ key }) => key),
    ["perimeterM"],
  );
});
