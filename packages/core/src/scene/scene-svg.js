import { projectToMercator } from "../measurement/index.js";
import { renderMarkerGroup } from "../symbols/index.js";
import { buildCentredBox, intersectsBox, measureBox } from "./boxes.js";
import { LABEL_STYLE } from "./labels.js";
import { mapSceneCoordinates } from "./scene-coordinates.js";
import { createViewport } from "./viewport.js";

const FONT_FAMILY = "Rubik, Helvetica, Arial, sans-serif";
/** At least half of the widest stroke. */
const STROKE_MARGIN_PT = 8;

// A tile export renders one scene thousands of times, so it is projected only once.
const projectedScenes = new WeakMap();

function roundPt(value) {
  return Math.round(value * 100) / 100;
}

/** Control characters are not allowed in XML, even as references. */
function escapeText(text) {
  return text
    .replace(/\p{Cc}/gu, "")
    .replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatPath(points) {
  return `M${points.map((point) => `${roundPt(point[0])} ${roundPt(point[1])}`).join("L")}`;
}

function renderPolygon({ rings, fillColour, fillOpacity }) {
  return `<path d="${rings.map(formatPath).join("")}" fill="${fillColour}" fill-opacity="${fillOpacity}" fill-rule="evenodd"/>`;
}

function renderPolyline({ coordinates, colour, opacity, widthPt, dashPt }) {
  const dashAttribute = dashPt ? ` stroke-dasharray="${dashPt.join(" ")}"` : "";
  return `<path d="${formatPath(coordinates)}" fill="none" stroke="${colour}" stroke-opacity="${opacity}" stroke-width="${widthPt}" stroke-linejoin="round"${dashAttribute}/>`;
}

function renderMarker({ markerId, coordinate, rotationDeg, sizePt }) {
  const [x, y] = coordinate.map(roundPt);
  return renderMarkerGroup(markerId, { x, y, rotationDeg, sizePt });
}

function renderLabel(label) {
  const {
    coordinate,
    fontSizePt,
    colour,
    haloColour,
    backgroundColour,
    widthPt,
    heightPt,
  } = label;
  const x = roundPt(coordinate[0]);
  const y = roundPt(coordinate[1] + label.offsetYPt);
  const renderText = (paint) =>
    `<text x="${x}" y="${roundPt(y + fontSizePt * LABEL_STYLE.baselineOffsetEm)}" font-family="${FONT_FAMILY}" font-size="${fontSizePt}" font-weight="500" text-anchor="middle" ${paint}>${escapeText(label.text)}</text>`;

  const backing = backgroundColour
    ? `<rect x="${x - widthPt / 2}" y="${y - heightPt / 2}" width="${widthPt}" height="${heightPt}" rx="${heightPt / 2}" fill="${backgroundColour}" stroke="${haloColour}" stroke-width="${LABEL_STYLE.pillBorderWidthPt}"/>`
    : renderText(
        `fill="${haloColour}" stroke="${haloColour}" stroke-width="${LABEL_STYLE.haloWidthPt}" stroke-linejoin="round"`,
      );
  return backing + renderText(`fill="${colour}"`);
}

/** Returns the SVG document of primitives whose coordinates are `[x, y]` in points. */
export function renderPrimitivesSvg(
  { polygons, polylines, markers, labels },
  { widthPt, heightPt, widthPx = widthPt, heightPx = heightPt },
) {
  const elements = [
    ...polygons.map(renderPolygon),
    ...polylines.map(renderPolyline),
    ...markers.map(renderMarker),
    ...labels.map(renderLabel),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}" viewBox="0 0 ${roundPt(widthPt)} ${roundPt(heightPt)}">${elements.join("")}</svg>`;
}

function getProjectedScene(scene) {
  if (!projectedScenes.has(scene)) {
    const projected = mapSceneCoordinates(scene, (coordinate) =>
      projectToMercator(coordinate),
    );
    for (const polygon of projected.polygons)
      polygon.box = measureBox(polygon.rings[0]);
    for (const polyline of projected.polylines)
      polyline.box = measureBox(polyline.coordinates);
    projectedScenes.set(scene, projected);
  }
  return projectedScenes.get(scene);
}

/**
 * Returns a transparent Web Mercator SVG of the part of a scene within `bounds`, or null if that
 * part is empty. `zoom` is the one that the scene was built for.
 */
export function renderSceneSvg(scene, { bounds, zoom, widthPx, heightPx }) {
  const { scale, centreX, box, visibleBox } = createViewport(
    bounds,
    zoom,
    STROKE_MARGIN_PT,
  );
  const isBoxVisible = (other) =>
    intersectsBox(
      other,
      Math.round(centreX - (other.minX + other.maxX) / 2),
      box,
    );
  const isPathVisible = (primitive) => isBoxVisible(primitive.box);
  const isPointVisible = ({
    coordinate,
    sizePt,
    widthPt = sizePt,
    heightPt = sizePt,
    offsetYPt = 0,
  }) =>
    isBoxVisible(
      buildCentredBox(
        coordinate[0],
        coordinate[1] + offsetYPt / scale,
        widthPt / scale,
        heightPt / scale,
      ),
    );

  const { polygons, polylines, markers, labels } = getProjectedScene(scene);
  const visibleScene = {
    polygons: polygons.filter(isPathVisible),
    polylines: polylines.filter(isPathVisible),
    markers: markers.filter(isPointVisible),
    labels: labels.filter(isPointVisible),
  };
  if (
    Object.values(visibleScene).every((primitives) => primitives.length === 0)
  )
    return null;

  const localScene = mapSceneCoordinates(visibleScene, ([x, y]) => [
    (x + Math.round(centreX - x) - visibleBox.minX) * scale,
    (y - visibleBox.minY) * scale,
  ]);
  return renderPrimitivesSvg(localScene, {
    widthPt: (visibleBox.maxX - visibleBox.minX) * scale,
    heightPt: (visibleBox.maxY - visibleBox.minY) * scale,
    widthPx,
    heightPx,
  });
}
