import { radii, spacing } from "@flankline/core/design";
import { useIsFocused } from "expo-router";
import CameraOff from "lucide-react-native/icons/camera-off";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../../runtime/index.js";
import { Banner, FontScaleLimit, SnackbarHost } from "../../../ui/index.js";
import { useStrings } from "../strings.js";

/** The live image, with `children` over it. The camera runs only while its screen is on top. */
export function Viewfinder({ cameraRef, flash, onReadyChange, children }) {
  const t = useStrings();
  const { CameraView } = useServices().camera;
  const [hasFailed, setHasFailed] = useState(false);
  const isRunning = useIsFocused() && !hasFailed;

  useEffect(() => {
    if (!isRunning) onReadyChange(false);
  }, [isRunning, onReadyChange]);

  return (
    <View style={styles.viewfinder}>
      {isRunning && (
        <CameraView
          ref={cameraRef}
          flash={flash}
          // The app is locked to portrait, but a photo taken sideways must still be upright.
          responsiveOrientationWhenOrientationLocked
          style={styles.camera}
          onCameraReady={() => onReadyChange(true)}
          onMountError={() => setHasFailed(true)}
        />
      )}
      <FontScaleLimit>
        <View style={styles.notices}>
          {children}
          {hasFailed && (
            <Banner
              icon={CameraOff}
              title={t("camera.unavailable.title")}
              message={t("camera.unavailable.message")}
              action={{
                label: t("camera.unavailable.retry"),
                onPress: () => setHasFailed(false),
              }}
            />
          )}
        </View>
        <SnackbarHost />
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1 },
  // It continues behind the dock's rounded corners.
  camera: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    bottom: -radii.xl,
  },
  notices: { gap: spacing.sm, padding: spacing.md },
});
