import {
  darkColors,
  durations,
  lightColors,
  radii,
  spacing,
  typeScale,
} from "@flankline/core/design";

export const FONT_FAMILY = '"Rubik Variable", system-ui, sans-serif';

const FLOATING_SHADOWS = {
  light: `0 2px 10px ${lightColors.colorShadow}`,
  dark: `0 0 0 1px ${darkColors.colorFloatingBorder}`,
};

function setVariables(prefix, tokens, formatValue = String) {
  for (const [name, value] of Object.entries(tokens)) {
    const variableName = name.replace(
      /[A-Z]/g,
      (letter) => `-${letter.toLowerCase()}`,
    );
    document.documentElement.style.setProperty(
      `--${prefix}${variableName}`,
      formatValue(value),
    );
  }
}

/** Publishes the design tokens as CSS variables, such as `--color-text-secondary` and `--font-title`. */
export function applyTheme(themeName) {
  setVariables("", themeName === "dark" ? darkColors : lightColors);
  setVariables("spacing-", spacing, (size) => `${size}px`);
  setVariables("radius-", radii, (size) => `${size}px`);
  setVariables("duration-", durations, (durationMs) => `${durationMs}ms`);
  setVariables("elevation-", { floating: FLOATING_SHADOWS[themeName] });
  setVariables(
    "font-",
    typeScale,
    ({ weight, fontSize, lineHeight }) =>
      `${weight} ${fontSize / 16}rem/${lineHeight / 16}rem ${FONT_FAMILY}`,
  );
  document.documentElement.style.colorScheme = themeName;
  document.documentElement.dataset.theme = themeName;
}
