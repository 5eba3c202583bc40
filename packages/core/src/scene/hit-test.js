import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { locateEntry } from "./clustering.js";
import { drawLabelItem } from "./label-layer.js";
import { measureSegmentDistance } from "./segments.js";
import { createViewport, cullEntries, getWorldPaths } from "./viewport.js";

/** Half of a gloved touch target. */
const HIT_RADIUS_PT = 24;
/** Half of the widest label item. */
const SEARCH_RADIUS_PT = 200;

function testShape(entry, viewport, x, y) {
  const paths = getWorldPaths(entry, viewport);
  let distancePt = Infinity;
  for (const path of paths) {
    for (let index = 1; index < path.length; index++) {
      distancePt = Math.min(
        distancePt,
        measureSegmentDistance(x, y, path[index - 1], path[index]),
      );
    }
  }

  const isInside =
    entry.item.type !== "line" &&
    booleanPointInPolygon([x, y], { type: "Polygon", coordinates: paths });
  return { entry, distancePt, isInside };
}

function testMarker(entry, viewport, x, y) {
  const { item } = entry;
  const centre = locateEntry(entry, viewport);
  const textWidthPt = item.type === "label" ? drawLabelItem(item).widthPt : 0;
  const reachPt = Math.max(0, textWidthPt / 2 - HIT_RADIUS_PT / 2);
  const distancePt = measureSegmentDistance(
    x,
    y,
    [centre.x - reachPt, centre.y],
    [centre.x + reachPt, centre.y],
  );
  return { entry, distancePt, isInside: false };
}

/**
 * Lists the items under a tap, nearest first. The areas that merely contain the tap are listed,
 * smallest first, only if no marker, line or edge is near it.
 */
export function findItemsAt(index, { position, zoom }) {
  const tapBounds = [position.lon, position.lat, position.lon, position.lat];
  const viewport = createViewport(tapBounds, zoom, HIT_RADIUS_PT);
  const x = viewport.visibleBox.minX * viewport.scale;
  const y = viewport.visibleBox.minY * viewport.scale;

  const nearbyEntries = cullEntries(
    index.entries,
    createViewport(tapBounds, zoom, SEARCH_RADIUS_PT),
  );
  const results = [
    ...nearbyEntries
      .filter((entry) => !entry.isShape)
      .map((entry) => testMarker(entry, viewport, x, y)),
    ...cullEntries(nearbyEntries, viewport)
      .filter((entry) => entry.isShape)
      .map((entry) => testShape(entry, viewport, x, y)),
  ];

  const hits = results
    .filter(({ distancePt }) => distancePt <= HIT_RADIUS_PT)
    .sort((first, second) => first.distancePt - second.distancePt);
  const containers = results
    .filter(({ isInside }) => isInside)
    .sort((first, second) => first.entry.size - second.entry.size);
  return (hits.length > 0 ? hits : containers).map(({ entry }) => entry.item);
}
