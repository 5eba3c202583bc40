import { radii } from "@flankline/core/design";
import { Image, View, useWindowDimensions } from "react-native";
import darkTerrainImage from "../../assets/terrain-dark.jpg";
import lightTerrainImage from "../../assets/terrain-light.jpg";
import { IconTile } from "./IconTile.js";
import { createThemedStyles, useTheme } from "./theme.js";

const MAX_HEIGHT_PT = 256;
const MAX_WINDOW_FRACTION = 0.3;
const SATELLITE_POSITIONS = [
  { left: "11%", top: "14%" },
  { right: "9%", top: "18%" },
  { left: "14%", bottom: "14%" },
  { right: "14%", bottom: "10%" },
];

/** Fictional terrain as the ground behind its children. */
export function TerrainBackdrop({ style, children }) {
  const styles = useStyles();
  const theme = useTheme();

  return (
    <View style={[styles.backdrop, style]}>
      <Image
        source={theme.isDark ? darkTerrainImage : lightTerrainImage}
        resizeMode="cover"
        style={styles.image}
      />
      {children}
    </View>
  );
}

/** An icon in a dotted ring on terrain, for empty and blocked states. `warning` makes it amber; up to four `satelliteIcons` surround it. */
export function Illustration({ icon, warning, satelliteIcons = [] }) {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(MAX_HEIGHT_PT, windowHeight * MAX_WINDOW_FRACTION);

  return (
    <TerrainBackdrop style={[styles.illustration, { height }]}>
      <View style={[styles.ring, warning && styles.warningBorder]}>
        <View style={[styles.disc, warning && styles.warningBorder]}>
          <IconTile
            icon={icon}
            size={76}
            round
            fill={warning ? "colorWarningSurface" : "colorReadout"}
            color={warning ? "colorWarning" : "colorAccent"}
          />
        </View>
      </View>
      {satelliteIcons
        .slice(0, SATELLITE_POSITIONS.length)
        .map((satelliteIcon, index) => (
          <View
            key={index}
            style={[styles.satellite, SATELLITE_POSITIONS[index]]}
          >
            <IconTile
              icon={satelliteIcon}
              size={44}
              round
              fill="colorSurface"
            />
          </View>
        ))}
    </TerrainBackdrop>
  );
}

const useStyles = createThemedStyles((theme) => ({
  backdrop: { overflow: "hidden", backgroundColor: theme.colorSurfaceMuted },
  image: {
    position: "absolute",
    top: 0,
    left: 0,
    width: "100%",
    height: "100%",
  },
  illustration: {
    borderRadius: radii.xl,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: {
    padding: 26,
    borderRadius: radii.full,
    borderWidth: 2.5,
    borderStyle: "dotted",
    borderColor: theme.colorPrimary,
    backgroundColor: `${theme.colorSurface}66`,
  },
  disc: {
    borderRadius: radii.full,
    borderWidth: 2.5,
    borderColor: theme.colorSurface,
  },
  satellite: {
    position: "absolute",
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: theme.colorPrimary,
  },
  warningBorder: { borderColor: theme.colorWarning },
}));
