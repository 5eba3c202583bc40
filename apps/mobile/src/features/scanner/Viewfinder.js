import { radii, spacing } from "@flankline/core/design";
import { useIsFocused } from "expo-router";
import Flashlight from "lucide-react-native/icons/flashlight";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";
import { useServices } from "../../runtime/index.js";
import {
  AppBar,
  CONTENT_COLUMN,
  createThemedStyles,
  IconButton,
  Text,
  useTheme,
} from "../../ui/index.js";
import { useStrings } from "./strings.js";

const SCANNER_SETTINGS = { barcodeTypes: ["qr"] };
const FRAME_SIZE_PT = 248;
const FRAME_CORNER_PROPS = {
  d: "M6 56V22Q6 6 22 6H56M192 6H226Q242 6 242 22V56M242 192V226Q242 242 226 242H192M56 242H22Q6 242 6 226V192",
  fill: "none",
  strokeLinecap: "round",
};

/** The camera with its aiming frame and torch. `onScan` is called repeatedly while a code is in view. */
export function Viewfinder({ footer, onScan, onCameraError }) {
  const styles = useStyles();
  const t = useStrings();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { CameraView } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);

  const torchButton = (
    <IconButton
      icon={Flashlight}
      label={t(isTorchOn ? "torchOff" : "torchOn")}
      color={isTorchOn ? "colorOnAccent" : "colorText"}
      haptic="selection"
      style={isTorchOn && styles.torchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: Math.max(insets.bottom, spacing.md),
        },
      ]}
    >
      <AppBar title={t("title")} closeIcon actions={torchButton} />
      <View style={styles.preview}>
        {isFocused && (
          <CameraView
            style={StyleSheet.absoluteFill}
            enableTorch={isTorchOn}
            barcodeScannerSettings={SCANNER_SETTINGS}
            // On Android, `data` is ML Kit's display text, which can leave out parts of the code.
            onBarcodeScanned={({ raw, data }) => onScan(raw || data)}
            onMountError={onCameraError}
          />
        )}
        <View style={styles.hint}>
          <Text align="center">{t("hint")}</Text>
        </View>
        <View aria-hidden>
          <Svg width={FRAME_SIZE_PT} height={FRAME_SIZE_PT}>
            {/* The dark outline keeps the frame visible on white paper. */}
            <Path
              {...FRAME_CORNER_PROPS}
              stroke={theme.colorReadout}
              strokeWidth={10}
            />
            <Path
              {...FRAME_CORNER_PROPS}
              stroke={theme.colorAccent}
              strokeWidth={6}
            />
          </Svg>
        </View>
      </View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colorBackground },
  preview: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  hint: {
    position: "absolute",
    top: spacing.lg,
    maxWidth: "94%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: theme.colorReadout,
  },
  torchOn: { backgroundColor: theme.colorAccent },
  footer: {
    ...CONTENT_COLUMN,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
