import { isInGridRegion } from "../grids/grid-systems.js";
import {
  collectMatches,
  LOCAL_DISTANCE_M,
  markTentative,
  REGIONAL_DISTANCE_M,
} from "./readings.js";

const METRES = "\\d{5,8}(?:\\.\\d+)?(?!\\d)";
const EASTING = `(?<easting>${METRES})(?: ?M)?`;
const NORTHING = `(?<northing>${METRES})(?: ?M)?`;
const EASTING_PREFIX = "(?<![A-Z])(?:EASTINGS?|EAST|E|X)[ :=.]*";
const NORTHING_PREFIX = "(?<![A-Z])(?:NORTHINGS?|NORTH|N|Y)[ :=.]*";
const EASTING_SUFFIX = " ?(?:EASTING|EAST|E)(?![A-Z])";
const NORTHING_SUFFIX = " ?(?:NORTHING|NORTH|N|(?<southMark>S))(?![A-Z])";
const NUMBER_START = "(?=\\d{5})(?<![\\d.])";
const GAP = "[ ,;/-]*";

const LABELLED_PAIRS = [
  EASTING_PREFIX + EASTING + GAP + NORTHING_PREFIX + NORTHING,
  // In "10 N 609765 E 4906407 N" the first N belongs to the zone.
  `${NORTHING_PREFIX}${NORTHING}${GAP}${EASTING_PREFIX}(?![\\d.]+ ?M? ?N\\b)${EASTING}`,
  NUMBER_START + EASTING + EASTING_SUFFIX + GAP + NORTHING + NORTHING_SUFFIX,
  NUMBER_START + NORTHING + NORTHING_SUFFIX + GAP + EASTING + EASTING_SUFFIX,
].map((source) => new RegExp(source, "g"));

// The lookahead lets pairs overlap, since an incident number can precede the easting.
const PLAIN_PAIR = new RegExp(
  `${NUMBER_START}(?=(?<pair>${EASTING}(?:[ ,;/-]+| X | BY )${NORTHING})\\b)`,
  "g",
);

const ZONE =
  "(?<zoneWord>(?:ZONE|Z)[ :=]*)?(?<zone>\\d{1,2}) ?(?<letter>NORTH|SOUTH|[A-Z])?";
const ZONE_BEFORE = new RegExp(`(?<![\\dA-Z]|\\d[.:/])${ZONE}[ ,;:/()-]*$`);
const ZONE_AFTER = new RegExp(`^[ ,;/()-]+${ZONE}(?![\\dA-Z]|[.:/]\\d)`);
const ZONE_ELSEWHERE =
  /\b(?<zoneWord>ZONE)[ :=]*(?<zone>\d{1,2})(?<letter>[A-Z])?\b/;
const POLAR_BAND_BEFORE = /\b([ABYZ]) ?$/;

const FULL_VALUE = /^\d{6}/;
const SIX_FIGURE_LIST = /^\d{6} ?[,;/-] ?\d{6}$/;

/** Returns the zone written beside a pair, with the span of both. */
function findAdjacentZone(query, start, end) {
  const before = ZONE_BEFORE.exec(query.getTextBefore(start));
  const after = ZONE_AFTER.exec(query.getTextAfter(end));
  const zones = [
    before && {
      ...before.groups,
      start: start - before[0].length,
      end,
      isBefore: true,
    },
    after && { ...after.groups, start, end: end + after[0].length },
  ].filter(Boolean);
  return zones.find(({ zoneWord }) => zoneWord) ?? zones[0];
}

/** Returns the `{ zone, letter }` after the word "zone" anywhere in the text. */
export function findNamedZone(query) {
  return query.text.includes("ZONE")
    ? ZONE_ELSEWHERE.exec(query.text)?.groups
    : undefined;
}

function addZone(reading, { zone, letter }) {
  return { ...reading, zone: Number(zone), zoneLetter: letter };
}

function isBritishQuery(query, { reference, gridSystem }) {
  return (
    gridSystem === "bng" ||
    query.names.some((name) => name.gridSystem === "bng") ||
    Boolean(reference && isInGridRegion("bng", reference))
  );
}

/** Only the British grid has five-digit values, which otherwise belong to a local reference. */
export function hasFullValues(
  { easting, northing, isLabelled },
  query,
  options,
) {
  const fullValueCount = [easting, northing].filter((value) =>
    FULL_VALUE.test(value),
  ).length;
  if (fullValueCount === 2) return true;

  const isBritish = isBritishQuery(query, options);
  return fullValueCount === 1
    ? isLabelled || isBritish
    : isLabelled && isBritish;
}

function readPair(query, options, occurrence) {
  const { easting, northing, southMark, pair } = occurrence.groups;
  const start = occurrence.index;
  const end = start + (pair ?? occurrence[0]).length;
  if (/^[A-Z]/.test(query.getTextAfter(end))) return null;

  const isLabelled = pair === undefined;
  const reading = {
    kind: "easting-northing",
    isLabelled,
    easting: Number(easting),
    northing: Number(northing),
    hasSouthMark: Boolean(southMark),
  };

  const [bandText = "", band] =
    POLAR_BAND_BEFORE.exec(query.getTextBefore(start)) ?? [];
  const bandStart = start - bandText.length;
  if (
    band &&
    (query.isWhole(bandStart, end) || query.hasGridLabel(bandStart))
  ) {
    return {
      start: bandStart,
      end,
      readings: [{ ...reading, kind: "ups", band }],
    };
  }

  const zone =
    FULL_VALUE.test(easting) || FULL_VALUE.test(northing)
      ? findAdjacentZone(query, start, end)
      : undefined;
  const isZoneCertain =
    zone &&
    (zone.zoneWord ||
      query.isWhole(zone.start, zone.end) ||
      (zone.isBefore && (zone.letter || query.hasGridLabel(zone.start))));
  if (isZoneCertain)
    return {
      start: zone.start,
      end: zone.end,
      readings: [addZone(reading, zone)],
    };

  const isInsideWord =
    /[A-Z]$/.test(query.getTextBefore(start)) && !query.hasGridLabel(start);
  if (
    isInsideWord ||
    !hasFullValues({ easting, northing, isLabelled }, query, options)
  )
    return null;

  const isReferenceList =
    SIX_FIGURE_LIST.test(pair) && !isBritishQuery(query, options);
  const isExplicit =
    isLabelled ||
    query.isWhole(start, end) ||
    (!isReferenceList && query.hasGridLabel(start));
  const readings = [
    isExplicit ? reading : markTentative(reading, LOCAL_DISTANCE_M),
  ];

  // "Tanker 55 255350 6272750" may or may not give a zone, so both readings are tried.
  const possibleZone =
    findNamedZone(query) ?? (zone?.isBefore || zone?.letter ? zone : undefined);
  if (possibleZone) {
    readings.push(
      markTentative(
        addZone(reading, possibleZone),
        options.reference ? REGIONAL_DISTANCE_M : Infinity,
      ),
    );
  }
  return { start, end, readings };
}

/** Finds a full easting and northing: UTM, UPS, MGA, AMG, NZTM or British. */
export function findEastingNorthingMatches(query, options) {
  if (!/\d{5}\D{1,24}\d{5}/.test(query.text.replace(/\.\d+/g, ""))) return [];

  return [...LABELLED_PAIRS, PLAIN_PAIR].flatMap((pattern) =>
    collectMatches(query, pattern, (occurrence) =>
      readPair(query, options, occurrence),
    ),
  );
}
