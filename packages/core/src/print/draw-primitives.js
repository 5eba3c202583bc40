import { LABEL_STYLE } from "../scene/index.js";
import { getMarkerDrawing } from "../symbols/index.js";
import {
  drawPolyline,
  drawRoundedBox,
  formatPolyline,
  placeGroup,
} from "./drawing.js";

function drawMarker(
  { markerId, sizePt, rotationDeg },
  [x, y],
  northRotationDeg,
) {
  const { viewBox, shapes } = getMarkerDrawing(markerId);
  const paths = shapes.map((shape) => ({ kind: "path", ...shape }));
  const isUpright = typeof rotationDeg !== "number";
  return placeGroup(paths, {
    x,
    y,
    scale: sizePt / viewBox[2],
    rotationDeg: isUpright ? 0 : rotationDeg + northRotationDeg,
  });
}

function drawLabel(label, [x, anchorY], typesetter) {
  const {
    text,
    fontSizePt,
    colour,
    haloColour,
    backgroundColour,
    widthPt,
    heightPt,
  } = label;
  const y = anchorY + label.offsetYPt;
  const style = { size: fontSizePt, weight: 500, colour };
  const position = {
    x,
    y: y + fontSizePt * LABEL_STYLE.baselineOffsetEm,
    align: "centre",
  };
  if (!backgroundColour)
    return [
      typesetter.drawText(
        text,
        {
          ...style,
          halo: { colour: haloColour, width: LABEL_STYLE.haloWidthPt },
        },
        position,
      ),
    ];

  const box = {
    x: x - widthPt / 2,
    y: y - heightPt / 2,
    width: widthPt,
    height: heightPt,
  };
  const pill = drawRoundedBox(box, heightPt / 2, {
    fill: backgroundColour,
    stroke: haloColour,
    strokeWidth: LABEL_STYLE.pillBorderWidthPt,
  });
  return [pill, typesetter.drawText(text, style, position)];
}

/**
 * Lists a function for each primitive of a scene, in drawing order, that returns its nodes. A caller
 * can then spread the work over several time slices.
 *
 * @param {{ polygons: object[], polylines: object[], markers: object[], labels: object[] }} scene
 * @param {object} options
 * @param {(coordinate: number[]) => number[]} [options.projectPoint]
 * @param {number} [options.northRotationDeg] The clockwise angle from the top of the page to true north.
 * @returns {(() => import("./drawing.js").DrawingNode[])[]}
 */
export function listDrawingSteps(
  scene,
  { typesetter, projectPoint = (point) => point, northRotationDeg = 0 },
) {
  function drawFill({ rings, fillColour, fillOpacity }) {
    const d = rings
      .map((ring) => `${formatPolyline(ring.map(projectPoint))}Z`)
      .join("");
    return {
      kind: "path",
      d,
      fill: fillColour,
      fillRule: "evenodd",
      opacity: fillOpacity,
    };
  }
  function drawStroke({ coordinates, colour, opacity, widthPt, dashPt }) {
    return drawPolyline(coordinates.map(projectPoint), {
      stroke: colour,
      strokeWidth: widthPt,
      dash: dashPt,
      opacity,
    });
  }

  return [
    ...scene.polygons.map((polygon) => () => [drawFill(polygon)]),
    ...scene.polylines.map((polyline) => () => [drawStroke(polyline)]),
    ...scene.markers.map((marker) => () => [
      drawMarker(marker, projectPoint(marker.coordinate), northRotationDeg),
    ]),
    ...scene.labels.map(
      (label) => () =>
        drawLabel(label, projectPoint(label.coordinate), typesetter),
    ),
  ];
}
