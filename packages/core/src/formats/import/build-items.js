import { formatAttribute } from "../../format-catalog/index.js";
import { MAX_VERTEX_COUNT } from "../../sync/index.js";
import {
  isFlanklineFeature,
  restoreItemShape,
  restoreItemStyle,
} from "../item-attributes.js";
import { readForeignStyle } from "./feature-style.js";
import { fitItemText, readForeignText } from "./feature-text.js";
import { normalizeGeometryPart } from "./geometry-parts.js";
import { buildTrackPoints } from "./track-points.js";

/**
 * @typedef {object} SourceFeature What every format's reader produces.
 * @property {string} layerName
 * @property {{ type: string, coordinates: unknown, times?: unknown[] }[]} parts Single-part, unvalidated.
 * @property {Record<string, unknown>} attributes
 * @property {string} [name]
 * @property {string} [description] Plain text or HTML.
 * @property {Record<string, unknown>} [style] simplestyle properties.
 * @property {string} [skipReason] Why the feature, or some part of it, is not in `parts`.
 */

// What a decoder puts in place of bytes that are not in its encoding.
const REPLACEMENT_CHARACTER = "\uFFFD";
const ITEM_TYPES = { Point: "point", Polygon: "polygon" };

function readOwnText({ name, attributes }) {
  return {
    name: formatAttribute(name ?? attributes.name),
    notes: formatAttribute(attributes.notes),
  };
}

/** A line over the vertex limit becomes several lines that share their end points. */
function splitLine({ coordinates }, part) {
  const shapes = [];
  for (
    let startIndex = 0;
    startIndex < coordinates.length - 1;
    startIndex += MAX_VERTEX_COUNT - 1
  ) {
    const section = coordinates.slice(
      startIndex,
      startIndex + MAX_VERTEX_COUNT,
    );
    const shape = {
      type: "line",
      geometry: { type: "LineString", coordinates: section },
    };

    if (Array.isArray(part.times) && part.times.length === coordinates.length) {
      const points = buildTrackPoints(section, {
        times: part.times,
        sourceCoordinates: part.coordinates,
        startIndex,
      });
      if (points.length >= 2) shape.trackSegments = [points];
    }
    shapes.push(shape);
  }
  return shapes;
}

function countRingVertices(rings) {
  return rings.reduce((count, ring) => count + ring.length, 0);
}

/** Returns the shapes of the items that one geometry part becomes, or why it becomes none. */
function buildShapes(part, ownAttributes) {
  const { geometry, skipReason } = normalizeGeometryPart(part);
  if (!geometry) return { shapes: [], skipReason };
  if (geometry.type === "LineString")
    return { shapes: splitLine(geometry, part) };

  const isTooLarge =
    geometry.type === "Polygon" &&
    countRingVertices(geometry.coordinates) > MAX_VERTEX_COUNT;
  if (isTooLarge) return { shapes: [], skipReason: "too_many_points" };

  const restoredShape =
    ownAttributes && restoreItemShape(ownAttributes, geometry);
  return {
    shapes: [restoredShape ?? { type: ITEM_TYPES[geometry.type], geometry }],
  };
}

function buildItem({ shape, text, style, feature }) {
  const item = {
    type: shape.type,
    geometry: shape.geometry,
    radiusM: shape.radiusM ?? null,
    name: text.name,
    notes: text.notes,
    symbolSet: style.symbolSet,
    symbolCode: style.symbolCode,
    status: style.status,
    rotationDeg: style.rotationDeg,
    colour: style.colour,
    layerName: feature.layerName,
    sourceAttributes: feature.attributes,
  };
  if (shape.trackSegments) item.trackSegments = shape.trackSegments;
  return item;
}

function listTextWarningCodes({ name, notes, isShortened }) {
  const codes = isShortened ? ["notes_shortened"] : [];
  if (
    name.includes(REPLACEMENT_CHARACTER) ||
    notes.includes(REPLACEMENT_CHARACTER)
  )
    codes.push("unreadable_text");
  return codes;
}

/** Appends a feature's items to `items`, and returns what must be reported about it. */
function convertFeature(feature, items) {
  const ownAttributes = isFlanklineFeature(feature.attributes)
    ? feature.attributes
    : null;
  const text = fitItemText(
    ownAttributes ? readOwnText(feature) : readForeignText(feature),
  );
  const warningCodes = listTextWarningCodes(text);
  let skipReason =
    feature.skipReason ??
    (feature.parts.length === 0 ? "no_geometry" : undefined);

  feature.parts.forEach((part) => {
    const result = buildShapes(part, ownAttributes);
    skipReason = result.skipReason ?? skipReason;
    if (result.shapes.length > 1) warningCodes.push("line_split");

    result.shapes.forEach((shape) => {
      const style = ownAttributes
        ? restoreItemStyle(ownAttributes)
        : readForeignStyle(feature, shape.type);
      items.push(buildItem({ shape, text, style, feature }));
    });
  });
  return { name: text.name, skipReason, warningCodes };
}

/**
 * Converts features to map items, and lists every feature that is left out, whole or in part.
 *
 * @param {SourceFeature[]} features
 * @param {import("../../tasks/create-task.js").Task} task
 */
export async function buildItems(features, task) {
  const items = [];
  const skippedFeatures = [];
  const warnings = [];
  const rowCounts = new Map();

  await task.forEach(features, (feature) => {
    const { layerName } = feature;
    const row = (rowCounts.get(layerName) ?? 0) + 1;
    rowCounts.set(layerName, row);

    const previousItemCount = items.length;
    const { name, skipReason, warningCodes } = convertFeature(feature, items);
    const isPartial = items.length > previousItemCount;
    if (skipReason)
      skippedFeatures.push({
        layerName,
        row,
        name,
        reason: skipReason,
        isPartial,
      });
    if (isPartial)
      warningCodes.forEach((code) =>
        warnings.push({ layerName, row, name, code }),
      );
  });

  return { items, skippedFeatures, warnings };
}
