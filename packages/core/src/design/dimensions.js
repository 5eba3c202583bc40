/** Spacing in points. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

/** Corner radii in points. */
export const radii = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 };

/** Animation durations in milliseconds. */
export const durations = { fast: 100, medium: 220, slow: 400 };

/** Text styles, set in Rubik. Sizes are in points. */
export const typeScale = {
  display: { fontSize: 48, lineHeight: 52, weight: 600 },
  titleLarge: { fontSize: 28, lineHeight: 34, weight: 600 },
  title: { fontSize: 22, lineHeight: 28, weight: 600 },
  coordinate: { fontSize: 22, lineHeight: 28, weight: 400 },
  headline: { fontSize: 17, lineHeight: 22, weight: 500 },
  body: { fontSize: 16, lineHeight: 22, weight: 400 },
  control: { fontSize: 15, lineHeight: 18, weight: 500 },
  label: { fontSize: 14, lineHeight: 19, weight: 400 },
  caption: { fontSize: 13, lineHeight: 16, weight: 500 },
};
