import { createStore } from "zustand/vanilla";
import { defineInstance, useInstanceState } from "../../runtime/index.js";
import { createSketch } from "../sketch/index.js";

const getMeasurementStore = defineInstance(() =>
  createStore((set) => ({
    sketch: createSketch("line"),
    changeSketch: (update) => set(({ sketch }) => ({ sketch: update(sketch) })),
  })),
);

/** Returns the `sketch` being measured, which is kept only in memory, and `changeSketch(update)`. */
export function useMeasurement() {
  return useInstanceState(getMeasurementStore);
}
