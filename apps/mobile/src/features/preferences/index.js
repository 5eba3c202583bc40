export { ActiveGridContext, useGridOptions } from "./grid-options.js";
export {
  getPreferencesStore,
  usePreferences,
  useThemeName,
} from "./preferences-store.js";
export { useFormatters } from "./use-formatters.js";
