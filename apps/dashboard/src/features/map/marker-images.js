import { renderMarkerSvg } from "@flankline/core/symbols";
import { buildSvgUrl } from "../../ui/index.js";

// Twice the screen's resolution keeps a rotated or resized marker sharp.
const OVERSAMPLING = 2;

function rasterizeImage(image, sizePt) {
  const widthPx = Math.ceil(sizePt * window.devicePixelRatio * OVERSAMPLING);
  const canvas = new OffscreenCanvas(
    widthPx,
    Math.ceil((widthPx * image.height) / image.width),
  );
  canvas.getContext("2d").drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.transferToImageBitmap();
}

/**
 * @param {() => void} onLoad Called when another image is ready.
 * @returns {(marker: object) => ImageBitmap | null} Gives a marker's image, or null while it loads.
 */
export function createMarkerImageCache(onLoad) {
  const bitmaps = new Map();

  return ({ markerId, svg, sizePt }) => {
    const key = svg ?? markerId;
    if (bitmaps.has(key)) return bitmaps.get(key);

    const image = new Image();
    image.onload = () => {
      bitmaps.set(key, rasterizeImage(image, sizePt));
      onLoad();
    };
    image.src = buildSvgUrl(svg ?? renderMarkerSvg(markerId));
    bitmaps.set(key, null);
    return null;
  };
}
