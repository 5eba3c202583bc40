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
const ITEM_TYPES = { Point: "point", LineString: "line", Polygon: "polygon" };

function readText(feature, isOwnFeature) {
  if (!isOwnFeature) return readForeignText(feature);

  const { name, attributes } = feature;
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
    const shape = { geometry: { type: "LineString", coordinates: section } };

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

function convertFeature(feature) {
  const { attributes, layerName } = feature;
  const isOwnFeature = isFlanklineFeature(attributes);
  const { name, notes, isShortened } = fitItemText(
    readText(feature, isOwnFeature),
  );
  const items = [];
  const warningCodes = isShortened ? ["notes_shortened"] : [];
  if (
    name.includes(REPLACEMENT_CHARACTER) ||
    notes.includes(REPLACEMENT_CHARACTER)
  )
    warningCodes.push("unreadable_text");

  let skipReason =
    feature.skipReason ??
    (feature.parts.length === 0 ? "no_geometry" : undefined);

  for (const part of feature.parts) {
    const { geometry, skipReason: partSkipReason } =
      normalizeGeometryPart(part);
    if (!geometry) {
      skipReason = partSkipReason;
      continue;
    }

    const type = ITEM_TYPES[geometry.type];
    if (
      type === "polygon" &&
      countRingVertices(geometry.coordinates) > MAX_VERTEX_COUNT
    ) {
      skipReason = "too_many_points";
      continue;
    }

    const style = isOwnFeature
      ? restoreItemStyle(attributes)
      : readForeignStyle(feature, type);
    const restoredShape = isOwnFeature
      ? restoreItemShape(attributes, geometry)
      : null;
    const shapes =
      type === "line" ? splitLine(geometry, part) : [restoredShape];
    if (shapes.length > 1) warningCodes.push("line_split");

    for (const shape of shapes) {
      const item = {
        type,
        geometry,
        radiusM: null,
        name,
        notes,
        layerName,
        sourceAttributes: attributes,
      };
      items.push(Object.assign(item, style, shape));
    }
  }
  return { name, items, skipReason, warningCodes };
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

    const {
      name,
      items: featureItems,
      skipReason,
      warningCodes,
    } = convertFeature(feature);
    const isPartial = featureItems.length > 0;
    featureItems.forEach((item) => items.push(item));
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
