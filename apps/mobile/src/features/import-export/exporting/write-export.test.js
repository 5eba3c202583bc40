import { createFakeExportServices } from "@flankline/dev/fakes/export-services.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";
import { createTestServices } from "../../../../test/services.js";
import { getMapData, startMapData } from "../../map-data/index.js";
import { startSession } from "../../session/index.js";
import { createTileLoader, selectPrintSource } from "./basemap-tiles.js";
import { writeExport } from "./write-export.js";

const PDF_MAP = {
  id: "sheet",
  detail: "full",
  hasMargins: false,
  viewport: { bounds: [150, -34, 151, -33] },
};
const SHEET_REQUEST = { formatId: "mbtiles", title: "Topo", pdfMap: PDF_MAP };
const PACK = {
  id: "pack",
  bounds: [150, -34, 151, -33],
  sources: [{ id: "terrain", role: "basemap", maxZoom: 14 }],
};

async function createExportServices() {
  const services = await createTestServices();
  for (const tilePath of ["interior/2/3/2", "edge/1/1/1", "margin/0/0/0"]) {
    await services.fileSystem.writeText(
      `pdf-maps/sheets/sheet/full/${tilePath}`,
      tilePath,
    );
  }
  return Object.assign(services, createFakeExportServices(services));
}

test("a recorded track is exported with its times", async () => {
  const services = await createTestServices();
  await startSession(services);
  await startMapData(services);
  const mapData = getMapData(services);
  const mapId = mapData.getCurrentMap().id;
  const item = await mapData.createItem(mapId, {
    type: "line",
    geometry: {
      type: "LineString",
      coordinates: [
        [2, 1],
        [4, 3],
      ],
    },
    trackSegments: [
      [
        { lat: 1, lon: 2, t: 0 },
        { lat: 3, lon: 4, t: 5000 },
      ],
    ],
  });

  const { uri } = await writeExport(
    services,
    { formatId: "gpx", title: "Walk", mapId, items: [item] },
    {},
  );

  expect(await services.fileSystem.readText(uri)).toContain(
    'lon="4"><time>1970-01-01T00:00:05.000Z',
  );
});

test("a sheet is exported with the tiles that the map shows", async () => {
  const services = await createExportServices();

  const { uri } = await writeExport(services, SHEET_REQUEST, {});

  const database = new (await initSqlJs()).Database(
    await services.fileSystem.readBytes(uri),
  );
  expect(
    database.exec(
      "SELECT zoom_level, tile_column, tile_row FROM tiles ORDER BY 1",
    )[0].values,
  ).toEqual([
    [1, 1, 0],
    [2, 3, 1],
  ]);
});

test("a cancelled export leaves no file", async () => {
  const services = await createExportServices();

  const exporting = writeExport(services, SHEET_REQUEST, {
    signal: { aborted: true },
  });

  await expect(exporting).rejects.toMatchObject({ code: "cancelled" });
  expect(await services.fileSystem.hasPath("temporary/exports")).toBe(false);
});

test("offline, a PDF takes its basemap from a downloaded pack", async () => {
  const services = await createTestServices();
  await services.fileSystem.writeBytes(
    "offline-packs/pack/terrain/14/1/2",
    Uint8Array.of(0xff, 0xd8, 0xff),
  );
  const basemap = {
    serverSources: [],
    packs: [PACK],
    choice: { style: "terrain" },
  };
  const source = selectPrintSource(basemap, { lat: -33.6, lon: 150.3 });

  const bytes = await createTileLoader(services, { basemap, source })({
    z: 14,
    x: 1,
    y: 2,
  });

  expect([...bytes]).toEqual([0xff, 0xd8, 0xff]);
});
