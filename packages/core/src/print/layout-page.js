import { lightColors } from "../design/index.js";
import { intersectsBounds } from "../measurement/index.js";
import { getItemBounds } from "../scene/index.js";
import { createTask } from "../tasks/index.js";
import { drawBasemapLayer } from "./basemap-layer.js";
import { drawBox } from "./drawing.js";
import { summarizeFire } from "./fire-summary.js";
import { drawGridLayer } from "./grid-layer.js";
import { drawItemLayer } from "./item-layer.js";
import { createMapFrame } from "./map-frame.js";
import { drawPanel } from "./panel.js";
import { createTypesetter } from "./typesetter.js";

const NEATLINE_STYLE = { stroke: lightColors.colorText, strokeWidth: 1.2 };
const NO_GRID = { intervalM: null, lines: [], labels: [] };

const DEFAULT_OPTIONS = {
  tracks: [],
  tileSource: null,
  units: "metric",
  isExercise: false,
  showsLegend: true,
  showsNorthArrow: true,
  showsScaleBar: true,
  showsGrid: true,
  showsFireSummary: true,
};

/**
 * @typedef {object} PrintContent
 * @property {string} title
 * @property {object[]} items
 * @property {ReturnType<import("./typesetter.js").parsePrintFonts>} fonts
 * @property {number} timeMs The time of the situation shown.
 * @property {string} [timeZone] An IANA name. The default is the device's.
 * @property {{ tileSizePx: number, maxZoom: number, attribution: string } | null} [tileSource]
 * @property {{ name: string, segments: { lat: number, lon: number }[][] }[]} [tracks]
 *
 * @typedef {import("./map-frame.js").PrintView & PrintContent & Partial<typeof DEFAULT_OPTIONS>} PrintOptions
 */

/** The frame is turned against the meridians, so a point can be within its bounds and still off the page. */
function isOnPage(item, { bounds, box, toPagePoint }) {
  if (!intersectsBounds(getItemBounds(item), bounds)) return false;
  if (item.type !== "point" && item.type !== "label") return true;

  const [x, y] = toPagePoint(item.geometry.coordinates);
  return (
    x >= box.x &&
    x <= box.x + box.width &&
    y >= box.y &&
    y <= box.y + box.height
  );
}

/**
 * Lays out a map page.
 *
 * @param {PrintOptions} printOptions
 * @returns {Promise<{
 *   frame: import("./map-frame.js").MapFrame,
 *   mapNodes: import("./drawing.js").DrawingNode[],
 *   marginNodes: import("./drawing.js").DrawingNode[],
 *   warnings: { code: string, count: number }[],
 * }>} `mapNodes` are clipped to `frame.box`, and `marginNodes` are drawn over them.
 */
export async function layoutPage(printOptions, task = createTask()) {
  const options = { ...DEFAULT_OPTIONS, ...printOptions };
  const { items, tracks, tileSource } = options;
  const frame = createMapFrame(options);
  const typesetter = createTypesetter(options.fonts);

  const itemLayer = await drawItemLayer(frame, {
    items,
    tracks,
    typesetter,
    task: task.createSubtask(0, 0.6),
  });
  const tiles = tileSource ? drawBasemapLayer(frame, tileSource) : [];
  const grid = options.showsGrid ? drawGridLayer(frame, typesetter) : NO_GRID;

  const pageItems = [];
  await task.createSubtask(0.6, 0.8).forEach(items, (item) => {
    if (isOnPage(item, frame)) pageItems.push(item);
  });
  const fireSummary = await summarizeFire(
    options.showsFireSummary ? items : [],
    task.createSubtask(0.8, 1),
  );
  const panel = drawPanel(frame, {
    options,
    pageItems,
    fireSummary,
    clusterLabel: itemLayer.clusterLabels[0],
    gridIntervalM: grid.intervalM,
    typesetter,
  });

  const warnings = [
    { code: "items_off_page", count: items.length - pageItems.length },
    {
      code: "clustered_items",
      count: itemLayer.clusterLabels.flatMap(({ cluster }) => cluster.itemIds)
        .length,
    },
    { code: "unmeasured_areas", count: fireSummary.unmeasuredAreaCount },
    { code: "missing_glyphs", count: typesetter.missingCharacters.size },
  ];
  return {
    frame,
    mapNodes: [...tiles, ...grid.lines, itemLayer.node],
    marginNodes: [drawBox(frame.box, NEATLINE_STYLE), ...grid.labels, panel],
    warnings: warnings.filter((warning) => warning.count > 0),
  };
}
