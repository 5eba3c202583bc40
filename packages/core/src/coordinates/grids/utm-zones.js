import * as mgrsModule from "mgrs";

// The package has only a default export in Node, and only named exports in bundlers.
const { default: mgrs = mgrsModule } = { ...mgrsModule };

export const MIN_UTM_LATITUDE = -80;
export const MAX_UTM_LATITUDE = 84;
export const BAND_LETTERS = "CDEFGHJKLMNPQRSTUVWX";

const ZONE_COUNT = 60;
const BAND_HEIGHT_DEG = 8;
const ZONES_WITHOUT_BAND_X = [32, 34, 36];

/** Tests whether a position is on a polar (UPS) grid instead of UTM. */
export function isPolarPosition({ lat }) {
  return lat < MIN_UTM_LATITUDE || lat >= MAX_UTM_LATITUDE;
}

/** Returns the `{ zone, band }` of a non-polar position, with the Norway and Svalbard exceptions. */
export function getZoneAndBand({ lat, lon }) {
  const zoneBandAndSquare = mgrs.forward([lon, lat], 0);
  return {
    zone: parseInt(zoneBandAndSquare, 10),
    band: zoneBandAndSquare.at(-3),
  };
}

/** Returns the band of a latitude. A square that reaches past the last band still belongs to it. */
export function getBandLetter(lat) {
  return mgrs.getLetterDesignator(
    Math.min(Math.max(lat, MIN_UTM_LATITUDE), MAX_UTM_LATITUDE),
  );
}

/** Tests whether `zone` exists, in `band` if one is given. */
export function isValidZone(zone, band) {
  if (band === "X" && ZONES_WITHOUT_BAND_X.includes(zone)) return false;
  return zone >= 1 && zone <= ZONE_COUNT;
}

/** Tests whether `easting` is in one of the eight 100 km columns of a zone. */
export function isUtmEasting(easting) {
  return easting >= 100_000 && easting < 900_000;
}

/** Returns the zone that is `offset` zones east of `zone`, across the antimeridian. */
export function offsetZone(zone, offset) {
  return ((zone - 1 + offset + ZONE_COUNT) % ZONE_COUNT) + 1;
}

/** Returns the `{ south, north }` latitudes of a band letter. */
export function getBandLatitudes(band) {
  const south = MIN_UTM_LATITUDE + BAND_LETTERS.indexOf(band) * BAND_HEIGHT_DEG;
  return {
    south,
    north: band === "X" ? MAX_UTM_LATITUDE : south + BAND_HEIGHT_DEG,
  };
}
