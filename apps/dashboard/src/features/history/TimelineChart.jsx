import { getPersonName } from "@flankline/core/people";
import {
  formatClockTime,
  formatDate,
  formatDateTime,
} from "@flankline/core/units";
import { clsx } from "clsx";
import { memo } from "react";
import { listAxisTicks } from "./history-range.js";
import { useStrings } from "./strings.js";
import styles from "./TrackTimeline.module.css";

// One step of a two-hour period is the 15 s between shared fixes.
const SLIDER_STEP_COUNT = 480;

function formatPercentage(durationMs, { from, to }) {
  return `${(100 * durationMs) / (to - from)}%`;
}

const Lane = memo(function Lane({ track, history }) {
  const t = useStrings();
  const description = t("lane", {
    name: getPersonName(track.person),
    count: track.segments.length,
  });

  return (
    <div
      role="img"
      aria-label={description}
      className={styles.lane}
      style={{ color: track.colour }}
    >
      {track.segments.map(({ startTime, endTime }) => (
        <span
          key={startTime}
          style={{
            left: formatPercentage(startTime - history.from, history),
            width: formatPercentage(endTime - startTime, history),
          }}
        />
      ))}
    </div>
  );
});

function TimeAxis({ history }) {
  const { times, showsDates } = listAxisTicks(history);

  return (
    <div className={styles.axis} aria-hidden="true">
      {times.map((time) => (
        <span
          key={time}
          style={{ left: formatPercentage(time - history.from, history) }}
        >
          {showsDates ? formatDate(time, history.to) : formatClockTime(time)}
        </span>
      ))}
    </div>
  );
}

/** The time slider above a lane per crew. A lane is blank where that crew sent no fixes. */
export function TimelineChart({
  history,
  time,
  selectedUserId,
  onTimeChange,
  onSelectCrew,
}) {
  const t = useStrings();
  const { from, to, tracks } = history;

  const hasDistinctNames = tracks.some(({ person }) => person.distinctName);

  return (
    <div
      className={clsx(styles.chart, hasDistinctNames && styles.wideNames)}
      style={{ "--progress": formatPercentage(time - from, history) }}
    >
      <div className={styles.slider}>
        <input
          type="range"
          aria-label={t("slider")}
          aria-valuetext={formatDateTime(time, to)}
          max={SLIDER_STEP_COUNT}
          value={Math.round((SLIDER_STEP_COUNT * (time - from)) / (to - from))}
          onChange={(event) =>
            onTimeChange(
              from + ((to - from) * event.target.value) / SLIDER_STEP_COUNT,
            )
          }
        />
        <span className={styles.playhead} />
      </div>
      <ul className={styles.lanes}>
        {tracks.map((track) => (
          <li key={track.person.userId}>
            <button
              type="button"
              aria-pressed={track.person.userId === selectedUserId}
              onClick={() => onSelectCrew(track.person.userId)}
            >
              {getPersonName(track.person)}
            </button>
            <Lane track={track} history={history} />
          </li>
        ))}
      </ul>
      <TimeAxis history={history} />
    </div>
  );
}
