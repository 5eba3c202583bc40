import { feature } from "topojson-client";
import countries from "world-atlas/countries-110m.json";

/** The atlas joins rings across the antimeridian, which a flat map would draw around the world. */
function unwrapRing(ring) {
  let previousLon = ring[0][0];
  const unwrappedRing = ring.map(([lon, lat]) => {
    previousLon = lon - 360 * Math.round((lon - previousLon) / 360);
    return [previousLon, lat];
  });

  const startLon = ring[0][0];
  const circlesThePole = Math.abs(previousLon - startLon) > 180;
  return circlesThePole
    ? [...unwrappedRing, [previousLon, -90], [startLon, -90], ring[0]]
    : unwrappedRing;
}

/** Natural Earth's countries at 1:110 000 000, as one MultiPolygon. */
export function buildWorldOutline() {
  const polygons = feature(countries, "countries").features.flatMap(
    ({ geometry }) =>
      geometry.type === "Polygon"
        ? [geometry.coordinates]
        : geometry.coordinates,
  );
  return {
    type: "MultiPolygon",
    coordinates: polygons.flat().map((ring) => [unwrapRing(ring)]),
  };
}
