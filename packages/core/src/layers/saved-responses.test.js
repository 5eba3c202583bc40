import assert from "node:assert/strict";
import { test } from "node:test";
import {
  mergeSavedResponses,
  selectSavedResponses,
} from "./saved-responses.js";

const HOUR_MS = 3_600_000;
const AREA = [150, -34, 151, -33];
const WEST_HALF = [150, -34, 150.5, -33];
const REQUEST = { feedId: "incidents", bounds: AREA, params: {} };

test("an older response is used only where the newest leaves a gap", () => {
  const candidates = [
    { bounds: AREA, savedAt: 1 },
    { bounds: AREA, savedAt: 2 },
    { bounds: WEST_HALF, savedAt: 3 },
  ];

  assert.deepEqual(
    selectSavedResponses(candidates, REQUEST).map(({ savedAt }) => savedAt),
    [3, 2],
  );
});

test("a detailed response is preferred to a slightly newer one of the continent", () => {
  const candidates = [
    { bounds: AREA, savedAt: 0 },
    { bounds: [110, -45, 160, -10], savedAt: 60_000 },
  ];

  assert.deepEqual(selectSavedResponses(candidates, REQUEST), [candidates[0]]);
});

test("6 hours of hotspots do not stand in for 24", () => {
  assert.deepEqual(
    selectSavedResponses([{ bounds: AREA, hours: 6, savedAt: 1 }], {
      ...REQUEST,
      params: { hours: 24 },
    }),
    [],
  );
});

test("a fire that the newer response lacks does not return from the older one", () => {
  const newer = { bounds: WEST_HALF, body: { incidents: [], statuses: [] } };
  const incidents = [
    { id: "west", lat: -33.5, lon: 150.2 },
    { id: "east", lat: -33.5, lon: 150.8 },
  ];

  const { body } = mergeSavedResponses(
    [newer, { bounds: AREA, body: { incidents, statuses: [] } }],
    REQUEST,
  );

  assert.deepEqual(
    body.incidents.map(({ id }) => id),
    ["east"],
  );
});

test("saved hotspots are narrowed to the requested window", () => {
  const hotspots = [{ detectedAt: 95 * HOUR_MS }, { detectedAt: 90 * HOUR_MS }];
  const response = {
    bounds: AREA,
    body: { hotspots, statuses: [{ fetchedAt: 100 * HOUR_MS }] },
  };

  const { body } = mergeSavedResponses([response], {
    feedId: "hotspots-world",
    params: { hours: 6 },
  });

  assert.deepEqual(body.hotspots, [hotspots[0]]);
});
