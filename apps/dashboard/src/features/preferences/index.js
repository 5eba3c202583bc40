export { useFormatters, usePreferences, useThemeName } from "./preferences.js";
export { PreferencesDialog } from "./PreferencesDialog.jsx";
