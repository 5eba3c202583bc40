import { getCellCorners } from "@flankline/core/coordinates";
import { getCoordinateBounds } from "@flankline/core/measurement";
import { useEffect } from "react";
import { createStore } from "zustand/vanilla";
import { defineInstance, useInstance } from "../../runtime/index.js";

const NO_PINS = { candidates: [], selectedCandidate: null };

// The margin leaves room for a pin's head, and the zoom for the ground around it.
const FIT_OPTIONS = { marginPt: 76, maxZoom: 16 };

// One of several pins can be in a corner, where its label must clear the locate button.
const CORNER_FIT_OPTIONS = { ...FIT_OPTIONS, bottomMarginPt: 108 };

/** Holds the temporary pins that `SearchLayer` draws. */
export const getPinStore = defineInstance(() => createStore(() => NO_PINS));

/** Shows a pin for each of `candidates` while the component is mounted. */
export function usePins(candidates, selectedCandidate) {
  const store = useInstance(getPinStore);

  useEffect(() => {
    store.setState({ candidates, selectedCandidate });
    return () => store.setState(NO_PINS);
  }, [store, candidates, selectedCandidate]);
}

/** Moves `camera` to show `positions`, and the square of any that has one. */
export function fitPositions(camera, positions) {
  const coordinates = positions
    .flatMap((position) => getCellCorners(position) ?? [position])
    .map(({ lat, lon }) => [lon, lat]);
  camera.fitBounds(
    getCoordinateBounds(coordinates),
    positions.length > 1 ? CORNER_FIT_OPTIONS : FIT_OPTIONS,
  );
}

/** Returns the marker identifier of the pin at `index`. */
export function getPinIdentifier(index) {
  return `search-pin-${index}`;
}
