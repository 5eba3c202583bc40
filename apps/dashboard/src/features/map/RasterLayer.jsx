import { buildTileUrlTemplate } from "@flankline/core/layers";
import { use, useEffect, useId } from "react";
import { useStore } from "zustand";
import { useApiClient } from "../session/index.js";
import { MapContext } from "./map-context.js";
import { BASEMAP_SLOT, OVERLAY_SLOT } from "./map-style.js";

/** Draws one of the server's tile sources: a basemap at the bottom, any other above it. */
export function RasterLayer({ source, ticket, opacity = 1 }) {
  const { map, store } = use(MapContext);
  const isStyleLoaded = useStore(store, (state) => state.isStyleLoaded);
  const urlTemplate = buildTileUrlTemplate(
    useApiClient().baseUrl,
    source.id,
    ticket,
  );
  const id = useId();

  useEffect(() => {
    if (!isStyleLoaded) return undefined;

    const { bounds, minZoom, maxZoom, role } = source;
    // MapLibre cannot express bounds that cross the antimeridian.
    const extent = bounds[0] < bounds[2] ? { bounds } : {};
    map.addSource(id, {
      type: "raster",
      tiles: [urlTemplate],
      tileSize: 256,
      minzoom: minZoom,
      maxzoom: maxZoom,
      ...extent,
    });
    map.addLayer(
      { id, type: "raster", source: id, paint: { "raster-fade-duration": 0 } },
      role === "basemap" ? BASEMAP_SLOT : OVERLAY_SLOT,
    );

    return () => {
      if (map.getStyle()) map.removeLayer(id).removeSource(id);
    };
  }, [map, isStyleLoaded, id, source, urlTemplate]);

  useEffect(() => {
    if (isStyleLoaded) map.setPaintProperty(id, "raster-opacity", opacity);
  }, [map, isStyleLoaded, id, source, urlTemplate, opacity]);

  return null;
}
