/**
 * The lowest zIndex of each kind of map child. Tiles, overlays and shapes share one order; markers
 * are always above them and are ordered among themselves. An iOS Overlay is fixed at 0, so tile
 * layers are negative and shapes positive.
 */
export const Z_INDEX = {
  basemap: -1000,
  offlinePack: -900,
  overlay: -800,
  pdfSheet: -500,
  grid: 4000,
  feed: 5000,
  item: 6000,
  track: 7000,
  crew: 8000,
  ownPosition: 9000,
  tool: 10_000,
};
