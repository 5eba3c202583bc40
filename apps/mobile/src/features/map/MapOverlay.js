import { spacing } from "@flankline/core/design";
import { createContext, useContext, useEffect, useState } from "react";
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useInstanceState } from "../../runtime/index.js";
import {
  CONTENT_COLUMN,
  FontScaleLimit,
  Sheet,
  SnackbarHost,
  useBackHandler,
} from "../../ui/index.js";
import { Crosshair } from "./Crosshair.js";
import { getMapCamera, useMapCamera } from "./map-camera-hooks.js";
import { NorthButton } from "./NorthButton.js";
import { useActivePanel, usePanels } from "./panel-store.js";
import { ScaleBar } from "./ScaleBar.js";

// Enough for the SDK's logo and a selected marker.
const MIN_MAP_HEIGHT_PT = 72;
const MIN_HEIGHT_FOR_CONTROLS_PT = 180;

/** Carries `{ units, locateButton }` from the home screen, so that this feature imports no other. */
export const MapControlsContext = createContext({
  units: "metric",
  locateButton: null,
});

/** Pads the map down to the area that the header, the footer and the keyboard leave uncovered. */
function useMapAreaLayout() {
  const camera = useMapCamera();
  const mapHeightPt = useInstanceState(
    getMapCamera,
    (state) => state.view.heightPt,
  );
  const [area, setArea] = useState(null);

  useEffect(() => {
    if (!area || mapHeightPt === 0) return;
    const bottom = Math.max(0, Math.round(mapHeightPt - area.y - area.height));
    camera.updateViewport({ padding: { top: Math.round(area.y), bottom } });
  }, [camera, area, mapHeightPt]);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0) setArea(layout);
  }
  return {
    hasRoomForControls: area?.height >= MIN_HEIGHT_FOR_CONTROLS_PT,
    handleLayout,
  };
}

/**
 * Lays a panel out over the map, and pads the map so that its centre, its logo and any fitted
 * bounds lie between `header` and `footer`.
 *
 * @param {object} props
 * @param {import("react").ReactNode} [props.notices] Floats under the header and does not pad the map.
 * @param {import("react").ReactNode} [props.children] Floats above the scale bar and does not pad the map.
 * @param {boolean} [props.crosshair] Marks the camera's centre.
 * @param {() => void} [props.onBack] Android's back button; closes the panel by default.
 */
export function MapOverlay({
  header,
  notices,
  footer,
  crosshair,
  onBack,
  children,
}) {
  const insets = useSafeAreaInsets();
  const activePanel = useActivePanel();
  const { closePanel } = usePanels();
  const { units, locateButton } = useContext(MapControlsContext);
  const { hasRoomForControls, handleLayout } = useMapAreaLayout();

  useBackHandler(onBack ?? (activePanel && closePanel));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      {crosshair && <Crosshair />}
      <FontScaleLimit>
        <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          {header}
        </View>
        <View onLayout={handleLayout} style={styles.mapArea}>
          <View style={styles.topRow}>
            <View style={styles.notices}>{notices}</View>
            {hasRoomForControls && <NorthButton isAlwaysShown={!activePanel} />}
          </View>
          <View style={styles.bottomColumn}>
            {children}
            {hasRoomForControls && (
              <View
                style={[
                  styles.bottomRow,
                  !footer && { marginBottom: insets.bottom },
                ]}
              >
                <ScaleBar units={units} />
                {locateButton}
              </View>
            )}
          </View>
          <SnackbarHost />
        </View>
      </FontScaleLimit>
      <View style={styles.footer}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

/** A panel that is only a `Sheet`, with the map live above it. `maxHeightFraction` is of the window. */
export function MapSheet({
  header,
  crosshair,
  maxHeightFraction = 0.66,
  fullHeight,
  onClose,
  ...sheetProps
}) {
  const { closePanel } = usePanels();
  const { height: windowHeightPt, fontScale } = useWindowDimensions();
  const size = fullHeight
    ? { height: windowHeightPt }
    : {
        maxHeight: windowHeightPt * maxHeightFraction * Math.max(1, fontScale),
      };

  return (
    <MapOverlay
      header={header}
      crosshair={crosshair}
      onBack={onClose}
      footer={
        <View style={[styles.footer, size]}>
          <Sheet
            fullHeight={fullHeight}
            onClose={onClose ?? closePanel}
            {...sheetProps}
          />
        </View>
      }
    />
  );
}

const PASS_THROUGH = { pointerEvents: "box-none" };

const styles = StyleSheet.create({
  overlay: {
    ...PASS_THROUGH,
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
  },
  header: {
    ...PASS_THROUGH,
    ...CONTENT_COLUMN,
    paddingHorizontal: spacing.md,
    gap: spacing.sm,
  },
  mapArea: {
    ...PASS_THROUGH,
    ...CONTENT_COLUMN,
    flexGrow: 1,
    height: MIN_MAP_HEIGHT_PT,
    padding: spacing.md,
    paddingTop: spacing.sm,
    justifyContent: "space-between",
  },
  topRow: {
    ...PASS_THROUGH,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.sm,
  },
  notices: { ...PASS_THROUGH, flex: 1, gap: spacing.sm },
  bottomColumn: { ...PASS_THROUGH, gap: spacing.sm },
  // The left padding leaves the SDK's logo uncovered.
  bottomRow: {
    ...PASS_THROUGH,
    paddingLeft: 84,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  footer: { ...PASS_THROUGH, flexShrink: 1, justifyContent: "flex-end" },
});
