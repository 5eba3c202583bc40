import { useIsOnline } from "@flankline/mobile/src/runtime/index.js";
import { RasterLayer } from "./rasters.js";

const BASEMAPS = {
  terrain: { name: "terrain", background: "#DDE3CB" },
  standard: { name: "street", background: "#E6EEDD" },
  hybrid: { name: "satellite", background: "#3B4A33", isDark: true },
  dark: { name: "terrain-dark", background: "#19241F", isDark: true },
};
const ZOOM_RANGES = [
  {
    minzoom: 10,
    maxzoom: 14,
    bounds: [150.26023, -33.7158, 150.43878, -33.58052],
  },
  { minzoom: 15, maxzoom: 15, bounds: [150.315, -33.6694, 150.3808, -33.6147] },
];
const BASEMAP_Z_INDEX = -1_000_000;

/** Draws the exercise area where the SDK draws Google's tiles and logo. Like them, it needs the network. */
export function GoogleBasemap({
  mapType = "standard",
  customMapStyle = [],
  paddingBottom,
}) {
  const isOnline = useIsOnline();
  const hasDarkStyle = customMapStyle.some(
    (rule) => rule.elementType === "geometry",
  );
  const { name, background, isDark } =
    BASEMAPS[hasDarkStyle && mapType !== "hybrid" ? "dark" : mapType] ??
    BASEMAPS.terrain;
  const tiles = [
    `${window.location.origin}/generated/${name}/{z}/{x}/{y}.webp`,
  ];
  const logoStyle = {
    position: "absolute",
    left: 14,
    bottom: paddingBottom + 10,
    font: "19px Rubik400",
    color: isDark ? "#FFFFFF" : "#5F6368",
    textShadow: `0 0 3px ${isDark ? "#000000" : "#FFFFFF"}`,
    pointerEvents: "none",
  };

  return (
    <>
      <div style={{ position: "absolute", inset: 0, zIndex: -1, background }} />
      {isOnline &&
        mapType !== "none" &&
        ZOOM_RANGES.map((range) => (
          <RasterLayer
            key={range.minzoom}
            source={{ type: "raster", tiles, tileSize: 256, ...range }}
            zIndex={BASEMAP_Z_INDEX + range.minzoom}
          />
        ))}
      <div aria-hidden style={logoStyle}>
        Google
      </div>
    </>
  );
}
