import { getMarkerDrawing } from "./markers.js";

function renderShape({ d, fill = "none", stroke, strokeWidth, dash, lineCap }) {
  if (!stroke) return `<path d="${d}" fill="${fill}"/>`;

  const dashAttribute = dash ? ` stroke-dasharray="${dash.join(" ")}"` : "";
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="${lineCap}" stroke-linejoin="round"${dashAttribute}/>`;
}

/** Returns a marker as an SVG group, in points, centred on `x`, `y`. */
export function renderMarkerGroup(markerId, { x, y, rotationDeg = 0, sizePt }) {
  const { viewBox, shapes } = getMarkerDrawing(markerId);
  const transform = `translate(${x} ${y}) rotate(${rotationDeg}) scale(${sizePt / viewBox[2]})`;
  return `<g transform="${transform}">${shapes.map(renderShape).join("")}</g>`;
}

/** Returns a marker as a square SVG document, `sizePx` wide or else its size on the map. */
export function renderMarkerSvg(markerId, { sizePx } = {}) {
  const { sizePt, viewBox, shapes } = getMarkerDrawing(markerId);
  const size = sizePx ?? sizePt;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox.join(" ")}">${shapes.map(renderShape).join("")}</svg>`;
}
