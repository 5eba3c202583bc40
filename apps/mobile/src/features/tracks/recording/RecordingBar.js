import { radii, spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import { View } from "react-native";
import { useInstanceState } from "../../../runtime/index.js";
import {
  createThemedStyles,
  Icon,
  IconButton,
  Text,
  Touchable,
} from "../../../ui/index.js";
import { getTrackRecorder } from "./recorder-instance.js";
import {
  MAX_FONT_SCALE_OVER_MAP,
  RecordingBanners,
} from "./RecordingBanners.js";
import { useRecordingStatus } from "./use-recording-status.js";

const ICON_COLORS = {
  recording: "colorAccent",
  paused: "colorWarningOnReadout",
  noGps: "colorWarningOnReadout",
};

/** The unsaved track's time, distance and warnings, under the home header. */
export function RecordingBar() {
  const track = useInstanceState(getTrackRecorder, (state) => state.track);
  if (!track) return null;

  return (
    <>
      <TrackStatus track={track} />
      <RecordingBanners isOverMap />
    </>
  );
}

function TrackStatus({ track }) {
  const styles = useStyles();
  const router = useRouter();
  const { state, icon, label, time, distance, pauseButton } =
    useRecordingStatus(track);

  return (
    <View style={styles.bar}>
      <Touchable
        overlayColor="colorOnReadout"
        style={styles.summary}
        onPress={() => router.push("/tracks")}
      >
        <Icon icon={icon} size={20} color={ICON_COLORS[state]} />
        <View style={styles.text}>
          <Text
            variant="control"
            color="colorOnReadout"
            maxFontSizeMultiplier={MAX_FONT_SCALE_OVER_MAP}
          >
            {label}
          </Text>
          <Text
            tabular
            color="colorOnReadout"
            maxFontSizeMultiplier={MAX_FONT_SCALE_OVER_MAP}
          >{`${time} · ${distance}`}</Text>
        </View>
      </Touchable>
      <IconButton color="colorOnReadout" haptic="impact" {...pauseButton} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: {
    ...theme.elevationFloating,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.lg,
    backgroundColor: theme.isDark ? theme.colorSurface : theme.colorReadout,
  },
  summary: {
    flex: 1,
    minHeight: 48,
    paddingLeft: 14,
    paddingVertical: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radii.lg,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
}));
