import { darkColors, lightColors } from "@flankline/core/design";
import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

const THEMES = {
  light: {
    ...lightColors,
    name: "light",
    isDark: false,
    elevationFloating: { boxShadow: `0 2px 10px ${lightColors.colorShadow}` },
  },
  dark: {
    ...darkColors,
    name: "dark",
    isDark: true,
    elevationFloating: {
      boxShadow: `0 0 0 1px ${darkColors.colorFloatingBorder}`,
    },
  },
};

const ThemeContext = createContext(THEMES.light);

/** Keeps content at a readable width, and within reach, on a tablet. */
export const CONTENT_COLUMN = {
  width: "100%",
  maxWidth: 560,
  alignSelf: "center",
};

/** Applies the `"light"` or `"dark"` theme to its children. */
export function ThemeProvider({ themeName, children }) {
  return <ThemeContext value={THEMES[themeName]}>{children}</ThemeContext>;
}

/** Returns the colour tokens, with `name`, `isDark` and the `elevationFloating` style. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };

  return function useStyles() {
    return styleSheets[useTheme().name];
  };
}
