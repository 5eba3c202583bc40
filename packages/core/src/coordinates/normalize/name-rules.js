import { DATUM_EPSG_CODES } from "../grids/datums.js";
import { DEFAULT_GRID_SYSTEM } from "../grids/grid-systems.js";

/**
 * What the name of a grid or datum means.
 *
 * @typedef {object} NameMeaning
 * @property {string | null} gridSystem Null if it is not one of `GRID_SYSTEMS`.
 * @property {number | null} [datumCode] The EPSG code of a datum that differs from WGS 84, or null
 *   if its shift is unknown. The name of a grid has none: it says nothing about angles.
 * @property {boolean} [hasUtmMaps] Figures on this datum are UTM even without a zone.
 * @property {boolean} [isGeneric] A datum beside it decides: "UTM NAD27".
 * @property {boolean} [mayBeWord] It is also a city or an abbreviation.
 */

/** Matches a datum's year after its name, as in "NAD27", "NAD'27" and "… Datum of 1927". */
const buildYearSource = (year) => `(?: OF)?[ '/-]?(?:19)?${year}(?!\\d)`;

const AUSTRALIAN_DATUM = "(?:AGD|AUST(?:RALIAN)? GEOD(?:ETIC)?(?: DATUM)?)";
const AUSTRALIAN_GRID = "(?:AMG|A\\.M\\.G|AUST(?:RALIAN)? MAP GRID)";
const NORTH_AMERICAN = "(?:NAD|N\\.A\\.D\\.?|NORTH AMERICAN(?: DATUM)?)";

// After a zone and band, two letters are a square: "13S ED 1950 1234".
const NOT_A_SQUARE = "(?<!\\d ?[C-X] )";

const UTM_DATUM_SOURCES = {
  4201: "ADINDAN",
  4203: `(?:${AUSTRALIAN_DATUM}|${AUSTRALIAN_GRID})${buildYearSource(84)}`,
  4209: "ARC ?1950",
  4210: "ARC ?1960",
  4225: "C[OÓ]RREGO ALEGRE",
  4230: `(?:${NOT_A_SQUARE}ED|EUROPEAN(?: DATUM)?)${buildYearSource(50)}(?! ?\\d{2}$)`,
  4248: `PSAD${buildYearSource(56)}`,
  4253: "LUZON 1911",
  4322: `WGS${buildYearSource(72)}`,
  4618: `(?:SAD|SOUTH AMERICAN(?: DATUM)?)${buildYearSource(69)}`,
};

/** The maps on these datums print a national grid that is not read. */
const OTHER_DATUM_SOURCES = {
  4121: `(?:GGRS|EGSA)${buildYearSource(87)}`,
  4135: "OLD HAWAIIAN",
  4149: `${NOT_A_SQUARE}CH-?1903`,
  4272: `(?:NZGD|(?:NZ |NEW ZEALAND )?GEODETIC DATUM)${buildYearSource(49)}`,
  4284: `PULKOVO${buildYearSource(42)}|SK-42(?![ -]?\\d\\d(?![.°]))`,
  4299: "IRELAND 1965",
  4301: "TOKYO DATUM",
  4314: "DHDN",
};

const UNSUPPORTED_GRID_SOURCE =
  "NZMG|NZMS ?260|IRISH GRID|ITM|VICGRID|STATE PLANE|SPCS|GAUSS[ -]KR(?:UE?|Ü)GER|LAMBERT ?93|SWEREF";

const buildDatumRules = (sourcesByCode, meaning) =>
  Object.entries(sourcesByCode).map(([code, source]) => ({
    source,
    gridSystem: null,
    datumCode: Number(code),
    ...meaning,
  }));

/** @type {(NameMeaning & { source: string })[]} The first rule whose pattern matches applies. */
export const NAME_RULES = [
  { source: `(?:MGA|GDA)${buildYearSource(94)}`, gridSystem: "mga94" },
  // In "MGA 2020 3456" the year is the easting of an eight-figure reference.
  {
    source: "(?:MGA|GDA)(?:-?2020| 2020\\b(?! \\d{4}$))",
    gridSystem: "mga2020",
  },
  ...buildDatumRules(UTM_DATUM_SOURCES, { hasUtmMaps: true }),
  ...buildDatumRules(OTHER_DATUM_SOURCES),
  ...buildDatumRules(
    { 4275: "NTF", 4284: "PULKOVO", 4301: "TOKYO", 4314: "POTSDAM" },
    { mayBeWord: true },
  ),
  { source: UNSUPPORTED_GRID_SOURCE, gridSystem: null },
  {
    source: "(?:EPSG|SRID)[ :=]*\\d+|INDIAN 19(?:54|60|75)",
    gridSystem: null,
    datumCode: null,
  },
  {
    source: `${AUSTRALIAN_DATUM}(?:${buildYearSource(66)})?`,
    gridSystem: "amg66",
    datumCode: DATUM_EPSG_CODES.amg66,
  },
  {
    source: `${AUSTRALIAN_GRID}(?:${buildYearSource(66)})?`,
    gridSystem: "amg66",
  },
  {
    source: `${NORTH_AMERICAN}${buildYearSource(27)}(?: CONUS)?|1927 NORTH AMERICAN DATUM`,
    gridSystem: "nad27-utm",
    datumCode: DATUM_EPSG_CODES["nad27-utm"],
  },
  {
    source: `${NORTH_AMERICAN}${buildYearSource(83)}|WGS${buildYearSource(84)}|ETRS${buildYearSource(89)}`,
    gridSystem: DEFAULT_GRID_SYSTEM,
  },
  { source: "NZTM(?: ?2000(?!\\d))?|NZGD ?2000|TOPO ?50", gridSystem: "nztm" },
  {
    source: `OSGB${buildYearSource(36)}`,
    gridSystem: "bng",
    datumCode: DATUM_EPSG_CODES.bng,
  },
  // Inside a message, "OS" alone means "on scene".
  { source: "BNG|NGR|OSGB|^OS|OS(?= GRID| REF| MAP)", gridSystem: "bng" },
  {
    source: "UTM|UPS|MGRS|USNG",
    gridSystem: DEFAULT_GRID_SYSTEM,
    isGeneric: true,
  },
  { source: "MGA|GDA", gridSystem: "mga2020", isGeneric: true },
];
