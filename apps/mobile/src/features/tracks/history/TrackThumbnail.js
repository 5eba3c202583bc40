import { radii } from "@flankline/core/design";
import { projectToMercator, wrapLongitude } from "@flankline/core/measurement";
import { StyleSheet, View } from "react-native";
import { Circle, Polyline, Svg } from "react-native-svg";
import { TerrainBackdrop, useTheme } from "../../../ui/index.js";

const SIZE_PT = 48;
const LINE_EXTENT_PT = 32;

function fitCoordinates(coordinates) {
  const [originLon] = coordinates[0];
  const projected = coordinates.map(([lon, lat]) =>
    projectToMercator([wrapLongitude(lon - originLon), lat]),
  );
  const ranges = [0, 1].map((axis) => {
    const values = projected.map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { centre: (min + max) / 2, extent: max - min };
  });

  const scale =
    LINE_EXTENT_PT /
    Math.max(ranges[0].extent, ranges[1].extent, Number.EPSILON);
  return projected.map((point) =>
    point.map(
      (value, axis) => SIZE_PT / 2 + (value - ranges[axis].centre) * scale,
    ),
  );
}

/** The shape of a track, north up, from its `[lon, lat]` coordinates. */
export function TrackThumbnail({ coordinates }) {
  const { colorText, colorSurface } = useTheme();
  const points = fitCoordinates(coordinates);
  const [startX, startY] = points[0];

  return (
    <TerrainBackdrop style={styles.tile}>
      <View aria-hidden>
        <Svg width={SIZE_PT} height={SIZE_PT}>
          <Polyline
            points={points.join(" ")}
            fill="none"
            stroke={colorText}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={startX}
            cy={startY}
            r={3}
            fill={colorSurface}
            stroke={colorText}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
    </TerrainBackdrop>
  );
}

const styles = StyleSheet.create({
  tile: { width: SIZE_PT, height: SIZE_PT, borderRadius: radii.md },
});
