import { spacing } from "@flankline/core/design";
import {
  formatDateTime,
  formatDuration,
  formatInteger,
} from "@flankline/core/units";
import { useLocalSearchParams } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../../runtime/index.js";
import {
  Banner,
  Card,
  ListGroup,
  Screen,
  SkeletonRows,
  StatGroup,
  ValueRow,
} from "../../../ui/index.js";
import { useMap } from "../../map-data/index.js";
import { useFormatters } from "../../preferences/index.js";
import { ElevationProfile } from "../ElevationProfile.js";
import { useStrings } from "../strings.js";
import { TrackMap } from "../TrackMap.js";
import { useSavedTracks, useTrackDetail } from "./track-queries.js";
import {
  DeleteTrackButton,
  ExportTrackButton,
  SaveAgainButton,
  ShowTrackButton,
} from "./TrackActions.js";
import { TracksScreen } from "./TracksScreen.js";

/** One saved track. An unknown `trackId` shows the list. */
export function TrackDetailScreen() {
  const t = useStrings();
  const { trackId } = useLocalSearchParams();
  const tracks = useSavedTracks();
  if (!tracks)
    return (
      <Screen title={t("title")}>
        <SkeletonRows />
      </Screen>
    );

  const track = tracks.find(({ id }) => id === trackId);
  return track ? <TrackDetail track={track} /> : <TracksScreen />;
}

function TrackDetail({ track }) {
  const t = useStrings();
  const { clock } = useServices();
  const { formatDistance } = useFormatters();
  const map = useMap(track.mapId);
  const detail = useTrackDetail(track);
  if (!detail)
    return (
      <Screen title={track.name}>
        <SkeletonRows />
      </Screen>
    );

  const { line, isOnMap } = detail;
  const { lengthM, pointCount, movingSegmentCount } = track.summary;

  return (
    <Screen
      title={track.name}
      actions={
        <>
          {isOnMap && <ExportTrackButton track={track} />}
          <DeleteTrackButton track={track} isOnMap={isOnMap} />
        </>
      }
      footer={
        isOnMap ? (
          <ShowTrackButton track={track} />
        ) : (
          <SaveAgainButton track={track} />
        )
      }
    >
      {!isOnMap && (
        <Banner
          title={t("detail.missingTitle")}
          message={t("detail.missingMessage")}
        />
      )}
      <Card>
        <TrackMap isFinished line={line} />
        <View style={styles.figures}>
          <StatGroup
            stats={[
              {
                label: t("detail.duration"),
                value: formatDuration(track.durationMs),
              },
              { label: t("distance"), value: formatDistance(lengthM) },
              { label: t("points"), value: formatInteger(pointCount) },
            ]}
          />
          <ElevationProfile line={line} />
        </View>
      </Card>
      <ListGroup>
        <ValueRow
          label={t("detail.started")}
          value={formatDateTime(track.startedAt, clock.now())}
        />
        <ValueRow
          label={t("detail.finished")}
          value={formatDateTime(line.at(-1).points.at(-1).t, clock.now())}
        />
        {movingSegmentCount > 1 && (
          <ValueRow
            label={t("detail.parts")}
            value={String(movingSegmentCount)}
          />
        )}
        {isOnMap && <ValueRow label={t("detail.map")} value={map?.name} />}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { padding: spacing.lg, gap: spacing.md },
});
