import {
  formatCoordinate,
  getApplicableGridSystem,
} from "../coordinates/index.js";
import { applyRegionalShift, resolveCrs } from "../crs/index.js";

const GRS80 = '"GRS 1980",6378137,298.257222101';
const NZTM_PARAMETERS = {
  originLat: 0,
  meridian: 173,
  scale: 0.9996,
  easting: 1_600_000,
  northing: 10_000_000,
};
const BNG_PARAMETERS = {
  originLat: 49,
  meridian: -2,
  scale: 0.9996012717,
  easting: 400_000,
  northing: -100_000,
};

/** By grid system. One without `parameters` has UTM zones. */
const GRID_DEFINITIONS = {
  "wgs84-utm": {
    gridName: "UTM",
    datumEpsg: 4326,
    wktDatum: "WGS_1984",
    spheroid: '"WGS 84",6378137,298.257223563',
  },
  mga2020: {
    gridName: "MGA",
    datumEpsg: 7844,
    wktDatum: "Geocentric_Datum_of_Australia_2020",
    spheroid: GRS80,
  },
  mga94: {
    gridName: "MGA",
    datumEpsg: 4283,
    wktDatum: "Geocentric_Datum_of_Australia_1994",
    spheroid: GRS80,
  },
  amg66: {
    gridName: "AMG",
    datumEpsg: 4202,
    wktDatum: "Australian_Geodetic_Datum_1966",
    spheroid: '"Australian National Spheroid",6378160,298.25',
  },
  "nad27-utm": {
    gridName: "UTM",
    datumEpsg: 4267,
    wktDatum: "North_American_Datum_1927",
    spheroid: '"Clarke 1866",6378206.4,294.978698213898',
  },
  nztm: {
    gridName: "NZTM",
    datumEpsg: 4167,
    wktDatum: "New_Zealand_Geodetic_Datum_2000",
    spheroid: GRS80,
    parameters: NZTM_PARAMETERS,
  },
  bng: {
    gridName: "British National Grid",
    datumEpsg: 4277,
    wktDatum: "OSGB_1936",
    spheroid: '"Airy 1830",6377563.396,299.3249646',
    parameters: BNG_PARAMETERS,
  },
};

function describeUtmZone(gridName, centre) {
  // MGRS knows the exceptions in Norway. Near a pole it has no zone number.
  const zone =
    Number.parseInt(formatCoordinate(centre, "mgrs"), 10) ||
    (Math.floor(centre.lon / 6 + 30) % 60) + 1;
  const isSouth = centre.lat < 0;
  const hemisphere = isSouth ? "S" : "N";
  return {
    gridName: `${gridName} zone ${zone}${gridName === "UTM" ? hemisphere : ""}`,
    parameters: {
      originLat: 0,
      meridian: zone * 6 - 183,
      scale: 0.9996,
      easting: 500_000,
      northing: isSouth ? 10_000_000 : 0,
    },
  };
}

function formatWkt(
  { datumName, datumShift },
  { gridName, wktDatum, spheroid, parameters },
) {
  // Stating the shift makes every reader use the one that the page was drawn with.
  const datum = `DATUM["${wktDatum}",SPHEROID[${spheroid}]${datumShift.some(Boolean) ? `,TOWGS84[${[...datumShift, 0, 0, 0, 0].slice(0, 7)}]` : ""}]`;
  const nodes = [
    `GEOGCS["${datumName}",${datum},PRIMEM["Greenwich",0],UNIT["degree",0.0174532925199433]]`,
    'PROJECTION["Transverse_Mercator"]',
    `PARAMETER["latitude_of_origin",${parameters.originLat}]`,
    `PARAMETER["central_meridian",${parameters.meridian}]`,
    `PARAMETER["scale_factor",${parameters.scale}]`,
    `PARAMETER["false_easting",${parameters.easting}]`,
    `PARAMETER["false_northing",${parameters.northing}]`,
    'UNIT["metre",1]',
  ];
  return `PROJCS["${datumName} / ${gridName}",${nodes.join(",")}]`;
}

/**
 * Chooses the projection of a page: that of its grid at `centre`, so that the grid is square to the
 * paper and the scale is true. Outside its region, a grid system gives way to WGS 84 UTM.
 *
 * @returns {{ gridSystem: string, label: string, wkt: string, crs: object }}
 */
export function selectPageCrs(centre, preferredGridSystem) {
  const gridSystem = getApplicableGridSystem(preferredGridSystem, centre);
  const definition = GRID_DEFINITIONS[gridSystem];
  const grid = definition.parameters
    ? definition
    : { ...definition, ...describeUtmZone(definition.gridName, centre) };

  const lonLat = [centre.lon, centre.lat];
  const datumCrs = applyRegionalShift(
    resolveCrs({ epsg: grid.datumEpsg }),
    lonLat,
  );
  const wkt = formatWkt(datumCrs, grid);
  return {
    gridSystem,
    label: `${datumCrs.datumName}, ${grid.gridName}`,
    wkt,
    crs: applyRegionalShift(resolveCrs({ wkt }), lonLat),
  };
}
