import { extendTrackLine } from "@flankline/core/tracks";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../../../runtime/index.js";
import { useMapData } from "../../map-data/index.js";
import { selectLinePoints, selectSavedTracks } from "../repository.js";

const QUERY_KEY = "tracks";

/** These queries read SQLite, so they run offline and are never worth caching. */
const LOCAL_QUERY_OPTIONS = { networkMode: "always", gcTime: 0, staleTime: 0 };

/** Returns the saved tracks, newest first, or undefined while they load. */
export function useSavedTracks() {
  const { database } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [QUERY_KEY],
    queryFn: () => selectSavedTracks(database),
  }).data;
}

/** Returns a saved track's `{ line, isOnMap }`, or undefined while they load. */
export function useTrackDetail({ id, mapId, itemId }) {
  const { database } = useServices();
  const mapData = useMapData();

  async function loadDetail() {
    const items = mapData.getMap(mapId) ? await mapData.listItems(mapId) : [];
    return {
      line: extendTrackLine([], await selectLinePoints(database, id)),
      isOnMap: items.some((item) => item.id === itemId),
    };
  }
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [QUERY_KEY, id, itemId],
    queryFn: loadDetail,
  }).data;
}

/** Returns a function to call after a track is saved or deleted. */
export function useRefreshTracks() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
}
