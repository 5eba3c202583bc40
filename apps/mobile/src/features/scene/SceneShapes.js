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
  const { Polygon } = useServices().mapComponents;
  const [outerRing, ...holes] = polygon.rings.map((ring) =>
    ring.map(convertCoordinateToLatLng),
  );

  return (
    <Polygon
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

  return (
    <Polyline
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
      zIndex={zIndex + (polyline.zIndex ?? 1)}
    />
  );
}, comparePrimitiveProp("polyline"));
