import RBush from "rbush";
import { buildCentredBox } from "./boxes.js";
import { getWorldOffset } from "./viewport.js";

/** @typedef {{ x: number, y: number, entries: import("./scene-index.js").Entry[] }} Group At `x`, `y` in world points. */

/** Markers nearer than this hide more than half of each other. */
const MIN_MARKER_SPACING_PT = 14;
const MIN_CLUSTER_SPACING_PT = 34;
/** A dense view skips the finest grids, which could not meet the budget. */
const DENSE_ENTRIES_PER_GROUP = 4;
const DENSE_CELL_SIZE_PT = 48;
const CELL_GROWTH = 1.5;

function clampValue(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

/** Returns an entry's centre in world points. A large shape's is kept on screen, where it can be counted. */
export function locateEntry(entry, viewport) {
  const { scale, visibleBox } = viewport;
  const x = (entry.x + getWorldOffset(entry, viewport)) * scale;
  const y = entry.y * scale;
  if (entry.size * scale < 2 * MIN_CLUSTER_SPACING_PT) return { x, y };

  const reachX = ((entry.maxX - entry.minX) * scale) / 2;
  const reachY = ((entry.maxY - entry.minY) * scale) / 2;
  return {
    x: clampValue(
      clampValue(x, visibleBox.minX * scale, visibleBox.maxX * scale),
      x - reachX,
      x + reachX,
    ),
    y: clampValue(
      clampValue(y, visibleBox.minY * scale, visibleBox.maxY * scale),
      y - reachY,
      y + reachY,
    ),
  };
}

function mergeIntoGroup(group, other) {
  const weight =
    other.entries.length / (group.entries.length + other.entries.length);
  group.x += (other.x - group.x) * weight;
  group.y += (other.y - group.y) * weight;
  group.entries = group.entries.concat(other.entries);
}

/** Only the low bits of the column and the row are needed to tell apart the cells of one view. */
function getCellKey(x, y, cellSizePt) {
  return (((x / cellSizePt) & 0x3fff) << 14) | ((y / cellSizePt) & 0x3fff);
}

/** The grid is fixed to the world, so a pan does not regroup the cells that stay in view. */
function groupByCell(entries, viewport, cellSizePt) {
  const groupsByCell = new Map();

  entries.forEach((entry) => {
    const { x, y } = locateEntry(entry, viewport);
    const cellKey = getCellKey(x, y, cellSizePt);
    const group = groupsByCell.get(cellKey);
    if (group) {
      const entryCount = group.entries.push(entry);
      group.x += (x - group.x) / entryCount;
      group.y += (y - group.y) / entryCount;
    } else {
      groupsByCell.set(cellKey, { x, y, entries: [entry] });
    }
  });
  return [...groupsByCell.values()];
}

function mergeByCell(groups, cellSizePt) {
  const groupsByCell = new Map();

  for (const group of groups) {
    const cellKey = getCellKey(group.x, group.y, cellSizePt);
    if (groupsByCell.has(cellKey))
      mergeIntoGroup(groupsByCell.get(cellKey), group);
    else groupsByCell.set(cellKey, group);
  }
  return [...groupsByCell.values()];
}

function mergeOverlapping(groups) {
  const occupied = new RBush();
  const keptGroups = [];

  for (const group of groups) {
    const spacingPt =
      group.entries.length > 1 ? MIN_CLUSTER_SPACING_PT : MIN_MARKER_SPACING_PT;
    const box = buildCentredBox(group.x, group.y, spacingPt);
    const neighbour = occupied.search(box)[0];
    if (neighbour) {
      mergeIntoGroup(neighbour.group, group);
    } else {
      occupied.insert({ ...box, group });
      keptGroups.push(group);
    }
  }
  // A merged group is larger and has moved, so it may now cover another.
  return keptGroups.length < groups.length
    ? mergeOverlapping(keptGroups)
    : keptGroups;
}

/**
 * Groups entries so that no marker hides another and there are at most `maxGroupCount` groups.
 * Every entry is in exactly one group.
 *
 * @returns {Group[]}
 */
export function clusterEntries(entries, viewport, maxGroupCount) {
  const isDense = entries.length > maxGroupCount * DENSE_ENTRIES_PER_GROUP;
  let cellSizePt = isDense ? DENSE_CELL_SIZE_PT : MIN_MARKER_SPACING_PT;
  let groups = groupByCell(entries, viewport, cellSizePt);

  while (groups.length > maxGroupCount) {
    cellSizePt *= CELL_GROWTH;
    groups = mergeByCell(groups, cellSizePt);
  }
  return mergeOverlapping(groups);
}
