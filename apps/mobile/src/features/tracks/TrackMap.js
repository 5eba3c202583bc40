import { getCoordinateBounds } from "@flankline/core/measurement";
import { Fragment, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useServices } from "../../runtime/index.js";
import { useTheme } from "../../ui/index.js";
import {
  computeFitCamera,
  convertToNativeCamera,
  DARK_MAP_STYLE,
  LIGHT_MAP_STYLE,
  useMapCamera,
} from "../map/index.js";
import { ImageMarker } from "../scene/index.js";
import { MARKER_IMAGES } from "./generated/marker-images.js";
import { TrackLine } from "./TrackLine.js";

const WINDOW_HEIGHT_FRACTION = 0.33;
const FIT_OPTIONS = { marginPt: 44, maxZoom: 16 };
const NO_PADDING = { top: 0, bottom: 0 };

function fitCameraToLine(line, widthPt, heightPt) {
  const coordinates = line.flatMap((part) =>
    part.points.map((point) => [point.smoothedLon, point.smoothedLat]),
  );
  if (coordinates.length === 0 || widthPt === 0) return null;

  const viewport = { widthPt, heightPt, padding: NO_PADDING };
  return convertToNativeCamera(
    computeFitCamera(getCoordinateBounds(coordinates), viewport, FIT_OPTIONS),
  );
}

/** A small map that keeps a track's whole line in view. `isFinished` marks its end. */
export function TrackMap({ line, isFinished, children }) {
  const { MapView } = useServices().mapComponents;
  const theme = useTheme();
  const homeCamera = useMapCamera();
  const heightPt = Math.round(
    useWindowDimensions().height * WINDOW_HEIGHT_FRACTION,
  );
  const mapRef = useRef(null);
  const [initialCamera] = useState(() =>
    convertToNativeCamera(homeCamera.getView()),
  );
  const [widthPt, setWidthPt] = useState(0);
  const [readyCount, setReadyCount] = useState(0);
  const camera = useMemo(
    () => fitCameraToLine(line, widthPt, heightPt),
    [line, widthPt, heightPt],
  );

  useEffect(() => {
    if (readyCount > 0 && camera) mapRef.current.setCamera(camera);
  }, [readyCount, camera]);

  return (
    <View
      aria-hidden
      style={[styles.frame, { height: heightPt }]}
      onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}
    >
      <MapView
        ref={mapRef}
        provider="google"
        style={StyleSheet.absoluteFill}
        mapType="terrain"
        customMapStyle={theme.isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
        userInterfaceStyle="light"
        initialCamera={initialCamera}
        scrollEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setReadyCount((count) => count + 1)}
      >
        {/* After another screen, Android rebuilds the map and gives a kept line its first points. */}
        {readyCount > 0 && (
          <Fragment key={readyCount}>
            <TrackLine parts={line} tone={theme.name} />
            <EndMarker image={MARKER_IMAGES.start} point={line[0]?.points[0]} />
            {isFinished && (
              <EndMarker
                image={MARKER_IMAGES.end}
                point={line.at(-1)?.points.at(-1)}
              />
            )}
            {children}
          </Fragment>
        )}
      </MapView>
    </View>
  );
}

function EndMarker({ image, point }) {
  return point ? (
    <ImageMarker
      image={image}
      lat={point.smoothedLat}
      lon={point.smoothedLon}
    />
  ) : null;
}

const styles = StyleSheet.create({
  frame: { pointerEvents: "none" },
});
