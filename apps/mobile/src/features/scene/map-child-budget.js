import { useLayoutEffect } from "react";
import { createStore } from "zustand/vanilla";
import {
  defineInstance,
  useInstance,
  useInstanceState,
} from "../../runtime/index.js";

const MAX_MAP_CHILD_COUNT = 400;
/** Tile layers, the user's position, the recording track and search pins make no reservation. */
const UNRESERVED_CHILD_COUNT = 20;
const MAX_ITEM_CHILD_COUNT = 320;
/** The crew's own items keep their patterns, however many layers are on. */
const MIN_ITEM_CHILD_COUNT = 140;
/** A change of budget rebuilds the items' scene, so it moves in steps. */
const BUDGET_STEP = 20;

/** Past tracks get what the other layers and the items' minimum leave, within this range. */
const MIN_TRACK_CHILD_COUNT = 20;
const MAX_TRACK_CHILD_COUNT = 120;

const getReservationStore = defineInstance(() =>
  createStore(() => ({ layers: 0, tracks: 0 })),
);

/**
 * Takes `childCount` native map children out of the items' budget while the caller is mounted.
 *
 * @param {number} childCount
 * @param {"layers" | "tracks"} [group] "tracks" is for the children that fit `useTrackChildBudget`.
 */
export function useMapChildReservation(childCount, group = "layers") {
  const store = useInstance(getReservationStore);

  useLayoutEffect(() => {
    const addCount = (count) =>
      store.setState((counts) => ({ [group]: counts[group] + count }));

    addCount(childCount);
    return () => addCount(-childCount);
  }, [store, childCount, group]);
}

function computeBudget(reservedCount, minCount, maxCount) {
  const freeCount =
    MAX_MAP_CHILD_COUNT - UNRESERVED_CHILD_COUNT - reservedCount;
  const steppedCount = Math.floor(freeCount / BUDGET_STEP) * BUDGET_STEP;
  return Math.max(minCount, Math.min(maxCount, steppedCount));
}

/** Returns how many native map children the other layers leave for the items. */
export function useItemChildBudget() {
  return useInstanceState(getReservationStore, ({ layers, tracks }) =>
    computeBudget(layers + tracks, MIN_ITEM_CHILD_COUNT, MAX_ITEM_CHILD_COUNT),
  );
}

/** Returns how many native map children are left for the crews' past tracks. */
export function useTrackChildBudget() {
  return useInstanceState(getReservationStore, ({ layers }) =>
    computeBudget(
      layers + MIN_ITEM_CHILD_COUNT,
      MIN_TRACK_CHILD_COUNT,
      MAX_TRACK_CHILD_COUNT,
    ),
  );
}
