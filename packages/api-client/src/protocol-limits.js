const MEBIBYTE = 1024 * 1024;

/** The server's size limits, which apply on every plan. A test compares them with its OpenAPI file. */
export const PROTOCOL_LIMITS = {
  bodyBytes: 256 * 1024,
  editsPerBatch: 1000,
  editsBodyBytes: 8 * MEBIBYTE,
  verticesPerItem: 50_000,
  nameLength: 200,
  notesLength: 10_000,
  pointsPerChunk: 1000,
  positionsPerRequest: 1000,
  photoBytes: 10 * MEBIBYTE,
  socketMessageBytes: 4096,
};
