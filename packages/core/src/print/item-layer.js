import { getMetresPerPoint, intersectsBounds } from "../measurement/index.js";
import {
  buildSceneInSteps,
  buildTextLabel,
  createSceneIndexInSteps,
} from "../scene/index.js";
import { listDrawingSteps } from "./draw-primitives.js";
import { placeGroup } from "./drawing.js";

/** How a crew's track is drawn, on the map and in the legend. */
export const TRACK_STROKE = {
  colour: "#7443B5",
  opacity: 1,
  widthPt: 2,
  dashPt: [2, 3],
};

// Symbols are drawn for a screen at arm's length. On paper they can be a little smaller.
const SYMBOL_SIZE_RATIO = 0.9;
const MAX_SYMBOL_POINT_SIZE_PT = 1.6;
const NORTH_SAMPLE_DEG = 0.001;

/** Returns the clockwise angle from grid north, the top of the page, to true north. */
export function measureNorthRotationDeg({ centre, toPagePoint }) {
  const [x, y] = toPagePoint([centre.lon, centre.lat]);
  const [northX, northY] = toPagePoint([
    centre.lon,
    centre.lat + NORTH_SAMPLE_DEG,
  ]);
  return (Math.atan2(northX - x, y - northY) * 180) / Math.PI;
}

function addTracks(scene, tracks) {
  const toCoordinate = ({ lon, lat }) => [lon, lat];
  const polylines = tracks.flatMap(({ segments }) =>
    segments.map((points) => ({
      ...TRACK_STROKE,
      coordinates: points.map(toCoordinate),
    })),
  );
  const labels = tracks.map(({ name, segments }) =>
    buildTextLabel({
      text: name,
      coordinate: toCoordinate(segments.at(-1).at(-1)),
      colour: TRACK_STROKE.colour,
      offsetYPt: -10,
    }),
  );
  return {
    ...scene,
    polylines: [...polylines, ...scene.polylines],
    labels: [...labels, ...scene.labels],
  };
}

/**
 * Draws items and crew tracks as vectors, from the same scene as the phone and the dashboard.
 * `clusterLabels` are the counts that stand for symbols which would cover each other.
 *
 * @param {import("./map-frame.js").MapFrame} frame
 */
export async function drawItemLayer(
  frame,
  { items, tracks, typesetter, task },
) {
  const scale = Math.min(
    SYMBOL_SIZE_RATIO,
    MAX_SYMBOL_POINT_SIZE_PT / frame.page.unitPt,
  );
  const zoom = Math.log2(
    getMetresPerPoint(frame.centre.lat, 0) / (frame.metresPerUnit * scale),
  );

  const yieldIfDue = () => task.reportProgress(0);
  const index = await createSceneIndexInSteps(items, yieldIfDue);
  const view = { bounds: frame.bounds, zoom, maxPrimitiveCount: Infinity };
  const scene = addTracks(
    await buildSceneInSteps(index, view, yieldIfDue),
    tracks,
  );

  const steps = listDrawingSteps(scene, {
    typesetter,
    projectPoint: (coordinate) =>
      frame.toPagePoint(coordinate).map((value) => value / scale),
    northRotationDeg: measureNorthRotationDeg(frame),
  });
  const nodes = [];
  await task.forEach(steps, (drawNodes) => nodes.push(...drawNodes()));

  const clusterLabels = scene.labels.filter(
    ({ cluster }) => cluster && intersectsBounds(cluster.bounds, frame.bounds),
  );
  return { node: placeGroup(nodes, { scale }), clusterLabels };
}
