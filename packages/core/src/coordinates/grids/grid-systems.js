import { containsPosition, intersectsBounds } from "../../measurement/index.js";

/** The worldwide grid, which also stands in for a regional one outside its region. */
export const DEFAULT_GRID_SYSTEM = "wgs84-utm";

const AUSTRALIA_AND_TERRITORIES = [
  [96, -56, 162, -8],
  [167, -30, 169, -28],
];

/**
 * The supported grid systems. `region` lists the bounds in which a system applies, and `isLegacy`
 * marks a UTM grid whose figures differ from those of WGS 84 by up to about 200 m.
 */
export const GRID_SYSTEMS = [
  {
    id: DEFAULT_GRID_SYSTEM,
    name: "MGRS",
    datumName: "WGS 84",
    description: "UTM and USNG, worldwide",
    region: [[-180, -90, 180, 90]],
  },
  {
    id: "mga2020",
    name: "MGA2020",
    datumName: "GDA2020",
    description: "Current Australian maps",
    region: AUSTRALIA_AND_TERRITORIES,
  },
  {
    id: "mga94",
    name: "MGA94",
    datumName: "GDA94",
    description: "Australian maps marked GDA94",
    region: AUSTRALIA_AND_TERRITORIES,
  },
  {
    id: "amg66",
    name: "AMG66",
    datumName: "AGD66",
    description: "Older Australian maps marked AGD66",
    region: [[108, -45, 160, -8]],
    isLegacy: true,
  },
  {
    id: "nad27-utm",
    name: "NAD27",
    datumName: "NAD27",
    description: "UTM on older US and Canadian maps",
    region: [
      [-141, 14, -50, 83.9],
      [172, 51, -141, 72],
    ],
    isLegacy: true,
  },
  {
    id: "nztm",
    name: "NZTM",
    datumName: "NZGD2000",
    description: "New Zealand Topo50 maps",
    region: [
      [166.2, -47.5, 175, -40],
      [172, -42, 178.8, -34.1],
    ],
  },
  {
    id: "bng",
    name: "BNG",
    datumName: "OSGB36",
    description: "British National Grid, on Ordnance Survey maps",
    // Several boxes, so that Ireland and France stay outside.
    region: [
      [-6.5, 49.86, -6.2, 50],
      [-5.8, 49.94, 0, 51],
      [-5.4, 50.7, 1.45, 55.5],
      [-5.4, 51.2, 2, 55.5],
      [-5.9, 55.25, -5.4, 55.5],
      [-7.9, 55.5, 0, 61],
      [-8.66, 57.75, -7.9, 58.4],
    ],
  },
];

/** Returns the entry of `GRID_SYSTEMS` with the id `gridSystem`. */
export function getGridSystem(gridSystem) {
  const entry = GRID_SYSTEMS.find(({ id }) => id === gridSystem);
  if (!entry) {
    const ids = GRID_SYSTEMS.map(({ id }) => id).join(", ");
    throw new RangeError(`gridSystem must be one of ${ids}, got ${gridSystem}`);
  }
  return entry;
}

/** Tests whether `position` lies in the region of `gridSystem`. */
export function isInGridRegion(gridSystem, position) {
  return getGridSystem(gridSystem).region.some((bounds) =>
    containsPosition(bounds, position),
  );
}

/** Returns `gridSystem` where it applies at `position`, and otherwise the worldwide grid. */
export function getApplicableGridSystem(gridSystem, position) {
  return isInGridRegion(gridSystem, position)
    ? gridSystem
    : DEFAULT_GRID_SYSTEM;
}

/** Returns the entries of `GRID_SYSTEMS` that apply at `position`. */
export function listGridSystemsAt(position) {
  return GRID_SYSTEMS.filter(({ id }) => isInGridRegion(id, position));
}

// More than any datum shift.
const REGION_MARGIN_DEG = 0.01;

/** As `isInGridRegion`, for a position whose datum has not been shifted yet. */
export function isNearGridRegion(gridSystem, { lat, lon }) {
  const surroundings = [
    lon - REGION_MARGIN_DEG,
    lat - REGION_MARGIN_DEG,
    lon + REGION_MARGIN_DEG,
    lat + REGION_MARGIN_DEG,
  ];
  return getGridSystem(gridSystem).region.some((bounds) =>
    intersectsBounds(bounds, surroundings),
  );
}
