/** Original files, one directory per fingerprint, shared by the sheets that came from them. */
export const DOCUMENTS_DIRECTORY = "pdf-maps/documents";

/** Thumbnails and tiles, one directory per sheet. */
export const SHEETS_DIRECTORY = "pdf-maps/sheets";

/** Returns the directory that holds a sheet's original PDF. */
export const getDocumentDirectory = ({ fingerprint }) =>
  `${DOCUMENTS_DIRECTORY}/${fingerprint}`;

/** Returns the path of a sheet's original PDF. It keeps its name, which the share sheet shows. */
export const getDocumentPath = (pdfMap) =>
  `${getDocumentDirectory(pdfMap)}/${pdfMap.fileName}`;

/** Returns the directory of everything made from a sheet. */
export const getSheetDirectory = ({ id }) => `${SHEETS_DIRECTORY}/${id}`;

/** Returns the path of a sheet's thumbnail. */
export const getThumbnailPath = (pdfMap) =>
  `${getSheetDirectory(pdfMap)}/thumbnail.jpg`;

/** Returns the directory of a sheet's `"overview"` or `"full"` tiles, stored as `tileSet/z/x/y`. */
export const getTileDirectory = (pdfMap, detail) =>
  `${getSheetDirectory(pdfMap)}/${detail}`;

/** Returns the path of a tile in a directory from `getTileDirectory`. */
export const getTilePath = (tileDirectory, { tileSet, z, x, y }) =>
  `${tileDirectory}/${tileSet}/${z}/${x}/${y}`;

/**
 * Returns the two `z/x/y` directories that draw a ready sheet as it is shown, the lower one first.
 * No address is in both, and either may be missing. A tile layer cannot be clipped, so the tiles
 * around the neatline have a cropped copy.
 */
export function listShownTileDirectories(pdfMap) {
  const tileSets = [pdfMap.hasMargins ? "margin" : "edge", "interior"];
  return tileSets.map(
    (tileSet) => `${getTileDirectory(pdfMap, pdfMap.detail)}/${tileSet}`,
  );
}
