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

const getReservationStore = defineInstance(() =>
  createStore(() => ({ reservedCount: 0 })),
);

/** Takes `childCount` native map children out of the items' budget while the caller is mounted. */
export function useMapChildReservation(childCount) {
  const store = useInstance(getReservationStore);

  useLayoutEffect(() => {
    const addCount = (count) =>
      store.setState(({ reservedCount }) => ({
        reservedCount: reservedCount + count,
      }));

    addCount(childCount);
    return () => addCount(-childCount);
  }, [store, childCount]);
}

function computeItemBudget({ reservedCount }) {
  const freeCount =
    MAX_MAP_CHILD_COUNT - UNRESERVED_CHILD_COUNT - reservedCount;
  const steppedCount = Math.floor(freeCount / BUDGET_STEP) * BUDGET_STEP;
  return Math.max(
    MIN_ITEM_CHILD_COUNT,
    Math.min(MAX_ITEM_CHILD_COUNT, steppedCount),
  );
}

/** Returns how many native map children the other layers leave for the items. */
export function useItemChildBudget() {
  return useInstanceState(getReservationStore, computeItemBudget);
}
