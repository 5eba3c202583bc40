import { Lock, Pause, Play, Radio, Route } from "lucide-react";
import {
  Banner,
  Button,
  IconButton,
  Row,
  SegmentedControl,
  SkeletonRows,
  Text,
} from "../../ui/index.js";
import { useCurrentMap, useServerNow } from "../map-data/index.js";
import { RequestError } from "../session/index.js";
import { DownloadTracksButton } from "./DownloadTracksButton.jsx";
import { RangeSelect } from "./RangeSelect.jsx";
import { useStrings } from "./strings.js";
import { TimelineChart } from "./TimelineChart.jsx";
import styles from "./TrackTimeline.module.css";

const SPEED_OPTIONS = [1, 10, 60, 600].map((value) => ({
  value,
  label: `${value}×`,
}));
const TIME_FORMAT = new Intl.DateTimeFormat("en-AU", {
  timeStyle: "medium",
  hourCycle: "h23",
});
const DATE_FORMAT = new Intl.DateTimeFormat("en-AU", {
  weekday: "short",
  day: "numeric",
  month: "short",
});

function TimelineBody({ replay, ...chartProps }) {
  const t = useStrings();
  const { history, error, time } = replay;

  if (history?.tracks.length > 0)
    return (
      <TimelineChart
        history={history}
        time={time ?? history.to}
        onTimeChange={replay.seekTo}
        {...chartProps}
      />
    );
  if (history)
    return (
      <Banner icon={Route} title={t("empty.title")}>
        {t("empty.message")}
      </Banner>
    );
  if (error?.code === "track_history_limit")
    return (
      <Banner icon={Lock} title={t("locked.title")}>
        {t("locked.message")}
      </Banner>
    );
  if (!error)
    return (
      <div className={styles.loading}>
        <SkeletonRows count={1} />
      </div>
    );
  return (
    <RequestError
      title={t("loadFailed")}
      error={error}
      action={
        <Button variant="outline" onClick={() => replay.refetch()}>
          {t("retry")}
        </Button>
      }
    />
  );
}

/** The replay controls under the map. `replay` comes from `useReplay`. */
export function TrackTimeline({ replay, selectedUserId, onSelectCrew }) {
  const t = useStrings();
  const map = useCurrentMap();
  const now = useServerNow();
  const { time, isPlaying } = replay;
  const tracks = replay.history?.tracks ?? [];

  return (
    <section aria-label={t("title")} className={styles.timeline}>
      <Row gap="md">
        <IconButton
          variant="primary"
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? "pause" : "play")}
          className={styles.playButton}
          disabled={tracks.length === 0}
          onClick={replay.togglePlayback}
        />
        <div className={styles.clock}>
          <Text variant="title">
            {time === null
              ? t(`latest.${map.state}`)
              : TIME_FORMAT.format(time)}
          </Text>
          <Text variant="label" tone="secondary" isTruncated>
            <span className={styles.wideOnly}>{t("title")} · </span>
            {DATE_FORMAT.format(time ?? map.archivedAt ?? now)}
          </Text>
        </div>
        <SegmentedControl
          label={t("speed")}
          isLabelHidden
          options={SPEED_OPTIONS}
          value={replay.speed}
          onChange={replay.setSpeed}
        />
        <RangeSelect range={replay.range} onChange={replay.changeRange} />
        <DownloadTracksButton tracks={tracks} />
        <Button
          variant="outline"
          icon={Radio}
          isCollapsible
          disabled={time === null}
          onClick={replay.goLive}
        >
          {t("goLive")}
        </Button>
      </Row>
      <TimelineBody
        replay={replay}
        selectedUserId={selectedUserId}
        onSelectCrew={onSelectCrew}
      />
    </section>
  );
}
