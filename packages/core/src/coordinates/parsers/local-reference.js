import { findNamedZone, hasFullValues } from "./easting-northing.js";
import { readFigures } from "./figures.js";
import { collectMatches, LOCAL_DISTANCE_M, markTentative } from "./readings.js";

const FIRST_NUMBER = /^\D*(?=\d)/g;
const LABEL = /\b(?:GR|G[./]R|GRID|REF)[^\d]{0,16}(?=\d)/g;
const PAGER_REFERENCE = /\((\d{3}) ?(\d{3})\)/g;
const NAMED_AXES =
  /\bEASTINGS?[ :=]*(\d{2,5})[ ,;]*(?:AND )?NORTHINGS?[ :=]*(\d{2,5})\b/g;
// No latitude has three digits, so "107E 075N" is not a pair of angles.
const LETTERED_AXES = [
  /\bE ?(\d{3,4})[ ,]*N ?(\d{3,4})\b/g,
  /\b(\d{3,4}) ?E[ ,]*(\d{3,4}) ?N\b/g,
];
const ZONE_WITHOUT_SQUARE =
  /^ *(\d{1,2}) ?([C-X]) (\d{3,5} \d{3,5}|\d{8}|\d{10}) *$/g;

const CONNECTOR =
  /^(?:,? (TO|AND|THEN|OR|VIA) | ?(?:[,;/&>-]|->) ?| (?=\d{3} \d{3}\b))(?=\d)/;
// "GR 553 727 correction 553 728" and "was GR 553727, now at 560730".
const PHRASE_CONNECTOR =
  /^\D{0,20}\b(?:CORRECTION|SORRY|MEAN|AGAIN|NOT|BE|THAT|IT'?S|IS|NOW|AT|TO|TOWARDS?|ALSO|LOCATION|POSITION)\W{1,3}(?=\d)/;
const ANGLE_OR_TIME_SUFFIX = /^(?:\.\d| ?[°'"]|:\d| (?:HRS|HOURS)\b)/;
const PHONE_NUMBER = /^\d{10}$/;
const LEADING_SIGN = /(?:^|[^A-Z])[-+]$|^- $/;
const WHOLE_NUMBERS = /^[\dOI]+(?:(?:[ ,/-]+| BY | X )[\dOI]+)?$/;

// A label or a datum's name can also introduce an angle or a zone: "WGS84 33.65 150.36".
const ANGLE_OR_ZONE =
  /^\d{1,2}(?:[.A-Z]| \d{6})|^\d{3}\.(?!\d{3}$)| \d+\.\d|^\d+(?:\D+\d+){3}/;

const MIN_FIGURE_COUNT = 4;
// After a phrase, four digits are likelier to be a time.
const MIN_PHRASE_FIGURE_COUNT = 6;
const MAX_DEGREE_LENGTH = 2;

function buildMatch(start, end, groups, details) {
  return { start, end, readings: [{ kind: "local", groups, ...details }] };
}

/** "Zone 55" may be a UTM zone or an evacuation zone, so it adds a reading and replaces none. */
function addZoneReading(match, { zone }) {
  const reading = { ...match.readings[0], zoneName: zone.padStart(2, "0") };
  return {
    ...match,
    readings: [...match.readings, markTentative(reading, LOCAL_DISTANCE_M)],
  };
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
  if (ANGLE_OR_TIME_SUFFIX.test(query.getTextAfter(end))) return null;
  if (isFullEastingNorthing(query, options, groups)) return null;

  const text = query.text.slice(start, end);
  if (query.hasGridLabel(start))
    return ANGLE_OR_ZONE.test(text) ? null : buildMatch(start, end, groups);

  return query.isWhole(start, end) && isBareReference(text, groups, options)
    ? buildMatch(start, end, groups, {
        mayBePhoneNumber: PHONE_NUMBER.test(text),
      })
    : null;
}

function readZoneWithoutSquare([text, zone, band, figures]) {
  return buildMatch(0, text.length, figures.split(" "), {
    zoneName: zone.padStart(2, "0") + band,
  });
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

  const isExplicit = ({ start, end }) =>
    query.isWhole(start, end) || query.hasGridLabel(start);

  const matches = [
    ...collectMatches(query, FIRST_NUMBER, readAfter),
    ...collectMatches(query, LABEL, readAfter),
    ...query.names.map(readAfterName).filter(Boolean),
    ...collectMatches(query, PAGER_REFERENCE, readGroups),
    ...collectMatches(query, NAMED_AXES, readGroups),
    ...LETTERED_AXES.flatMap((pattern) =>
      collectMatches(query, pattern, readGroups),
    ).filter(isExplicit),
    ...collectMatches(query, ZONE_WITHOUT_SQUARE, readZoneWithoutSquare),
  ];

  const namedZone = findNamedZone(query);
  return namedZone
    ? matches.map((match) => addZoneReading(match, namedZone))
    : matches;
}

const maskDigits = (groups) => groups.join(" ").replace(/\d/g, "0");

function findConnector(text, previousGroups) {
  const allowsPhrase =
    previousGroups.join("").length >= MIN_PHRASE_FIGURE_COUNT;
  return (
    CONNECTOR.exec(text) || (allowsPhrase && PHRASE_CONNECTOR.exec(text)) || []
  );
}

/** Finds the unlabelled references that continue a grid reference: "GR 553 727 to 560 730". */
export function findContinuationMatches(query, previousMatch) {
  const previousGroups = previousMatch.readings[0].groups;
  if (!previousGroups) return [];

  const [connectingText, connectingWord] = findConnector(
    query.getTextAfter(previousMatch.end),
    previousGroups,
  );
  if (!connectingText) return [];

  const start = previousMatch.end + connectingText.length;
  const { groups, figureCount, end, mayBeOtherFormat } = readFigures(
    query,
    start,
    start,
  );
  // Punctuation also precedes unrelated numbers, so after it the grouping must match too.
  const isWrittenAlike = connectingWord
    ? figureCount === previousGroups.join("").length
    : maskDigits(groups) === maskDigits(previousGroups);
  if (mayBeOtherFormat || !isWrittenAlike) return [];

  const match = buildMatch(start, end, groups);
  return [match, ...findContinuationMatches(query, match)];
}
