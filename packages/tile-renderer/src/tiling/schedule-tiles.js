import { buildMesh } from "./mesh.js";

const clampValue = (value, min, max) => Math.min(max, Math.max(min, value));

/** Returns the `[start, stop]` of the pixels under a mesh, plus one on each side for the bilinear filter. */
function measurePixelRange(mesh, axis, lengthPx) {
  const values = mesh
    .flat()
    .map((point) => point[axis])
    .filter(Number.isFinite);
  const start = clampValue(
    Math.floor(Math.min(...values)) - 1,
    0,
    lengthPx - 1,
  );
  return [
    start,
    clampValue(Math.ceil(Math.max(...values)) + 1, start + 1, lengthPx),
  ];
}

function createStep(raster, tile) {
  const mesh = buildMesh(raster, tile);
  const [left, right] = measurePixelRange(mesh, 0, raster.widthPx);
  const [top, bottom] = measurePixelRange(mesh, 1, raster.heightPx);
  const area = { left, top, widthPx: right - left, heightPx: bottom - top };
  return { tile, mesh, area, startRow: top, stopRow: bottom };
}

/**
 * Orders tiles so that one pass down the page serves them all, however the map is rotated on it.
 * A step reads `area`, which ends at `stopRow`. No later step reads above `startRow`.
 *
 * @param {import("./raster.js").Raster} raster
 */
export function scheduleTiles(raster, tiles) {
  const steps = tiles.map((tile) => createStep(raster, tile));
  steps.sort((first, second) => first.stopRow - second.stopRow);

  for (let index = steps.length - 2; index >= 0; index--) {
    steps[index].startRow = Math.min(
      steps[index].startRow,
      steps[index + 1].startRow,
    );
  }
  return steps;
}
