import { createSimulator, linkSimulator } from "../fakes/simulator.js";

const STORAGE_KEY = "simulator";

const readSavedState = () =>
  JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {};

/** Returns a simulator kept in localStorage, and linked between the desktop's controls and the phone's frame. */
export function createSavedSimulator() {
  const simulator = createSimulator(readSavedState());

  simulator.subscribe((state) =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
  );
  linkSimulator(simulator, new BroadcastChannel(STORAGE_KEY));
  return simulator;
}
