import {
  describeItemSymbol,
  getItemColour,
  getItemSymbol,
} from "../symbols/index.js";
import { findInteriorPoint } from "./item-geometry.js";
import { buildTextLabel } from "./labels.js";
import { findPathMidpoint } from "./line-patterns.js";

const POINT_NAME_OFFSET_PT = 25;
const SELECTED_NAME_OFFSET_PT = 37;
const LINE_NAME_OFFSET_PT = 16;
const LABEL_ITEM_FONT_SIZE_PT = 15;
/** A pattern already says what a shape is, so its name waits until there is room to spare. */
const MIN_NAMED_SYMBOL_SHAPE_SIZE_PT = 320;
const MIN_NAMED_PLAIN_SHAPE_SIZE_PT = 60;

/** A plain item saved with no name is named after its type, such as "Area", which the map already shows. */
function hasInformativeName(item) {
  const isTypeName =
    !getItemSymbol(item) && item.name === describeItemSymbol(item);
  return Boolean(item.name) && !isTypeName;
}

function buildNameLabel(item, coordinate, tone, fields) {
  return buildTextLabel({
    key: `${item.id}/name`,
    itemId: item.id,
    text: item.name,
    colour: getItemColour(item),
    coordinate,
    tone,
    ...fields,
  });
}

/** Returns the text of a label item, centred on `coordinate`. */
export function drawLabelItem(item, coordinate, tone) {
  return buildNameLabel(item, coordinate, tone, {
    fontSizePt: LABEL_ITEM_FONT_SIZE_PT,
  });
}

/** Lists the candidate labels for a marker's name, best first: below it, then above it. */
export function listMarkerNameOptions(
  { x, y, entries },
  { tone, selectedItemId },
) {
  const { item } = entries[0];
  if (!hasInformativeName(item)) return [];

  const offsetYPt =
    item.id === selectedItemId ? SELECTED_NAME_OFFSET_PT : POINT_NAME_OFFSET_PT;
  const below = buildNameLabel(item, [x, y], tone, { offsetYPt });
  return [below, { ...below, offsetYPt: -offsetYPt }];
}

/** Lists the candidate labels for the name of a drawn line or area. */
export function listShapeNameOptions({ entry, shape }, viewport, tone) {
  const { item, outlines, fillRings } = shape;
  const minSizePt = getItemSymbol(item)
    ? MIN_NAMED_SYMBOL_SHAPE_SIZE_PT
    : MIN_NAMED_PLAIN_SHAPE_SIZE_PT;
  if (entry.size * viewport.scale < minSizePt || !hasInformativeName(item))
    return [];

  if (fillRings.length > 0)
    return [buildNameLabel(item, findInteriorPoint(fillRings), tone)];
  return outlines.slice(0, 1).map((outline) =>
    buildNameLabel(item, findPathMidpoint(outline), tone, {
      offsetYPt: LINE_NAME_OFFSET_PT,
    }),
  );
}
