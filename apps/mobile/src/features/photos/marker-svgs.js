import { lightColors } from "@flankline/core/design";

const { colorAccent, colorOnPrimary, colorPrimary } = lightColors;

/** Lucide's camera, centred on the origin. */
const drawCamera = (stroke, scale) => `
  <g transform="scale(${scale}) translate(-12 -12)" fill="none" stroke="${stroke}" stroke-width="2.4" stroke-linejoin="round">
    <path d="M14.5 4h-5L7 7H4a2 2 0 0 0-2 2v9a2 2 0 0 0 2 2h16a2 2 0 0 0 2-2V9a2 2 0 0 0-2-2h-3z"/>
    <circle cx="12" cy="13" r="3"/>
  </g>`;

const drawSquare = (sizePt, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePt}" height="${sizePt}" viewBox="${-sizePt / 2} ${-sizePt / 2} ${sizePt} ${sizePt}">${content}</svg>`;

/** A 60° field of view that opens northwards from the middle of the bottom edge. */
const drawCone = (sizePt, fill, fillOpacity) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${sizePt}" height="${sizePt}" viewBox="-24 -48 48 48">
    <path d="M0 0L-22.5 -39A45 45 0 0 1 22.5 -39Z" fill="none" stroke="${colorOnPrimary}" stroke-width="2.6" stroke-linejoin="round"/>
    <path d="M0 0L-22.5 -39A45 45 0 0 1 22.5 -39Z" fill="${fill}" fill-opacity="${fillOpacity}" stroke="${colorPrimary}" stroke-linejoin="round"/>
  </svg>`;

/** The photo marker and its direction cone, prerendered to PNG by `build:assets`. */
export const MARKER_SVGS = {
  photo: drawSquare(
    48,
    `<circle r="14" fill="${colorPrimary}" stroke="${colorOnPrimary}" stroke-width="2"/>${drawCamera(colorOnPrimary, 0.68)}`,
  ),
  "photo-selected": drawSquare(
    48,
    `<circle r="19" fill="${colorAccent}" stroke="${colorPrimary}" stroke-width="2"/>${drawCamera(colorPrimary, 0.9)}`,
  ),
  cone: drawCone(40, colorPrimary, 0.25),
  "cone-selected": drawCone(72, colorAccent, 0.6),
};
