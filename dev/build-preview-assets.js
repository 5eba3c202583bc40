// Unpacks the exercise area into the preview's static files.
import {
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import initSqlJs from "sql.js";

const inputDirectory = path.join(import.meta.dirname, "exercise-area");
const outputDirectory = path.join(
  import.meta.dirname,
  "preview/public/generated",
);
const { Database } = await initSqlJs();

function extractTiles(fileName) {
  const database = new Database(
    readFileSync(path.join(inputDirectory, fileName)),
  );
  const [{ values }] = database.exec(
    "SELECT zoom_level, tile_column, tile_row, tile_data FROM tiles",
  );

  for (const [zoom, column, tmsRow, bytes] of values) {
    const columnDirectory = path.join(
      outputDirectory,
      path.parse(fileName).name,
      `${zoom}/${column}`,
    );
    mkdirSync(columnDirectory, { recursive: true });
    writeFileSync(
      path.join(columnDirectory, `${2 ** zoom - 1 - tmsRow}.webp`),
      bytes,
    );
  }
  database.close();
}

mkdirSync(path.join(outputDirectory, "samples"), { recursive: true });

for (const fileName of readdirSync(inputDirectory)) {
  if (fileName.endsWith(".mbtiles")) extractTiles(fileName);
  else
    copyFileSync(
      path.join(inputDirectory, fileName),
      path.join(outputDirectory, "samples", fileName),
    );
}
