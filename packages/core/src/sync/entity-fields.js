import isEqual from "fast-deep-equal";

/** @typedef {"item" | "photo" | "trackChunk"} EntityType */

/** The editable fields of each entity type, with their defaults. */
const FIELD_DEFAULTS = {
  item: {
    type: null,
    geometry: null,
    radiusM: null,
    symbolSet: null,
    symbolCode: null,
    status: null,
    rotationDeg: null,
    colour: null,
    name: "",
    notes: "",
    attributes: {},
    trackId: null,
  },
  photo: {
    itemId: null,
    lat: null,
    lon: null,
    isApproximate: false,
    headingDeg: null,
    takenAt: null,
    note: "",
    width: null,
    height: null,
  },
  trackChunk: {
    trackId: null,
    itemId: null,
    chunkIndex: null,
    segmentIndex: 0,
    points: null,
  },
};

/**
 * Returns every editable field of `entityType`: the value in `source`, or else its default.
 *
 * @param {EntityType} entityType
 */
export function buildEntityFields(entityType, source) {
  const defaults = FIELD_DEFAULTS[entityType];
  const fields = {};
  for (const field in defaults)
    fields[field] = source[field] ?? defaults[field];
  return fields;
}

/**
 * Returns the editable fields of `source` that differ from their defaults: a create's payload.
 *
 * @param {EntityType} entityType
 */
export function omitDefaultFields(entityType, source) {
  const defaults = FIELD_DEFAULTS[entityType];
  const fields = {};
  for (const field in defaults) {
    const value = source[field] ?? defaults[field];
    if (!isEqual(value, defaults[field])) fields[field] = value;
  }
  return fields;
}

/** Fields that only make sense together, so an edit carries and a merge keeps all or none. */
const FIELD_GROUPS = [
  ["type", "geometry", "radiusM"],
  ["symbolSet", "symbolCode", "status"],
  ["lat", "lon", "isApproximate"],
];

/** Returns the fields that merge as one unit with `field`, itself included. */
export function getFieldGroup(field) {
  return FIELD_GROUPS.find((group) => group.includes(field)) ?? [field];
}

/**
 * Returns an update's payload: each field group in which `changes` differs from `current`.
 *
 * @param {EntityType} entityType
 */
export function diffEntityFields(entityType, current, changes) {
  const definedChanges = Object.fromEntries(
    Object.entries(changes).filter(([, value]) => value !== undefined),
  );
  const before = buildEntityFields(entityType, current);
  const after = buildEntityFields(entityType, { ...before, ...definedChanges });

  const changedFields = Object.keys(after)
    .filter((field) => !isEqual(before[field], after[field]))
    .flatMap(getFieldGroup);
  return pickFields(after, changedFields);
}

/** Returns a copy of `source` that has only `fields`. */
export function pickFields(source, fields) {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

/** Returns the fields that are in either list, once each. */
export function joinFieldLists(firstFields = [], secondFields = []) {
  return [...new Set([...firstFields, ...secondFields])];
}
