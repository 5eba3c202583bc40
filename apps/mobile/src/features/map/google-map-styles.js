const buildColorRule = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

/** Google map styling that hides shop icons, which look like map symbols. */
export const LIGHT_MAP_STYLE = [
  { featureType: "poi.business", stylers: [{ visibility: "off" }] },
];

/** Google map styling for night use. Android reads the SDK's own dark scheme only when the map is created. */
export const DARK_MAP_STYLE = [
  ...LIGHT_MAP_STYLE,
  buildColorRule("all", "geometry", "#19241F"),
  buildColorRule("all", "labels.text.fill", "#A9B6AE"),
  buildColorRule("all", "labels.text.stroke", "#0B1210"),
  buildColorRule("administrative", "geometry.stroke", "#7F8D86"),
  buildColorRule("poi.park", "geometry", "#1D2E25"),
  buildColorRule("road", "geometry", "#55615A"),
  buildColorRule("road.highway", "geometry", "#8A7A52"),
  buildColorRule("water", "geometry", "#1F4660"),
];
