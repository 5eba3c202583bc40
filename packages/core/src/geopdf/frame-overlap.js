import {
  convertLonLatToPagePoint,
  convertPagePointToLonLat,
} from "./page-transform.js";
import {
  clipRing,
  getBoundingBox,
  measureDiagonal,
  measureRingArea,
} from "./rings.js";

/** Frames that agree within this fraction of their diagonal are layers of one map. */
const MAX_LAYER_OFFSET = 0.02;

/** Neatlines are nearly always rectangles, so the smaller one is taken as its bounding box. */
function measureOverlapArea(frame, smallerFrame) {
  return measureRingArea(
    clipRing(frame.neatline, getBoundingBox(smallerFrame.neatline)),
  );
}

function listCoveringFrames(frame, frames) {
  const area = measureRingArea(frame.neatline);
  return frames.filter(
    (other) =>
      measureRingArea(other.neatline) < area &&
      measureOverlapArea(frame, other) > 0,
  );
}

function listSortedEdges(boxes, axis) {
  const edges = new Set(boxes.flatMap((box) => [box[axis], box[axis + 2]]));
  return [...edges].sort((first, second) => first - second);
}

/** Divides the union of `boxes` into cells that do not overlap. */
function partitionBoxes(boxes) {
  const xEdges = listSortedEdges(boxes, 0);
  const yEdges = listSortedEdges(boxes, 1);
  const cells = xEdges
    .slice(1)
    .flatMap((right, column) =>
      yEdges
        .slice(1)
        .map((top, row) => [xEdges[column], yEdges[row], right, top]),
    );

  return cells.filter((cell) =>
    boxes.some(
      (box) =>
        box[0] <= cell[0] &&
        box[1] <= cell[1] &&
        box[2] >= cell[2] &&
        box[3] >= cell[3],
    ),
  );
}

/** Returns a frame's area less the parts that smaller frames cover. The main map has the most. */
export function measureUncoveredArea(frame, frames) {
  const coveringBoxes = listCoveringFrames(frame, frames).map(({ neatline }) =>
    getBoundingBox(neatline),
  );
  return partitionBoxes(coveringBoxes).reduce(
    (area, cell) => area - measureRingArea(clipRing(frame.neatline, cell)),
    measureRingArea(frame.neatline),
  );
}

function isLayerOf(viewport, other) {
  const maxOffset = MAX_LAYER_OFFSET * measureDiagonal(other.neatline);
  return other.neatline.every(([x, y]) => {
    const [pageX, pageY] = convertLonLatToPagePoint(
      viewport,
      convertPagePointToLonLat(other, [x, y]),
    );
    return Math.hypot(pageX - x, pageY - y) <= maxOffset;
  });
}

/** Lists the neatlines of the smaller viewports that cover part of `viewport` with another place. */
export function listInsetNeatlines(viewport, viewports) {
  return listCoveringFrames(viewport, viewports)
    .filter((other) => !isLayerOf(viewport, other))
    .map(({ neatline }) => neatline);
}
