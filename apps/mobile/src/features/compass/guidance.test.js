import { computeDestination } from "@flankline/core/measurement";
import { computeGuidance } from "./guidance.js";

const FIX_POSITION = { lat: -33.65, lon: 150.35 };

function computeTestGuidance({
  distanceM = 500,
  bearingDeg = 10,
  acc = 4,
  heading = { status: "ok", headingDeg: 350 },
  ...position
}) {
  return computeGuidance({
    target: computeDestination(FIX_POSITION, distanceM, bearingDeg),
    position: { status: "current", fix: { ...FIX_POSITION, acc }, ...position },
    heading,
  });
}

test("the turn crosses north the short way", () => {
  expect(computeTestGuidance({}).turnDeg).toBeCloseTo(20);
});

test("an old fix gives no bearing or distance", () => {
  expect(computeTestGuidance({ status: "stale", fix: null })).toEqual({
    distanceM: null,
    bearingDeg: null,
    turnDeg: null,
    notice: "stale",
  });
});

test("interference removes the turn but keeps the bearing", () => {
  expect(
    computeTestGuidance({
      heading: { status: "interference", headingDeg: null },
    }),
  ).toMatchObject({
    bearingDeg: expect.closeTo(10),
    turnDeg: null,
    notice: "interference",
  });
});

test("within 10 m the user has arrived", () => {
  expect(computeTestGuidance({ distanceM: 9 }).notice).toBe("arrived");
});

test("a poor fix near the target is reported instead of an arrival", () => {
  expect(computeTestGuidance({ distanceM: 9, acc: 120 }).notice).toBe(
    "inaccurate",
  );
});
