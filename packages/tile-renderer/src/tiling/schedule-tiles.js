import { buildMesh } from "./mesh.js";

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

function createStep(raster, tile) {
  const mesh = buildMesh(raster, tile);
  const rows = mesh
    .flat()
    .map(([, y]) => y)
    .filter(Number.isFinite);

  // One more row on each side feeds the bilinear filter.
  const startRow = clamp(
    Math.floor(Math.min(...rows)) - 1,
    0,
    raster.heightPx - 2,
  );
  const stopRow = clamp(
    Math.ceil(Math.max(...rows)) + 1,
    startRow + 2,
    raster.heightPx,
  );
  return { tile, mesh, startRow, stopRow };
}

/**
 * Orders tiles so that one pass down the page serves them all, however the map is rotated on it.
 * A step needs the raster's rows from `startRow` up to `stopRow`, and neither value ever decreases.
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
