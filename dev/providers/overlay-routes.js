import { projectToMercator } from "@flankline/core/measurement";
import { renderAsync } from "@resvg/resvg-js";
import { buildPerimeter } from "./exercise-feeds.js";

/** The header that the agency's tile server requires. */
export const AGENCY_AUTHORIZATION = "Bearer exercise-agency-token";

const TILE_SIZE_PX = 512;
const WORLD_SIZE_M = 40_075_016.686;

const PAST_FIRES = [
  { lat: -33.627, lon: 150.362, sizeHa: 260 },
  { lat: -33.664, lon: 150.336, sizeHa: 171 },
  { lat: -33.668, lon: 150.405, sizeHa: 802 },
];
const EXCLUSION_ZONES = [
  { lat: -33.656, lon: 150.361, sizeHa: 40 },
  { lat: -33.631, lon: 150.338, sizeHa: 26 },
];

/** Answers a WMS GetMap request with `areas`, drawn with SVG presentation `attributes`. */
async function renderAreas(url, areas, attributes) {
  const [minX, , maxX, maxY] = url.searchParams
    .get("BBOX")
    .split(",")
    .map(Number);
  const pixelsPerMetre = TILE_SIZE_PX / (maxX - minX);

  function projectToPixel(coordinate) {
    const [x, y] = projectToMercator(coordinate);
    return [
      ((x - 0.5) * WORLD_SIZE_M - minX) * pixelsPerMetre,
      (maxY - (0.5 - y) * WORLD_SIZE_M) * pixelsPerMetre,
    ];
  }

  const polygons = areas.map((area) => {
    const points = buildPerimeter(area)
      .coordinates[0].map(projectToPixel)
      .join(" ");
    return `<polygon points="${points}" ${attributes}/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}">${polygons.join("")}</svg>`;
  const image = await renderAsync(svg, { font: { loadSystemFonts: false } });
  return new Response(image.asPng(), {
    headers: { "Content-Type": "image/png" },
  });
}

function serveFireHistory({ url }) {
  return renderAreas(
    url,
    PAST_FIRES,
    'fill="#8A5A2B" fill-opacity="0.25" stroke="#8A5A2B" stroke-width="3"',
  );
}

function serveAgencyZones({ url, headers }) {
  if (headers.authorization !== AGENCY_AUTHORIZATION)
    return new Response(null, { status: 401 });
  return renderAreas(
    url,
    EXCLUSION_ZONES,
    'fill="#7B3FB5" fill-opacity="0.2" stroke="#7B3FB5" stroke-width="5" stroke-dasharray="16 8"',
  );
}

/** Handlers by tile source id. */
export const OVERLAY_ROUTES = {
  "exercise-fire-history": serveFireHistory,
  "exercise-exclusion-zones": serveAgencyZones,
};
