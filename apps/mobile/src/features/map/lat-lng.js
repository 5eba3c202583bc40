import { wrapLongitude } from "@flankline/core/measurement";

/** Converts `{ lat, lon }` to react-native-maps' LatLng. */
export function convertPositionToLatLng({ lat, lon }) {
  return { latitude: lat, longitude: wrapLongitude(lon) };
}

/** Converts a GeoJSON `[lon, lat]` to react-native-maps' LatLng. */
export function convertCoordinateToLatLng([lon, lat]) {
  return { latitude: lat, longitude: wrapLongitude(lon) };
}

/** Converts react-native-maps' LatLng to `{ lat, lon }`. */
export function convertLatLngToPosition({ latitude, longitude }) {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}
