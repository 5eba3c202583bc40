import { memo } from "react";
import { PixelRatio } from "react-native";
import { useInstanceState, useServices } from "../../runtime/index.js";
import { convertCoordinateToLatLng, getMapCamera } from "../map/index.js";
import { convertDashPattern } from "./dash-patterns.js";
import { comparePrimitiveProp } from "./primitive-equality.js";

function applyOpacity(colour, opacity = 1) {
  if (opacity === 1) return colour;
  return (
    colour +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

/** Draws a polygon primitive. */
export const ScenePolygon = memo(function ScenePolygon({ polygon, zIndex }) {
  const { mapComponents, platform } = useServices();
  const { Polygon } = mapComponents;
  const [outerRing, ...holes] = polygon.rings.map((ring) =>
    ring.map(convertCoordinateToLatLng),
  );

  // iOS applies new coordinates only if their count differs, so there a new shape is a new polygon.
  const shapeKey = platform === "ios" ? JSON.stringify(polygon.rings) : "";

  return (
    <Polygon
      key={`${zIndex}/${shapeKey}`}
      coordinates={outerRing}
      holes={holes}
      fillColor={applyOpacity(polygon.fillColour, polygon.fillOpacity)}
      strokeColor="transparent"
      strokeWidth={0}
      tappable={false}
      zIndex={zIndex}
    />
  );
}, comparePrimitiveProp("polygon"));

/** Draws a polyline primitive. */
export const ScenePolyline = memo(function ScenePolyline({ polyline, zIndex }) {
  const { mapComponents, platform } = useServices();
  const { Polyline } = mapComponents;
  const { coordinates, colour, opacity, widthPt, dashPt } = polyline;
  const zoom = useInstanceState(
    getMapCamera,
    ({ view }) => dashPt && view.zoom,
  );

  const lineZIndex = zIndex + (polyline.zIndex ?? 1);

  // Neither platform clears a dash pattern, and a changed zIndex would move the native view.
  return (
    <Polyline
      key={`${lineZIndex}/${Boolean(dashPt)}`}
      coordinates={coordinates.map(convertCoordinateToLatLng)}
      strokeColor={applyOpacity(colour, opacity)}
      strokeWidth={widthPt}
      // Android's default round cap turns every dash into a dot.
      lineCap="butt"
      lineJoin="round"
      lineDashPattern={
        dashPt &&
        convertDashPattern(polyline, {
          platform,
          zoom,
          pixelRatio: PixelRatio.get(),
        })
      }
      tappable={false}
      zIndex={lineZIndex}
    />
  );
}, comparePrimitiveProp("polyline"));
