import { lightColors } from "@flankline/core/design";

const { colorLocation, colorSurface } = lightColors;

const wrapSvg = (content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="18" height="18" viewBox="-9 -9 18 18">${content}</svg>`;

/** The two ends of a track. */
export const MARKER_SVGS = {
  start: wrapSvg(
    `<circle r="6" fill="${colorSurface}" stroke="${colorLocation}" stroke-width="3"/>`,
  ),
  end: wrapSvg(
    `<rect x="-6.5" y="-6.5" width="13" height="13" rx="3" fill="${colorLocation}" stroke="${colorSurface}" stroke-width="2"/>`,
  ),
};
