import { changeImageZoom, FITTED_ZOOM } from "./image-zoom.js";

const LAYOUT = {
  frameWidth: 400,
  frameHeight: 600,
  imageWidth: 400,
  imageHeight: 500,
};

test("zooming keeps the focused spot where it is", () => {
  expect(
    changeImageZoom(
      FITTED_ZOOM,
      { factor: 2, focusX: 100, focusY: -50 },
      LAYOUT,
    ),
  ).toEqual({ scale: 2, x: -100, y: 50 });
});

test("dragging stops at the image's edges", () => {
  expect(
    changeImageZoom(
      { scale: 2, x: 0, y: 0 },
      { deltaX: 999, deltaY: -999 },
      LAYOUT,
    ),
  ).toEqual({ scale: 2, x: 200, y: -200 });
});

test("the image never gets smaller than its frame", () => {
  expect(changeImageZoom(FITTED_ZOOM, { factor: 0.5 }, LAYOUT).scale).toBe(1);
});
