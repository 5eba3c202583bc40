import {
  DEFAULT_COORDINATE_FORMAT,
  DEFAULT_GRID_SYSTEM,
} from "@flankline/core/coordinates";
import { useColorScheme } from "react-native";
import { definePersistedStore, useInstanceState } from "../../runtime/index.js";

/** The choices made in Settings. Change one with `setState`. */
export const getPreferencesStore = definePersistedStore("preferences", {
  theme: "auto",
  units: "metric",
  coordinateFormat: DEFAULT_COORDINATE_FORMAT,
  gridSystem: DEFAULT_GRID_SYSTEM,
  bearingReference: "true",
  keepsScreenOn: false,
});

/** Returns the preferences. */
export function usePreferences() {
  return useInstanceState(getPreferencesStore);
}

/** Returns `"light"` or `"dark"`, from the preference or else the system. */
export function useThemeName() {
  const { theme } = usePreferences();
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  return theme === "auto" ? systemTheme : theme;
}
