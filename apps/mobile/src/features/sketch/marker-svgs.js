import { lightColors } from "@flankline/core/design";

const {
  colorAccent,
  colorPrimary,
  colorSurface,
  colorWarning,
  colorWarningOnReadout,
} = lightColors;

// The transparent canvas is the touch target.
function renderSvg(content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48" viewBox="-24 -24 48 48">${content}</svg>`;
}

function renderHandle(radius, fill) {
  return `<circle r="${radius + 2.5}" fill="${colorSurface}" fill-opacity="0.7"/><circle r="${radius}" fill="${fill}" stroke="${colorPrimary}" stroke-width="2.6"/>`;
}

/** The vertex handles and the crossing mark, for `build:assets` to render. */
export const MARKER_SVGS = {
  vertex: renderSvg(renderHandle(8, colorSurface)),
  "leading-vertex": renderSvg(renderHandle(8, colorAccent)),
  "selected-vertex": renderSvg(
    renderHandle(17, colorAccent) + renderHandle(7, colorSurface),
  ),
  crossing: renderSvg(
    `<circle r="12" fill="${colorWarningOnReadout}" stroke="${colorWarning}" stroke-width="2"/><path d="M0 -6V1M0 6v0.1" stroke="${colorWarning}" stroke-width="3" stroke-linecap="round"/>`,
  ),
};
