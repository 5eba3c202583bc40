/** Reduces the EPSG, OGC and Esri spellings of a name to one key: `D_WGS_1984` becomes `wgs1984`. */
export function normalizeName(text) {
  return text
    .toLowerCase()
    .replace(/^(d|gcs)_|[ _]ensemble$/g, "")
    .replace(/[^a-z0-9+]/g, "");
}
