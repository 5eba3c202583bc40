/** Raster layers are inserted below these empty layers, which fixes their order. */
export const BASEMAP_SLOT = "basemap-slot";
export const OVERLAY_SLOT = "overlay-slot";

const WORLD_COLORS = {
  light: { sea: "#C9DCE6", land: "#DDE3CB", border: "#9AA58F" },
  dark: { sea: "#0E1A22", land: "#19241F", border: "#3A4842" },
};

// The outline's coast is tens of kilometres out, so it fades before anyone could navigate by it.
const OUTLINE_FADE_ZOOMS = [5, 7];

function fadeWithZoom(from, to) {
  return [
    "interpolate",
    ["linear"],
    ["zoom"],
    OUTLINE_FADE_ZOOMS[0],
    from,
    OUTLINE_FADE_ZOOMS[1],
    to,
  ];
}

/** The style under every basemap. Its `world` source is filled by `loadWorldOutline`. */
export function buildMapStyle(themeName) {
  const { sea, land, border } = WORLD_COLORS[themeName];
  const outlineLayer = { source: "world", maxzoom: OUTLINE_FADE_ZOOMS[1] };

  return {
    version: 8,
    sources: {
      world: {
        type: "geojson",
        data: { type: "FeatureCollection", features: [] },
      },
    },
    layers: [
      {
        id: "sea",
        type: "background",
        paint: { "background-color": fadeWithZoom(sea, land) },
      },
      {
        ...outlineLayer,
        id: "land",
        type: "fill",
        paint: { "fill-color": land },
      },
      {
        ...outlineLayer,
        id: "borders",
        type: "line",
        paint: { "line-color": fadeWithZoom(border, land) },
      },
      ...[BASEMAP_SLOT, OVERLAY_SLOT].map((id) => ({
        id,
        type: "background",
        layout: { visibility: "none" },
        paint: {},
      })),
    ],
  };
}

/** Recolours the world outline in place, which keeps the raster layers. */
export function applyMapTheme(map, themeName) {
  for (const { id, paint } of buildMapStyle(themeName).layers) {
    for (const [property, value] of Object.entries(paint))
      map.setPaintProperty(id, property, value);
  }
}

/** Loads the world outline when the map is first zoomed out far enough to show it. */
export function loadWorldOutline(map) {
  async function loadIfVisible() {
    if (map.getZoom() >= OUTLINE_FADE_ZOOMS[1]) return;
    map.off("zoom", loadIfVisible);

    const { buildWorldOutline } = await import("./world-outline.js");
    if (map.getStyle()) map.getSource("world").setData(buildWorldOutline());
  }

  map.on("zoom", loadIfVisible);
  loadIfVisible();
}
