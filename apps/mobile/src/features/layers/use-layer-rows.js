import { listLayerRows } from "@flankline/core/layers";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useInstance } from "../../runtime/index.js";
import {
  getSavedFeeds,
  useFeedContext,
  useFeeds,
  useIsServerOffline,
  useLayerSettings,
} from "../feeds/index.js";
import { useMapView } from "../map/index.js";
import { usePackSavedTimes } from "../offline-packs/index.js";

/** Returns the catalogue's layer rows for the map's view, with each one's age or lock reason. */
export function useLayerRows() {
  const context = useFeedContext();
  const feeds = useFeeds();
  const settings = useLayerSettings();
  const isOffline = useIsServerOffline();
  const { bounds } = useMapView();
  const savedFeeds = useInstance(getSavedFeeds);
  const packTimes = usePackSavedTimes();
  const { data: feedTimes } = useQuery({
    queryKey: ["savedFeedTimes", isOffline && bounds],
    queryFn: () => savedFeeds.listSavedTimes(bounds),
    enabled: isOffline,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return listLayerRows({
    ...context,
    feeds,
    settings,
    bounds,
    isOffline,
    savedTimes: { ...feedTimes, ...packTimes },
  });
}
