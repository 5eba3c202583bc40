import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { containsBounds, wrapLongitude } from "../measurement/index.js";
import { buildFeedRequest, listFeedRequests } from "./feed-requests.js";

const buildDegrees = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);

test("a request's bounds always contain the view", () => {
  const property = fc.property(
    buildDegrees(-180, 179),
    buildDegrees(-85, 80),
    buildDegrees(0, 359),
    buildDegrees(0, 5),
    (west, south, widthDeg, heightDeg) => {
      const bounds = [
        west,
        south,
        wrapLongitude(west + widthDeg),
        south + heightDeg,
      ];
      return containsBounds(
        buildFeedRequest("incidents", { bounds }).bounds,
        bounds,
      );
    },
  );

  fc.assert(property, { seed: 1 });
});

test("a small pan gives the same request", () => {
  const before = buildFeedRequest("incidents", {
    bounds: [150.33, -33.67, 150.36, -33.61],
  });
  const after = buildFeedRequest("incidents", {
    bounds: [150.332, -33.672, 150.362, -33.612],
  });

  assert.equal(after.key, before.key);
});

test("a feed whose providers are all locked is not requested", () => {
  const catalogue = {
    providers: [{ kind: "cameras", lockReason: "credentials" }],
  };

  assert.deepEqual(
    listFeedRequests(
      { enabledLayerIds: ["cameras"] },
      { bounds: [0, 0, 1, 1] },
      catalogue,
    ),
    [],
  );
});
