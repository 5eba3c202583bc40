import { spacing } from "@flankline/core/design";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleStop from "lucide-react-native/icons/circle-stop";
import { StyleSheet, View } from "react-native";
import {
  Badge,
  Button,
  ButtonRow,
  Card,
  StatGroup,
  StatusLine,
} from "../../../ui/index.js";
import { OwnPositionLayer } from "../../position/index.js";
import { ElevationProfile } from "../ElevationProfile.js";
import { useStrings } from "../strings.js";
import { TrackMap } from "../TrackMap.js";
import { useRecordingAccess } from "./recorder-instance.js";
import { RecordingBanners } from "./RecordingBanners.js";
import { useRecordingStatus } from "./use-recording-status.js";

/** The unsaved track with its map, figures and controls. */
export function RecordingCard({ track, line, onStop }) {
  const t = useStrings();
  const access = useRecordingAccess();
  const { state, icon, label, time, distance, accuracy, pauseButton } =
    useRecordingStatus(track);
  const isPaused = state === "paused";

  return (
    <Card>
      <TrackMap line={line}>
        <OwnPositionLayer />
      </TrackMap>
      <Badge
        tone={state === "recording" ? "accent" : "warning"}
        icon={icon}
        label={label}
        style={styles.badge}
      />
      <View style={styles.body}>
        <StatGroup
          stats={[
            { label: t("time"), value: time },
            { label: t("distance"), value: distance },
            { label: t("gps"), value: accuracy },
          ]}
        />
        <ElevationProfile line={line} />
        {isPaused && <StatusLine icon={icon} text={t("pausedHint")} />}
        {!isPaused && access === "background" && (
          <StatusLine
            icon={CircleCheck}
            color="colorSuccess"
            text={t("keepsRecording")}
          />
        )}
        <RecordingBanners />
        <ButtonRow>
          <Button grow variant="secondary" haptic="impact" {...pauseButton} />
          <Button
            grow
            icon={CircleStop}
            label={t("stopAndSave")}
            haptic="impact"
            onPress={onStop}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: spacing.md, left: spacing.md },
  body: { padding: spacing.lg, gap: spacing.md },
});
