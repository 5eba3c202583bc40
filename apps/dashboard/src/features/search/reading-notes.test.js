import assert from "node:assert/strict";
import { test } from "node:test";
import {
  DEFAULT_GRID_SYSTEM,
  parseCoordinateQuery,
} from "@flankline/core/coordinates";
import { listReadingNotes } from "./reading-notes.js";

function listNoteKeys(text) {
  const { candidates } = parseCoordinateQuery(text, {
    reference: { lat: -33.64, lon: 150.35 },
    gridSystem: DEFAULT_GRID_SYSTEM,
  });
  return listReadingNotes(candidates[0], DEFAULT_GRID_SYSTEM).map(
    ({ key }) => key,
  );
}

test("a short reference names its grid and its assumed square", () => {
  assert.deepEqual(listNoteKeys("553 749"), ["grid", "assumedSquare"]);
});

test("a position far from the map has a warning", () => {
  assert.deepEqual(listNoteKeys("23.64 S, 150.35 E"), ["distant"]);
});
