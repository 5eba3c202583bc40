import { exportMapPdf, parsePrintFonts } from "@flankline/core/print";
import { FONT_ASSETS } from "../../../ui/index.js";
import { getTileRenderer } from "../../tile-renderer/index.js";
import { createTileLoader, selectPrintSource } from "./basemap-tiles.js";

async function loadFonts({ assets, fileSystem }) {
  const readFont = async (assetModule) =>
    fileSystem.readBytes(await assets.resolveUri(assetModule));
  return parsePrintFonts({
    400: await readFont(FONT_ASSETS.Rubik400),
    500: await readFont(FONT_ASSETS.Rubik500),
    600: await readFont(FONT_ASSETS.Rubik600),
  });
}

/** @type {import("./write-export.js").Writer} */
export async function writeMapPdf(services, request, path, jobOptions) {
  const { title, items, gridSystem, units, basemap, pageSetup } = request;
  const source = selectPrintSource(basemap, pageSetup.centre);
  const page = {
    ...pageSetup,
    gridSystem,
    title,
    items,
    units,
    tileSource: source,
    fonts: await loadFonts(services),
    timeMs: request.situationTimeMs ?? services.clock.now(),
  };

  const { bytes, warnings } = await getTileRenderer(services).runJob(
    (rendererClient) => {
      const loadTile = createTileLoader(services, {
        basemap,
        source,
        rendererClient,
        signal: jobOptions.signal,
      });
      return exportMapPdf({ ...page, loadTile, ...jobOptions });
    },
  );
  await services.fileSystem.writeBytes(path, bytes);
  return warnings;
}
