import { useServices } from "@flankline/mobile/src/runtime/index.js";
import maplibre from "maplibre-gl";
import "maplibre-gl/dist/maplibre-gl.css";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GoogleBasemap } from "./GoogleBasemap.js";
import {
  buildCoordinateEvent,
  convertToLngLat,
  MapContext,
} from "./map-context.js";
import { createRasterStack } from "./rasters.js";
import { createShapeCollection } from "./shapes.js";

// MapLibre's world is 512 px wide at zoom 0, and Google's is 256.
const ZOOM_OFFSET = 1;
const FILL_STYLE = { position: "absolute", inset: 0, isolation: "isolate" };

function convertCamera({ center, zoom, heading }) {
  return {
    ...(center && { center: convertToLngLat(center) }),
    ...(zoom !== undefined && { zoom: zoom - ZOOM_OFFSET }),
    ...(heading !== undefined && { bearing: heading }),
  };
}

function forwardEvents(map, propsRef) {
  function reportRegion(handlerName, { originalEvent }) {
    const bounds = map.getBounds();
    const region = {
      ...buildCoordinateEvent(map.getCenter()).nativeEvent.coordinate,
      latitudeDelta: bounds.getNorth() - bounds.getSouth(),
      longitudeDelta: bounds.getEast() - bounds.getWest(),
    };
    propsRef.current[handlerName]?.(region, {
      isGesture: Boolean(originalEvent),
    });
  }

  map.on("movestart", (moveEvent) =>
    reportRegion("onRegionChangeStart", moveEvent),
  );
  map.on("move", (moveEvent) => reportRegion("onRegionChange", moveEvent));
  map.on("moveend", (moveEvent) => {
    // MapLibre also ends a move that another replaces at once. The SDK reports only a camera at rest.
    queueMicrotask(() => {
      if (!map.isMoving()) reportRegion("onRegionChangeComplete", moveEvent);
    });
  });
  map.on("click", ({ lngLat }) =>
    propsRef.current.onPress?.(buildCoordinateEvent(lngLat)),
  );
  map.on("contextmenu", ({ lngLat }) =>
    propsRef.current.onLongPress?.(buildCoordinateEvent(lngLat)),
  );
}

/** Stands in for react-native-maps' MapView. A right click is a long press. */
export function MapView({ ref, style, children, ...props }) {
  const { platform } = useServices();
  const containerRef = useRef(null);
  const propsRef = useRef(props);
  const [context, setContext] = useState(null);
  const map = context?.map;
  const { top = 0, right = 0, bottom = 0, left = 0 } = props.mapPadding ?? {};

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const { initialCamera, scrollEnabled = true } = propsRef.current;
    const newMap = new maplibre.Map({
      container: containerRef.current,
      style: {
        version: 8,
        sources: {},
        layers: [],
        transition: { duration: 0 },
      },
      interactive: scrollEnabled,
      attributionControl: false,
      fadeDuration: 0,
      maxPitch: 0,
      maxZoom: 21 - ZOOM_OFFSET,
      ...convertCamera(initialCamera),
    });
    // Browser tests project positions through this.
    containerRef.current.maplibreMap = newMap;

    newMap.once("style.load", () => {
      forwardEvents(newMap, propsRef);
      setContext({
        map: newMap,
        platform,
        shapes: createShapeCollection(newMap),
        rasters: createRasterStack(newMap),
        pressMarker(pressEvent, { bubbles }) {
          if (bubbles) propsRef.current.onPress?.(pressEvent);
          propsRef.current.onMarkerPress?.(pressEvent);
        },
      });
    });
    // Deferred, because React runs the children's clean-up after this one.
    return () => queueMicrotask(() => newMap.remove());
  }, [platform]);

  useEffect(() => {
    if (map) propsRef.current.onMapReady?.();
  }, [map]);

  useEffect(() => {
    map?.setPadding({ top, right, bottom, left });
  }, [map, top, right, bottom, left]);

  useImperativeHandle(
    ref,
    () => ({
      getCamera: async () => ({
        center: buildCoordinateEvent(map.getCenter()).nativeEvent.coordinate,
        zoom: map.getZoom() + ZOOM_OFFSET,
        heading: (map.getBearing() + 360) % 360,
        pitch: 0,
      }),
      setCamera: (camera) => void map.jumpTo(convertCamera(camera)),
      animateCamera: (camera, { duration = 500 } = {}) =>
        void map.easeTo({ ...convertCamera(camera), duration }),
    }),
    [map],
  );

  return (
    <View style={[styles.map, style]}>
      <div ref={containerRef} data-testid={props.testID} style={FILL_STYLE} />
      {context && (
        <MapContext value={context}>
          <GoogleBasemap
            mapType={props.mapType}
            customMapStyle={props.customMapStyle}
            paddingBottom={bottom}
          />
          {children}
        </MapContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { overflow: "hidden" } });
