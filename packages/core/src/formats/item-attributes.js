import {
  buildCirclePolygon,
  isRingOnCircle,
  wrapLongitude,
} from "../measurement/index.js";
import {
  describeItemSymbol,
  getItemSymbol,
  SYMBOL_SETS,
} from "../symbols/index.js";
import { isValidPosition } from "../sync/index.js";
import { formatTimestamp } from "./format-timestamp.js";

const ITEM_TYPES = new Set(["point", "label", "line", "polygon", "circle"]);
const HEX_COLOUR = /^#[\da-f]{6}$/i;
const SYMBOL_CODE = /^[\w.:-]{1,64}$/;
const STATUS = /^[\w -]{1,32}$/;
const CIRCLE_TOLERANCE_M = 0.5;
// The server refuses a larger circle.
const MAX_RADIUS_M = 20_000_000;

const matchText = (value, pattern) =>
  typeof value === "string" && pattern.test(value) ? value : null;

function wrapRing(ring) {
  for (let index = 0; index < ring.length; index++)
    ring[index][0] = wrapLongitude(ring[index][0]);
}

/** Returns the geometry that files hold for an item: a circle becomes a 64-segment polygon. */
export function buildExportGeometry(item) {
  if (item.type !== "circle") return item.geometry;

  const polygon = buildCirclePolygon(item.geometry.coordinates, item.radiusM);
  wrapRing(polygon.coordinates[0]);
  return polygon;
}

/** Returns the attributes that every format stores with an item. Null means that one does not apply. */
export function buildItemAttributes(item) {
  const isCircle = item.type === "circle";
  return {
    name: item.name ?? "",
    notes: item.notes ?? "",
    type: item.type,
    symbolName: describeItemSymbol(item),
    symbolSet: item.symbolSet ?? null,
    symbolCode: item.symbolCode ?? null,
    status: item.status ?? null,
    colour: item.colour ?? null,
    rotationDeg: item.rotationDeg ?? null,
    radiusM: isCircle ? item.radiusM : null,
    centreLon: isCircle ? item.geometry.coordinates[0] : null,
    centreLat: isCircle ? item.geometry.coordinates[1] : null,
    // The field by which the GIS staff of a US incident symbolise their data.
    FeatureCategory:
      item.symbolSet === "NWCG" ? (getItemSymbol(item)?.name ?? null) : null,
    author: item.authorName ?? null,
    updatedAt: item.updatedAt ? formatTimestamp(item.updatedAt) : null,
  };
}

/** Tests whether attributes were written by `buildItemAttributes`. */
export function isFlanklineFeature(attributes) {
  return (
    ITEM_TYPES.has(attributes.type) &&
    ("symbolName" in attributes || "symbolCode" in attributes)
  );
}

/** Restores the symbol and colour from attributes, which another program may have edited. */
export function restoreItemStyle(attributes) {
  // A Shapefile's field names have at most ten characters.
  const rotationDeg = Number.parseFloat(
    attributes.rotationDeg ?? attributes.rotation,
  );
  return {
    symbolSet: SYMBOL_SETS.includes(attributes.symbolSet)
      ? attributes.symbolSet
      : null,
    symbolCode: matchText(attributes.symbolCode, SYMBOL_CODE),
    status: matchText(attributes.status, STATUS),
    rotationDeg: rotationDeg >= 0 && rotationDeg < 360 ? rotationDeg : null,
    colour: matchText(attributes.colour, HEX_COLOUR),
  };
}

function isUneditedCircle([ring, ...holes], centre, radiusM) {
  const circle = { centre, radiusM, toleranceM: CIRCLE_TOLERANCE_M };
  return holes.length === 0 && isRingOnCircle(ring, circle);
}

/**
 * Restores the item types that GIS formats lack. A circle that was moved or reshaped in another
 * program no longer matches its stored centre, and stays the polygon that the file holds.
 *
 * @returns {{ type: string, geometry: object, radiusM?: number } | null}
 */
export function restoreItemShape(attributes, geometry) {
  if (attributes.type === "label" && geometry.type === "Point")
    return { type: "label", geometry };

  const radiusM = Number(attributes.radiusM);
  const isValidRadius = radiusM > 0 && radiusM <= MAX_RADIUS_M;
  if (attributes.type !== "circle" || !isValidRadius) return null;
  if (geometry.type === "Point") return { type: "circle", geometry, radiusM };

  const centre = [Number(attributes.centreLon), Number(attributes.centreLat)];
  if (geometry.type !== "Polygon" || !isValidPosition(...centre)) return null;
  if (!isUneditedCircle(geometry.coordinates, centre, radiusM)) return null;
  return {
    type: "circle",
    radiusM,
    geometry: { type: "Point", coordinates: centre },
  };
}
