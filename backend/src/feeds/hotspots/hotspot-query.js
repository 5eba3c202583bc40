import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { getLongitudeSpan } from "../../layers/bounds.js";
import { getHotspot, UNITS_PER_DEGREE } from "./hotspot-snapshot.js";

/** The most hotspots in one response, which keeps it under 200 KB. */
const MAX_HOTSPOT_COUNT = 1000;

/** Other requests are served between batches, each of which takes a few milliseconds. */
const BATCH_SIZE = 16_384;

const MAX_CELLS_PER_SIDE = 256;
const FULL_TURN = 360 * UNITS_PER_DEGREE;

/** Returns `[west, south, east, north]` in snapshot units, with east beyond 180° if it wraps. */
function convertBoundsToUnits([west, south, east, north]) {
  return [west, south, west + getLongitudeSpan(west, east), north].map(
    (degrees) => Math.round(degrees * UNITS_PER_DEGREE),
  );
}

const unwrapLongitude = (lon, west) => (lon < west ? lon + FULL_TURN : lon);

/** Appends a group of one for each detection from `startIndex` to `endIndex` that is within bounds. */
function appendDetections(
  { lats, lons },
  groups,
  [west, south, east, north],
  { startIndex, endIndex },
) {
  for (let index = startIndex; index < endIndex; index++) {
    const lat = lats[index];
    if (
      lat >= south &&
      lat <= north &&
      unwrapLongitude(lons[index], west) <= east
    ) {
      groups.indexes.push(index);
      groups.counts.push(1);
    }
  }
}

/** Yields the index ranges of the detections since `sinceMs`, which come first in a snapshot. */
function* iterateBatches({ epochSeconds }, sinceMs) {
  const isInWindow = (index) => epochSeconds[index] * 1000 >= sinceMs;

  for (let startIndex = 0; isInWindow(startIndex); startIndex += BATCH_SIZE) {
    let endIndex = Math.min(startIndex + BATCH_SIZE, epochSeconds.length);
    while (!isInWindow(endIndex - 1)) endIndex--;
    yield { startIndex, endIndex };
  }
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
export async function queryHotspots(snapshot, { bounds, sinceMs }) {
  const unitBounds = convertBoundsToUnits(bounds);
  const [west, south, east, north] = unitBounds;
  const longerSide = Math.max(east - west, north - south, 1);
  // Sizes are powers of two, so a coarser grid never splits the groups of an earlier batch.
  const minCellSize =
    2 ** Math.ceil(Math.log2(longerSide / MAX_CELLS_PER_SIDE));

  let groups = { indexes: [], counts: [] };
  let cellSize = null;
  for (const batch of iterateBatches(snapshot, sinceMs)) {
    appendDetections(snapshot, groups, unitBounds, batch);
    if (cellSize) groups = mergeGroups(snapshot, groups, unitBounds, cellSize);
    while (groups.indexes.length > MAX_HOTSPOT_COUNT) {
      cellSize = cellSize ? 2 * cellSize : minCellSize;
      groups = mergeGroups(snapshot, groups, unitBounds, cellSize);
    }
    await yieldToEventLoop();
  }

  return groups.indexes.map((index, groupIndex) => ({
    ...getHotspot(snapshot, index),
    count: groups.counts[groupIndex],
  }));
}
