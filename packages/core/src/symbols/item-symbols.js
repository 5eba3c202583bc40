import { defineSimpleStyle } from "./catalogue/line-layers.js";
import { REPAIR_BANDS, STRATEGIC_BANDS } from "./catalogue/nwcg-bands.js";
import { getItemColour, ITEM_COLOURS } from "./item-colours.js";
import { getSymbol } from "./symbol-catalogue.js";

const PLAIN_LINE_WIDTH_PT = 3.5;
const PLAIN_OUTLINE_WIDTH_PT = 2.5;
const PLAIN_FILL_OPACITY = 0.2;

const SYMBOL_GEOMETRY_BY_ITEM_TYPE = {
  point: "point",
  line: "line",
  polygon: "polygon",
  circle: "polygon",
};
const NWCG_BANDS_BY_GEOMETRY = {
  point: REPAIR_BANDS,
  line: [...STRATEGIC_BANDS, ...REPAIR_BANDS],
  polygon: [],
};
const PLAIN_NAMES_BY_ITEM_TYPE = {
  point: "Point",
  label: "Label",
  line: "Line",
  polygon: "Area",
  circle: "Circle",
};

/** Returns the geometry of the symbols that an item type can take, or undefined for a label. */
export function getSymbolGeometry(itemType) {
  return SYMBOL_GEOMETRY_BY_ITEM_TYPE[itemType];
}

/** Returns the symbol that an item is drawn with, or undefined if it is drawn plain. */
export function getItemSymbol({ type, symbolCode }) {
  const symbol = getSymbol(symbolCode);
  return symbol?.geometry === getSymbolGeometry(type) ? symbol : undefined;
}

/** Returns the status that an item is drawn with, or null if its symbol has none. */
export function getItemStatus(item) {
  const statuses = getItemSymbol(item)?.statuses ?? [];
  return statuses.includes(item.status) ? item.status : (statuses[0] ?? null);
}

/** Lists the Bands that an item's symbol can take. Only NWCG lines and points have any. */
export function listItemBands(item) {
  const symbol = getItemSymbol(item);
  return symbol?.set === "NWCG" ? NWCG_BANDS_BY_GEOMETRY[symbol.geometry] : [];
}

/** Returns the Band that an item's `status` names, or undefined. */
export function getItemBand(item) {
  if (!item.status) return undefined;
  return listItemBands(item).find(({ status }) => status === item.status);
}

/** Returns the changes that give `item` one of `listStatusOptions`. An NWCG item keeps its Band. */
export function buildStatusChanges(item, { symbolCode, status }) {
  return { symbolCode, status: status ?? item.status };
}

/** Formats a status for display: "Not defendable". */
export function formatStatus(status) {
  return status[0].toUpperCase() + status.slice(1).replaceAll("-", " ");
}

const descriptionsBySymbol = new Map();

/** Caches each description, because an export asks for the same few thousands of times. */
function describeSymbolStatus(symbol, status) {
  if (!descriptionsBySymbol.has(symbol)) descriptionsBySymbol.set(symbol, {});

  const descriptions = descriptionsBySymbol.get(symbol);
  descriptions[status] ??= `${symbol.name} (${status.replaceAll("-", " ")})`;
  return descriptions[status];
}

/** Names an item's symbol and status: "Fire Edge (active)", or "Line" for a plain line. */
export function describeItemSymbol(item) {
  const symbol = getItemSymbol(item);
  if (!symbol) return PLAIN_NAMES_BY_ITEM_TYPE[item.type];

  const status = getItemStatus(item) ?? getItemBand(item)?.status;
  return status ? describeSymbolStatus(symbol, status) : symbol.name;
}

/** Returns an item's name, or its symbol's if it has none, as an imported item may. */
export function getItemTitle(item) {
  return item.name || describeItemSymbol(item);
}

/**
 * Returns the style of a line, polygon or circle item.
 *
 * @returns {import("./catalogue/line-layers.js").AreaStyle}
 */
export function getItemStyle(item) {
  const symbol = getItemSymbol(item);
  if (symbol)
    return symbol.drawings[Math.max(0, symbol.statuses.indexOf(item.status))];

  const colour = getItemColour(item) ?? ITEM_COLOURS[0].value;
  if (item.type === "line")
    return defineSimpleStyle(colour, PLAIN_LINE_WIDTH_PT);
  return {
    ...defineSimpleStyle(colour, PLAIN_OUTLINE_WIDTH_PT),
    fillColour: colour,
    fillOpacity: PLAIN_FILL_OPACITY,
  };
}

/**
 * Approximates a line's or an area's style with one stroke, for where patterns cannot be drawn.
 *
 * @returns {{ colour: string, widthPt: number, dashPt?: number[], fillColour?: string, fillOpacity?: number }}
 */
export function getItemStroke(item) {
  const {
    summary,
    strokes = [],
    hatches = [],
    fillColour = hatches[0]?.colour,
    fillOpacity = PLAIN_FILL_OPACITY,
  } = getItemStyle(item);
  const { colour, widthPt, dashPt } = summary ?? strokes[0] ?? hatches[0];

  return {
    colour,
    widthPt,
    ...(dashPt && { dashPt }),
    ...(fillColour && { fillColour, fillOpacity }),
  };
}
