import { ImportError } from "../import/import-error.js";
import { groupRings } from "./group-rings.js";
import {
  FILE_CODE,
  FILE_HEADER_BYTES,
  PART_COUNT_OFFSET,
  PARTS_OFFSET,
  POINT_BYTES,
  POINT_COUNT_OFFSET,
  RECORD_HEADER_BYTES,
  SHAPE_TYPES,
} from "./shp-layout.js";

const MULTIPATCH_TYPE = 31;
const FILE_LENGTH_OFFSET = 24;

const createView = (bytes) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function readFileLength(bytes) {
  const view = createView(bytes);
  const hasHeader =
    bytes.length >= FILE_HEADER_BYTES && view.getInt32(0) === FILE_CODE;
  const lengthBytes = hasHeader
    ? view.getUint32(FILE_LENGTH_OFFSET) * 2
    : Infinity;
  if (lengthBytes <= bytes.length) return lengthBytes;
  throw new ImportError(
    "damaged",
    `.shp or .shx file is truncated at ${bytes.length} bytes`,
  );
}

/** An editor may leave replaced records in the .shp file, so the index decides when there is one. */
function listRecordOffsets(shpBytes, shxBytes) {
  const offsets = [];
  const view = createView(shxBytes ?? shpBytes);
  const lengthBytes = readFileLength(shxBytes ?? shpBytes);

  for (
    let offset = FILE_HEADER_BYTES;
    offset + RECORD_HEADER_BYTES <= lengthBytes;
    offset += RECORD_HEADER_BYTES
  ) {
    offsets.push(shxBytes ? view.getUint32(offset) * 2 : offset);
    if (!shxBytes) offset += view.getUint32(offset + 4) * 2;
  }
  return offsets;
}

/**
 * Returns a view of the content of each record of a .shp file.
 *
 * @param {Uint8Array} shpBytes
 * @param {Uint8Array} [shxBytes]
 */
export function listShapeRecords(shpBytes, shxBytes) {
  const view = createView(shpBytes);
  const lengthBytes = readFileLength(shpBytes);
  let totalContentBytes = 0;

  return listRecordOffsets(shpBytes, shxBytes).map((offset) => {
    const start = offset + RECORD_HEADER_BYTES;
    const contentBytes =
      start <= lengthBytes ? view.getUint32(offset + 4) * 2 : Infinity;
    totalContentBytes += contentBytes;
    if (start + contentBytes > lengthBytes || totalContentBytes > lengthBytes) {
      throw new ImportError(
        "damaged",
        `.shp record at offset ${offset} exceeds the file`,
      );
    }
    return new DataView(view.buffer, view.byteOffset + start, contentBytes);
  });
}

function readPoints(record, offset, pointCount) {
  if (offset + pointCount * POINT_BYTES > record.byteLength)
    throw new RangeError(
      `pointCount ${pointCount} exceeds a record of ${record.byteLength} bytes`,
    );

  const points = new Array(pointCount);
  for (let index = 0; index < pointCount; index++) {
    const pointOffset = offset + index * POINT_BYTES;
    points[index] = [
      record.getFloat64(pointOffset, true),
      record.getFloat64(pointOffset + 8, true),
    ];
  }
  return points;
}

function readPaths(record) {
  const partCount = record.getUint32(PART_COUNT_OFFSET, true);
  const pointCount = record.getUint32(POINT_COUNT_OFFSET, true);
  const pointsOffset = PARTS_OFFSET + partCount * 4;
  if (partCount === 1 && pointCount > 0)
    return [readPoints(record, pointsOffset, pointCount)];

  const getPartStart = (index) =>
    index < partCount
      ? record.getUint32(PARTS_OFFSET + index * 4, true)
      : pointCount;

  const paths = [];
  for (let index = 0; index < partCount; index++) {
    const start = getPartStart(index);
    const end = getPartStart(index + 1);
    if (end < start)
      throw new RangeError(
        `part ${index} ends at ${end}, before its start ${start}`,
      );
    if (end > start)
      paths.push(
        readPoints(record, pointsOffset + start * POINT_BYTES, end - start),
      );
  }
  return paths;
}

function readParts(record) {
  const shapeType = record.getInt32(0, true);
  if (shapeType === MULTIPATCH_TYPE) return null;

  // The Z and M types add 10 and 20, and append their values after the same x and y layout.
  switch (shapeType % 10) {
    case SHAPE_TYPES.null:
      return [];
    case SHAPE_TYPES.point:
      return [{ type: "Point", coordinates: readPoints(record, 4, 1)[0] }];
    case SHAPE_TYPES.multipoint:
      return readPoints(record, 40, record.getUint32(36, true)).map(
        (coordinates) => ({ type: "Point", coordinates }),
      );
    case SHAPE_TYPES.polyline:
      return readPaths(record).map((coordinates) => ({
        type: "LineString",
        coordinates,
      }));
    case SHAPE_TYPES.polygon:
      return groupRings(readPaths(record)).map((coordinates) => ({
        type: "Polygon",
        coordinates,
      }));
    default:
      return null;
  }
}

/**
 * Reads one record's geometry, in the coordinates of the file.
 *
 * @param {DataView} record
 * @returns {{ parts: object[], skipReason?: string }}
 */
export function readShape(record) {
  try {
    const parts = readParts(record);
    return parts
      ? { parts }
      : { parts: [], skipReason: "unsupported_geometry" };
  } catch (error) {
    // DataView throws a RangeError when a count exceeds the record.
    if (!(error instanceof RangeError)) throw error;
    return { parts: [], skipReason: "invalid_coordinates" };
  }
}
