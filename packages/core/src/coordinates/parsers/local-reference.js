import { hasFullValues } from "./easting-northing.js";
import { readFigures } from "./figures.js";
import { collectMatches } from "./readings.js";

const FIRST_NUMBER = /^\D*(?=\d)/g;
const LABEL = /\b(?:GR|G[./]R|GRID|REF)[^\d]{0,16}(?=\d)/g;
const PAGER_REFERENCE = /\((\d{3}) ?(\d{3})\)/g;
const NAMED_AXES =
  /\bEASTINGS?[ :=]*(\d{2,5})[ ,;]*(?:AND )?NORTHINGS?[ :=]*(\d{2,5})\b/g;
const LETTERED_AXES = /^ *E ?(\d{3,4})[ ,]*N ?(\d{3,4}) *$/g;
const ZONE_WITHOUT_SQUARE = /^ *(\d{1,2}) ?([C-X]) (\d{3,5}) (\d{3,5}) *$/g;

const CONNECTING_WORD = /^,? (?:TO|AND|THEN|OR|VIA) (?=\d)/;
const ANGLE_CONTINUATION = /^(?:\.\d| ?[°'"]|:\d)/;
const LEADING_SIGN = /(?:^|[^A-Z])[-+]$|^- $/;
const WHOLE_NUMBERS = /^[\dOI]+(?:(?:[ ,/-]+| BY | X )[\dOI]+)?$/;

// A label or a datum's name can also introduce an angle or a zone: "WGS84 33.65 150.36".
const ANGLE_OR_ZONE =
  /^\d{1,2}(?:[.A-Z]| \d{6})|^\d{3}\.(?!\d{3}$)| \d+\.\d|^\d+(?:\D+\d+){3}/;

const MIN_FIGURE_COUNT = 4;
const MAX_DEGREE_LENGTH = 2;

function buildMatch(start, end, groups) {
  return { start, end, readings: [{ kind: "local", groups }] };
}

function hasSign(query, start, end) {
  return (
    LEADING_SIGN.test(query.getTextBefore(start)) ||
    /[ ,]-\d/.test(query.text.slice(start, end))
  );
}

/** Without a chosen grid system, "86 22" is a latitude and longitude. */
function isBareReference(text, groups, { gridSystem }) {
  const couldBeDegrees = groups.some(
    (group) => group.length <= MAX_DEGREE_LENGTH,
  );
  return WHOLE_NUMBERS.test(text) && (!couldBeDegrees || Boolean(gridSystem));
}

function isFullEastingNorthing(query, options, groups) {
  const [easting, northing] = groups;
  const isNumberPair =
    groups.length === 2 && groups.every((group) => /^\d{5,8}$/.test(group));
  return (
    isNumberPair &&
    hasFullValues({ easting, northing, isLabelled: false }, query, options)
  );
}

function readLocalReference(query, options, start) {
  const { groups, figureCount, end } = readFigures(query, start, start);
  if (figureCount < MIN_FIGURE_COUNT || hasSign(query, start, end)) return null;
  if (ANGLE_CONTINUATION.test(query.getTextAfter(end))) return null;
  if (isFullEastingNorthing(query, options, groups)) return null;

  const text = query.text.slice(start, end);
  const isReference = query.hasGridLabel(start)
    ? !ANGLE_OR_ZONE.test(text)
    : query.isWhole(start, end) && isBareReference(text, groups, options);
  return isReference ? buildMatch(start, end, groups) : null;
}

function readZoneWithoutSquare([text, zone, band, ...groups]) {
  const zoneName = zone.padStart(2, "0") + band;
  return {
    start: 0,
    end: text.length,
    readings: [{ kind: "local", groups, zoneName }],
  };
}

/** Finds 4 to 10 figures: alone, after a label, or in parentheses as on Victorian pagers. */
export function findLocalReferenceMatches(query, options) {
  const readAfter = (occurrence) =>
    readLocalReference(query, options, occurrence.index + occurrence[0].length);
  const readGroups = (occurrence) =>
    buildMatch(
      occurrence.index,
      occurrence.index + occurrence[0].length,
      occurrence.slice(1),
    );
  const readAfterName = ({ end }) => {
    const gapLength = query.getTextAfter(end).search(/\d/);
    return gapLength < 0
      ? null
      : readLocalReference(query, options, end + gapLength);
  };

  return [
    ...collectMatches(query, FIRST_NUMBER, readAfter),
    ...collectMatches(query, LABEL, readAfter),
    ...query.names.map(readAfterName).filter(Boolean),
    ...collectMatches(query, PAGER_REFERENCE, readGroups),
    ...collectMatches(query, NAMED_AXES, readGroups),
    ...collectMatches(query, LETTERED_AXES, readGroups),
    ...collectMatches(query, ZONE_WITHOUT_SQUARE, readZoneWithoutSquare),
  ];
}

/** Finds the unlabelled references that continue a grid reference: "GR 553 727 to 560 730". */
export function findContinuationMatches(query, previousMatch) {
  const previousGroups = previousMatch.readings[0].groups;
  const connectingText = CONNECTING_WORD.exec(
    query.getTextAfter(previousMatch.end),
  )?.[0];
  if (!previousGroups || !connectingText) return [];

  const start = previousMatch.end + connectingText.length;
  const { groups, figureCount, end, mayBeOtherFormat } = readFigures(
    query,
    start,
    start,
  );
  if (mayBeOtherFormat || figureCount !== previousGroups.join("").length)
    return [];

  const match = buildMatch(start, end, groups);
  return [match, ...findContinuationMatches(query, match)];
}
