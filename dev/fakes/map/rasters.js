import { useIsOnline } from "@flankline/mobile/src/runtime/index.js";
import maplibre from "maplibre-gl";
import { useContext, useEffect, useId } from "react";
import { MapContext } from "./map-context.js";
import { LOWEST_SHAPE_LAYER_ID } from "./shapes.js";

const TILE_PROTOCOL = "tile";

// MapLibre fills a missing tile from its parent. The SDK draws nothing there.
maplibre.addProtocol(TILE_PROTOCOL, async ({ url }, { signal }) => {
  const response = await fetch(url.slice(`${TILE_PROTOCOL}://`.length), {
    signal,
  });
  const image =
    response.status === 200 ? await response.blob() : new ImageData(1, 1);
  return { data: await createImageBitmap(image) };
});

/** Keeps a map's raster layers in zIndex order, under its shapes. */
export function createRasterStack(map) {
  let layers = [];

  return {
    addRaster({ id, source, zIndex, zoomRange }) {
      const layerAbove = layers.find((layer) => layer.zIndex > zIndex);
      layers = [...layers, { id, zIndex }].sort(
        (first, second) => first.zIndex - second.zIndex,
      );
      map.addLayer(
        {
          id,
          type: "raster",
          source,
          ...zoomRange,
          paint: { "raster-fade-duration": 0 },
        },
        layerAbove?.id ?? LOWEST_SHAPE_LAYER_ID,
      );
    },

    removeRaster(id) {
      layers = layers.filter((layer) => layer.id !== id);
      map.removeLayer(id).removeSource(id);
    },
  };
}

/** A MapLibre raster or image source, drawn at `zIndex`. */
export function RasterLayer({ source, zIndex = 0, zoomRange, opacity = 1 }) {
  const { map, rasters } = useContext(MapContext);
  const id = useId();
  const layerJson = JSON.stringify({ id, source, zIndex, zoomRange });

  useEffect(() => {
    rasters.addRaster(JSON.parse(layerJson));
    return () => rasters.removeRaster(id);
  }, [rasters, id, layerJson]);

  useEffect(() => {
    map.setPaintProperty(id, "raster-opacity", opacity);
  }, [map, id, layerJson, opacity]);

  return null;
}

/** Stands in for UrlTile. As on a phone, iOS has no `opacity`, `maximumNativeZ` or `tileCachePath`. */
export function UrlTile({
  urlTemplate,
  minimumZ = 0,
  maximumZ = 22,
  zIndex,
  ...androidProps
}) {
  const { platform } = useContext(MapContext);
  const isOnline = useIsOnline();
  const {
    maximumNativeZ = maximumZ,
    tileSize = 256,
    opacity,
    tileCachePath,
    offlineMode,
  } = platform === "android" ? androidProps : {};

  const template =
    offlineMode && tileCachePath ? `${tileCachePath}/{z}/{x}/{y}` : urlTemplate;
  const isLocal =
    new URL(template, window.location.href).origin === window.location.origin;
  if (!isOnline && !isLocal) return null;

  // Android enlarges `maximumNativeZ` only until one of its pixels fills a tile.
  const lastZoom = Math.min(maximumZ, maximumNativeZ + Math.log2(tileSize));

  return (
    <RasterLayer
      source={{
        type: "raster",
        tiles: [`${TILE_PROTOCOL}://${template}`],
        tileSize: 256,
        minzoom: minimumZ,
        maxzoom: maximumNativeZ,
      }}
      zoomRange={{ maxzoom: Math.min(24, lastZoom - 0.5) }}
      zIndex={zIndex}
      opacity={opacity}
    />
  );
}

/** Stands in for Overlay. As on a phone, it has no `zIndex`, and on Android no `opacity`. */
export function Overlay({ image, bounds, opacity }) {
  const { platform } = useContext(MapContext);
  const [[firstLat, firstLon], [secondLat, secondLon]] = bounds;
  const [south, north] = [
    Math.min(firstLat, secondLat),
    Math.max(firstLat, secondLat),
  ];
  const [west, east] = [
    Math.min(firstLon, secondLon),
    Math.max(firstLon, secondLon),
  ];
  const coordinates = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
  const platformProps = platform === "android" ? {} : { opacity };

  return (
    <RasterLayer
      source={{
        type: "image",
        url: `${TILE_PROTOCOL}://${image.uri}`,
        coordinates,
      }}
      {...platformProps}
    />
  );
}
