import { clusterEntries, locateEntry } from "./clustering.js";
import {
  drawLabelItem,
  listMarkerNameOptions,
  listShapeNameOptions,
} from "./label-layer.js";
import { createLabelPlacer } from "./label-placement.js";
import { drawOmittedHoleLabels } from "./omitted-holes.js";
import {
  drawBandMarkers,
  drawClusterLabel,
  drawItemMarker,
  drawSelectedMarkers,
} from "./point-layer.js";
import { mapSceneCoordinates } from "./scene-coordinates.js";
import { drawShapeLayer, thinStamps } from "./shape-layer.js";
import {
  createViewport,
  cullEntries,
  unprojectWorldPoint,
} from "./viewport.js";

/** Each primitive is a native view on the phone. This leaves room under 400 for the other layers. */
const DEFAULT_MAX_PRIMITIVE_COUNT = 320;
const MIN_PRIMITIVE_COUNT = 40;
/** What is drawn beyond each edge of the view, so that a short pan shows no gap. */
const MARGIN_PT = 128;
const MIN_SHAPE_SIZE_PT = 14;

// The shares of the primitive budget that may be spent by the end of each step. Stamps get the rest.
const SHARE_AFTER_SHAPES = 0.45;
const SHARE_AFTER_MARKERS = 0.75;
const SHARE_AFTER_NAMES = 0.87;

function isLargeShape(entry, viewport) {
  return entry.size * viewport.scale >= MIN_SHAPE_SIZE_PT;
}

/** Separates the shapes, selected then largest first, from what is drawn as a marker. */
function partitionEntries(entries, viewport, selectedItemId) {
  const shapeEntries = [];
  const markerEntries = [];
  let selectedEntry;

  cullEntries(entries, viewport).forEach((entry) => {
    if (entry.item.id === selectedItemId) selectedEntry = entry;
    else if (isLargeShape(entry, viewport)) shapeEntries.push(entry);
    else markerEntries.push(entry);
  });
  shapeEntries.sort((first, second) => second.size - first.size);

  if (selectedEntry && !isLargeShape(selectedEntry, viewport)) {
    const selectedGroups = [
      { ...locateEntry(selectedEntry, viewport), entries: [selectedEntry] },
    ];
    return { shapeEntries, markerEntries, selectedGroups };
  }
  if (selectedEntry) shapeEntries.unshift(selectedEntry);
  return { shapeEntries, markerEntries, selectedGroups: [] };
}

/** Draws each Group as one primitive: a count, a marker, or a label item's text if that fits. */
function drawGroups(groups, viewport, labelPlacer, tone) {
  const isCluster = ({ entries }) =>
    entries.length > 1 || isLargeShape(entries[0], viewport);
  const isText = ({ entries }) =>
    entries[0].item.type === "label" && Boolean(entries[0].item.name);
  const singleGroups = groups.filter((group) => !isCluster(group));

  const labels = groups
    .filter(isCluster)
    .map((group) => drawClusterLabel(group, viewport, tone));
  const markerGroups = singleGroups.filter((group) => !isText(group));
  labelPlacer.reserveSpace([
    ...labels,
    ...markerGroups.map(({ x, y }) => ({ coordinate: [x, y] })),
  ]);

  for (const group of singleGroups.filter(isText)) {
    const label = drawLabelItem(
      group.entries[0].item,
      [group.x, group.y],
      tone,
    );
    if (labelPlacer.placeLabel(label)) labels.push(label);
    else markerGroups.push(group);
  }
  return { labels, markerGroups };
}

/** Places one name per source, from the options that `listOptions` gives, up to `maxCount`. */
function placeNames(sources, listOptions, labelPlacer, maxCount) {
  const names = [];
  for (const source of sources) {
    if (names.length >= maxCount) break;
    const label = listOptions(source).find(labelPlacer.placeLabel);
    if (label) names.push(label);
  }
  return names;
}

/** Yields between the costly steps, and returns the scene. */
function* generateScene(
  index,
  {
    bounds,
    zoom,
    headingDeg = 0,
    tone = "light",
    selectedItemId = null,
    showsNames = true,
    maxPrimitiveCount = DEFAULT_MAX_PRIMITIVE_COUNT,
  },
) {
  if (!(maxPrimitiveCount >= MIN_PRIMITIVE_COUNT)) {
    throw new RangeError(
      `maxPrimitiveCount must be at least ${MIN_PRIMITIVE_COUNT}, got ${maxPrimitiveCount}`,
    );
  }
  const viewport = createViewport(bounds, zoom, MARGIN_PT);
  const labelPlacer = createLabelPlacer(headingDeg);
  const style = { tone, selectedItemId };
  let usedPrimitiveCount = 0;
  const getBudget = (share) =>
    Math.floor(maxPrimitiveCount * share) - usedPrimitiveCount;

  const { shapeEntries, markerEntries, selectedGroups } = partitionEntries(
    index.entries,
    viewport,
    selectedItemId,
  );
  const { drawings, undrawnEntries, primitiveCount } = drawShapeLayer(
    shapeEntries,
    viewport,
    getBudget(SHARE_AFTER_SHAPES),
    style,
  );
  const selectedMarkers = selectedGroups.flatMap(drawSelectedMarkers);
  const holeLabels = showsNames
    ? drawings.flatMap((drawing) =>
        drawOmittedHoleLabels(drawing, viewport, tone),
      )
    : [];
  labelPlacer.reserveSpace([...selectedMarkers, ...holeLabels]);
  usedPrimitiveCount +=
    primitiveCount + selectedMarkers.length + holeLabels.length;
  yield;

  const groups = clusterEntries(
    markerEntries.concat(undrawnEntries),
    viewport,
    getBudget(SHARE_AFTER_MARKERS),
  );
  yield;

  const { labels, markerGroups } = drawGroups(
    groups,
    viewport,
    labelPlacer,
    tone,
  );
  usedPrimitiveCount += groups.length;

  const bandMarkers = markerGroups
    .flatMap(drawBandMarkers)
    .slice(0, getBudget(SHARE_AFTER_NAMES));
  usedPrimitiveCount += bandMarkers.length;
  yield;

  const getNameBudget = () => (showsNames ? getBudget(SHARE_AFTER_NAMES) : 0);
  const markerNames = placeNames(
    [...selectedGroups, ...markerGroups],
    (group) => listMarkerNameOptions(group, style),
    labelPlacer,
    getNameBudget(),
  );
  usedPrimitiveCount += markerNames.length;
  yield;

  const shapeNames = placeNames(
    drawings,
    (drawing) => listShapeNameOptions(drawing, viewport, tone),
    labelPlacer,
    getNameBudget(),
  );
  usedPrimitiveCount += shapeNames.length;
  yield;

  const { stamps, guides } = thinStamps(drawings, getBudget(1));
  const worldScene = {
    polygons: drawings.flatMap(({ polygons }) => polygons),
    polylines: [
      ...drawings.flatMap(({ polylines }) => polylines),
      ...guides,
    ].sort((first, second) => first.zIndex - second.zIndex),
    markers: [
      ...stamps,
      ...bandMarkers,
      ...markerGroups.map(drawItemMarker),
      ...selectedMarkers,
    ],
    labels: [...shapeNames, ...markerNames, ...labels, ...holeLabels],
  };
  return mapSceneCoordinates(worldScene, (point) =>
    unprojectWorldPoint(point, viewport),
  );
}

/**
 * Turns the items in a view into at most `maxPrimitiveCount` primitives. An item that is too small
 * or one too many is counted in a cluster, never left out. docs/SYMBOLS.md lists the fields.
 *
 * @param {{ entries: object[] }} index From `createSceneIndex`.
 * @param {object} view
 * @param {number[]} view.bounds
 * @param {number} view.zoom
 * @param {number} [view.headingDeg] The bearing at the top of the screen.
 * @param {"light" | "dark"} [view.tone] The brightness of the basemap.
 * @param {string} [view.selectedItemId] Highlighted, and never clustered.
 * @param {boolean} [view.showsNames]
 * @param {number} [view.maxPrimitiveCount]
 */
export function buildScene(index, view) {
  const steps = generateScene(index, view);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** As `buildScene`, but awaits `yieldToEventLoop` between steps, for an export of a whole map. */
export async function buildSceneInSteps(index, view, yieldToEventLoop) {
  const steps = generateScene(index, view);
  let step = steps.next();
  while (!step.done) {
    await yieldToEventLoop();
    step = steps.next();
  }
  return step.value;
}
