import { DEFAULT_GRID_SYSTEM } from "../grids/grid-systems.js";

/**
 * A grid or datum that the text names. `gridSystem` is null for one that Flankline cannot convert.
 *
 * @typedef {{ text: string, start: number, end: number, gridSystem: string | null, isGeneric?: boolean }} GridSystemName
 */

/** Matches a datum's year after its name, as in "NAD27", "NAD'27" and "… Datum of 1927". */
const buildYearSource = (year) => `(?: OF)?[ '/-]?(?:19)?${year}(?!\\d)`;

const AUSTRALIAN_GEODETIC =
  "(?:AMG|AGD|A\\.M\\.G|AUST(?:RALIAN)? (?:GEOD(?:ETIC)?(?: DATUM)?|MAP GRID))";
const NORTH_AMERICAN = "(?:NAD|NORTH AMERICAN(?: DATUM)?)";

// Read as WGS 84, figures on any of these would be tens to hundreds of metres out.
const UNSUPPORTED_SOURCES = [
  AUSTRALIAN_GEODETIC + buildYearSource(84),
  // After a zone and band, ED is a square: "13S ED 1950 1234".
  `(?:(?<!\\d ?[C-X] )ED|EUROPEAN(?: DATUM)?)${buildYearSource(50)}(?! ?\\d{2}$)`,
  `PSAD${buildYearSource(56)}`,
  `SAD${buildYearSource(69)}`,
  `NZGD${buildYearSource(49)}`,
  "ARC ?19[56]0|NZMG|NZMS ?260|IRISH GRID|ITM|VICGRID|STATE PLANE|EPSG[ :]*\\d+",
];

const NAME_RULES = [
  { source: `(?:MGA|GDA)${buildYearSource(94)}`, gridSystem: "mga94" },
  // In "MGA 2020 3456" the year is the easting of an eight-figure reference.
  {
    source: "(?:MGA|GDA)(?:-?2020| 2020\\b(?! \\d{4}$))",
    gridSystem: "mga2020",
  },
  { source: UNSUPPORTED_SOURCES.join("|"), gridSystem: null },
  {
    source: `${AUSTRALIAN_GEODETIC}(?:${buildYearSource(66)})?`,
    gridSystem: "amg66",
  },
  {
    source: `${NORTH_AMERICAN}${buildYearSource(27)}(?: CONUS)?|1927 NORTH AMERICAN DATUM`,
    gridSystem: "nad27-utm",
  },
  {
    source: `${NORTH_AMERICAN}${buildYearSource(83)}|WGS${buildYearSource(84)}|ETRS${buildYearSource(89)}`,
    gridSystem: DEFAULT_GRID_SYSTEM,
  },
  { source: "NZTM(?: ?2000(?!\\d))?|NZGD ?2000|TOPO ?50", gridSystem: "nztm" },
  // Inside a message, "OS" alone means "on scene".
  {
    source: "BNG|NGR|OSGB(?: ?(?:19)?36(?!\\d))?|^OS|OS(?= GRID| REF| MAP)",
    gridSystem: "bng",
  },
  // These name a projection, so a datum beside them decides: "UTM NAD27".
  {
    source: "UTM|UPS|MGRS|USNG",
    gridSystem: DEFAULT_GRID_SYSTEM,
    isGeneric: true,
  },
  { source: "MGA|GDA", gridSystem: "mga2020", isGeneric: true },
];

const NAME_PATTERN = new RegExp(
  `\\b(?:${NAME_RULES.map(({ source }) => `(${source})`).join("|")})(?=Z?\\d|\\b)`,
  "g",
);

/** Returns the `GridSystemName`s in `text`, and `text` with spaces in their place. */
export function extractGridSystemNames(text) {
  const names = [];
  const remainingText = text.replace(NAME_PATTERN, (nameText, ...captures) => {
    const start = captures[NAME_RULES.length];
    const end = start + nameText.length;
    const { gridSystem, isGeneric } = NAME_RULES[captures.indexOf(nameText)];
    names.push({ text: nameText, start, end, gridSystem, isGeneric });
    return " ".repeat(nameText.length);
  });
  return { names, remainingText };
}

const measureGap = (first, second) =>
  Math.max(first.start - second.end, second.start - first.end);

function findNearest(spans, origin) {
  return spans.reduce((nearest, span) =>
    measureGap(span, origin) <= measureGap(nearest, origin) ? span : nearest,
  );
}

/** Returns the name that applies to `match`: one of those nearest to it, or else any in the text. */
export function findNameForMatch(names, match, allMatches) {
  if (names.length === 0) return undefined;

  const ownNames = names.filter(
    (name) => findNearest(allMatches, name) === match,
  );
  const eligibleNames = ownNames.length > 0 ? ownNames : names;
  const datumNames = eligibleNames.filter(({ isGeneric }) => !isGeneric);
  return findNearest(datumNames.length > 0 ? datumNames : eligibleNames, match);
}
