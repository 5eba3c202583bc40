import { useQuery } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";
import {
  defineInstance,
  definePersistedStore,
  useInstance,
  useInstanceState,
  useIsAppActive,
} from "../../runtime/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { getSession, usePlan, useSession } from "../session/index.js";
import { useStrings } from "./strings.js";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** The length of each track period. The week is a minute short, to stay within the free plan's limit. */
export const RANGE_DURATIONS_MS = {
  hour: HOUR_MS,
  shift: 12 * HOUR_MS,
  week: 7 * 24 * HOUR_MS - MINUTE_MS,
  all: Infinity,
};

/** Whether every crew's track is on the map, and the period of all tracks. */
export const getTrackSettings = definePersistedStore("crew-tracks", {
  showsAllTracks: false,
  range: "shift",
});

/** Holds the track `point` that the time slider is on, or null. */
export const getTrackCursor = defineInstance(() =>
  createStore(() => ({ point: null })),
);

/** Holds the `omittedCount` of track segments in view that the map has no budget for. */
export const getOmittedTracks = defineInstance(() =>
  createStore(() => ({ omittedCount: 0 })),
);

/** Returns the warning that some track segments in view are not drawn, or null. */
export function useOmittedTracksText() {
  const t = useStrings();
  const { omittedCount: count } = useInstanceState(getOmittedTracks);
  return count > 0 ? t("omittedTracks", { count }) : null;
}

/** Returns the chosen track period, shortened if the plan no longer allows it. */
export function useTrackRange() {
  const range = useInstanceState(getTrackSettings, (state) => state.range);
  const { isPro } = usePlan();
  return range === "all" && !isPro ? "week" : range;
}

/** Queries the current map's past tracks: that of `userId`, or else everyone's. */
export function useCrewTracks({ userId, isEnabled = true }) {
  const session = useInstance(getSession);
  const { user } = useSession();
  const map = useCurrentMap();
  const range = useTrackRange();
  const isAppActive = useIsAppActive();

  function fetchTracks() {
    const to = session.getServerTimeMs();
    // The server thins a track in proportion to the period, so "all" is no longer than it has to be.
    const earliestMs = Math.min(map.createdAt, to - RANGE_DURATIONS_MS.week);
    const from = Math.max(earliestMs, to - RANGE_DURATIONS_MS[range]);
    return session.apiClient.getHistory(map.id, { from, to, userId });
  }

  return useQuery({
    queryKey: ["crewTracks", user?.id, map.id, range, userId],
    queryFn: fetchTracks,
    enabled: isEnabled && map.kind === "shared",
    // On iOS, location sharing keeps timers running while the phone is locked.
    refetchInterval: isAppActive && MINUTE_MS,
  });
}
