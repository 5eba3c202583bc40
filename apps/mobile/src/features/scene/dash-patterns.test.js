import { convertDashPattern } from "./dash-patterns.js";

const buildPolyline = (lengthDeg) => ({
  dashPt: [10, 5],
  coordinates: [
    [0, 0],
    [lengthDeg, 0],
  ],
});

test("Android gets pixels", () => {
  expect(
    convertDashPattern(buildPolyline(0.01), {
      platform: "android",
      zoom: 14,
      pixelRatio: 3,
    }),
  ).toEqual([30, 15]);
});

test("iOS gets metres at the current zoom", () => {
  const pattern = convertDashPattern(buildPolyline(0.01), {
    platform: "ios",
    zoom: 14,
  });

  expect(pattern.map(Math.round)).toEqual([96, 48]);
});

test("iOS dashes are stretched so that a 111 km line has 1,000 of them", () => {
  const pattern = convertDashPattern(buildPolyline(1), {
    platform: "ios",
    zoom: 20,
  });

  expect(pattern.map(Math.round)).toEqual([74, 37]);
});
