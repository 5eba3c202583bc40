import { lightColors } from "../design/index.js";
import {
  adaptColourToTone,
  getItemBand,
  getItemStroke,
  getItemStyle,
  getStampMarkerId,
  HALO_COLOURS,
  STAMPS,
} from "../symbols/index.js";
import { traceHatching } from "./hatching.js";
import { placeStamps, traceMotif } from "./line-patterns.js";

/**
 * @typedef {object} ClippedShape The part of a line or an area to draw, as `[x, y]` in points.
 * @property {object} item
 * @property {number[][][]} outlines
 * @property {number[][][]} fillRings Closed rings; empty for a line.
 */

const HALO_WIDTH_PT = 2.6;
const HALO_OPACITY = 0.85;
const HATCH_HALO_WIDTH_PT = 1.4;
const HATCH_HALO_OPACITY = 0.25;
const HATCH_OPACITY = { light: 0.6, dark: 0.3 };
const SELECTION_WIDTH_PT = 15;
/** On a dark map the pattern is white, which would vanish on a solid hi-vis band. */
const SELECTION_OPACITY = { light: 1, dark: 0.45 };
const BAND_OPACITY = 0.7;
const GUIDE_WIDTH_PT = 1.5;

const Z_INDEX = { hatch: 1, selection: 3, outline: 4, band: 7, line: 8 };

function buildPolylines(item, layerName, paths, style) {
  return paths.map((coordinates, index) => ({
    key: `${item.id}/${layerName}/${index}`,
    itemId: item.id,
    coordinates,
    opacity: 1,
    ...style,
  }));
}

function drawFill({ item, fillRings }, { fillColour, fillOpacity }, tone) {
  if (!fillColour || fillRings.length === 0) return [];

  const tonedColour = adaptColourToTone(fillColour, tone);
  // A lightened fill would glare on a dark map at its full opacity.
  const tonedOpacity =
    tonedColour === fillColour ? fillOpacity : fillOpacity / 2;
  return [
    {
      key: `${item.id}/fill`,
      itemId: item.id,
      rings: fillRings,
      fillColour: tonedColour,
      fillOpacity: tonedOpacity,
    },
  ];
}

function drawHatches({ item, fillRings }, hatches, tone) {
  return hatches.flatMap((hatch, index) => {
    const { colour, widthPt, dashPt } = hatch;
    const traces = traceHatching(fillRings, hatch);
    return [
      ...buildPolylines(item, `hatch-halo${index}`, dashPt ? [] : traces, {
        colour: HALO_COLOURS[tone],
        opacity: HATCH_HALO_OPACITY,
        widthPt: widthPt + HATCH_HALO_WIDTH_PT,
        zIndex: Z_INDEX.hatch,
      }),
      ...buildPolylines(item, `hatch${index}`, traces, {
        colour: adaptColourToTone(colour, tone),
        opacity: HATCH_OPACITY[tone],
        widthPt,
        dashPt,
        zIndex: Z_INDEX.hatch + 1,
      }),
    ];
  });
}

function getHaloZIndex(item) {
  return item.type === "line" ? Z_INDEX.line : Z_INDEX.outline;
}

function drawStrokes({ item, outlines }, strokes, tone) {
  // Strokes of several colours have their own contrast, so they do not adapt to the basemap.
  const isSingleColour = strokes.every(
    ({ colour }) => colour === strokes[0].colour,
  );
  const strokeTone = isSingleColour ? tone : "light";
  const haloZIndex = getHaloZIndex(item);

  return strokes.flatMap((stroke, index) => {
    const { colour, widthPt, dashPt, motif } = stroke;
    const paths = motif
      ? outlines.map((outline) => traceMotif(outline, stroke))
      : outlines;
    const hasHalo = index === 0 || motif;
    return [
      ...buildPolylines(item, `halo${index}`, hasHalo ? paths : [], {
        colour: HALO_COLOURS[strokeTone],
        opacity: HALO_OPACITY,
        widthPt: widthPt + HALO_WIDTH_PT,
        zIndex: haloZIndex,
      }),
      ...buildPolylines(item, `stroke${index}`, paths, {
        colour: adaptColourToTone(colour, strokeTone),
        widthPt,
        dashPt,
        zIndex: haloZIndex + 1 + index,
      }),
    ];
  });
}

function drawBand({ item, outlines }) {
  const band = getItemBand(item);
  if (!band) return [];

  return buildPolylines(item, "band", outlines, {
    colour: band.colour,
    opacity: BAND_OPACITY,
    widthPt: band.widthPt,
    zIndex: Z_INDEX.band,
  });
}

function drawStamps({ item, outlines }, stamp, tone) {
  const { stampId, alternateStampId = stampId } = stamp;

  return outlines
    .flatMap((outline) => placeStamps(outline, stamp))
    .map(({ point, angleDeg }, index) => {
      const id = index % 2 === 0 ? stampId : alternateStampId;
      const { sizePt, isUpright } = STAMPS[id];
      return {
        key: `${item.id}/stamp/${index}`,
        itemId: item.id,
        coordinate: point,
        markerId: getStampMarkerId(id, tone),
        sizePt,
        rotationDeg: isUpright ? undefined : Math.round(angleDeg),
        isStamp: true,
      };
    });
}

/** Draws a ClippedShape with its full pattern. The primitives' coordinates stay in points. */
export function drawPatternedShape(shape, tone) {
  const style = getItemStyle(shape.item);
  const { hatches = [], strokes = [], stamp } = style;

  return {
    polygons: drawFill(shape, style, tone),
    polylines: [
      ...drawHatches(shape, hatches, tone),
      ...drawBand(shape),
      ...drawStrokes(shape, strokes, tone),
    ].sort((first, second) => first.zIndex - second.zIndex),
    markers: stamp ? drawStamps(shape, stamp, tone) : [],
  };
}

/** Draws a ClippedShape with a single stroke, for a view that is too crowded for its pattern. */
export function drawSummaryShape(
  { item, outlines },
  tone,
  layerName = "summary",
) {
  const { colour, widthPt, dashPt } = getItemStroke(item);
  const style = {
    colour: adaptColourToTone(colour, tone),
    widthPt,
    dashPt,
    zIndex: getHaloZIndex(item) + 1,
  };
  return {
    polygons: [],
    polylines: buildPolylines(item, layerName, outlines, style),
    markers: [],
  };
}

/** Returns the thin line that keeps a line made only of stamps continuous once they are thinned. */
export function drawStampGuide(shape, tone) {
  const { stamp, strokes } = getItemStyle(shape.item);
  if (!stamp || strokes) return [];
  return drawSummaryShape(shape, tone).polylines.map((polyline) => ({
    ...polyline,
    widthPt: GUIDE_WIDTH_PT,
  }));
}

/** Returns the hi-vis band under a selected shape. */
export function drawSelectionBand({ item, outlines }, tone) {
  return buildPolylines(item, "selection", outlines, {
    colour: lightColors.colorAccent,
    opacity: SELECTION_OPACITY[tone],
    widthPt: SELECTION_WIDTH_PT,
    zIndex: Z_INDEX.selection,
  });
}
