import {
  buildCirclePolygon,
  getMetresPerPoint,
  projectToMercator,
  TILE_SIZE_PT,
} from "../measurement/index.js";
import {
  buildCentredBox,
  getBoxSize,
  measureBox,
  uniteBoxes,
} from "./boxes.js";

/**
 * @typedef {object} IndexedPath
 * @property {number[][]} points Web Mercator, continuous across the antimeridian.
 * @property {import("./boxes.js").Box} box
 * @property {object[]} chunks The index range, Box and longest segment of each run of CHUNK_SIZE segments.
 *
 * @typedef {import("./boxes.js").Box & { item: object, x: number, y: number, size: number, isShape: boolean }} Entry
 *   An item with its extent in Web Mercator units. `x`, `y` is the centre and `size` the longer side.
 */

/** A long path is culled in runs of this many segments. */
const CHUNK_SIZE = 64;

/** About one frame of work on an interpreted engine. */
const ITEMS_PER_STEP = 500;

// An edit replaces one item object, so the other items are never projected again.
const entriesByItem = new WeakMap();

function projectPath(coordinates, originX) {
  return coordinates.map((coordinate) => {
    const point = projectToMercator(coordinate);
    point[0] -= Math.round(point[0] - originX);
    return point;
  });
}

function indexChunk(points, startIndex) {
  const endIndex = Math.min(startIndex + CHUNK_SIZE, points.length - 1);
  let maxSegmentLength = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const length = Math.hypot(
      points[index + 1][0] - points[index][0],
      points[index + 1][1] - points[index][1],
    );
    if (length > maxSegmentLength) maxSegmentLength = length;
  }
  return {
    startIndex,
    endIndex,
    maxSegmentLength,
    box: measureBox(points, startIndex, endIndex),
  };
}

function indexPath(points) {
  const chunks = [];
  for (let index = 0; index < points.length - 1; index += CHUNK_SIZE)
    chunks.push(indexChunk(points, index));
  const box = chunks.map((chunk) => chunk.box).reduce(uniteBoxes);
  return { points, chunks, box };
}

function indexGeometry({ type, coordinates }) {
  const paths = type === "LineString" ? [coordinates] : coordinates;
  const originX = projectToMercator(paths[0][0])[0];
  return paths.map((path) => indexPath(projectPath(path, originX)));
}

function buildEntry(item, box, paths) {
  const { minX, minY, maxX, maxY } = box;
  return {
    item,
    paths,
    minX,
    minY,
    maxX,
    maxY,
    x: (minX + maxX) / 2,
    y: (minY + maxY) / 2,
    size: getBoxSize(box),
    isShape: item.type !== "point" && item.type !== "label",
  };
}

function createEntry(item) {
  const { geometry } = item;
  if (geometry.type !== "Point") {
    const paths = indexGeometry(geometry);
    return buildEntry(
      item,
      paths.map(({ box }) => box).reduce(uniteBoxes),
      paths,
    );
  }

  const centre = projectToMercator(geometry.coordinates);
  const diameter =
    item.type === "circle"
      ? (2 * item.radiusM) /
        (getMetresPerPoint(geometry.coordinates[1], 0) * TILE_SIZE_PT)
      : 0;
  return buildEntry(
    item,
    buildCentredBox(centre[0], centre[1], diameter),
    null,
  );
}

/** Returns the Entry of an item, projecting it on first use. */
export function indexItem(item) {
  let entry = entriesByItem.get(item);
  if (!entry) {
    entry = createEntry(item);
    entriesByItem.set(item, entry);
  }
  return entry;
}

/** Returns the IndexedPaths of a shape. A circle's ring is computed only once it is drawn. */
export function getEntryPaths(entry) {
  const { geometry, radiusM } = entry.item;
  entry.paths ??= indexGeometry(
    buildCirclePolygon(geometry.coordinates, radiusM),
  );
  return entry.paths;
}

/** Prepares items for `buildScene` and `findItemsAt`. Item objects must not be mutated afterwards. */
export function createSceneIndex(items) {
  return { entries: items.map(indexItem) };
}

/** As `createSceneIndex`, but awaits `yieldToEventLoop` between steps while there are new items to project. */
export async function createSceneIndexInSteps(items, yieldToEventLoop) {
  const newItems = items.filter((item) => !entriesByItem.has(item));

  for (let end = ITEMS_PER_STEP; end < newItems.length; end += ITEMS_PER_STEP) {
    newItems.slice(end - ITEMS_PER_STEP, end).forEach(indexItem);
    await yieldToEventLoop();
  }
  return createSceneIndex(items);
}
