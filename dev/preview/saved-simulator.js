import { createSimulator } from "../fakes/simulator.js";

const STORAGE_KEY = "simulator";

const readSavedState = () =>
  JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {};

/** Returns a simulator kept in localStorage, which also links the desktop's controls to the phone's frame. */
export function createSavedSimulator() {
  const simulator = createSimulator(readSavedState());

  simulator.subscribe((state) =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
  );
  window.addEventListener("storage", () =>
    simulator.setState(readSavedState()),
  );
  return simulator;
}
