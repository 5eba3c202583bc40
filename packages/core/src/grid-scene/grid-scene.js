import {
  buildGridLines,
  buildLineLabels,
  buildSquareLabels,
  getGridIntervalM,
} from "../coordinates/index.js";
import { darkColors, lightColors } from "../design/index.js";
import {
  getLongitudeSpan,
  getMetresPerPoint,
  projectToMercator,
  TILE_SIZE_PT,
  unprojectFromMercator,
  wrapLongitude,
} from "../measurement/index.js";
import { buildTextLabel } from "../scene/index.js";

const SQUARE_INTERVAL_M = 100_000;
const MIN_LABEL_SPACING_PT = 48;
const LABEL_SIZE_PT = { width: 28, height: 16 };

// Smaller squares have no room for their names, and their lines number several hundred.
const MIN_SQUARE_SIZE_PT = 72;

// Lines reach past the screen, so that a short pan does not uncover their ends.
const OVERSCAN_PT = 96;
const LABEL_INSET_PT = 20;
// Notices and the north button float over the top of the map.
const TOP_LABEL_INSET_PT = 68;

const LINE_COLOURS = {
  light: lightColors.colorLocation,
  dark: darkColors.colorLocation,
};

/** Returns the line interval for a map view, or null when it is zoomed too far out for a grid. */
export function getViewIntervalM({ centre, zoom }) {
  const metresPerPoint = getMetresPerPoint(centre.lat, zoom);
  return SQUARE_INTERVAL_M / metresPerPoint >= MIN_SQUARE_SIZE_PT
    ? getGridIntervalM(metresPerPoint)
    : null;
}

function offsetCoordinate(coordinate, [rightPt, downPt], zoom) {
  const worldSizePt = TILE_SIZE_PT * 2 ** zoom;
  const [x, y] = projectToMercator(coordinate);
  return unprojectFromMercator([
    x + rightPt / worldSizePt,
    y + downPt / worldSizePt,
  ]);
}

function expandBounds({ bounds: [west, south, east, north], zoom }) {
  const southWest = offsetCoordinate(
    [west, south],
    [-OVERSCAN_PT, OVERSCAN_PT],
    zoom,
  );
  const northEast = offsetCoordinate(
    [east, north],
    [OVERSCAN_PT, -OVERSCAN_PT],
    zoom,
  );
  return [
    wrapLongitude(southWest[0]),
    southWest[1],
    wrapLongitude(northEast[0]),
    northEast[1],
  ];
}

/** Labels run along the top and sides like a sheet's margin, or through the centre of a rotated map. */
function locateLabelRows(
  { centre, zoom, headingDeg, widthPt, heightPt, padding },
  west,
) {
  const centreCoordinate = [
    west + getLongitudeSpan(west, wrapLongitude(centre.lon)),
    centre.lat,
  ];
  const halfWidthPt = widthPt / 2 - LABEL_INSET_PT;
  const halfHeightPt = Math.max(
    0,
    (heightPt - padding.top - padding.bottom) / 2 - TOP_LABEL_INSET_PT,
  );
  const [leftLon, topLat] = offsetCoordinate(
    centreCoordinate,
    [-halfWidthPt, -halfHeightPt],
    zoom,
  );
  const [rightLon] = offsetCoordinate(centreCoordinate, [halfWidthPt, 0], zoom);

  const isRotated = Math.round(headingDeg) % 360 !== 0;
  return isRotated
    ? { lat: centre.lat, lons: [centreCoordinate[0], leftLon, rightLon] }
    : { lat: topLat, lons: [leftLon, rightLon] };
}

/** An easting and a northing label can meet in a corner, where neither could be read. */
function removeOverlappingLabels(labels, zoom) {
  const worldSizePt = TILE_SIZE_PT * 2 ** zoom;
  const points = labels.map(({ coordinate }) => projectToMercator(coordinate));
  const isOverlapping = ([x, y], [otherX, otherY]) =>
    Math.abs(x - otherX) * worldSizePt < LABEL_SIZE_PT.width &&
    Math.abs(y - otherY) * worldSizePt < LABEL_SIZE_PT.height;

  return labels.filter(
    (label, index) =>
      !points
        .slice(0, index)
        .some((point) => isOverlapping(point, points[index])),
  );
}

function getLineWidthPt({ axis, isMajor }, intervalM) {
  if (axis === "zone") return 3;
  return isMajor && intervalM < SQUARE_INTERVAL_M ? 2 : 1;
}

/** Returns the scene primitives of the grid for a map view. */
export function buildGridScene({ view, gridSystem, tone }) {
  const intervalM = getViewIntervalM(view);
  if (!intervalM || view.widthPt === 0) return {};

  const bounds = expandBounds(view);
  const lines = buildGridLines({ bounds, gridSystem, intervalM });
  const colour = LINE_COLOURS[tone];

  function listLabels() {
    if (intervalM === SQUARE_INTERVAL_M)
      return buildSquareLabels({ bounds: view.bounds, gridSystem });

    const spacingPt = intervalM / getMetresPerPoint(view.centre.lat, view.zoom);
    const labelIntervalM =
      spacingPt >= MIN_LABEL_SPACING_PT ? intervalM : 2 * intervalM;
    const labelledLines = lines.filter(
      ({ valueM }) => valueM % labelIntervalM === 0,
    );
    return removeOverlappingLabels(
      buildLineLabels(labelledLines, locateLabelRows(view, bounds[0])),
      view.zoom,
    );
  }

  return {
    polylines: lines.map((line) => ({
      key: `grid/${line.id}`,
      coordinates: line.coordinates,
      colour,
      opacity: 0.7,
      widthPt: getLineWidthPt(line, intervalM),
      zIndex: 0,
    })),
    labels: listLabels().map(({ id, text, coordinate }) =>
      buildTextLabel({ key: `grid/${id}`, text, coordinate, tone }),
    ),
  };
}
