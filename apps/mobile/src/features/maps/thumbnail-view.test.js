import { computeThumbnailView } from "./thumbnail-view.js";

const SIZE = { widthPt: 68, heightPt: 68, symbolScale: 1 };

test("a single point is shown at zoom 14", () => {
  expect(computeThumbnailView([150, -33, 150, -33], SIZE).zoom).toBe(14);
});

test("items across the antimeridian use the tiles on both sides of it", () => {
  const { tiles } = computeThumbnailView([179, -17.5, -179, -16.5], SIZE);

  expect(tiles.map(({ z, x }) => `${z}/${x}`)).toEqual(["5/31", "5/0"]);
});
