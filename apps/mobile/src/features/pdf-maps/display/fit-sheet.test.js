import { fitSheet } from "./fit-sheet.js";

const BOUNDS = [150.3, -33.7, 150.4, -33.6];
const OUTLINE = [
  [150.3, -33.7],
  [150.4, -33.7],
  [150.4, -33.6],
  [150.3, -33.6],
];

function getFittedHeadingDeg(yAxisAzimuthDeg) {
  const camera = { fitBounds: jest.fn() };
  fitSheet(camera, {
    hasMargins: false,
    viewport: {
      bounds: BOUNDS,
      outline: OUTLINE,
      scaleDenominator: 25_000,
      yAxisAzimuthDeg,
    },
  });

  const [, { headingDeg = 0 }] = camera.fitBounds.mock.lastCall;
  return headingDeg;
}

test("a sheet on a UTM grid opens with grid north up", () => {
  expect(getFittedHeadingDeg(-1.5)).toBe(358.5);
});

test("a sheet printed upside down still opens with north at the top", () => {
  expect(getFittedHeadingDeg(-179)).toBe(1);
});

test("a sheet whose frame is turned 9° opens with true north up", () => {
  expect(getFittedHeadingDeg(9)).toBe(0);
});
