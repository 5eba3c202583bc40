/**
 * @typedef {object} ImageZoom
 * @property {number} scale 1 when the image fits its frame.
 * @property {number} x The offset of the image's centre from the frame's, in points.
 * @property {number} y
 */

/** @type {ImageZoom} */
export const FITTED_ZOOM = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 12;

/**
 * Scales the image about a point and moves it, keeping it in the frame.
 *
 * @param {ImageZoom} zoom
 * @param {{ factor?: number, focusX?: number, focusY?: number, deltaX?: number, deltaY?: number }} change
 *   The focus is measured from the frame's centre.
 * @param {{ frameWidth: number, frameHeight: number, imageWidth: number, imageHeight: number }} layout
 * @returns {ImageZoom}
 */
export function changeImageZoom(
  zoom,
  { factor = 1, focusX = 0, focusY = 0, deltaX = 0, deltaY = 0 },
  layout,
) {
  const scale = Math.max(1, Math.min(MAX_SCALE, zoom.scale * factor));
  const ratio = scale / zoom.scale;

  function clampOffset(offset, imageLength, frameLength) {
    const limit = Math.max(0, (imageLength * scale - frameLength) / 2);
    return Math.min(limit, Math.max(-limit, offset));
  }

  return {
    scale,
    x: clampOffset(
      focusX + (zoom.x - focusX) * ratio + deltaX,
      layout.imageWidth,
      layout.frameWidth,
    ),
    y: clampOffset(
      focusY + (zoom.y - focusY) * ratio + deltaY,
      layout.imageHeight,
      layout.frameHeight,
    ),
  };
}
