import { lightColors } from "@flankline/core/design";

const { colorAccent, colorOnDark, colorPrimary, colorStale } = lightColors;

function buildPinSvg({ fill, centreFill }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="36" height="48" viewBox="-18 -46 36 48">
    <path d="M0 0C-4 -8 -15.5 -17 -15.5 -28a15.5 15.5 0 0 1 31 0C15.5 -17 4 -8 0 0z" fill="${fill}" stroke="${colorOnDark}" stroke-width="2.5" stroke-linejoin="round"/>
    <circle cy="-28" r="5.5" fill="${centreFill}"/>
  </svg>`;
}

/** The temporary pins, prerendered to PNG by `build:assets`. */
export const MARKER_SVGS = {
  selected: buildPinSvg({ fill: colorPrimary, centreFill: colorAccent }),
  unselected: buildPinSvg({ fill: colorStale, centreFill: colorOnDark }),
};

/** The pin's tip, as fractions of its image. */
export const PIN_ANCHOR = { x: 0.5, y: 46 / 48 };
