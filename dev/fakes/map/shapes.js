import {
  buildCirclePolygon,
  getMetresPerPoint,
} from "@flankline/core/measurement";
import { useContext, useEffect, useId } from "react";
import { convertToLngLat, MapContext } from "./map-context.js";

const SOURCE_ID = "shapes";
const SOLID_DASH = [1, 0];

/** Raster layers go under this layer. */
export const LOWEST_SHAPE_LAYER_ID = "shape-fills";

/** Draws all of a map's polylines, polygons and circles from one GeoJSON source. */
export function createShapeCollection(map) {
  const features = new Map();
  const getCollection = () => ({
    type: "FeatureCollection",
    features: [...features.values()],
  });
  let isUpdateQueued = false;

  map.addSource(SOURCE_ID, {
    type: "geojson",
    data: getCollection(),
    tolerance: 0,
    maxzoom: 20,
  });
  map.addLayer({
    id: LOWEST_SHAPE_LAYER_ID,
    type: "fill",
    source: SOURCE_ID,
    filter: ["has", "fillColor"],
    layout: { "fill-sort-key": ["get", "zIndex"] },
    paint: { "fill-color": ["get", "fillColor"], "fill-antialias": false },
  });
  map.addLayer({
    id: "shape-strokes",
    type: "line",
    source: SOURCE_ID,
    layout: { "line-sort-key": ["get", "zIndex"], "line-join": "round" },
    paint: {
      "line-color": ["get", "strokeColor"],
      "line-width": ["get", "strokeWidth"],
      "line-dasharray": ["array", "number", ["get", "dash"]],
    },
  });

  function queueUpdate() {
    if (isUpdateQueued) return;
    isUpdateQueued = true;
    queueMicrotask(() => {
      isUpdateQueued = false;
      if (map.style) map.getSource(SOURCE_ID).setData(getCollection());
    });
  }

  return {
    setShape(id, feature) {
      features.set(id, feature);
      queueUpdate();
    },
    removeShape(id) {
      features.delete(id);
      queueUpdate();
    },
  };
}

function Shape({
  geometry,
  fillColor,
  strokeColor = "#000000",
  strokeWidth = 1,
  zIndex = 0,
  dash = SOLID_DASH,
}) {
  const { shapes } = useContext(MapContext);
  const id = useId();
  const featureJson = JSON.stringify({
    type: "Feature",
    geometry,
    properties: { fillColor, strokeColor, strokeWidth, zIndex, dash },
  });

  useEffect(() => {
    shapes.setShape(id, JSON.parse(featureJson));
    return () => shapes.removeShape(id);
  }, [shapes, id, featureJson]);

  return null;
}

/** The SDK joins two vertices the short way round, also across the antimeridian. */
function convertPath(latLngs) {
  let previousLon = latLngs[0]?.longitude;

  return latLngs.map(({ latitude, longitude }) => {
    previousLon = longitude - 360 * Math.round((longitude - previousLon) / 360);
    return [previousLon, latitude];
  });
}

/** Stands in for Polyline. As on a phone, `lineDashPattern` is in metres on iOS and in pixels on Android. */
export function Polyline({
  coordinates,
  lineDashPattern,
  strokeColor,
  strokeWidth = 1,
  zIndex,
}) {
  const { map, platform } = useContext(MapContext);
  const unitsPerPoint =
    platform === "ios"
      ? getMetresPerPoint(map.getCenter().lat, map.getZoom() + 1)
      : window.devicePixelRatio;
  const dash = lineDashPattern?.map((length) =>
    Number((length / unitsPerPoint / strokeWidth).toFixed(1)),
  );

  return (
    <Shape
      geometry={{ type: "LineString", coordinates: convertPath(coordinates) }}
      {...{ strokeColor, strokeWidth, zIndex, dash }}
    />
  );
}

/** Stands in for Polygon. */
export function Polygon({ coordinates, holes = [], ...props }) {
  const rings = [coordinates, ...holes].map((ring) =>
    convertPath([...ring, ring[0]]),
  );
  return (
    <Shape geometry={{ type: "Polygon", coordinates: rings }} {...props} />
  );
}

/** Stands in for Circle. */
export function Circle({ center, radius, ...props }) {
  return (
    <Shape
      geometry={buildCirclePolygon(convertToLngLat(center), radius)}
      {...props}
    />
  );
}
