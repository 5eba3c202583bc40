import assert from "node:assert/strict";
import { test } from "node:test";
import { describeCameraImage } from "./cameras.js";

const NOW_MS = 10 * 3_600_000;

function describeImage(takenAt) {
  const body = { takenAt, status: { fetchedAt: NOW_MS } };
  return describeCameraImage(
    { id: "nsw:1", isInService: true },
    { body },
    { t: String, nowMs: NOW_MS, apiUrl: "" },
  );
}

test("an image over an hour old is withheld", () => {
  assert.equal(describeImage(NOW_MS - 3_600_001).imageUrl, null);
});

test("an image of unknown age is not said to have been taken just now", () => {
  assert.equal(describeImage(null).caption, "cameras.received");
});
