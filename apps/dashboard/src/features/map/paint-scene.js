import { LABEL_STYLE } from "@flankline/core/scene";
import { FONT_FAMILY } from "../../ui/index.js";

function paintPolygon(
  { context, projection },
  { rings, fillColour, fillOpacity },
) {
  context.beginPath();
  for (const ring of rings) projection.tracePath(context, ring);
  context.globalAlpha = fillOpacity;
  context.fillStyle = fillColour;
  context.fill("evenodd");
}

function paintPolyline(
  { context, projection },
  { coordinates, colour, opacity = 1, widthPt, dashPt },
) {
  context.beginPath();
  projection.tracePath(context, coordinates);
  context.globalAlpha = opacity;
  context.strokeStyle = colour;
  context.lineWidth = widthPt;
  context.setLineDash(dashPt ?? []);
  context.stroke();
}

function paintMarker({ context, projection, getMarkerImage }, marker) {
  const image = getMarkerImage(marker);
  if (!image) return;

  const { coordinate, sizePt, rotationDeg = 0, opacity = 1 } = marker;
  const heightPt = (sizePt * image.height) / image.width;
  context.save();
  context.globalAlpha = opacity;
  context.translate(...projection.projectCoordinate(coordinate));
  context.rotate((rotationDeg * Math.PI) / 180);
  context.drawImage(image, -sizePt / 2, -heightPt / 2, sizePt, heightPt);
  context.restore();
}

function paintLabel({ context, projection }, label) {
  const { text, widthPt, heightPt } = label;
  const [x, anchorY] = projection.projectCoordinate(label.coordinate);
  const y = anchorY + label.offsetYPt;
  const baselineY = y + label.fontSizePt * LABEL_STYLE.baselineOffsetEm;

  context.font = `500 ${label.fontSizePt}px ${FONT_FAMILY}`;
  context.strokeStyle = label.haloColour;
  if (label.backgroundColour) {
    context.beginPath();
    context.roundRect(
      x - widthPt / 2,
      y - heightPt / 2,
      widthPt,
      heightPt,
      heightPt / 2,
    );
    context.fillStyle = label.backgroundColour;
    context.lineWidth = LABEL_STYLE.pillBorderWidthPt;
    context.fill();
    context.stroke();
  } else {
    context.lineWidth = LABEL_STYLE.haloWidthPt;
    context.strokeText(text, x, baselineY);
  }
  context.fillStyle = label.colour;
  context.fillText(text, x, baselineY);
}

/**
 * Draws the primitives of `@flankline/core/scene` on a 2D canvas.
 *
 * @param {{ context: CanvasRenderingContext2D, projection: object, getMarkerImage: Function }} surface
 */
export function paintScene(
  surface,
  { polygons = [], polylines = [], markers = [], labels = [] },
) {
  const { context } = surface;
  context.lineJoin = "round";
  context.textAlign = "center";

  context.save();
  for (const polygon of polygons) paintPolygon(surface, polygon);
  for (const polyline of polylines) paintPolyline(surface, polyline);
  context.restore();

  for (const marker of markers) paintMarker(surface, marker);
  for (const label of labels) paintLabel(surface, label);
}
