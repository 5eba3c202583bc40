import {
  getTileLayerZIndex,
  listEnlargedTiles,
  listOverzoomedTiles,
} from "./enlarged-tiles.js";

const VIEW = { zoom: 16, bounds: [150.345, -33.665, 150.353, -33.655] };
const ADDRESS_UNDER_VIEW = "14/15034/9820";

const SHEET = {
  bounds: [150.3, -33.7, 150.4, -33.6],
  maxZoom: 14,
  zIndex: 2000,
};
const UPPER_SHEET = { ...SHEET, zIndex: 2002 };
const BASEMAP = { bounds: [150, -34, 151, -33], maxZoom: 14, zIndex: -900 };

test("no tile is enlarged below the last zoom", () => {
  expect(listEnlargedTiles(SHEET, [], { ...VIEW, zoom: 13.5 })).toEqual([]);
});

test("tiles are enlarged on both sides of the antimeridian", () => {
  const bounds = [179.999, -16.801, -179.999, -16.8];

  expect(
    listEnlargedTiles({ ...SHEET, bounds }, [], { zoom: 16, bounds }),
  ).toEqual(["14/16383/8967", "14/0/8967"]);
});

test("an enlarged basemap draws nothing over an enlarged sheet", () => {
  expect(listEnlargedTiles(BASEMAP, [SHEET], VIEW)).toEqual([]);
});

test("an earlier edition draws nothing over the sheet above it", () => {
  expect(listEnlargedTiles(SHEET, [SHEET, UPPER_SHEET], VIEW)).toEqual([]);
});

test("the top sheet keeps its tiles", () => {
  expect(listEnlargedTiles(UPPER_SHEET, [SHEET, UPPER_SHEET], VIEW)).toContain(
    ADDRESS_UNDER_VIEW,
  );
});

test("a sheet keeps the tile in which its neighbour joins it", () => {
  const neighbour = { ...UPPER_SHEET, bounds: [150.35, -33.7, 150.45, -33.6] };

  expect(listEnlargedTiles(SHEET, [neighbour], VIEW)).toContain(
    ADDRESS_UNDER_VIEW,
  );
});

test("a more detailed sheet goes below the overlays of the sheet above it", () => {
  expect(
    getTileLayerZIndex({ ...SHEET, maxZoom: 17 }, [UPPER_SHEET], VIEW),
  ).toBe(-2);
});

test("on Android a small-scale sheet keeps its overlay under a sheet that is still a tile layer", () => {
  expect(
    listOverzoomedTiles({ ...SHEET, maxZoom: 6 }, [UPPER_SHEET], VIEW),
  ).toEqual(["6/58/38"]);
});
