import {
  describeItemSymbol,
  getBandMarkerId,
  getItemBand,
  getItemColour,
  getItemMarkerId,
  getItemMarkerRotationDeg,
  getItemStatus,
  getItemStyle,
  getItemSymbol,
} from "../symbols/index.js";
import { buildTextLabel } from "./labels.js";
import { renderPrimitivesSvg } from "./scene-svg.js";
import { drawPatternedShape } from "./shape-drawing.js";

const DEFAULT_SIZE_PT = 32;
const AREA_INSET_PT = 4;
const LINE_INSET_PT = 2;
const END_STAMP_INSET_PT = 9;
const CIRCLE_VERTEX_COUNT = 32;
const BANDED_SYMBOL_SCALE = 0.72;

function drawPointSample(item, coordinate, sizePt) {
  const marker = {
    key: "icon",
    coordinate,
    sizePt,
    markerId: getItemMarkerId(item),
    rotationDeg: getItemMarkerRotationDeg(item),
  };
  const band = getItemBand(item);
  if (!band) return [marker];

  return [
    { key: "band", coordinate, sizePt, markerId: getBandMarkerId(band) },
    { ...marker, sizePt: sizePt * BANDED_SYMBOL_SCALE },
  ];
}

/** A one-sided pattern is shifted, so that the pattern and not its line is centred. */
function traceLineSample(item, widthPt, heightPt) {
  const { strokes = [], stamp } = getItemStyle(item);
  const offsets = strokes.flatMap(({ motif = [] }) =>
    motif.map((step) => step[1]),
  );
  const y = (heightPt - Math.min(0, ...offsets) - Math.max(0, ...offsets)) / 2;
  const startInset =
    stamp?.placement === "ends" ? END_STAMP_INSET_PT : LINE_INSET_PT;
  const endInset = stamp?.placement ? END_STAMP_INSET_PT : LINE_INSET_PT;
  return [
    [startInset, y],
    [widthPt - endInset, y],
  ];
}

function traceAreaSample(item, widthPt, heightPt) {
  if (item.type === "circle") {
    const radius = Math.min(widthPt, heightPt) / 2 - AREA_INSET_PT / 2;
    return Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, index) => {
      const angleRad =
        (2 * Math.PI * (index % CIRCLE_VERTEX_COUNT)) / CIRCLE_VERTEX_COUNT;
      return [
        widthPt / 2 + radius * Math.cos(angleRad),
        heightPt / 2 + radius * Math.sin(angleRad),
      ];
    });
  }

  const [left, top, right, bottom] = [
    AREA_INSET_PT,
    AREA_INSET_PT,
    widthPt - AREA_INSET_PT,
    heightPt - AREA_INSET_PT,
  ];
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
    [left, top],
  ];
}

/** Returns an item's icon as primitives whose coordinates are `[x, y]` in points, y downwards. */
export function buildItemIcon(
  item,
  {
    widthPt = DEFAULT_SIZE_PT,
    heightPt = DEFAULT_SIZE_PT,
    tone = "light",
  } = {},
) {
  const empty = { polygons: [], polylines: [], markers: [], labels: [] };
  const coordinate = [widthPt / 2, heightPt / 2];
  const sizePt = Math.min(widthPt, heightPt);

  if (item.type === "point")
    return { ...empty, markers: drawPointSample(item, coordinate, sizePt) };
  if (item.type === "label") {
    return {
      ...empty,
      labels: [
        buildTextLabel({
          key: "icon",
          coordinate,
          tone,
          text: "Aa",
          colour: getItemColour(item),
          fontSizePt: sizePt * 0.6,
        }),
      ],
    };
  }
  if (item.type === "line") {
    return {
      ...empty,
      ...drawPatternedShape(
        {
          item,
          outlines: [traceLineSample(item, widthPt, heightPt)],
          fillRings: [],
        },
        tone,
      ),
    };
  }
  const rings = [traceAreaSample(item, widthPt, heightPt)];
  return {
    ...empty,
    ...drawPatternedShape({ item, outlines: rings, fillRings: rings }, tone),
  };
}

/** Returns an item's icon as an SVG document: its marker, or a sample of its line or area. */
export function renderItemIconSvg(
  item,
  { widthPt = DEFAULT_SIZE_PT, heightPt = DEFAULT_SIZE_PT, tone } = {},
) {
  return renderPrimitivesSvg(buildItemIcon(item, { widthPt, heightPt, tone }), {
    widthPt,
    heightPt,
  });
}

/** Lists each distinct symbol and status among `items`, sorted by name. Labels need no entry. */
export function listLegendEntries(items) {
  const entriesByKey = new Map();

  for (const item of items.filter(({ type }) => type !== "label")) {
    const symbol = getItemSymbol(item);
    const key = symbol
      ? `${symbol.code}/${getItemBand(item)?.status ?? getItemStatus(item)}`
      : `${item.type}/${getItemColour(item)}`;
    if (entriesByKey.has(key)) continue;
    entriesByKey.set(key, {
      key,
      label: describeItemSymbol(item),
      symbolSet: symbol?.set ?? null,
      item: { ...item, rotationDeg: null },
    });
  }
  return [...entriesByKey.values()].sort((first, second) =>
    first.label.localeCompare(second.label),
  );
}
