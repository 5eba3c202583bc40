import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import {
  useInstance,
  useInstanceState,
  useServices,
} from "../../runtime/index.js";
import { useTheme } from "../../ui/index.js";
import { useBasemap } from "./basemap-store.js";
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from "./google-map-styles.js";
import { convertLatLngToPosition } from "./lat-lng.js";
import { getMapCamera, useMapCamera } from "./map-camera-hooks.js";
import { convertToNativeCamera } from "./map-camera.js";
import { getPressHandlers, MapLayerContext } from "./map-presses.js";

const MAP_TYPES = {
  terrain: "terrain",
  street: "standard",
  satellite: "hybrid",
};

/** A marker with no identifier has the id "unknown" on iOS and null on Android. */
const getMarkerId = ({ id }) => (id && id !== "unknown" ? id : undefined);

/** The home map. Its children mount once it is ready, because iOS loses a marker icon set earlier. */
export function MapCanvas({ hidesGoogleTiles, children }) {
  const { MapView } = useServices().mapComponents;
  const theme = useTheme();
  const basemap = useBasemap();
  const camera = useMapCamera();
  const pressHandlers = useInstance(getPressHandlers);
  const padding = useInstanceState(getMapCamera, (state) => state.padding);
  const widthPt = useInstanceState(getMapCamera, (state) => state.view.widthPt);
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef(null);
  const isReadingCameraRef = useRef(false);
  const [initialCamera] = useState(() =>
    convertToNativeCamera(camera.getView()),
  );
  // Android recreates its map after another screen, and restores each child with its first props.
  const [readyCount, setReadyCount] = useState(0);
  const isReady = readyCount > 0;

  useEffect(() => {
    if (readyCount === 0) return;
    camera.attachMap(mapRef.current, { isMotionReduced });
    return () => camera.attachMap(null);
  }, [camera, readyCount, isMotionReduced]);

  useEffect(() => {
    // Android runs view commands before the prop updates of the same frame.
    const frame = requestAnimationFrame(camera.applyRequest);
    return () => cancelAnimationFrame(frame);
  }, [camera, padding, widthPt]);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0)
      camera.updateViewport({ widthPt: layout.width, heightPt: layout.height });
  }

  function handleRegionChangeStart(region, { isGesture }) {
    if (isGesture) camera.handleGesture();
  }

  async function handleRegionChange() {
    if (isReadingCameraRef.current) return;

    isReadingCameraRef.current = true;
    await camera.readCamera();
    isReadingCameraRef.current = false;
  }

  function dispatchPress(kind, { nativeEvent }) {
    const press = {
      position: convertLatLngToPosition(nativeEvent.coordinate),
      markerId: getMarkerId(nativeEvent),
    };
    pressHandlers[kind].some((listener) => listener.handlePress(press));
  }

  function handlePress(pressEvent) {
    // A marker's press also bubbles to the map's onPress.
    if (pressEvent.nativeEvent.action !== "marker-press")
      dispatchPress("press", pressEvent);
  }

  function handleMarkerPress(pressEvent) {
    // iOS centres the map on a tapped marker, and does not report that as a gesture.
    camera.handleGesture();
    dispatchPress("press", pressEvent);
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <MapView
        ref={mapRef}
        testID="map"
        provider="google"
        style={StyleSheet.absoluteFill}
        mapType={hidesGoogleTiles ? "none" : MAP_TYPES[basemap.style]}
        customMapStyle={theme.isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
        userInterfaceStyle="light"
        initialCamera={initialCamera}
        // Android dereferences its map without a null check when padding is set after layout.
        mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
        pitchEnabled={false}
        showsCompass={false}
        showsIndoors={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReadyCount((count) => count + 1)}
        onRegionChangeStart={handleRegionChangeStart}
        onRegionChange={handleRegionChange}
        onRegionChangeComplete={camera.handleIdle}
        onPress={handlePress}
        onPoiClick={handlePress}
        onMarkerPress={handleMarkerPress}
        onLongPress={(pressEvent) => dispatchPress("longPress", pressEvent)}
      >
        {isReady && (
          <MapLayerContext key={readyCount} value>
            {children}
          </MapLayerContext>
        )}
      </MapView>
    </View>
  );
}
