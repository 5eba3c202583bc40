/**
 * The lowest zIndex of each kind of map child. Tiles, overlays and shapes share one order; markers
 * are always above them and are ordered among themselves. An iOS Overlay is fixed at 0, so
 * basemaps are negative.
 */
export const Z_INDEX = {
  basemap: -1000,
  offlinePack: -900,
  pdfSheet: 2000,
  overlay: 3000,
  grid: 4000,
  feed: 5000,
  item: 6000,
  track: 7000,
  crew: 8000,
  ownPosition: 9000,
  tool: 10_000,
};
