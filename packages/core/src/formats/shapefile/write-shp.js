import { countBytes } from "../concatenate-bytes.js";
import {
  FILE_CODE,
  FILE_HEADER_BYTES,
  FILE_VERSION,
  PART_COUNT_OFFSET,
  PARTS_OFFSET,
  POINT_BYTES,
  POINT_COUNT_OFFSET,
  RECORD_HEADER_BYTES,
  SHAPE_TYPES,
} from "./shp-layout.js";

const SHAPE_TYPE_BYTES = 4;
const FILE_BOX_OFFSET = 36;
const CHUNK_BYTES = 250_000;

const createEmptyBox = () => [Infinity, Infinity, -Infinity, -Infinity];

function extendBox(box, other) {
  box[0] = Math.min(box[0], other[0]);
  box[1] = Math.min(box[1], other[1]);
  box[2] = Math.max(box[2], other[2]);
  box[3] = Math.max(box[3], other[3]);
}

function writeBox(view, offset, box) {
  for (let index = 0; index < box.length; index++)
    view.setFloat64(offset + index * 8, box[index], true);
}

/** Writes the points of `path`, and extends `box` around them. */
function writePoints(view, offset, path, box) {
  for (let index = 0; index < path.length; index++) {
    const x = path[index][0];
    const y = path[index][1];
    view.setFloat64(offset + index * POINT_BYTES, x, true);
    view.setFloat64(offset + index * POINT_BYTES + 8, y, true);

    if (x < box[0]) box[0] = x;
    if (y < box[1]) box[1] = y;
    if (x > box[2]) box[2] = x;
    if (y > box[3]) box[3] = y;
  }
}

function measureContentBytes(shapeType, paths) {
  if (shapeType === SHAPE_TYPES.point) return SHAPE_TYPE_BYTES + POINT_BYTES;

  let byteCount = PARTS_OFFSET;
  for (let index = 0; index < paths.length; index++)
    byteCount += 4 + paths[index].length * POINT_BYTES;
  return byteCount;
}

/** Writes the content of a PolyLine or Polygon record after its type, and returns its bounding box. */
function writeParts(view, offset, paths) {
  const box = createEmptyBox();
  const pointsOffset = offset + PARTS_OFFSET + paths.length * 4;
  let pointCount = 0;
  for (let index = 0; index < paths.length; index++) {
    view.setInt32(offset + PARTS_OFFSET + index * 4, pointCount, true);
    writePoints(
      view,
      pointsOffset + pointCount * POINT_BYTES,
      paths[index],
      box,
    );
    pointCount += paths[index].length;
  }

  writeBox(view, offset + SHAPE_TYPE_BYTES, box);
  view.setInt32(offset + PART_COUNT_OFFSET, paths.length, true);
  view.setInt32(offset + POINT_COUNT_OFFSET, pointCount, true);
  return box;
}

/** Writes a record's content, and extends `layerBox` around it. */
function writeContent(view, offset, shapeType, paths, layerBox) {
  view.setInt32(offset, shapeType, true);
  if (shapeType === SHAPE_TYPES.point)
    writePoints(view, offset + SHAPE_TYPE_BYTES, paths[0], layerBox);
  else extendBox(layerBox, writeParts(view, offset, paths));
}

function buildFileHeader(shapeType, box, fileBytes) {
  const view = new DataView(new ArrayBuffer(FILE_HEADER_BYTES));
  view.setInt32(0, FILE_CODE);
  view.setInt32(24, fileBytes / 2);
  view.setInt32(28, FILE_VERSION, true);
  view.setInt32(32, shapeType, true);
  if (Number.isFinite(box[0])) writeBox(view, FILE_BOX_OFFSET, box);
  return new Uint8Array(view.buffer);
}

function buildIndex(contentSizes) {
  const view = new DataView(
    new ArrayBuffer(contentSizes.length * RECORD_HEADER_BYTES),
  );
  let offset = FILE_HEADER_BYTES;

  contentSizes.forEach((contentBytes, index) => {
    view.setInt32(index * RECORD_HEADER_BYTES, offset / 2);
    view.setInt32(index * RECORD_HEADER_BYTES + 4, contentBytes / 2);
    offset += RECORD_HEADER_BYTES + contentBytes;
  });
  return new Uint8Array(view.buffer);
}

/**
 * Creates a writer of a layer's geometry and its index. Their lengths and offsets are big-endian
 * counts of 16-bit words.
 *
 * @param {number} shapeType
 */
export function createShpWriter(shapeType) {
  const layerBox = createEmptyBox();
  const contentSizes = [];
  const chunks = [];
  let view = new DataView(new ArrayBuffer(0));
  let offset = 0;

  const flushChunk = () => chunks.push(new Uint8Array(view.buffer, 0, offset));

  /** @param {number[][][]} paths A point is one path of one vertex. */
  function addShape(paths) {
    const contentBytes = measureContentBytes(shapeType, paths);
    const recordBytes = RECORD_HEADER_BYTES + contentBytes;
    if (offset + recordBytes > view.byteLength) {
      flushChunk();
      view = new DataView(new ArrayBuffer(Math.max(recordBytes, CHUNK_BYTES)));
      offset = 0;
    }

    contentSizes.push(contentBytes);
    view.setInt32(offset, contentSizes.length);
    view.setInt32(offset + 4, contentBytes / 2);
    writeContent(
      view,
      offset + RECORD_HEADER_BYTES,
      shapeType,
      paths,
      layerBox,
    );
    offset += recordBytes;
  }

  function prependHeader(bodyChunks) {
    const fileBytes = FILE_HEADER_BYTES + countBytes(bodyChunks);
    return [buildFileHeader(shapeType, layerBox, fileBytes), ...bodyChunks];
  }

  /** @returns {{ shp: Uint8Array[], shx: Uint8Array[] }} The chunks of each file. */
  function closeFiles() {
    flushChunk();
    return {
      shp: prependHeader(chunks),
      shx: prependHeader([buildIndex(contentSizes)]),
    };
  }

  return { addShape, closeFiles };
}
