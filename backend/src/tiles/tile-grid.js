const HALF_WORLD_M = 20_037_508.342789244;

/** Returns the EPSG:3857 `[minX, minY, maxX, maxY]` of an XYZ tile, in metres. */
export function getTileMercatorBounds({ z, x, y }) {
  const tileSizeM = (2 * HALF_WORLD_M) / 2 ** z;
  const minX = x * tileSizeM - HALF_WORLD_M;
  const maxY = HALF_WORLD_M - y * tileSizeM;
  return [minX, maxY - tileSizeM, minX + tileSizeM, maxY];
}

/** Returns the `[west, south, east, north]` of an XYZ tile, in degrees. */
export function getTileBounds(tile) {
  const [minX, minY, maxX, maxY] = getTileMercatorBounds(tile);
  const getLon = (xM) => (xM / HALF_WORLD_M) * 180;
  const getLat = (yM) =>
    (Math.atan(Math.sinh((yM / HALF_WORLD_M) * Math.PI)) * 180) / Math.PI;
  return [getLon(minX), getLat(minY), getLon(maxX), getLat(maxY)];
}

/** Returns the tile at `ancestorZoom` that contains `tile`. */
export function getAncestorTile({ z, x, y }, ancestorZoom) {
  const scale = 2 ** (z - ancestorZoom);
  return {
    z: ancestorZoom,
    x: Math.floor(x / scale),
    y: Math.floor(y / scale),
  };
}
