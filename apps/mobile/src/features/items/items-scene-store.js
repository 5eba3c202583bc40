import { createStore } from "zustand/vanilla";
import { defineInstance, useInstanceState } from "../../runtime/index.js";

/** Holds the `scene` that the items layer last drew. */
export const getItemsSceneStore = defineInstance(() =>
  createStore(() => ({ scene: { markers: [], labels: [] } })),
);

/** Returns the items' markers and labels, which another layer's labels must not cover. */
export function useItemObstacles() {
  const { markers, labels } = useInstanceState(getItemsSceneStore).scene;
  return [...markers, ...labels];
}
