import {
  buildItemIcon,
  listLegendEntries,
  LABEL_STYLE,
} from "../scene/index.js";
import { SYMBOL_SET_NAMES } from "../symbols/index.js";
import { listDrawingSteps } from "./draw-primitives.js";
import { placeGroup } from "./drawing.js";
import { TRACK_STROKE } from "./item-layer.js";

const HEADING_STYLE = { size: 13, weight: 600 };
const HEADING_HEIGHT = 20;
const ENTRY_STYLE = { size: 11.8 };
const SMALL_ENTRY_STYLE = { size: 10.5 };
const ROW_HEIGHT = 26;
const LABEL_X = 44;
const MIN_COLUMN_WIDTH = 170;
const ROW_SCALES = [1, 0.9, 0.8, 0.7, 0.6, 0.5];
const ICON_SIZE = { widthPt: 48, heightPt: 32 };
const ICON_SCALE = 0.75;

const EMPTY_ICON = { polygons: [], polylines: [], markers: [], labels: [] };
const TRACK_ENTRY = {
  label: "Crew track",
  icon: {
    ...EMPTY_ICON,
    polylines: [
      {
        ...TRACK_STROKE,
        coordinates: [
          [2, 16],
          [46, 16],
        ],
      },
    ],
  },
};

/** The same line means different things in different symbol sets, so a mixed legend names each set. */
function listEntries({ items, hasTracks, clusterLabel }) {
  const itemEntries = listLegendEntries(items);
  const hasMixedSets =
    new Set(itemEntries.map((entry) => entry.symbolSet).filter(Boolean)).size >
    1;
  const shapesFirst = ["line", "polygon", "circle", "point"].flatMap((type) =>
    itemEntries.filter((entry) => entry.item.type === type),
  );

  const entries = shapesFirst.map(({ label, symbolSet, item }) => ({
    label:
      hasMixedSets && symbolSet
        ? `${label}, ${SYMBOL_SET_NAMES[symbolSet]}`
        : label,
    icon: buildItemIcon(item, ICON_SIZE),
  }));
  if (hasTracks) entries.push(TRACK_ENTRY);
  if (clusterLabel) {
    const coordinate = [ICON_SIZE.widthPt / 2, ICON_SIZE.heightPt / 2];
    entries.push({
      label: "Items close together",
      icon: { ...EMPTY_ICON, labels: [{ ...clusterLabel, coordinate }] },
    });
  }
  return entries;
}

/** Finds the largest rows at which `entryCount` entries fit, in as many columns as there is room for. */
function planColumns(entryCount, { width, height }) {
  const plans = ROW_SCALES.map((scale) => {
    const rowCount = Math.floor(
      (height - HEADING_HEIGHT) / (ROW_HEIGHT * scale),
    );
    const maxColumnCount = Math.max(
      1,
      Math.floor(width / (MIN_COLUMN_WIDTH * scale)),
    );
    return {
      scale,
      rowCount,
      columnCount: Math.min(maxColumnCount, Math.ceil(entryCount / rowCount)),
    };
  });
  return (
    plans.find((plan) => plan.rowCount * plan.columnCount >= entryCount) ??
    plans.at(-1)
  );
}

function drawRow({ label, icon }, width, typesetter) {
  const maxWidth = width - LABEL_X;
  const style =
    typesetter.measureText(label, ENTRY_STYLE) <= maxWidth
      ? ENTRY_STYLE
      : SMALL_ENTRY_STYLE;
  const lines = typesetter.wrapText(label, style, {
    maxWidth,
    maxLineCount: 2,
  });
  const firstLineY =
    (ICON_SIZE.heightPt * ICON_SCALE - (lines.length - 1) * style.size) / 2 +
    style.size * LABEL_STYLE.baselineOffsetEm;

  const iconNodes = listDrawingSteps(icon, { typesetter }).flatMap(
    (drawNodes) => drawNodes(),
  );
  return [
    placeGroup(iconNodes, { scale: ICON_SCALE }),
    ...lines.map((line, index) =>
      typesetter.drawText(line, style, {
        x: LABEL_X,
        y: firstLineY + index * style.size,
      }),
    ),
  ];
}

/**
 * Draws a legend of the symbols among `items`. Entries that do not fit at the smallest size are counted.
 *
 * @returns {import("./drawing.js").DrawingNode[]}
 */
export function drawLegend(content, { width, height, typesetter }) {
  const entries = listEntries(content);
  if (entries.length === 0) return [];

  const { scale, rowCount, columnCount } = planColumns(entries.length, {
    width,
    height,
  });
  const capacity = rowCount * columnCount;
  if (entries.length > capacity) {
    const omittedCount = entries.splice(capacity - 1).length;
    entries.push({
      label: `and ${omittedCount} more symbols`,
      icon: EMPTY_ICON,
    });
  }

  const columnWidth = width / columnCount;
  const rows = entries.map((entry, index) =>
    placeGroup(drawRow(entry, columnWidth / scale, typesetter), {
      x: Math.floor(index / rowCount) * columnWidth,
      y: HEADING_HEIGHT + (index % rowCount) * ROW_HEIGHT * scale,
      scale,
    }),
  );
  return [
    typesetter.drawText("Legend", HEADING_STYLE, { x: 0, y: 11 }),
    ...rows,
  ];
}
