import { useQuery } from "@tanstack/react-query";
import { useInstanceState, useServices } from "../../runtime/index.js";
import { useFormatters } from "../preferences/index.js";
import { getPackStore } from "./pack-instances.js";
import { getPackProgress, measureArea } from "./pack-plan.js";
import { useStrings } from "./strings.js";

/** Returns every offline pack, oldest first. */
export function usePacks() {
  return useInstanceState(getPackStore, (state) => state.packs);
}

/** Returns the total size of the downloaded tiles. */
export function usePackBytes() {
  return usePacks().reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** Returns `{ state, progress, sizeBytes, label }` of a pack. */
export function describePack(pack, t) {
  const { state, sizeBytes } = pack;
  const progress = getPackProgress(pack);
  return {
    state,
    progress,
    sizeBytes,
    label: t(`states.${state}`, { percent: Math.floor(progress * 100) }),
  };
}

/** Returns `describePack` by map id. A map with several packs is ready only when all of them are. */
export function useOfflinePackStatuses() {
  const t = useStrings();
  const packs = usePacks();
  const unfinishedPacks = packs.filter(({ state }) => state !== "ready");
  return Object.fromEntries(
    [...packs, ...unfinishedPacks].map((pack) => [
      pack.mapId,
      describePack(pack, t),
    ]),
  );
}

/** Returns the free space on the phone, or undefined until it is known. */
export function useFreeBytes() {
  const { fileSystem } = useServices();
  const packStates = usePacks().map(({ state }) => state);
  return useQuery({
    queryKey: ["freeBytes", packStates],
    queryFn: () => fileSystem.getFreeBytes(),
  }).data;
}

/** Returns the size of an area in the user's units: "7.10 km × 8.25 km". */
export function useAreaSize(bounds) {
  const t = useStrings();
  const { formatDistance } = useFormatters();
  const { widthM, heightM } = measureArea(bounds);
  return t("download.areaSize", {
    width: formatDistance(widthM),
    height: formatDistance(heightM),
  });
}
