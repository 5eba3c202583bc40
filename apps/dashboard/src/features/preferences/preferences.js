import {
  DEFAULT_COORDINATE_FORMAT,
  DEFAULT_GRID_SYSTEM,
  formatCoordinate,
} from "@flankline/core/coordinates";
import { formatArea, formatDistance } from "@flankline/core/units";
import { useMemo, useSyncExternalStore } from "react";
import { definePersistedStore } from "../../runtime/index.js";

const DARK_SCHEME_MEDIA = "(prefers-color-scheme: dark)";
const darkSchemeQuery = window.matchMedia(DARK_SCHEME_MEDIA);

/** This browser's settings. */
export const usePreferences = definePersistedStore("preferences", {
  theme: "auto",
  units: "metric",
  coordinateFormat: DEFAULT_COORDINATE_FORMAT,
  gridSystem: DEFAULT_GRID_SYSTEM,
});

// Chromium drops a query's change event if `matches` is read first, so listeners get their own query.
function subscribeToColorScheme(listener) {
  const query = window.matchMedia(DARK_SCHEME_MEDIA);
  query.addEventListener("change", listener);
  return () => query.removeEventListener("change", listener);
}

/** @returns {"light" | "dark"} */
export function useThemeName() {
  const theme = usePreferences((preferences) => preferences.theme);
  const systemTheme = useSyncExternalStore(subscribeToColorScheme, () =>
    darkSchemeQuery.matches ? "dark" : "light",
  );
  return theme === "auto" ? systemTheme : theme;
}

/** Formatters for the chosen units, coordinate format and grid system. */
export function useFormatters() {
  const { units, coordinateFormat, gridSystem } = usePreferences();

  return useMemo(
    () => ({
      formatDistance: (distanceM) => formatDistance(distanceM, units),
      formatArea: (areaM2) => formatArea(areaM2, units),
      formatPosition: (position) =>
        formatCoordinate(position, coordinateFormat, { gridSystem }),
    }),
    [units, coordinateFormat, gridSystem],
  );
}
