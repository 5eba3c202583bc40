export {
  getPreferencesStore,
  usePreferences,
  useThemeName,
} from "./preferences-store.js";
export { useFormatters } from "./use-formatters.js";
