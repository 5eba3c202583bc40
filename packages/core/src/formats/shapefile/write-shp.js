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

const createEmptyBox = () => [Infinity, Infinity, -Infinity, -Infinity];
const countPoints = (paths) =>
  paths.reduce((count, path) => count + path.length, 0);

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
  return PARTS_OFFSET + paths.length * 4 + countPoints(paths) * POINT_BYTES;
}

/** Writes a record's content and returns its bounding box. */
function writeContent(view, offset, shapeType, paths) {
  const box = createEmptyBox();
  view.setInt32(offset, shapeType, true);
  if (shapeType === SHAPE_TYPES.point) {
    writePoints(view, offset + SHAPE_TYPE_BYTES, paths[0], box);
    return box;
  }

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

function writeFileHeader(view, shapeType, box) {
  view.setInt32(0, FILE_CODE);
  view.setInt32(24, view.byteLength / 2);
  view.setInt32(28, FILE_VERSION, true);
  view.setInt32(32, shapeType, true);
  if (Number.isFinite(box[0])) writeBox(view, FILE_BOX_OFFSET, box);
}

/**
 * Writes a layer's geometry and its index. Lengths and offsets are big-endian counts of 16-bit words.
 *
 * @param {number} shapeType
 * @param {number[][][][]} shapes The paths of each record. A point is one path of one vertex.
 * @returns {Promise<{ shp: Uint8Array, shx: Uint8Array }>}
 */
export async function writeShp(shapeType, shapes, task) {
  const contentSizes = shapes.map((paths) =>
    measureContentBytes(shapeType, paths),
  );
  const indexBytes = FILE_HEADER_BYTES + shapes.length * RECORD_HEADER_BYTES;
  const shp = new DataView(
    new ArrayBuffer(contentSizes.reduce((sum, size) => sum + size, indexBytes)),
  );
  const shx = new DataView(new ArrayBuffer(indexBytes));
  const layerBox = createEmptyBox();
  let offset = FILE_HEADER_BYTES;

  await task.forEach(shapes, (paths, index) => {
    const indexOffset = FILE_HEADER_BYTES + index * RECORD_HEADER_BYTES;
    shx.setInt32(indexOffset, offset / 2);
    shx.setInt32(indexOffset + 4, contentSizes[index] / 2);
    shp.setInt32(offset, index + 1);
    shp.setInt32(offset + 4, contentSizes[index] / 2);

    const box = writeContent(
      shp,
      offset + RECORD_HEADER_BYTES,
      shapeType,
      paths,
    );
    extendBox(layerBox, box);
    offset += RECORD_HEADER_BYTES + contentSizes[index];
  });

  writeFileHeader(shp, shapeType, layerBox);
  writeFileHeader(shx, shapeType, layerBox);
  return { shp: new Uint8Array(shp.buffer), shx: new Uint8Array(shx.buffer) };
}
