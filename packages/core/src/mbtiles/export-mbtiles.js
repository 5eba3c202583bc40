import { TILE_SIZE_PT, unprojectFromMercator } from "../measurement/index.js";
import {
  buildSceneInSteps,
  createSceneIndexInSteps,
  renderSceneSvg,
} from "../scene/index.js";
import { createTask } from "../tasks/index.js";
import { planItemTiles } from "./plan-item-tiles.js";
import { writeTileSet } from "./write-tile-set.js";

// Every MBTiles reader takes 256 px tiles.
const TILE_SIZE = { widthPx: TILE_SIZE_PT, heightPx: TILE_SIZE_PT };

// A larger map is drawn in blocks of 4 × 4 tiles, which bounds its memory and each pause.
const MAX_ITEM_COUNT_PER_SCENE = 500;
const BLOCK_ZOOM_OFFSET = 2;

function getBlock({ z, x, y }) {
  return {
    z: Math.max(0, z - BLOCK_ZOOM_OFFSET),
    x: x >> BLOCK_ZOOM_OFFSET,
    y: y >> BLOCK_ZOOM_OFFSET,
  };
}

function compareByBlock(first, second) {
  const [firstBlock, secondBlock] = [getBlock(first), getBlock(second)];
  return (
    first.z - second.z ||
    firstBlock.y - secondBlock.y ||
    firstBlock.x - secondBlock.x
  );
}

function getTileBounds({ z, x, y }) {
  const [west, north] = unprojectFromMercator([x / 2 ** z, y / 2 ** z]);
  const [east, south] = unprojectFromMercator([
    (x + 1) / 2 ** z,
    (y + 1) / 2 ** z,
  ]);
  return [west, south, east, north];
}

/**
 * Draws map items as transparent PNG tiles into an MBTiles database. Empty tiles are left out.
 *
 * @param {object} options
 * @param {import("./write-tile-set.js").TileDatabase} options.database
 * @param {string} options.name
 * @param {object[]} options.items
 * @param {(image: { svg: string, widthPx: number, heightPx: number }) => Promise<Uint8Array>} options.rasterizeSvg
 * @param {AbortSignal} [options.signal]
 * @param {(fraction: number) => void} [options.onProgress]
 */
export async function writeItemMbtiles({
  database,
  name,
  items,
  rasterizeSvg,
  signal,
  onProgress,
}) {
  if (items.length === 0) throw new RangeError("items must not be empty");

  const task = createTask({ signal, onProgress });
  const index = await createSceneIndexInSteps(items, () =>
    task.reportProgress(0),
  );
  const { bounds, tiles } = await planItemTiles(
    items,
    task.createSubtask(0, 0),
  );

  // Patterns and names continue across tile edges within a scene, so a small map has one per zoom.
  const isSplit = items.length > MAX_ITEM_COUNT_PER_SCENE;
  const getSceneBounds = (tile) =>
    isSplit ? getTileBounds(getBlock(tile)) : bounds;
  tiles.sort(compareByBlock);

  let current = null;
  async function loadTile(tile, yieldIfDue) {
    const zoom = tile.z;
    const view = {
      bounds: getSceneBounds(tile),
      zoom,
      maxPrimitiveCount: Infinity,
    };
    const key = `${zoom}/${view.bounds}`;
    if (current?.key !== key) {
      current = {
        key,
        scene: await buildSceneInSteps(index, view, yieldIfDue),
      };
      await yieldIfDue();
    }

    const svg = renderSceneSvg(current.scene, {
      bounds: getTileBounds(tile),
      zoom,
      ...TILE_SIZE,
    });
    return svg ? rasterizeSvg({ svg, ...TILE_SIZE }) : null;
  }

  await writeTileSet({ database, name, bounds, tiles, loadTile, task });
}

/** Copies existing tiles, such as those of a converted PDF sheet, into an MBTiles database. */
export function writeRasterMbtiles({
  database,
  name,
  bounds,
  tiles,
  loadTile,
  signal,
  onProgress,
}) {
  return writeTileSet({
    database,
    name,
    bounds,
    tiles,
    loadTile,
    task: createTask({ signal, onProgress }),
  });
}
