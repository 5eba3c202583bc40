import { projectToMercator, TILE_SIZE_PT } from "@flankline/core/measurement";

// A scene is painted on every frame of a pan, so each path is projected once.
const mercatorPaths = new WeakMap();

function getMercatorPath(coordinates) {
  if (!mercatorPaths.has(coordinates))
    mercatorPaths.set(coordinates, coordinates.map(projectToMercator));
  return mercatorPaths.get(coordinates);
}

/** Converts `[lon, lat]` to the pixels of a north-up view, in the copy of the world nearest its centre. */
export function createScreenProjection({ centre, zoom, widthPx, heightPx }) {
  const worldSizePx = TILE_SIZE_PT * 2 ** zoom;
  const [centreX, centreY] = projectToMercator([centre.lon, centre.lat]);
  const convertX = (x) => (x - centreX) * worldSizePx + widthPx / 2;
  const convertY = (y) => (y - centreY) * worldSizePx + heightPx / 2;

  return {
    projectCoordinate(coordinate) {
      const [x, y] = projectToMercator(coordinate);
      return [convertX(x - Math.round(x - centreX)), convertY(y)];
    },

    /** Adds a subpath to a canvas context. It stays continuous across the antimeridian. */
    tracePath(context, coordinates) {
      const path = getMercatorPath(coordinates);
      let x = centreX;
      for (let index = 0; index < path.length; index++) {
        const point = path[index];
        x =
          Math.abs(point[0] - x) > 0.5
            ? point[0] - Math.round(point[0] - x)
            : point[0];
        if (index === 0) context.moveTo(convertX(x), convertY(point[1]));
        else context.lineTo(convertX(x), convertY(point[1]));
      }
    },
  };
}

/** The topmost marker or label of `scene` under a screen point. */
export function findPrimitiveAt(
  { markers = [], labels = [] },
  projection,
  { x, y },
) {
  return [
    ...markers.filter((marker) => !marker.isDecoration),
    ...labels,
  ].findLast(
    ({
      coordinate,
      sizePt,
      widthPt = sizePt,
      heightPt = sizePt,
      offsetYPt = 0,
    }) => {
      const [centreX, centreY] = projection.projectCoordinate(coordinate);
      return (
        Math.abs(x - centreX) <= widthPt / 2 &&
        Math.abs(y - centreY - offsetYPt) <= heightPt / 2
      );
    },
  );
}
