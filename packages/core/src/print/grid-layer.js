import { buildGridLines, getGridIntervalM } from "../coordinates/index.js";
import { getCoordinateBounds } from "../measurement/index.js";
import { drawPolyline } from "./drawing.js";

const GRID_COLOUR = "#14548F";
const LABEL_STYLE = { size: 11, weight: 500, colour: GRID_COLOUR };
// Lines are built a little beyond the frame, so that each one crosses its edge.
const OVERSHOOT = 20;
// Paper takes closer lines than a screen does, which keeps a 1 km grid at 1:100 000.
const MIN_SPACING_RATIO = 0.8;

/** Each edge of the frame labels the lines of one axis, which cross it at `point[pointIndex] === value`. */
function listEdges({ x, y, width, height }) {
  return [
    {
      axis: "easting",
      pointIndex: 1,
      value: y,
      offset: [0, -6],
      align: "centre",
    },
    {
      axis: "easting",
      pointIndex: 1,
      value: y + height,
      offset: [0, 14],
      align: "centre",
    },
    {
      axis: "northing",
      pointIndex: 0,
      value: x,
      offset: [-5, 4],
      align: "right",
    },
    {
      axis: "northing",
      pointIndex: 0,
      value: x + width,
      offset: [5, 4],
      align: "left",
    },
  ];
}

function findCrossing(points, { pointIndex, value }) {
  for (let index = 1; index < points.length; index++) {
    const [start, end] = [points[index - 1], points[index]];
    const fraction =
      (value - start[pointIndex]) / (end[pointIndex] - start[pointIndex]);
    if (fraction >= 0 && fraction <= 1)
      return [
        start[0] + (end[0] - start[0]) * fraction,
        start[1] + (end[1] - start[1]) * fraction,
      ];
  }
  return null;
}

function drawEdgeLabels(lines, edge, box, typesetter) {
  const isOnEdge = ([x, y]) =>
    edge.axis === "easting"
      ? x > box.x && x < box.x + box.width
      : y > box.y && y < box.y + box.height;

  return lines.flatMap(({ axis, label, points }) => {
    const crossing = axis === edge.axis ? findCrossing(points, edge) : null;
    if (!crossing || !isOnEdge(crossing)) return [];
    return typesetter.drawText(label, LABEL_STYLE, {
      x: crossing[0] + edge.offset[0],
      y: crossing[1] + edge.offset[1],
      align: edge.align,
    });
  });
}

function getOvershootBounds({ box, toLonLat, sampleLonLats }) {
  const xs = [
    box.x - OVERSHOOT,
    box.x + box.width / 2,
    box.x + box.width + OVERSHOOT,
  ];
  const ys = [box.y - OVERSHOOT, box.y + box.height + OVERSHOOT];
  return getCoordinateBounds([
    ...sampleLonLats,
    ...xs.flatMap((x) => ys.map((y) => toLonLat([x, y]))),
  ]);
}

/**
 * Draws the grid, and its figures in the margin on all four sides.
 *
 * @param {import("./map-frame.js").MapFrame} frame
 * @returns {{ intervalM: number, lines: object[], labels: object[] }}
 */
export function drawGridLayer(frame, typesetter) {
  const intervalM = getGridIntervalM(frame.metresPerUnit * MIN_SPACING_RATIO);
  const lines = buildGridLines({
    bounds: getOvershootBounds(frame),
    gridSystem: frame.pageCrs.gridSystem,
    intervalM,
  })
    .filter((line) => line.coordinates.length >= 2)
    .map((line) => ({
      ...line,
      points: line.coordinates.map(frame.toPagePoint),
    }));

  return {
    intervalM,
    lines: lines.map(({ points, isMajor }) =>
      drawPolyline(points, {
        stroke: GRID_COLOUR,
        strokeWidth: isMajor ? 1 : 0.5,
        opacity: 0.7,
      }),
    ),
    labels: listEdges(frame.box).flatMap((edge) =>
      drawEdgeLabels(lines, edge, frame.box, typesetter),
    ),
  };
}
