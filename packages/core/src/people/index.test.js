import assert from "node:assert/strict";
import { test } from "node:test";
import { addDistinctNames, getPersonName } from "./index.js";

/** Returns the names by which people with these `[callsign, displayName]` appear. */
function listNames(...profiles) {
  const people = profiles.map(([callsign, displayName], index) => ({
    userId: `user-3f9${index}`,
    callsign,
    displayName,
  }));
  return addDistinctNames(people).map(getPersonName);
}

test("only the people who share a callsign get their display name after it", () => {
  assert.deepEqual(
    listNames(["Ridge 2", "Sam"], ["ridge-2", "Jo"], ["Gully 7", "Alex"]),
    ["Ridge 2 (Sam)", "ridge-2 (Jo)", "Gully 7"],
  );
});

test("people who share every name are told apart by their ids", () => {
  assert.deepEqual(listNames([null, "Sam"], [null, "Sam"]), [
    "Sam #3F90",
    "Sam #3F91",
  ]);
});
