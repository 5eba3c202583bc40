import { listRingIntervals } from "@flankline/core/scene";
import {
  definePersistedStore,
  useInstance,
  useInstanceState,
} from "../../runtime/index.js";
import { useMapItem } from "../map-data/index.js";
import { usePreferences } from "../preferences/index.js";

const getRingsStore = definePersistedStore("rings", {
  isOn: false,
  centreKind: "ownPosition",
  position: null,
  itemId: null,
  intervalIndex: 2,
});

/**
 * Returns the saved settings, `changeRings(changes)`, the `intervals` on offer and the centre `item`.
 * `centreKind` is "ownPosition", "position" or "item".
 */
export function useRings() {
  const settings = useInstanceState(getRingsStore);
  const { setState } = useInstance(getRingsStore);
  const item = useMapItem(settings.itemId);
  const { units } = usePreferences();

  return {
    ...settings,
    item,
    intervals: listRingIntervals(units),
    changeRings: setState,
  };
}
