import { createContext } from "react";

/** Gives a MapView's children `{ map, shapes, rasters, platform, pressMarker }`. */
export const MapContext = createContext(null);

/** Converts react-native-maps' LatLng to `[lon, lat]`. */
export const convertToLngLat = ({ latitude, longitude }) => [
  longitude,
  latitude,
];

/** Builds the event that react-native-maps sends for a press or drag at a MapLibre LngLat. */
export function buildCoordinateEvent(lngLat, fields) {
  const { lat, lng } = lngLat.wrap();
  return {
    nativeEvent: { coordinate: { latitude: lat, longitude: lng }, ...fields },
  };
}
