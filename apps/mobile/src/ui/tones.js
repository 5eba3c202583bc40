/** Fill and content tokens of each tone of `Badge` and `Banner`. */
export const TONE_TOKENS = {
  neutral: { fill: "colorSurfaceMuted", content: "colorText" },
  accent: { fill: "colorAccent", content: "colorOnAccent" },
  success: { fill: "colorSuccessSurface", content: "colorSuccess" },
  warning: { fill: "colorWarningSurface", content: "colorWarning" },
  location: { fill: "colorLocationSurface", content: "colorLocation" },
  readout: { fill: "colorReadout", content: "colorOnReadout" },
};
