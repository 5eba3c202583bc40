import { pathToFileURL } from "node:url";
import Database from "libsql";
import { ConfigError } from "../config.js";

function prepareTileQuery({ id, file }) {
  try {
    return new Database(`${pathToFileURL(file)}?mode=ro`).prepare(
      "SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
    );
  } catch (error) {
    throw new ConfigError(
      `Tile source ${id} cannot read MBTiles file ${file}: ${error.message}`,
    );
  }
}

/** Returns a function that reads an XYZ tile's bytes from an MBTiles file, or null if it has none. */
export function createMbtilesReader(source) {
  const tileQuery = prepareTileQuery(source);

  return async ({ z, x, y }) => {
    // MBTiles numbers its rows from the south.
    const row = tileQuery.get(z, x, 2 ** z - 1 - y);
    return row?.tile_data ?? null;
  };
}
