import { exportMapItems } from "@flankline/core/formats";
import { selectPageCrs } from "@flankline/core/print";
import { strToU8, unzipSync, zipSync } from "fflate";

/** Eastings and northings in MGA zone 56. The first is the exercise area's own position. */
const BUILDING_POINTS = [
  [254_351, 6_273_208],
  [255_100, 6_276_300],
  [254_700, 6_276_150],
  [256_100, 6_273_400],
  [252_700, 6_275_800],
  [252_950, 6_275_650],
  [254_950, 6_271_900],
];
const TRAIL = [
  [252_300, 6_273_000],
  [252_600, 6_272_600],
  [253_100, 6_272_500],
  [253_400, 6_272_100],
];
const LAYER_NAMES = { points: "Buildings", lines: "Fire trails" };

/** Returns a file in the form that Playwright's `setInputFiles` takes. */
export function buildUpload(name, content) {
  return {
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  };
}

/** Builds a projected, zipped Shapefile of seven buildings, one more with no usable position, and a trail. */
export async function buildAssetsShapefile() {
  const buildings = [...BUILDING_POINTS, [NaN, NaN]].map(
    (coordinates, index) => ({
      type: "point",
      name: `Building ${index + 1}`,
      notes: `Lot ${index + 21}`,
      geometry: { type: "Point", coordinates },
    }),
  );
  const trail = {
    type: "line",
    name: "Wattle Trail",
    geometry: { type: "LineString", coordinates: TRAIL },
  };
  const { bytes } = await exportMapItems({
    format: "shapefile",
    mapName: "assets",
    items: [...buildings, trail],
  });

  const { wkt } = selectPageCrs({ lat: -33.65, lon: 150.35 }, "mga2020");
  const entries = Object.entries(unzipSync(bytes)).map(([path, content]) => {
    const [layer, extension] = path.split(".");
    return [
      `${LAYER_NAMES[layer]}.${extension}`,
      extension === "prj" ? strToU8(wkt) : content,
    ];
  });
  return buildUpload(
    "kestrel-assets.zip",
    zipSync(Object.fromEntries(entries)),
  );
}

/** Builds a GeoJSON file of `count` points across the exercise area. */
export function buildPointsFile(count) {
  const coordinates = Array.from({ length: count }, (_, index) => [
    150.35 + 0.03 * Math.sin(index),
    -33.645 + 0.02 * Math.cos(index * 1.7),
  ]);
  return buildUpload(
    "hydrants.geojson",
    JSON.stringify({ type: "MultiPoint", coordinates }),
  );
}
