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

/** The largest text scale of a marker's label. */
export const MAX_LABEL_FONT_SCALE = 1.3;

const BORDER_WIDTH_PT = 1.5;

const VARIANTS = {
  stale: {
    fill: "colorStale",
    icon: "colorOnDark",
    text: "colorOnDark",
  },
  live: {
    fill: "colorReadout",
    icon: "colorAccent",
    text: "colorOnDark",
  },
  past: {
    fill: "colorAccent",
    icon: "colorOnAccent",
    text: "colorOnAccent",
  },
};

/** Only the selected crew's pill can cover a position, so it is the only pill under the discs. */
function getZIndex({ variant, isSelected, isCompact }) {
  if (isSelected) return Z_INDEX.crew;
  if (isCompact) return Z_INDEX.crew + (variant === "live" ? 2 : 1);
  return Z_INDEX.crew + (variant === "past" ? 4 : 3);
}

function Disc({ icon, tokens }) {
  const styles = useStyles();
  const theme = useTheme();

  return (
    <View collapsable={false} style={styles.discTarget}>
      <View style={[styles.disc, { backgroundColor: theme[tokens.fill] }]}>
        <Icon icon={icon} size={14} color={tokens.icon} />
      </View>
    </View>
  );
}

function NamePill({ icon, label, tokens }) {
  const styles = useStyles();
  const theme = useTheme();

  return (
    <View collapsable={false} style={styles.marker}>
      <View style={[styles.pill, { backgroundColor: theme[tokens.fill] }]}>
        <Icon icon={icon} size={16} color={tokens.icon} />
        <Text
          variant="caption"
          color={tokens.text}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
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
  );
}

/**
 * A labelled pin whose tip is on a crew's position, or if it `isCompact` a disc centred there.
 * `variant` is `live`, `stale`, or `past` for the time slider.
 */
export const CrewMarker = memo(function CrewMarker({
  identifier,
  lat,
  lon,
  label,
  vehicleType,
  variant,
  isSelected,
  isCompact,
}) {
  const { Marker } = useServices().mapComponents;
  const theme = useTheme();
  const tokens = VARIANTS[variant];
  const icon = variant === "stale" ? Clock : VEHICLE_ICONS[vehicleType];
  const appearanceKey = [
    label,
    vehicleType,
    variant,
    isCompact,
    theme.name,
  ].join();
  const tracksViewChanges = useTracksViewChanges(appearanceKey);

  return (
    <Marker
      // A new appearance is a new marker, so that its snapshot, size and anchor always agree.
      key={appearanceKey}
      stopPropagation
      identifier={identifier}
      accessibilityLabel={label}
      coordinate={convertPositionToLatLng({ lat, lon })}
      anchor={{ x: 0.5, y: isCompact ? 0.5 : 1 }}
      zIndex={getZIndex({ variant, isSelected, isCompact })}
      tracksViewChanges={tracksViewChanges}
    >
      {isCompact ? (
        <Disc icon={icon} tokens={tokens} />
      ) : (
        <NamePill icon={icon} label={label} tokens={tokens} />
      )}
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
  discTarget: { padding: 10 },
  disc: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: BORDER_WIDTH_PT,
    borderColor: theme.colorOnDark,
  },
  label: { flexShrink: 0 },
  tip: { marginTop: -2, zIndex: 1 },
}));
