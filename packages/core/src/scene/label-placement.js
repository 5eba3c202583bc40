import RBush from "rbush";
import {
  projectToMercator,
  TILE_SIZE_PT,
  wrapLongitude,
} from "../measurement/index.js";
import { buildCentredBox } from "./boxes.js";

const MARKER_OBSTACLE_SIZE_PT = 28;

/** Tracks the space in use, in world points. Text stays upright, so boxes are compared in the rotated frame. */
export function createLabelPlacer(headingDeg) {
  const occupied = new RBush();
  const cos = Math.cos((headingDeg * Math.PI) / 180);
  const sin = Math.sin((headingDeg * Math.PI) / 180);

  function getScreenBox({
    coordinate,
    offsetYPt = 0,
    widthPt = MARKER_OBSTACLE_SIZE_PT,
    heightPt = widthPt,
  }) {
    const [x, y] = coordinate;
    return buildCentredBox(
      x * cos + y * sin,
      y * cos - x * sin + offsetYPt,
      widthPt,
      heightPt,
    );
  }

  return {
    /** Marks the space of markers and pills as used. */
    reserveSpace(primitives) {
      occupied.load(primitives.map(getScreenBox));
    },
    /** Takes a label's space and returns true, unless some of it is in use. */
    placeLabel(label) {
      const box = getScreenBox(label);
      if (occupied.collides(box)) return false;
      occupied.insert(box);
      return true;
    },
  };
}

/**
 * Returns the first label of each list that overlaps neither an obstacle nor a label chosen before it.
 *
 * @param {object[][]} optionLists Label primitives at `[lon, lat]`, best first.
 * @param {{ centre: { lon: number }, zoom: number, headingDeg: number }} view
 * @param {object[]} [obstacles] Marker and label primitives at `[lon, lat]`.
 */
export function chooseClearLabels(
  optionLists,
  { centre, zoom, headingDeg },
  obstacles = [],
) {
  const scale = TILE_SIZE_PT * 2 ** zoom;
  const labelPlacer = createLabelPlacer(headingDeg);

  function projectPrimitive(primitive) {
    const [lon, lat] = primitive.coordinate;
    const [x, y] = projectToMercator([wrapLongitude(lon - centre.lon), lat]);
    return { ...primitive, coordinate: [x * scale, y * scale] };
  }

  labelPlacer.reserveSpace(obstacles.map(projectPrimitive));
  return optionLists.flatMap(
    (options) =>
      options.find((label) =>
        labelPlacer.placeLabel(projectPrimitive(label)),
      ) ?? [],
  );
}
