import { lightColors } from "@flankline/core/design";

const { colorSurface, colorPrimary, colorAccent } = lightColors;

/** Stands for a sheet that is too small to see. */
export const MARKER_SVGS = {
  sheet: `<svg xmlns="http://www.w3.org/2000/svg" width="18" height="22" viewBox="0 0 18 22">
    <rect x="1" y="1" width="16" height="20" rx="2.5" fill="${colorSurface}" stroke="${colorPrimary}" stroke-width="1.5"/>
    <rect x="4.5" y="4.5" width="9" height="9" fill="${colorAccent}" stroke="${colorPrimary}"/>
    <path d="M4 17h10" stroke="${colorPrimary}" stroke-width="1.5"/>
  </svg>`,
};
