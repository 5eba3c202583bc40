import { radii } from "@flankline/core/design";
import Clock from "lucide-react-native/icons/clock";
import { memo } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { useServices } from "../../runtime/index.js";
import { createThemedStyles, Icon, Text, useTheme } from "../../ui/index.js";
import { convertPositionToLatLng, Z_INDEX } from "../map/index.js";
import { useTracksViewChanges } from "../scene/index.js";
import { VEHICLE_ICONS } from "./CrewIdentity.js";

const BORDER_WIDTH_PT = 1.5;
const SELECTED_Z_INDEX = Z_INDEX.crew + 2;

const VARIANTS = {
  stale: {
    fill: "colorStale",
    icon: "colorOnDark",
    text: "colorOnDark",
    zIndex: Z_INDEX.crew,
  },
  live: {
    fill: "colorReadout",
    icon: "colorAccent",
    text: "colorOnDark",
    zIndex: Z_INDEX.crew + 1,
  },
  past: {
    fill: "colorAccent",
    icon: "colorOnAccent",
    text: "colorOnAccent",
    zIndex: SELECTED_Z_INDEX + 1,
  },
};

/** A labelled pin whose tip is on a crew's position: `live`, `stale`, or `past` for the time slider. */
export const CrewMarker = memo(function CrewMarker({
  identifier,
  lat,
  lon,
  label,
  vehicleType,
  variant,
  isSelected,
}) {
  const { Marker } = useServices().mapComponents;
  const styles = useStyles();
  const theme = useTheme();
  const tokens = VARIANTS[variant];
  const appearanceKey = [label, vehicleType, variant, theme.name].join();
  const tracksViewChanges = useTracksViewChanges(appearanceKey);

  return (
    <Marker
      // A new appearance is a new marker, so that its snapshot, size and anchor always agree.
      key={appearanceKey}
      stopPropagation
      identifier={identifier}
      accessibilityLabel={label}
      coordinate={convertPositionToLatLng({ lat, lon })}
      anchor={{ x: 0.5, y: 1 }}
      zIndex={isSelected ? SELECTED_Z_INDEX : tokens.zIndex}
      tracksViewChanges={tracksViewChanges}
    >
      <View collapsable={false} style={styles.marker}>
        <View style={[styles.pill, { backgroundColor: theme[tokens.fill] }]}>
          <Icon
            icon={variant === "stale" ? Clock : VEHICLE_ICONS[vehicleType]}
            size={16}
            color={tokens.icon}
          />
          <Text
            variant="caption"
            color={tokens.text}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        <Svg width={14} height={9} style={styles.tip}>
          <Path
            d="M1 1.5 7 8 13 1.5"
            fill={theme[tokens.fill]}
            stroke={theme.colorOnDark}
            strokeWidth={BORDER_WIDTH_PT}
            strokeLinejoin="round"
          />
          <Path d="M0.6 0 7 6.9 13.4 0Z" fill={theme[tokens.fill]} />
        </Svg>
      </View>
    </Marker>
  );
});

const useStyles = createThemedStyles((theme) => ({
  marker: { alignItems: "center" },
  pill: {
    minHeight: 28,
    paddingHorizontal: 9,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    borderRadius: radii.full,
    borderWidth: BORDER_WIDTH_PT,
    borderColor: theme.colorOnDark,
  },
  label: { flexShrink: 0 },
  tip: { marginTop: -2, zIndex: 1 },
}));
