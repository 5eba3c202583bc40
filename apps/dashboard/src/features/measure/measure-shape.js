import {
  buildCirclePolygon,
  measureBearingDeg,
  measureDistanceM,
  measureGeometry,
} from "@flankline/core/measurement";
import { findSelfCrossing } from "@flankline/core/scene";

/**
 * Measures the clicked positions as a "line", a "polygon" or a "circle".
 * An outline that crosses itself has no `areaM2`, because its lobes would cancel out.
 *
 * @returns {{ outline: number[][], values: Record<string, number>, isSelfCrossing?: boolean }}
 */
export function measureShape(shape, positions) {
  const coordinates = positions.map(({ lat, lon }) => [lon, lat]);
  if (positions.length < 2) return { outline: coordinates, values: {} };

  if (shape === "circle") {
    const radiusM = measureDistanceM(positions[0], positions.at(-1));
    const [outline] = buildCirclePolygon(coordinates[0], radiusM).coordinates;
    return {
      outline,
      values: measureGeometry({
        geometry: { type: "Point", coordinates: coordinates[0] },
        radiusM,
      }),
    };
  }

  if (shape === "polygon" && positions.length > 2) {
    const outline = [...coordinates, coordinates[0]];
    const { areaM2, perimeterM } = measureGeometry({
      geometry: { type: "Polygon", coordinates: [outline] },
    });
    const isSelfCrossing = findSelfCrossing(outline) !== null;
    return {
      outline,
      isSelfCrossing,
      values: isSelfCrossing ? { perimeterM } : { areaM2, perimeterM },
    };
  }

  const { lengthM } = measureGeometry({
    geometry: { type: "LineString", coordinates },
  });
  return {
    outline: coordinates,
    values: {
      lengthM,
      bearingDeg: measureBearingDeg(positions.at(-2), positions.at(-1)),
    },
  };
}
