import assert from "node:assert/strict";
import { test } from "node:test";
import { findReplacedNote } from "./item-text.js";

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
