import { darkColors, lightColors } from "@flankline/core/design";

function buildMarkerSvg({ color, hasHeading }) {
  const headingArrow = `<path d="M0 -23l7 10h-14z" fill="${color}" stroke="#FFFFFF" stroke-width="1.5" stroke-linejoin="round"/>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48" viewBox="-24 -24 48 48">
    <circle r="20" fill="${color}" opacity="0.18"/>
    ${hasHeading ? headingArrow : ""}
    <circle r="10" fill="${color}" stroke="#FFFFFF" stroke-width="3"/>
  </svg>`;
}

/** The own-position marker, prerendered to PNG by `build:assets`. */
export const MARKER_SVGS = {
  light: buildMarkerSvg({ color: lightColors.colorLocation }),
  "light-heading": buildMarkerSvg({
    color: lightColors.colorLocation,
    hasHeading: true,
  }),
  dark: buildMarkerSvg({ color: darkColors.colorLocationOnReadout }),
  "dark-heading": buildMarkerSvg({
    color: darkColors.colorLocationOnReadout,
    hasHeading: true,
  }),
  stale: buildMarkerSvg({ color: lightColors.colorStale }),
};
