import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import {
  defineInstance,
  useInstance,
  useInstanceState,
} from "../../runtime/index.js";
import { getPositionTracker, usePosition } from "../position/index.js";
import { getEarthFieldLookup } from "./earth-field-cache.js";
import { chooseHeading } from "./heading-source.js";
import { createHeadingTracker } from "./heading-tracker.js";

const getHeadingTracker = defineInstance((services) =>
  createHeadingTracker({
    ...services,
    getEarthField() {
      const { fix } = getPositionTracker(services).store.getState();
      return fix && getEarthFieldLookup(services)(fix);
    },
  }),
);

function useTrackedHeading(fieldName, isEnabled) {
  const tracker = useInstance(getHeadingTracker);
  const isActive = useIsFocused() && isEnabled;
  const status = useInstanceState(getHeadingTracker, (state) => state.status);
  const headingDeg = useInstanceState(getHeadingTracker, (state) =>
    isActive ? state[fieldName] : null,
  );

  useEffect(
    () => (isActive ? tracker.acquireSensors() : undefined),
    [tracker, isActive],
  );

  return { status, headingDeg };
}

/**
 * Returns the true direction in which the user faces or drives, while the screen is focused.
 *
 * @returns {import("./heading-source.js").Heading}
 */
export function useHeading({ isEnabled = true } = {}) {
  return chooseHeading(
    useTrackedHeading("headingDeg", isEnabled),
    usePosition().fix,
  );
}

/** Returns the sensor's heading from magnetic north, which needs no position. It may be disturbed. */
export function useMagneticHeadingDeg() {
  return useTrackedHeading("magneticHeadingDeg", true).headingDeg;
}

/** Returns `{ status, headingDeg }` of the back lens. `headingDeg` is true, and null unless reliable. */
export function useLensHeading({ isEnabled = true } = {}) {
  const { status, headingDeg } = useTrackedHeading("lensHeadingDeg", isEnabled);
  return { status, headingDeg: status === "ok" ? headingDeg : null };
}
