import { computeDestination } from "@flankline/core/measurement";
import { computeGuidance } from "./guidance.js";

const HERE = { lat: -33.65, lon: 150.35 };

function guideTo({
  distanceM = 500,
  bearingDeg = 10,
  acc = 4,
  heading = { status: "ok", headingDeg: 350 },
  ...position
}) {
  return computeGuidance({
    target: computeDestination(HERE, distanceM, bearingDeg),
    position: { status: "current", fix: { ...HERE, acc }, ...position },
    heading,
  });
}

test("the turn crosses north the short way", () => {
  expect(guideTo({}).turnDeg).toBeCloseTo(20);
});

test("an old fix gives no bearing or distance", () => {
  expect(guideTo({ status: "stale", fix: null })).toEqual({
    distanceM: null,
    bearingDeg: null,
    turnDeg: null,
    notice: "stale",
  });
});

test("interference removes the turn but keeps the bearing", () => {
  expect(
    guideTo({ heading: { status: "interference", headingDeg: null } }),
  ).toMatchObject({
    bearingDeg: expect.closeTo(10),
    turnDeg: null,
    notice: "interference",
  });
});

test("within 10 m the user has arrived", () => {
  expect(guideTo({ distanceM: 9 }).notice).toBe("arrived");
});

test("a poor fix near the target is reported instead of an arrival", () => {
  expect(guideTo({ distanceM: 9, acc: 120 }).notice).toBe("inaccurate");
});
