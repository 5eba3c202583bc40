import { formatClockTime, formatDateTime } from "@flankline/core/units";
import { useRouter } from "expo-router";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Route from "lucide-react-native/icons/route";
import { memo } from "react";
import { useInstanceState, useServices } from "../../../runtime/index.js";
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  Section,
  SkeletonRows,
} from "../../../ui/index.js";
import { useFormatters } from "../../preferences/index.js";
import { getTrackRecorder } from "../recording/recorder-instance.js";
import { RecordingCard } from "../recording/RecordingCard.js";
import { useRecordingControls } from "../recording/use-recording-controls.js";
import { useStrings } from "../strings.js";
import { useSavedTracks } from "./track-queries.js";
import { TrackThumbnail } from "./TrackThumbnail.js";

/** The track being recorded, above the saved ones. */
export function TracksScreen() {
  const t = useStrings();
  const { track, line } = useInstanceState(getTrackRecorder);
  const savedTracks = useSavedTracks();
  const { startTrack, stopTrack, sheet } = useRecordingControls();
  const isEmpty = !track && savedTracks?.length === 0;

  return (
    <Screen
      surface={isEmpty}
      title={t("title")}
      footer={
        !track && (
          <Button
            icon={CircleDot}
            label={t("start")}
            haptic="impact"
            onPress={startTrack}
          />
        )
      }
    >
      {track && <RecordingCard track={track} line={line} onStop={stopTrack} />}
      {isEmpty && (
        <EmptyState
          icon={Route}
          title={t("emptyTitle")}
          message={t("emptyMessage")}
        />
      )}
      {!savedTracks && <SkeletonRows rowCount={2} />}
      {savedTracks?.length > 0 && <SavedTrackList tracks={savedTracks} />}
      {sheet}
    </Screen>
  );
}

const SavedTrackList = memo(function SavedTrackList({ tracks }) {
  const t = useStrings();
  const router = useRouter();
  const { clock } = useServices();
  const { formatDistance } = useFormatters();

  function formatStart(startedAt) {
    const time = formatDateTime(startedAt, clock.now());
    return time === formatClockTime(startedAt) ? t("today", { time }) : time;
  }

  return (
    <Section title={t("saved")}>
      <ListGroup>
        {tracks.map((track) => (
          <ListRow
            key={track.id}
            chevron
            leading={<TrackThumbnail paths={track.thumbnailPaths} />}
            title={track.name}
            subtitle={`${formatDistance(track.summary.lengthM)} · ${formatStart(track.startedAt)}`}
            onPress={() =>
              router.push({ pathname: "/track", params: { trackId: track.id } })
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
});
