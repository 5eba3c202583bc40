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

/** The one heading tracker, which takes its declination from the latest fix. */
export const getHeadingTracker = defineInstance((services) =>
  createHeadingTracker({
    ...services,
    getEarthField() {
      const { fix } = getPositionTracker(services).store.getState();
      return fix && getEarthFieldLookup(services)(fix);
    },
  }),
);

function useTrackedHeading(fieldName) {
  const tracker = useInstance(getHeadingTracker);
  const isFocused = useIsFocused();
  const status = useInstanceState(getHeadingTracker, (state) => state.status);
  const headingDeg = useInstanceState(getHeadingTracker, (state) =>
    isFocused ? state[fieldName] : null,
  );

  useEffect(
    () => (isFocused ? tracker.acquireSensors() : undefined),
    [tracker, isFocused],
  );

  return { status, headingDeg };
}

/**
 * Returns the true direction in which the user faces or drives, while the screen is focused.
 *
 * @returns {import("./heading-source.js").Heading}
 */
export function useHeading() {
  return chooseHeading(useTrackedHeading("headingDeg"), usePosition().fix);
}

/** Returns the sensor's heading from magnetic north, which needs no position. It may be disturbed. */
export function useMagneticHeadingDeg() {
  return useTrackedHeading("magneticHeadingDeg").headingDeg;
}

/** Returns `{ status, headingDeg }` of the back lens. `headingDeg` is true, and null unless reliable. */
export function useLensHeading() {
  const { status, headingDeg } = useTrackedHeading("lensHeadingDeg");
  return { status, headingDeg: status === "ok" ? headingDeg : null };
}
