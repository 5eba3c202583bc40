import { getLongitudeSpan } from "../../layers/bounds.js";

// About 1 km. Every forecast position is a multiple of it, so that nearby clients share forecasts.
const BASE_SPACING_DEG = 0.01;
const MAX_POINT_COUNT = 24;

const roundToBaseSpacing = (degrees) => Number(degrees.toFixed(2));

/** Returns the forecast position nearest to `position`. */
export function snapToWeatherGrid({ lat, lon }) {
  return {
    lat: roundToBaseSpacing(lat),
    lon: roundToBaseSpacing(lon > 180 ? lon - 360 : lon),
  };
}

const countMultiples = (min, max, spacing) =>
  Math.floor(max / spacing) - Math.ceil(min / spacing) + 1;

function listMultiples(min, max, spacing) {
  const firstMultiple = Math.ceil(min / spacing);
  return Array.from(
    { length: countMultiples(min, max, spacing) },
    (_, index) => (firstMultiple + index) * spacing,
  );
}

/** Returns the positions of the finest grid that has at most 24 within `bounds`. */
export function listWeatherGridPositions([west, south, wrappedEast, north]) {
  const east = west + getLongitudeSpan(west, wrappedEast);
  const countPoints = (spacing) =>
    countMultiples(west, east, spacing) * countMultiples(south, north, spacing);

  let spacing = BASE_SPACING_DEG;
  while (countPoints(spacing) > MAX_POINT_COUNT) spacing *= 2;

  return listMultiples(south, north, spacing).flatMap((lat) =>
    listMultiples(west, east, spacing).map((lon) =>
      snapToWeatherGrid({ lat, lon }),
    ),
  );
}
