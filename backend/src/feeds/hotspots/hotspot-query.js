import { getLongitudeSpan } from "../../layers/bounds.js";
import { getHotspot, UNITS_PER_DEGREE } from "./hotspot-snapshot.js";

/** The most hotspots in one response, which keeps it under 200 KB. */
export const MAX_HOTSPOT_COUNT = 1000;

const MAX_CELLS_PER_SIDE = 256;
const FULL_TURN = 360 * UNITS_PER_DEGREE;

/** Returns `[west, south, east, north]` in snapshot units, with east beyond 180° if it wraps. */
function convertBoundsToUnits([west, south, east, north]) {
  return [west, south, west + getLongitudeSpan(west, east), north].map(
    (degrees) => Math.round(degrees * UNITS_PER_DEGREE),
  );
}

const unwrapLongitude = (lon, west) => (lon < west ? lon + FULL_TURN : lon);

function findIndexes(
  { lats, lons, epochSeconds },
  [west, south, east, north],
  sinceMs,
) {
  const indexes = [];
  for (let index = 0; epochSeconds[index] * 1000 >= sinceMs; index++) {
    const lat = lats[index];
    if (
      lat >= south &&
      lat <= north &&
      unwrapLongitude(lons[index], west) <= east
    )
      indexes.push(index);
  }
  return indexes;
}

/**
 * Merges the groups in each grid cell into the first, which is the newest. The grid is aligned to
 * the globe, not to the view, so that groups do not move when the view pans.
 */
function mergeGroups(
  { lats, lons },
  groups,
  [west, south, east, north],
  cellSize,
) {
  const firstColumn = Math.floor(west / cellSize);
  const firstRow = Math.floor(south / cellSize);
  const columnCount = Math.floor(east / cellSize) - firstColumn + 1;
  const rowCount = Math.floor(north / cellSize) - firstRow + 1;

  const mergedIndexesByCell = new Int32Array(columnCount * rowCount).fill(-1);
  const merged = { indexes: [], counts: [] };
  groups.indexes.forEach((index, groupIndex) => {
    const column =
      Math.floor(unwrapLongitude(lons[index], west) / cellSize) - firstColumn;
    const row = Math.floor(lats[index] / cellSize) - firstRow;
    const cell = row * columnCount + column;

    if (mergedIndexesByCell[cell] === -1) {
      mergedIndexesByCell[cell] = merged.indexes.length;
      merged.indexes.push(index);
      merged.counts.push(0);
    }
    merged.counts[mergedIndexesByCell[cell]] += groups.counts[groupIndex];
  });
  return merged;
}

/**
 * Returns the detections within `bounds` since `sinceMs`, newest first. Too many are aggregated on
 * the finest grid that fits. A group is shown at its newest detection, never at a mean position
 * where nothing was detected.
 */
export function queryHotspots(snapshot, { bounds, sinceMs }) {
  const unitBounds = convertBoundsToUnits(bounds);
  const [west, south, east, north] = unitBounds;
  const indexes = findIndexes(snapshot, unitBounds, sinceMs);

  const minCellSize =
    Math.max(east - west, north - south, 1) / MAX_CELLS_PER_SIDE;
  let cellSize = 2 ** Math.ceil(Math.log2(minCellSize));
  let groups = { indexes, counts: new Array(indexes.length).fill(1) };
  while (groups.indexes.length > MAX_HOTSPOT_COUNT) {
    groups = mergeGroups(snapshot, groups, unitBounds, cellSize);
    cellSize *= 2;
  }

  return groups.indexes.map((index, groupIndex) => ({
    ...getHotspot(snapshot, index),
    count: groups.counts[groupIndex],
  }));
}
