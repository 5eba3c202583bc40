import { createStore } from "zustand/vanilla";

/** The simulated phone's state at first: Ridge 1 in the exercise area, online, with every permission. */
export const DEFAULT_SIMULATOR_STATE = {
  platform: "android",
  fontScale: 1,
  position: { lat: -33.6526516, lon: 150.3510619 },
  accuracyM: 4,
  hasFix: true,
  isWalking: false,
  headingDeg: 125,
  compass: "working",
  isOnline: true,
  isAppActive: true,
  locationAccess: "granted",
  hasBackgroundLocationAccess: true,
  hasCameraAccess: true,
  isCameraBusy: false,
  barcodeText: null,
  plan: "free",
  billingResult: "success",
};

/** Returns the store that every fake reads. The preview's controls and the tests write to it. */
export function createSimulator(initialState) {
  return createStore(() => ({ ...DEFAULT_SIMULATOR_STATE, ...initialState }));
}

/** Calls `listener` with the new value when one field of the simulator changes. */
export function subscribeToField(simulator, fieldName, listener) {
  return simulator.subscribe((state, previousState) => {
    if (state[fieldName] !== previousState[fieldName])
      listener(state[fieldName]);
  });
}

/**
 * Mirrors `simulator` with the one at the other end of `channel`. It sends only changed fields and
 * never echoes a message, so a position from one end cannot revert a control set at the other.
 */
export function linkSimulator(simulator, channel) {
  let isApplyingMessage = false;

  for (const fieldName of Object.keys(simulator.getState())) {
    subscribeToField(simulator, fieldName, (value) => {
      if (!isApplyingMessage) channel.postMessage({ [fieldName]: value });
    });
  }
  channel.onmessage = ({ data: changedFields }) => {
    isApplyingMessage = true;
    try {
      simulator.setState(changedFields);
    } finally {
      isApplyingMessage = false;
    }
  };
}
