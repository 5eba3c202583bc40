import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { buildTileUrl, selectBasemapSource } from "@flankline/core/layers";
import { getPackPath } from "../../offline-packs/index.js";
import { getApiClient } from "../../session/index.js";

const TILE_TIMEOUT_MS = 15_000;
// The first three bytes of every JPEG file.
const JPEG_BASE64_PREFIX = "/9j/";

/**
 * @typedef {object} BasemapOptions
 * @property {object[]} serverSources The server's tile sources; none while it cannot be reached.
 * @property {object[]} packs The offline packs on the phone.
 * @property {{ style: string, sourceId: string | null }} choice The user's basemap.
 */

/**
 * Chooses the basemap of a printed page: the server's, or else the most detailed download. Google's
 * tiles may not be stored, so they are never printed.
 *
 * @param {BasemapOptions} basemap
 */
export function selectPrintSource({ serverSources, packs, choice }, centre) {
  const downloadedSources = packs
    .map((pack) => ({ ...pack.sources[0], bounds: pack.bounds }))
    .sort((first, second) => second.maxZoom - first.maxZoom);

  const options = { ...choice, centre, tone: "light" };
  return (
    selectBasemapSource(serverSources, options) ??
    selectBasemapSource(downloadedSources, options)
  );
}

/**
 * Creates the `loadTile` of a PDF export, which tries the offline packs and then the server. After one
 * network failure it stops asking the server, so that a poor connection costs one timeout.
 */
export function createTileLoader(
  services,
  { basemap, source, rendererClient, signal },
) {
  const { fileSystem } = services;
  let isServerReachable = basemap.serverSources.length > 0;

  async function readDownloadedTile({ z, x, y }) {
    for (const pack of basemap.packs) {
      const path = `${getPackPath(pack.id, source.id)}/${z}/${x}/${y}`;
      if (await fileSystem.hasPath(path)) return fileSystem.readBase64(path);
    }
    return null;
  }

  async function fetchTile(tile) {
    if (!isServerReachable) return null;
    try {
      const request = {
        url: buildTileUrl("", source.id, tile),
        responseType: "arraybuffer",
        timeout: TILE_TIMEOUT_MS,
        signal,
      };
      return toBase64(
        new Uint8Array(await getApiClient(services).request(request)),
      );
    } catch (error) {
      if (error.code === "network_error") isServerReachable = false;
      return null;
    }
  }

  return async function loadTile(tile) {
    const base64 = (await readDownloadedTile(tile)) ?? (await fetchTile(tile));
    if (!base64) return null;
    if (base64.startsWith(JPEG_BASE64_PREFIX)) return fromBase64(base64);

    // What cannot be decoded, such as a captive portal's page, counts as a missing tile.
    const image = await rendererClient
      .transcodeImage({ base64, mimeType: "image/jpeg" }, { signal })
      .catch(() => null);
    return image && fromBase64(image.base64);
  };
}
