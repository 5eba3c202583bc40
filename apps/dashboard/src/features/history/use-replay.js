import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useSearchParam } from "../../runtime/index.js";
import { useCurrentMap, useLiveMapState } from "../map-data/index.js";
import { useApiClient, useUser } from "../session/index.js";
import { DEFAULT_RANGE, isDayRange, resolveRange } from "./history-range.js";
import { indexHistory } from "./replay.js";

const STEP_INTERVAL_MS = 100;
const DEFAULT_SPEED = 60;
// The history is reloaded when this fraction of its period has passed: every minute for two hours.
const REFRESH_FRACTION = 1 / 120;

function useHistoryQuery(range, isLive) {
  const apiClient = useApiClient();
  const { plan } = useUser();
  const { id: mapId, archivedAt } = useCurrentMap();
  const clockOffsetMs = useLiveMapState((state) => state.clockOffsetMs);

  async function fetchHistory() {
    const period = resolveRange(
      range,
      archivedAt ?? Date.now() + clockOffsetMs,
    );
    return {
      ...period,
      tracks: indexHistory(await apiClient.getHistory(mapId, period)),
    };
  }

  return useQuery({
    queryKey: ["history", mapId, range, archivedAt, plan],
    queryFn: fetchHistory,
    refetchOnWindowFocus: isLive,
    refetchInterval: ({ state: { data } }) =>
      isLive && data && (data.to - data.from) * REFRESH_FRACTION,
  });
}

/** The track history of the period in the URL, and the state of its replay. `time` is null while live. */
export function useReplay() {
  const [range, setRange] = useSearchParam("history", DEFAULT_RANGE);
  const [time, setTime] = useState(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [speed, setSpeed] = useState(DEFAULT_SPEED);
  const {
    data: history,
    error,
    refetch,
  } = useHistoryQuery(range, time === null);

  // Otherwise the end of a period that runs until now would look live while its crews stand still.
  function seekTo(nextTime) {
    if (nextTime >= history.to && !isDayRange(range)) goLive();
    else setTime(nextTime);
  }

  const advanceTime = useEffectEvent(() => {
    if (!history) return;

    const nextTime = Math.min(time + speed * STEP_INTERVAL_MS, history.to);
    seekTo(nextTime);
    if (nextTime === history.to) setIsPlaying(false);
  });

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timer = setInterval(() => advanceTime(), STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  function togglePlayback() {
    const isAtEnd = time === null || time >= history.to;
    if (isAtEnd)
      setTime(
        Math.min(
          ...history.tracks.map(({ segments }) => segments[0].startTime),
        ),
      );
    setIsPlaying(!isPlaying);
  }

  function goLive() {
    setIsPlaying(false);
    setTime(null);
  }

  function changeRange(nextRange) {
    goLive();
    setRange(nextRange);
  }

  return {
    history,
    error,
    refetch,
    range,
    changeRange,
    time,
    seekTo,
    isPlaying,
    togglePlayback,
    speed,
    setSpeed,
    goLive,
  };
}
