import path from "node:path";
import { PROVIDERS } from "../../backend/src/feeds/providers.js";
import { EXERCISE_BOUNDS, EXERCISE_DIRECTORY } from "./exercise-feeds.js";
import { AGENCY_AUTHORIZATION } from "./overlay-routes.js";

const EXERCISE_SOURCE = {
  bounds: EXERCISE_BOUNDS,
  minZoom: 10,
  maxZoom: 15,
  tileSizePx: 512,
  attribution: "Fictional exercise area",
};

function buildBasemap(fileStem, name, style) {
  const file = path.join(EXERCISE_DIRECTORY, `${fileStem}.mbtiles`);
  return {
    ...EXERCISE_SOURCE,
    id: `exercise-${fileStem}`,
    name,
    role: "basemap",
    style,
    file,
    allowsOffline: true,
  };
}

function buildWmsSource(origin, fields) {
  const url = `${origin}/${fields.id}?SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap&CRS=EPSG:3857&BBOX={bbox}`;
  return { ...EXERCISE_SOURCE, url, averageTileBytes: 4000, ...fields };
}

/** Returns a layer configuration in which every address is on the provider server at `origin`. */
export function buildDevLayerConfig(origin) {
  const providerEntries = PROVIDERS.map(({ id, requirement }) => [
    id,
    {
      enabled: requirement !== "credentials",
      url: `${origin}/${id}`,
      imageOrigins: [origin],
    },
  ]);

  return {
    providers: Object.fromEntries(providerEntries),
    tileSources: [
      buildBasemap("terrain", "Exercise topo", "terrain"),
      buildBasemap("street", "Exercise roads", "street"),
      buildBasemap("satellite", "Exercise aerial", "satellite"),
      {
        ...buildBasemap("terrain-dark", "Exercise night", "terrain"),
        tone: "dark",
      },
      buildWmsSource(origin, {
        id: "exercise-fire-history",
        name: "Fire history",
        role: "overlay",
        allowsOffline: true,
      }),
      buildWmsSource(origin, {
        id: "exercise-exclusion-zones",
        name: "Machinery exclusion zones",
        role: "agency",
        headers: { Authorization: AGENCY_AUTHORIZATION },
      }),
    ],
  };
}
