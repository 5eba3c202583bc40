import { buildTileUrl } from "@flankline/core/layers";
import { projectToMercator, TILE_SIZE_PT } from "@flankline/core/measurement";
import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useServices } from "../../runtime/index.js";

/** Returns `{ z, x, y, frame }` for each tile under a view of `size` points around `centre`. */
function layOutTiles({ minZoom, maxZoom }, centre, zoom, { width, height }) {
  const z = Math.min(maxZoom, Math.round(zoom));
  if (z < minZoom) return [];

  const tilesPerSide = 2 ** z;
  const sizePt = TILE_SIZE_PT * 2 ** (zoom - z);
  const [centreX, centreY] = projectToMercator([centre.lon, centre.lat]);
  const left = centreX * tilesPerSide - width / 2 / sizePt;
  const top = centreY * tilesPerSide - height / 2 / sizePt;

  const tiles = [];
  for (
    let column = Math.floor(left);
    column < left + width / sizePt;
    column++
  ) {
    for (let y = Math.floor(top); y < top + height / sizePt; y++) {
      // The extra point hides seams from rounding to device pixels.
      const frame = {
        left: (column - left) * sizePt,
        top: (y - top) * sizePt,
        width: sizePt + 1,
        height: sizePt + 1,
      };
      tiles.push({ z, x: (column + tilesPerSide) % tilesPerSide, y, frame });
    }
  }
  return tiles;
}

/** Fills its parent with a still picture of a tile source. It stays transparent while offline. */
export function TilePreview({ source, centre, zoom }) {
  const { config } = useServices();
  const [size, setSize] = useState(null);
  const tiles = size ? layOutTiles(source, centre, zoom, size) : [];

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {tiles.map((tile, index) => (
        <Image
          key={index}
          source={{ uri: buildTileUrl(config.apiUrl, source.id, tile) }}
          style={[styles.tile, tile.frame]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { position: "absolute" } });
