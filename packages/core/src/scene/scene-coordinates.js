/** Returns a scene with `convert` applied to every coordinate. */
export function mapSceneCoordinates(
  { polygons, polylines, markers, labels },
  convert,
) {
  // A stroke and its halo share one path.
  const convertedPaths = new Map();
  function convertPath(path) {
    if (!convertedPaths.has(path)) convertedPaths.set(path, path.map(convert));
    return convertedPaths.get(path);
  }

  return {
    polygons: polygons.map((polygon) => ({
      ...polygon,
      rings: polygon.rings.map(convertPath),
    })),
    polylines: polylines.map((polyline) => ({
      ...polyline,
      coordinates: convertPath(polyline.coordinates),
    })),
    markers: markers.map((marker) => ({
      ...marker,
      coordinate: convert(marker.coordinate),
    })),
    labels: labels.map((label) => ({
      ...label,
      coordinate: convert(label.coordinate),
    })),
  };
}
