import { selectBasemapSource } from "@flankline/core/layers";
import { parsePrintFonts } from "@flankline/core/print";
import { splitHistoryAtGaps } from "@flankline/core/sync";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { FONT_FILE_URLS } from "../../ui/index.js";
import { useBasemapChoice, useLayerCatalogue } from "../map/index.js";
import {
  useCurrentMap,
  useLiveMapState,
  useServerNow,
} from "../map-data/index.js";
import { usePreferences } from "../preferences/index.js";
import { useApiClient } from "../session/index.js";

const MINUTE_MS = 60_000;
const TRACK_PERIOD_MS = 12 * 60 * MINUTE_MS;

async function fetchFonts() {
  const entries = Object.entries(FONT_FILE_URLS).map(async ([weight, url]) => {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
    return [weight, new Uint8Array(await response.arrayBuffer())];
  });
  return parsePrintFonts(Object.fromEntries(await Promise.all(entries)));
}

/** The crews' tracks over the last shift. */
function useTracksQuery(isEnabled) {
  const apiClient = useApiClient();
  const { id: mapId, archivedAt } = useCurrentMap();
  const nowMs = useServerNow();

  async function fetchTracks() {
    const to = archivedAt ?? nowMs;
    const { tracks, intervalMs } = await apiClient.getHistory(mapId, {
      from: to - TRACK_PERIOD_MS,
      to,
    });
    return tracks
      .filter(({ points }) => points.length > 0)
      .map(({ callsign, displayName, points }) => ({
        name: callsign ?? displayName,
        segments: splitHistoryAtGaps(points, intervalMs),
      }));
  }
  return useQuery({
    queryKey: ["printTracks", mapId],
    queryFn: fetchTracks,
    enabled: isEnabled,
    refetchInterval: MINUTE_MS,
  });
}

/** The minute that the items are known to be true for. It stops while disconnected or archived. */
function useSituationTimeMs() {
  const nowMs = useServerNow();
  const stoppedAt = useLiveMapState(
    ({ map, connection, syncedAt }) =>
      map.archivedAt ?? (connection === "open" ? null : syncedAt),
  );
  return Math.floor((stoppedAt ?? nowMs) / MINUTE_MS) * MINUTE_MS;
}

/** Completes the user's settings into the options of `layoutPage`, which are null until the fonts load. */
export function usePrintOptions(settings, items) {
  const { units } = usePreferences();
  const timeMs = useSituationTimeMs();
  const fontsQuery = useQuery({
    queryKey: ["printFonts"],
    queryFn: fetchFonts,
    staleTime: Infinity,
    structuralSharing: false,
  });
  const tracksQuery = useTracksQuery(settings.showsTracks);
  const basemapSource = selectBasemapSource(
    useLayerCatalogue().data?.tileSources ?? [],
    { ...useBasemapChoice(), centre: settings.centre, tone: "light" },
  );

  const fonts = fontsQuery.data;
  const tracks = settings.showsTracks ? tracksQuery.data : undefined;
  const tileSource = settings.showsBasemap ? basemapSource : null;
  const options = useMemo(
    () =>
      fonts
        ? {
            ...settings,
            items,
            units,
            timeMs,
            fonts,
            tileSource,
            tracks: tracks ?? [],
          }
        : null,
    [settings, items, units, timeMs, fonts, tileSource, tracks],
  );

  return {
    options,
    fontsQuery,
    tracksError: settings.showsTracks ? tracksQuery.error : null,
  };
}
