/** Every child of the home map. */
export function MapLayers() {
  return null;
}
