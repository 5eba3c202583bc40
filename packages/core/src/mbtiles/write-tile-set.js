import { getBoundsCentre } from "../measurement/index.js";

/**
 * @typedef {object} TileDatabase A new, empty SQLite database, which the caller opens and closes.
 * @property {(sql: string) => unknown} exec
 * @property {(sql: string, parameters: unknown[]) => unknown} run
 *
 * @typedef {{ z: number, x: number, y: number }} Tile An XYZ address, with y from the north.
 */

// MBTiles 1.3. The application id is "MPBX".
const SCHEMA = `
  PRAGMA application_id = 0x4d504258;
  CREATE TABLE metadata (name TEXT, value TEXT);
  CREATE UNIQUE INDEX metadata_index ON metadata (name);
  CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
  CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);
`;

function buildMetadata({ name, bounds, zooms }) {
  const [west, south, east, north] = bounds;
  const { lat, lon } = getBoundsCentre(bounds);
  const [minZoom, maxZoom] = [Math.min(...zooms), Math.max(...zooms)];
  return {
    name,
    description: `${name}, exported from Flankline`,
    format: "png",
    type: "overlay",
    version: 1,
    // The format cannot express bounds that cross the antimeridian.
    bounds: west <= east ? bounds : [-180, south, 180, north],
    center: [lon, lat, Math.max(minZoom, maxZoom - 3)],
    minzoom: minZoom,
    maxzoom: maxZoom,
  };
}

async function insertMetadata(database, metadata) {
  for (const [key, value] of Object.entries(metadata)) {
    await database.run("INSERT INTO metadata VALUES (?, ?)", [
      key,
      String(value),
    ]);
  }
}

async function insertTiles(database, tiles, { loadTile, task }) {
  for (const [index, tile] of tiles.entries()) {
    const yieldIfDue = () => task.reportProgress(index / tiles.length);
    await yieldIfDue();
    const bytes = await loadTile(tile, yieldIfDue);
    if (!bytes) continue;

    const tmsRow = 2 ** tile.z - 1 - tile.y;
    await database.run("INSERT INTO tiles VALUES (?, ?, ?, ?)", [
      tile.z,
      tile.x,
      tmsRow,
      bytes,
    ]);
  }
}

/**
 * Writes raster tiles as an MBTiles overlay, holding one tile in memory at a time.
 *
 * @param {object} options
 * @param {TileDatabase} options.database
 * @param {string} options.name
 * @param {number[]} options.bounds
 * @param {Tile[]} options.tiles
 * @param {(tile: Tile, yieldIfDue: () => Promise<void>) => Promise<Uint8Array | null>} options.loadTile Null leaves the tile out.
 * @param {import("../tasks/create-task.js").Task} options.task
 */
export async function writeTileSet({
  database,
  name,
  bounds,
  tiles,
  loadTile,
  task,
}) {
  if (tiles.length === 0) throw new RangeError("tiles must not be empty");

  const zooms = new Set(tiles.map((tile) => tile.z));
  await database.exec(`${SCHEMA} BEGIN;`);
  try {
    await insertTiles(database, tiles, { loadTile, task });
    await insertMetadata(database, buildMetadata({ name, bounds, zooms }));
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await Promise.allSettled([database.exec("ROLLBACK;")]);
    throw error;
  }
  await database.exec("COMMIT;");
  await task.reportProgress(1);
}
