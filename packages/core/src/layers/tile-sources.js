import { containsPosition } from "../measurement/index.js";

/** Returns the `{z}/{x}/{y}` address of a tile source. Only an agency layer needs a `ticket`. */
export function buildTileUrlTemplate(apiUrl, sourceId, ticket) {
  const query = ticket ? `?ticket=${encodeURIComponent(ticket)}` : "";
  return `${apiUrl}/tiles/${sourceId}/{z}/{x}/{y}${query}`;
}

/** Returns the address of one tile of a public source. */
export function buildTileUrl(apiUrl, sourceId, { z, x, y }) {
  return `${apiUrl}/tiles/${sourceId}/${z}/${x}/${y}`;
}

/**
 * Returns the basemap to draw at `centre`: the chosen one if it covers that position, otherwise the
 * first that does, preferring `style` and then `tone`. Returns null where none does.
 */
export function selectBasemapSource(
  tileSources,
  { centre, style, tone, sourceId },
) {
  const candidates = tileSources.filter(
    ({ role, bounds }) =>
      role === "basemap" && containsPosition(bounds, centre),
  );
  return (
    candidates.find((source) => source.id === sourceId) ??
    candidates.find(
      (source) => source.style === style && source.tone === tone,
    ) ??
    candidates.find((source) => source.style === style) ??
    candidates[0] ??
    null
  );
}

/** Returns whether symbols on a basemap are drawn over a `"light"` or a `"dark"` ground. */
export function getSourceTone({ style, tone }) {
  return style === "satellite" || tone === "dark" ? "dark" : "light";
}
