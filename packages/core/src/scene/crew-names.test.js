import assert from "node:assert/strict";
import { test } from "node:test";
import { chooseNamedCrews } from "./index.js";

// At this zoom, 0.01° is 29 pt.
const VIEW = { centre: { lat: 0, lon: 0 }, zoom: 12 };

function buildCrew(userId, fields) {
  return { userId, label: "Ridge 2", lat: 0, lon: 0, isLive: true, ...fields };
}

test("crews that are far apart are all named", () => {
  const crews = [buildCrew("west"), buildCrew("east", { lon: 0.1 })];

  assert.deepEqual(chooseNamedCrews(crews, VIEW), new Set(["west", "east"]));
});

test("a live crew is named before a stale one", () => {
  const crews = [
    buildCrew("a", { isLive: false }),
    buildCrew("b", { lon: 0.01 }),
  ];

  assert.deepEqual(chooseNamedCrews(crews, VIEW), new Set(["b"]));
});

test("the selected crew is named before a live one", () => {
  const crews = [buildCrew("a"), buildCrew("b", { lon: 0.01, isLive: false })];

  assert.deepEqual(
    chooseNamedCrews(crews, VIEW, { selectedUserId: "b" }),
    new Set(["b"]),
  );
});

test("a name that would cover another crew's position is omitted", () => {
  const crews = [buildCrew("a"), buildCrew("b", { lat: 0.007, isLive: false })];

  assert.deepEqual(chooseNamedCrews(crews, VIEW), new Set(["b"]));
});
