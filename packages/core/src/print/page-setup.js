const POINTS_PER_MM = 72 / 25.4;

/** Paper sizes in millimetres, as `[short edge, long edge]`. */
export const PAGE_SIZES = {
  A4: [210, 297],
  A3: [297, 420],
  A2: [420, 594],
  A1: [594, 841],
  A0: [841, 1189],
  Letter: [215.9, 279.4],
  Tabloid: [279.4, 431.8],
};

/** The denominators of the scales offered, including the US 1:24 000 and 1:63 360. */
export const PRINT_SCALES = [
  2_500, 5_000, 7_500, 10_000, 12_500, 15_000, 20_000, 24_000, 25_000, 30_000,
  40_000, 50_000, 63_360, 75_000, 100_000, 150_000, 250_000, 500_000, 1_000_000,
  2_500_000,
];

// Text and margins are laid out in units of one point on A3, and grow more slowly than the paper.
const A3_SHORT_EDGE_MM = 297;
const UNIT_GROWTH_EXPONENT = 0.8;
const FRAME_MARGIN = 42;
const PANEL_MARGIN = 31;
const PANEL_GAP = 38;
const SIDE_PANEL_WIDTH = 212;
const BOTTOM_PANEL_HEIGHT = 196;

function divideLandscapePage(width, height) {
  const panelX = width - PANEL_MARGIN - SIDE_PANEL_WIDTH;
  const contentHeight = height - 2 * FRAME_MARGIN;
  return {
    frame: {
      x: FRAME_MARGIN,
      y: FRAME_MARGIN,
      width: panelX - PANEL_GAP - FRAME_MARGIN,
      height: contentHeight,
    },
    panel: {
      x: panelX,
      y: FRAME_MARGIN,
      width: SIDE_PANEL_WIDTH,
      height: contentHeight,
    },
  };
}

function dividePortraitPage(width, height) {
  const panelY = height - PANEL_MARGIN - BOTTOM_PANEL_HEIGHT;
  const contentWidth = width - 2 * FRAME_MARGIN;
  return {
    frame: {
      x: FRAME_MARGIN,
      y: FRAME_MARGIN,
      width: contentWidth,
      height: panelY - PANEL_GAP - FRAME_MARGIN,
    },
    panel: {
      x: FRAME_MARGIN,
      y: panelY,
      width: contentWidth,
      height: BOTTOM_PANEL_HEIGHT,
    },
  };
}

/**
 * Divides a page into the map's `frame` and the `panel` that holds the title and legend. Boxes are in
 * layout units of `unitPt` points, from the top left.
 */
export function getPageGeometry({ pageSize, orientation }) {
  if (!Object.hasOwn(PAGE_SIZES, pageSize)) {
    throw new RangeError(
      `pageSize must be one of ${Object.keys(PAGE_SIZES).join(", ")}, got ${pageSize}`,
    );
  }
  if (orientation !== "landscape" && orientation !== "portrait") {
    throw new RangeError(
      `orientation must be landscape or portrait, got ${orientation}`,
    );
  }

  const [shortEdgeMm, longEdgeMm] = PAGE_SIZES[pageSize];
  const isLandscape = orientation === "landscape";
  const [widthMm, heightMm] = isLandscape
    ? [longEdgeMm, shortEdgeMm]
    : [shortEdgeMm, longEdgeMm];
  const unitPt = (shortEdgeMm / A3_SHORT_EDGE_MM) ** UNIT_GROWTH_EXPONENT;
  const width = (widthMm * POINTS_PER_MM) / unitPt;
  const height = (heightMm * POINTS_PER_MM) / unitPt;

  const dividePage = isLandscape ? divideLandscapePage : dividePortraitPage;
  return {
    widthMm,
    heightMm,
    width,
    height,
    unitPt,
    isLandscape,
    ...dividePage(width, height),
  };
}
