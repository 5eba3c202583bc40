import assert from "node:assert/strict";
import { test } from "node:test";
import initializeSqlJs from "sql.js";
import { createTask } from "../tasks/index.js";
import { writeItemMbtiles } from "./export-mbtiles.js";
import { planItemTiles } from "./plan-item-tiles.js";

const { Database } = await initializeSqlJs();

async function writePointOverlay(options) {
  const database = new Database();
  const items = [
    {
      id: "a",
      type: "point",
      name: "",
      geometry: { type: "Point", coordinates: [150.3, -33.6] },
    },
  ];
  await writeItemMbtiles({
    database,
    name: "O'Brien",
    items,
    rasterizeSvg: async () => Uint8Array.of(1),
    ...options,
  });
  return (sql) => database.exec(sql)[0].values;
}

test("stores only the tiles with something drawn, with rows counted from the south", async () => {
  const selectRows = await writePointOverlay();

  assert.deepEqual(
    selectRows("SELECT tile_column, tile_row FROM tiles WHERE zoom_level = 10"),
    [[939, 410]],
  );
});

test("describes the tiles as a PNG overlay", async () => {
  const selectRows = await writePointOverlay();

  const { name, format, type, minzoom, maxzoom } = Object.fromEntries(
    selectRows("SELECT * FROM metadata"),
  );

  assert.deepEqual(
    [name, format, type, minzoom, maxzoom],
    ["O'Brien", "png", "overlay", "10", "17"],
  );
});

test("stops when its signal is aborted", () =>
  assert.rejects(writePointOverlay({ signal: AbortSignal.abort() }), {
    code: "cancelled",
  }));

function planLineTiles(start, end) {
  const geometry = { type: "MultiLineString", coordinates: [[start, end]] };
  return planItemTiles([{ type: "line", geometry }], createTask());
}

test("a one-degree area stops at zoom 13", async () => {
  const { tiles } = await planLineTiles([150, -34], [151, -33]);

  assert.equal(tiles.at(-1).z, 13);
});

test("an item across the antimeridian has tiles on both sides", async () => {
  const { tiles } = await planLineTiles([179.99, -16.8], [-179.99, -16.8]);

  assert.deepEqual(
    [...new Set(tiles.filter(({ z }) => z === 10).map(({ x }) => x))],
    [1023, 0],
  );
});

test("a map that is drawn in blocks has the same tiles", async () => {
  const geometry = { type: "Point", coordinates: [150.3, -33.6] };
  const items = Array.from({ length: 501 }, (_, index) => ({
    id: `${index}`,
    type: "point",
    geometry,
  }));

  const selectRows = await writePointOverlay({ items });

  assert.deepEqual(
    selectRows("SELECT tile_column, tile_row FROM tiles WHERE zoom_level = 10"),
    [[939, 410]],
  );
});
