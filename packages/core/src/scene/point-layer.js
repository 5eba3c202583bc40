import { darkColors, lightColors } from "../design/index.js";
import { unprojectFromMercator, wrapLongitude } from "../measurement/index.js";
import {
  describeItemSymbol,
  getBandMarkerId,
  getItemBand,
  getItemMarkerId,
  getItemMarkerRotationDeg,
  getMarkerDrawing,
  SELECTION_MARKER_ID,
} from "../symbols/index.js";
import { buildPillLabel } from "./labels.js";
import { getWorldOffset } from "./viewport.js";

const CLUSTER_HEIGHT_PT = 30;
const CLUSTER_STYLES = {
  light: {
    colour: lightColors.colorOnReadout,
    backgroundColour: lightColors.colorReadout,
  },
  dark: {
    colour: darkColors.colorOnReadout,
    backgroundColour: darkColors.colorKey,
    haloColour: darkColors.colorTextSecondary,
  },
};

// Stamps are at 0.
const Z_INDEX = {
  band: 0,
  item: 2,
  selectionDisc: 4,
  selectedBand: 5,
  selectedItem: 6,
};

function buildMarker(key, { x, y, entries }, markerId, zIndex) {
  const { sizePt } = getMarkerDrawing(markerId);
  return {
    key,
    itemId: entries[0].item.id,
    coordinate: [x, y],
    markerId,
    sizePt,
    zIndex,
  };
}

/** Returns the marker of a Group of one item. */
export function drawItemMarker(group) {
  const { item } = group.entries[0];
  return {
    ...buildMarker(item.id, group, getItemMarkerId(item), Z_INDEX.item),
    rotationDeg: getItemMarkerRotationDeg(item),
    description: describeItemSymbol(item),
  };
}

/** Returns the repair status disc under a Group of one point, if it has one. */
export function drawBandMarkers(group) {
  const { item } = group.entries[0];
  const band = item.type === "point" && getItemBand(item);
  if (!band) return [];

  return [
    buildMarker(`${item.id}/band`, group, getBandMarkerId(band), Z_INDEX.band),
  ];
}

/** Returns the marker and Band of a Group of one item on a hi-vis disc, above all other markers. */
export function drawSelectedMarkers(group) {
  return [
    buildMarker(
      SELECTION_MARKER_ID,
      group,
      SELECTION_MARKER_ID,
      Z_INDEX.selectionDisc,
    ),
    ...drawBandMarkers(group).map((marker) => ({
      ...marker,
      zIndex: Z_INDEX.selectedBand,
    })),
    { ...drawItemMarker(group), zIndex: Z_INDEX.selectedItem },
  ];
}

function measureEntryBounds(entries, viewport) {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  entries.forEach((entry) => {
    const offsetX = getWorldOffset(entry, viewport);
    if (entry.minX + offsetX < minX) minX = entry.minX + offsetX;
    if (entry.maxX + offsetX > maxX) maxX = entry.maxX + offsetX;
    if (entry.minY < minY) minY = entry.minY;
    if (entry.maxY > maxY) maxY = entry.maxY;
  });

  const [west, south] = unprojectFromMercator([minX, maxY]);
  const [east, north] = unprojectFromMercator([maxX, minY]);
  return [wrapLongitude(west), south, wrapLongitude(east), north];
}

/** Returns the pill that counts a Group's items. */
export function drawClusterLabel({ x, y, entries }, viewport, tone) {
  return buildPillLabel({
    key: `${entries[0].item.id}/cluster`,
    coordinate: [x, y],
    text: String(entries.length),
    heightPt: CLUSTER_HEIGHT_PT,
    // Both are read only after a tap, so a pan does not pay for them.
    cluster: {
      get itemIds() {
        return entries.map((entry) => entry.item.id);
      },
      get bounds() {
        return measureEntryBounds(entries, viewport);
      },
    },
    ...CLUSTER_STYLES[tone],
  });
}
