/**
 * @typedef {object} PageZoom
 * @property {number} scale 1 when the page fits its frame.
 * @property {number} x The offset of the page's centre from the frame's, in points.
 * @property {number} y
 */

/** @type {PageZoom} */
export const FITTED_ZOOM = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 12;

/**
 * Scales the page about a point and moves it, keeping it in the frame.
 *
 * @param {PageZoom} zoom
 * @param {{ factor?: number, focusX?: number, focusY?: number, deltaX?: number, deltaY?: number }} change
 *   The focus is measured from the frame's centre.
 * @param {{ frameWidth: number, frameHeight: number, pageWidth: number, pageHeight: number }} layout
 * @returns {PageZoom}
 */
export function changePageZoom(
  zoom,
  { factor = 1, focusX = 0, focusY = 0, deltaX = 0, deltaY = 0 },
  layout,
) {
  const scale = Math.max(1, Math.min(MAX_SCALE, zoom.scale * factor));
  const ratio = scale / zoom.scale;

  function clampOffset(offset, pageLength, frameLength) {
    const limit = Math.max(0, (pageLength * scale - frameLength) / 2);
    return Math.min(limit, Math.max(-limit, offset));
  }

  return {
    scale,
    x: clampOffset(
      focusX + (zoom.x - focusX) * ratio + deltaX,
      layout.pageWidth,
      layout.frameWidth,
    ),
    y: clampOffset(
      focusY + (zoom.y - focusY) * ratio + deltaY,
      layout.pageHeight,
      layout.frameHeight,
    ),
  };
}
