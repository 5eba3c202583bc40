import { listPackOptions } from "./pack-plan.js";

test("each level of detail has the map scale of its last zoom", () => {
  const basemap = { minZoom: 0, maxZoom: 15, averageTileBytes: 20_000 };

  const options = listPackOptions([150.3, -33.7, 150.4, -33.6], [basemap]);

  expect(options.map(({ scaleDenominator }) => scaleDenominator)).toEqual([
    200_000, 50_000, 30_000,
  ]);
});
