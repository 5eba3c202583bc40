import { findNearestSegment } from "@flankline/core/scene";
import { describeItemSymbol, getItemSymbol } from "@flankline/core/symbols";
import {
  buildCircleVertices,
  convertSketchToShape,
  createSketch,
} from "../sketch/index.js";

/**
 * @typedef {object} Draft A new item, or a change to a saved one, that is not saved yet.
 * @property {"shape" | "details"} step
 * @property {object} sketch
 * @property {object | null} original The saved item as it was when editing began.
 * @property {number} partIndex The part of a MultiLineString that the sketch holds.
 *
 * @typedef {object} DraftFields The save form's values: the item's FIELD_NAMES.
 */

const FIELD_NAMES = [
  "name",
  "notes",
  "symbolSet",
  "symbolCode",
  "status",
  "rotationDeg",
  "colour",
];

/** Returns the Draft of a new item, ready for its form if it starts from `position`. */
export function createNewDraft(position) {
  const vertices = position ? [[position.lon, position.lat]] : [];
  return {
    step: position ? "details" : "shape",
    sketch: createSketch("point", vertices),
    original: null,
    partIndex: 0,
  };
}

function findNearestPartIndex({ type, coordinates }, { lat, lon }) {
  if (type !== "MultiLineString") return 0;

  const distancesDeg = coordinates.map(
    (part) => findNearestSegment(part, [lon, lat]).distanceDeg,
  );
  return distancesDeg.indexOf(Math.min(...distancesDeg));
}

function convertItemToSketch({ type, geometry, radiusM }, partIndex) {
  const { coordinates } = geometry;
  if (type === "polygon")
    return createSketch(type, coordinates[0].slice(0, -1), "nearestEdge");
  if (type === "line")
    return createSketch(type, listLineParts(geometry)[partIndex]);
  if (type === "circle")
    return createSketch(type, buildCircleVertices(coordinates, radiusM));
  return createSketch(type, [coordinates]);
}

/** Returns the Draft that edits `item`. Of a line in several parts, it takes the one nearest to `position`. */
export function createEditDraft(item, position) {
  const partIndex = findNearestPartIndex(item.geometry, position);
  return {
    step: "details",
    sketch: convertItemToSketch(item, partIndex),
    original: item,
    partIndex,
  };
}

/** Returns the DraftFields of a saved item. */
export function pickItemFields(item) {
  return Object.fromEntries(
    FIELD_NAMES.map((fieldName) => [fieldName, item[fieldName]]),
  );
}

function listLineParts({ type, coordinates }) {
  return type === "LineString" ? [coordinates] : coordinates;
}

function joinLineParts(parts) {
  return parts.length === 1
    ? { type: "LineString", coordinates: parts[0] }
    : { type: "MultiLineString", coordinates: parts };
}

/** Returns a Draft's `{ type, geometry, radiusM }` with the original's holes and other parts, or null while it lacks vertices. */
export function getDraftShape({ sketch, original, partIndex }) {
  const shape = convertSketchToShape(sketch);
  if (!shape || !original || shape.geometry.type === "Point") return shape;

  if (shape.type === "polygon") {
    const holes = original.geometry.coordinates.slice(1);
    return {
      ...shape,
      geometry: {
        type: "Polygon",
        coordinates: [...shape.geometry.coordinates, ...holes],
      },
    };
  }
  const parts = listLineParts(original.geometry).map((part, index) =>
    index === partIndex ? sketch.vertices : part,
  );
  return { ...shape, geometry: joinLineParts(parts) };
}

/** Returns the two geometries of a saved line that is cut at its selected vertex. */
export function splitDraftLine({ sketch, original, partIndex }) {
  const { vertices, selectedIndex } = sketch;
  const parts = listLineParts(original.geometry);

  return [
    joinLineParts([
      ...parts.slice(0, partIndex),
      vertices.slice(0, selectedIndex + 1),
    ]),
    joinLineParts([
      vertices.slice(selectedIndex),
      ...parts.slice(partIndex + 1),
    ]),
  ];
}

/** Returns the name that an item gets when none is typed: that of its symbol. */
export function getDefaultName(item) {
  return getItemSymbol(item)?.name ?? describeItemSymbol(item);
}

/** Returns the fields of the item that a Draft creates. A copy of an imported item keeps its attributes. */
export function buildNewItem(draft, fields) {
  const item = {
    ...getDraftShape(draft),
    ...fields,
    attributes: draft.original?.attributes,
  };
  return { ...item, name: fields.name.trim() || getDefaultName(item) };
}

/** Returns only what the user changed, so that saving never undoes a teammate's edit of another field. */
export function listItemChanges(draft, fields) {
  const changedNames = FIELD_NAMES.filter(
    (fieldName) => fields[fieldName] !== draft.original[fieldName],
  );
  if (draft.sketch.undoSteps.length > 0)
    changedNames.push("geometry", "radiusM");

  const item = buildNewItem(draft, fields);
  return Object.fromEntries(
    changedNames.map((fieldName) => [fieldName, item[fieldName]]),
  );
}

/** Tests whether discarding a Draft would lose work. */
export function hasUnsavedWork(draft, fields) {
  if (!draft) return false;
  if (!draft.original)
    return (
      draft.sketch.vertices.length > 0 || Boolean(fields?.name || fields?.notes)
    );

  return (
    draft.sketch.undoSteps.length > 0 ||
    FIELD_NAMES.some(
      (fieldName) => fields && fields[fieldName] !== draft.original[fieldName],
    )
  );
}
