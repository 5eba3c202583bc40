import { fitAffine } from "@flankline/core/geopdf";
import { TILE_SIZE_PX } from "../protocol.js";

/**
 * @typedef {number[][][]} Mesh The raster position of each corner of a tile's square cells, as
 *   `mesh[row][column]`. Positions within a cell are interpolated.
 */

/**
 * @typedef {object} Cell A square of a tile, in which the projection is as good as affine.
 * @property {number[]} rectangle Its x, y, width and height in tile pixels.
 * @property {number[]} rasterToTile
 */

const MAX_INTERPOLATION_ERROR_PX = 0.1;
const MAX_CELLS_PER_SIDE = 32;
const CELL_CORNERS = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
];

function sampleMesh(raster, { z, x, y }, cellsPerSide) {
  const fractions = Array.from(
    { length: cellsPerSide + 1 },
    (_, index) => index / cellsPerSide,
  );
  return fractions.map((v) =>
    fractions.map((u) =>
      raster.locatePoint([(x + u) / 2 ** z, (y + v) / 2 ** z]),
    ),
  );
}

/** Tests whether a mesh with half as many cells per side would interpolate this one's corners. */
function isRedundant(mesh) {
  return mesh.every((points, row) =>
    points.every(([x, y], column) => {
      const before = mesh[row - (row % 2)][column - (column % 2)];
      const after = mesh[row + (row % 2)][column + (column % 2)];
      const errorPx = Math.hypot(
        (before[0] + after[0]) / 2 - x,
        (before[1] + after[1]) / 2 - y,
      );
      return errorPx <= MAX_INTERPOLATION_ERROR_PX;
    }),
  );
}

/**
 * Subdivides a tile until interpolation follows the projection. Large-scale sheets need 2 by 2 cells.
 *
 * @param {import("./raster.js").Raster} raster
 * @returns {Mesh}
 */
export function buildMesh(raster, tile) {
  for (let cellsPerSide = 2; ; cellsPerSide *= 2) {
    const mesh = sampleMesh(raster, tile, cellsPerSide);
    if (cellsPerSide === MAX_CELLS_PER_SIDE || isRedundant(mesh)) return mesh;
  }
}

/**
 * Lists the cells of a mesh, without those outside the projection's domain.
 *
 * @returns {Cell[]}
 */
export function listMeshCells(mesh) {
  const indexes = [...mesh.slice(1).keys()];
  const sizePx = TILE_SIZE_PX / indexes.length;

  function buildCell(column, row) {
    const corners = CELL_CORNERS.map(([x, y]) => [column + x, row + y]);
    return {
      rectangle: [column * sizePx, row * sizePx, sizePx, sizePx],
      rasterToTile: fitAffine(
        corners.map(([x, y]) => mesh[y][x]),
        corners.map(([x, y]) => [x * sizePx, y * sizePx]),
      ),
    };
  }

  return indexes
    .flatMap((row) => indexes.map((column) => buildCell(column, row)))
    .filter(({ rasterToTile }) => rasterToTile);
}
