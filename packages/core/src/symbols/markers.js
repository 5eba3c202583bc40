import { lightColors } from "../design/index.js";
import { REPAIR_BANDS } from "./catalogue/nwcg-bands.js";
import { STAMPS } from "./catalogue/stamps.js";
import { WHITE } from "./drawing/colours.js";
import { traceCircle, traceRoundedSquare } from "./drawing/paths.js";
import { fillPath, outlinePath, strokePath } from "./drawing/shapes.js";
import {
  findNearestItemColour,
  getItemColour,
  ITEM_COLOURS,
} from "./item-colours.js";
import { getItemStatus, getItemStroke, getItemSymbol } from "./item-symbols.js";
import { SYMBOLS } from "./symbol-catalogue.js";
import { adaptColourToTone, HALO_COLOURS } from "./tones.js";

/**
 * @typedef {object} MarkerDrawing A square image whose centre marks a position.
 * @property {number} sizePt
 * @property {number[]} viewBox
 * @property {import("./drawing/shapes.js").Shape[]} shapes
 */

/** The hi-vis disc behind a selected point. It is wide enough to show around a Band. */
export const SELECTION_MARKER_ID = "selection";

const SYMBOL_SIZE_PT = 34;
const SYMBOL_CANVAS_UNITS = 56;
const SYMBOL_HALO_UNITS = 4.6;
const STAMP_HALO_PT = 2.4;
const BAND_SIZE_PT = 42;

function buildDrawing(sizePt, canvasUnits, shapes) {
  return {
    sizePt,
    viewBox: [-canvasUnits / 2, -canvasUnits / 2, canvasUnits, canvasUnits],
    shapes,
  };
}

function addHalo(shapes, haloWidth, haloColour) {
  const halos = shapes.map(({ d, strokeWidth = 0, lineCap = "round" }) => ({
    ...strokePath(d, strokeWidth + haloWidth, haloColour),
    lineCap,
  }));
  return [...halos, ...shapes];
}

function buildSymbolDrawing(shapes) {
  return buildDrawing(
    SYMBOL_SIZE_PT,
    SYMBOL_CANVAS_UNITS,
    addHalo(shapes, SYMBOL_HALO_UNITS, WHITE),
  );
}

/** A stamp of several colours has its own contrast, so only a single-colour one adapts. */
function adaptShapesToTone(shapes, tone) {
  const colours = shapes.flatMap(({ fill, stroke }) => [fill, stroke]);
  if (new Set(colours.filter(Boolean)).size > 1) return shapes;

  return shapes.map((shape) => ({
    ...shape,
    fill: shape.fill && adaptColourToTone(shape.fill, tone),
    stroke: shape.stroke && adaptColourToTone(shape.stroke, tone),
  }));
}

function joinMarkerId(name, variant) {
  return variant ? `${name}--${variant.toLowerCase()}` : name;
}

/** Returns the id of the marker that draws a line's stamp on a basemap of `tone`. */
export function getStampMarkerId(stampId, tone) {
  return `stamp-${stampId}--${tone}`;
}

/** Returns the id of the marker that draws a Band under a point. */
export function getBandMarkerId({ status }) {
  return joinMarkerId("band", status);
}

function buildBandDrawing({ colour, isRing }) {
  const shape = isRing
    ? strokePath(traceCircle(18.5), 4, colour)
    : fillPath(traceCircle(20.5), colour);
  return buildDrawing(BAND_SIZE_PT, BAND_SIZE_PT, [shape]);
}

function buildAllDrawings() {
  const drawings = new Map();

  for (const symbol of SYMBOLS.filter(({ geometry }) => geometry === "point")) {
    symbol.drawings.forEach((shapes, index) => {
      drawings.set(
        joinMarkerId(symbol.code, symbol.statuses[index]),
        buildSymbolDrawing(shapes),
      );
    });
  }
  for (const { name, value } of ITEM_COLOURS) {
    const plainShapes = [
      fillPath(traceCircle(17), value),
      fillPath(traceCircle(5.5), WHITE),
    ];
    drawings.set(joinMarkerId("plain", name), buildSymbolDrawing(plainShapes));
    drawings.set(
      joinMarkerId("compact", name),
      buildSymbolDrawing([fillPath(traceRoundedSquare(17, 5), value)]),
    );
  }
  for (const band of REPAIR_BANDS)
    drawings.set(getBandMarkerId(band), buildBandDrawing(band));
  for (const [stampId, { sizePt, shapes }] of Object.entries(STAMPS)) {
    for (const [tone, haloColour] of Object.entries(HALO_COLOURS)) {
      const tonedShapes = addHalo(
        adaptShapesToTone(shapes, tone),
        STAMP_HALO_PT,
        haloColour,
      );
      drawings.set(
        getStampMarkerId(stampId, tone),
        buildDrawing(sizePt, sizePt, tonedShapes),
      );
    }
  }

  const selectionDisc = outlinePath(
    traceCircle(26),
    lightColors.colorAccent,
    2,
    lightColors.colorOnAccent,
  );
  return drawings.set(
    SELECTION_MARKER_ID,
    buildDrawing(56, 56, [selectionDisc]),
  );
}

const DRAWINGS_BY_MARKER_ID = buildAllDrawings();

/** Lists the id of every marker that a scene can contain. */
export function listMarkerIds() {
  return [...DRAWINGS_BY_MARKER_ID.keys()];
}

/** @returns {MarkerDrawing} */
export function getMarkerDrawing(markerId) {
  const drawing = DRAWINGS_BY_MARKER_ID.get(markerId);
  if (!drawing)
    throw new RangeError(
      `markerId must be one of listMarkerIds(), got "${markerId}"`,
    );
  return drawing;
}

/** Returns the marker of a point item, or the small square that stands for any other item. */
export function getItemMarkerId(item) {
  if (item.type !== "point") {
    return joinMarkerId(
      "compact",
      findNearestItemColour(getItemStroke(item).colour).name,
    );
  }

  const symbol = getItemSymbol(item);
  if (symbol) return joinMarkerId(symbol.code, getItemStatus(item));

  const colour = getItemColour(item) ?? ITEM_COLOURS[0].value;
  return joinMarkerId("plain", findNearestItemColour(colour).name);
}

/** Returns the clockwise angle that points an item's marker along its bearing, or undefined if it stays upright. */
export function getItemMarkerRotationDeg(item) {
  const symbol = getItemSymbol(item);
  if (!symbol?.isRotatable) return undefined;

  const bearingDeg = item.rotationDeg ?? symbol.drawnBearingDeg;
  return (bearingDeg - symbol.drawnBearingDeg + 360) % 360;
}
