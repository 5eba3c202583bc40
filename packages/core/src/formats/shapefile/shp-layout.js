// From the ESRI Shapefile Technical Description (1998).
export const FILE_CODE = 9994;
export const FILE_VERSION = 1000;
export const FILE_HEADER_BYTES = 100;
export const RECORD_HEADER_BYTES = 8;
export const POINT_BYTES = 16;

/** Offsets within the content of a PolyLine or Polygon record. */
export const PART_COUNT_OFFSET = 36;
export const POINT_COUNT_OFFSET = 40;
export const PARTS_OFFSET = 44;

export const SHAPE_TYPES = {
  null: 0,
  point: 1,
  polyline: 3,
  polygon: 5,
  multipoint: 8,
};
