import { getItemTitle } from "@flankline/core/symbols";
import { formatDateTime } from "@flankline/core/units";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useInstanceState, useServices } from "../../runtime/index.js";
import { useCurrentMap, useMapItem, useMapPhotos } from "../map-data/index.js";
import { getPhotoFiles } from "./instances.js";
import { useStrings } from "./strings.js";

/** Returns the current map's photos, newest first. */
export function useSortedPhotos() {
  const photos = useMapPhotos();
  return useMemo(
    () => [...photos].sort((first, second) => second.takenAt - first.takenAt),
    [photos],
  );
}

/** Returns the `PhotoFile` of a photo, or undefined while it is not on this phone. */
export function usePhotoFile(photoId) {
  return useInstanceState(getPhotoFiles, (state) => state.filesById[photoId]);
}

const selectDraftFiles = ({ filesById }) =>
  Object.values(filesById).filter(({ state }) => state === "draft");

/** Returns the `PhotoFile` of each photo that is on no map yet. */
export function useDraftFiles() {
  return useInstanceState(getPhotoFiles, useShallow(selectDraftFiles));
}

/** Returns "Photo taken 14:32". */
export function usePhotoLabel({ takenAt }) {
  const t = useStrings();
  const { clock } = useServices();
  return t("photoLabel", { time: formatDateTime(takenAt, clock.now()) });
}

/** Returns where new photos go: the current map, and the item `itemId` if that map still has it. */
export function usePhotoTarget(itemId) {
  const map = useCurrentMap();
  const item = useMapItem(itemId);
  if (!item) return { map, itemId: null, name: map.name };
  return { map, itemId, name: getItemTitle(item) };
}
