const UNIT_SOURCES = [
  ["M", 1],
  ["K|KMS?|KILOMET(?:RE|ER)S?|[KC]LICKS?", 1000],
  ["FT|FEET", 0.3048],
  ["YDS?|YARDS?", 0.9144],
  ["CHAINS?", 20.1168],
  ["MI|MILES?", 1609.344],
  ["NM", 1852],
];
const UNIT_PATTERNS = UNIT_SOURCES.map(([source, lengthM]) => [
  new RegExp(`^(?:${source})$`),
  lengthM,
]);
const COMPASS_POINTS =
  "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
const DIRECTION_WORD = /NORTH|SOUTH|EAST|WEST|NTH|STH/g;

const OFFSET_BEFORE = new RegExp(
  "(?<![\\d.,/-])(\\d+(?:\\.\\d+)?) ?([A-Z]+) (?:DUE |TO THE )?" +
    `((?:(?:${DIRECTION_WORD.source})[ -]?){1,3}|[NSEW]{1,3}) (?:OF|FROM)` +
    "(?:\\W+(?:GRID|GR|REF(?:ERENCE)?))*\\W*$",
);
const CONTEXT_LENGTH = 64;

/** Returns the `{ distanceM, bearingDeg, text }` of "500 m north of" before `start`, if there is one. */
export function findOffset(query, start) {
  const textBefore = query.text.slice(
    Math.max(0, start - CONTEXT_LENGTH),
    start,
  );
  const occurrence = OFFSET_BEFORE.exec(textBefore);
  if (!occurrence) return undefined;

  const [, countText, unit, direction] = occurrence;
  const [, lengthM] =
    UNIT_PATTERNS.find(([pattern]) => pattern.test(unit)) ?? [];
  const compassPoint = direction
    .replace(DIRECTION_WORD, (word) => word[0])
    .replace(/\W/g, "");
  const pointIndex = COMPASS_POINTS.indexOf(compassPoint);
  if (!lengthM || pointIndex < 0) return undefined;

  return {
    distanceM: Number(countText) * lengthM,
    bearingDeg: (pointIndex * 360) / COMPASS_POINTS.length,
    text: `${countText} ${unit.toLowerCase()} ${compassPoint} of`,
  };
}
