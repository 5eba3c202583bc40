import { radii } from "@flankline/core/design";
import { projectToMercator, wrapLongitude } from "@flankline/core/measurement";
import { StyleSheet, View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { TerrainBackdrop, useTheme } from "../../../ui/index.js";

const SIZE_PT = 48;
const LINE_EXTENT_PT = 32;

function fitPaths(paths) {
  const [originLon] = paths[0][0];
  const projectCoordinate = ([lon, lat]) =>
    projectToMercator([wrapLongitude(lon - originLon), lat]);
  const projected = paths.flat().map(projectCoordinate);
  const ranges = [0, 1].map((axis) => {
    const values = projected.map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { centre: (min + max) / 2, extent: max - min };
  });

  const scale =
    LINE_EXTENT_PT /
    Math.max(ranges[0].extent, ranges[1].extent, Number.EPSILON);
  const fitCoordinate = (coordinate) =>
    projectCoordinate(coordinate).map(
      (value, axis) => SIZE_PT / 2 + (value - ranges[axis].centre) * scale,
    );
  return paths.map((path) => path.map(fitCoordinate));
}

/** The shape of a track, north up, from its paths of `[lon, lat]` coordinates. */
export function TrackThumbnail({ paths }) {
  const { colorText, colorSurface } = useTheme();
  const fittedPaths = fitPaths(paths);
  const [startX, startY] = fittedPaths[0][0];

  return (
    <TerrainBackdrop style={styles.tile}>
      <View aria-hidden>
        <Svg width={SIZE_PT} height={SIZE_PT}>
          <Path
            d={fittedPaths.map((path) => `M${path.join("L")}`).join("")}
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
