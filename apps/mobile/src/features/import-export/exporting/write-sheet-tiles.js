import { writeRasterMbtiles } from "@flankline/core/mbtiles";
import {
  getSheetBounds,
  listShownTileDirectories,
} from "../../pdf-maps/index.js";

async function listStoredTiles(fileSystem, directory) {
  const tiles = [];
  for (const z of await fileSystem.listDirectory(directory)) {
    for (const x of await fileSystem.listDirectory(`${directory}/${z}`)) {
      for (const y of await fileSystem.listDirectory(
        `${directory}/${z}/${x}`,
      )) {
        tiles.push({
          z: Number(z),
          x: Number(x),
          y: Number(y),
          path: `${directory}/${z}/${x}/${y}`,
        });
      }
    }
  }
  return tiles;
}

/** @type {import("./write-export.js").Writer} */
export async function writeSheetTiles(
  { fileSystem, databaseFiles },
  { title, pdfMap },
  path,
  jobOptions,
) {
  const tileLists = await Promise.all(
    listShownTileDirectories(pdfMap).map((directory) =>
      listStoredTiles(fileSystem, directory),
    ),
  );

  const database = await databaseFiles.createDatabaseFile(path);
  try {
    await writeRasterMbtiles({
      database,
      name: title,
      bounds: getSheetBounds(pdfMap),
      tiles: tileLists.flat(),
      loadTile: (tile) => fileSystem.readBytes(tile.path),
      ...jobOptions,
    });
    return [];
  } finally {
    await database.close();
  }
}
