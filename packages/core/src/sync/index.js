export { applyEdit } from "./apply-edit.js";
export { computeBackoffMs } from "./backoff.js";
export { selectEditBatch } from "./edit-batch.js";
export { rejectPendingEdits, settleEdit } from "./edit-results.js";
export {
  buildEntityFields,
  diffEntityFields,
  omitDefaultFields,
} from "./entity-fields.js";
export {
  queueEdit,
  receiveServerEntity,
  resolveRecord,
} from "./entity-record.js";
export {
  findEntityViolation,
  isValidPosition,
  listGeometryPaths,
  MAX_CHUNK_POINT_COUNT,
  MAX_MAP_NAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_VERTEX_COUNT,
} from "./entity-validation.js";
export { mergeEdit } from "./merge-edit.js";
export { getPositionFreshness } from "./position-freshness.js";
export {
  buildReplacementNotice,
  listOverwriteNotices,
  listReplacedFields,
  pickSeenFields,
} from "./replaced-work.js";
export { buildTrackChunks, joinTrackChunks } from "./track-chunks.js";
export { splitHistoryAtGaps } from "./position-history.js";
