import { radii } from "@flankline/core/design";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { useInstanceState } from "../../runtime/index.js";
import {
  createThemedStyles,
  Text,
  Touchable,
  useTheme,
} from "../../ui/index.js";
import { getMapCamera, useMapCamera } from "./map-camera-hooks.js";
import { useStrings } from "./strings.js";

// A PDF sheet is fitted grid north up, which turns the map by up to this angle.
const MAX_GRID_CONVERGENCE_DEG = 5;

/** Points to true north and turns the map north up. Unless `isAlwaysShown`, it shows only on a turned map. */
export function NorthButton({ isAlwaysShown }) {
  const styles = useStyles();
  const theme = useTheme();
  const t = useStrings();
  const camera = useMapCamera();
  const headingDeg = useInstanceState(
    getMapCamera,
    (state) => Math.round(state.liveCamera.headingDeg) % 360,
  );
  const isTurned =
    Math.min(headingDeg, 360 - headingDeg) > MAX_GRID_CONVERGENCE_DEG;
  if (!isTurned && !isAlwaysShown) return null;

  return (
    <Touchable
      aria-label={t("resetNorth")}
      onPress={() => camera.moveTo({ headingDeg: 0 })}
      style={styles.button}
    >
      <View
        style={[
          styles.needle,
          { transform: [{ rotate: `${-headingDeg}deg` }] },
        ]}
      >
        <Svg width={12} height={11}>
          <Path d="M6 0l6 11H0z" fill={theme.colorText} />
        </Svg>
        <Text variant="control" weight={600} allowFontScaling={false}>
          {t("north")}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    ...theme.elevationFloating,
    width: 48,
    height: 48,
    borderRadius: radii.full,
    justifyContent: "center",
    backgroundColor: theme.colorSurface,
  },
  needle: { alignItems: "center", gap: 2 },
}));
