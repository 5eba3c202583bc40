import { bboxClip } from "@turf/bbox-clip";
import { wrapLongitude } from "../../measurement/index.js";
import {
  projectToGrid,
  SQUARE_SIZE_M,
  unprojectFromGrid,
} from "../grids/projection.js";
import { listGridRegions } from "./grid-regions.js";

/**
 * @typedef {object} GridLine
 * @property {string} id
 * @property {"easting" | "northing" | "zone"} axis "zone" is the boundary between two zones.
 * @property {number} [valueM] The easting or northing along the line.
 * @property {string} label The figures that a reference takes from it: "54" for 254,000 m.
 * @property {boolean} isMajor A line of the next coarser interval, or a zone boundary.
 * @property {number[][]} coordinates `[lon, lat]`, from south to north or from west to east.
 */

const GRID_INTERVALS_M = [100, 1000, 10_000, SQUARE_SIZE_M];
const MIN_LINE_SPACING_PT = 32;
const MAX_LINE_COUNT = 1000;

// A 5 km chord departs from the grid line by under 1 m in Web Mercator, up to 60° of latitude.
const SEGMENT_LENGTH_M = 5000;
const MAX_SEGMENT_COUNT = 6;

/** Returns the finest interval whose lines have room for labels, or null when even 100 km has none. */
export function getGridIntervalM(metresPerPoint) {
  return (
    GRID_INTERVALS_M.find(
      (intervalM) => intervalM / metresPerPoint >= MIN_LINE_SPACING_PT,
    ) ?? null
  );
}

/** Returns the `[min, max]` easting and northing that cover a region. */
export function measureGridExtent({
  grid,
  bounds: [west, south, east, north],
}) {
  const points = [west, (west + east) / 2, east].flatMap((lon) =>
    [south, north].map((lat) =>
      projectToGrid(grid, { lat, lon: wrapLongitude(lon) }),
    ),
  );

  // The margin covers the bulge of a parallel between the sampled points.
  const measureAxis = (axis) => {
    const values = points.map((point) => point[axis]);
    const marginM = (Math.max(...values) - Math.min(...values)) * 0.02;
    return [Math.min(...values) - marginM, Math.max(...values) + marginM];
  };
  return { easting: measureAxis("easting"), northing: measureAxis("northing") };
}

/** Lists the multiples of `intervalM` from `minM` to `maxM`. */
export function listMultiples([minM, maxM], intervalM) {
  const firstIndex = Math.ceil(minM / intervalM);
  const count = Math.floor(maxM / intervalM) - firstIndex + 1;
  if (count > MAX_LINE_COUNT) {
    throw new RangeError(
      `intervalM must give at most ${MAX_LINE_COUNT} lines, got ${count} at ${intervalM}`,
    );
  }
  return Array.from(
    { length: count },
    (_, index) => (firstIndex + index) * intervalM,
  );
}

/** Returns a grid point as `[lon, lat]`, with the longitude continuous with the region's. */
export function unprojectInRegion({ grid, bounds }, point) {
  const { lat, lon } = unprojectFromGrid(grid, point);
  return [bounds[0] + wrapLongitude(lon - bounds[0]), lat];
}

function formatLineLabel(valueM, intervalM) {
  const digits = String((valueM + 10 * SQUARE_SIZE_M) % SQUARE_SIZE_M).padStart(
    5,
    "0",
  );
  return digits.slice(0, intervalM < 1000 ? 3 : 2);
}

function buildAxisLines(region, extent, axis, intervalM) {
  const otherAxis = axis === "easting" ? "northing" : "easting";
  const [startM, endM] = extent[otherAxis];
  const segmentCount = Math.min(
    Math.floor((endM - startM) / SEGMENT_LENGTH_M) + 1,
    MAX_SEGMENT_COUNT,
  );

  return listMultiples(extent[axis], intervalM).flatMap((valueM) => {
    const coordinates = Array.from({ length: segmentCount + 1 }, (_, index) =>
      unprojectInRegion(region, {
        [axis]: valueM,
        [otherAxis]: startM + ((endM - startM) * index) / segmentCount,
      }),
    );
    const { geometry } = bboxClip(
      { type: "LineString", coordinates },
      region.bounds,
    );
    const paths =
      geometry.type === "LineString"
        ? [geometry.coordinates]
        : geometry.coordinates;

    return paths.map((path, pathIndex) => ({
      id: `${axis}-${valueM}-${pathIndex}`,
      axis,
      valueM,
      label: formatLineLabel(valueM, intervalM),
      isMajor: valueM % Math.min(10 * intervalM, SQUARE_SIZE_M) === 0,
      coordinates: path,
    }));
  });
}

function buildZoneBoundary({ bounds: [west, south, , north] }) {
  return {
    id: "zone",
    axis: "zone",
    label: "",
    isMajor: true,
    coordinates: [
      [west, south],
      [west, north],
    ],
  };
}

/**
 * Returns the lines of a grid system inside `bounds`. Each zone's lines end at its boundary.
 *
 * @param {{ bounds: number[], gridSystem?: string, intervalM: number }} options
 * @returns {GridLine[]}
 */
export function buildGridLines({ bounds, gridSystem, intervalM }) {
  return listGridRegions(bounds, gridSystem).flatMap((region, regionIndex) => {
    const extent = measureGridExtent(region);
    const lines = ["easting", "northing"].flatMap((axis) =>
      buildAxisLines(region, extent, axis, intervalM),
    );
    if (region.startsAtZoneBoundary) lines.push(buildZoneBoundary(region));
    return lines.map((line) => ({ ...line, id: `${regionIndex}-${line.id}` }));
  });
}
