const LINK_START =
  "(?:geo:|google\\.navigation:|(?:https?|maps|comgooglemaps|waze)://|(?:www|maps)\\.|(?:google\\.[a-z.]+|goo\\.gl|plus\\.codes)/)";
const LINK = new RegExp(
  `\\b${LINK_START}[^ <>]+(?:(?<=,) -?\\d[^ <>]*)?`,
  "gi",
);

const DEGREES = "([-+]?\\d+(?:\\.\\d+)?)";
// After whole degrees, a space introduces minutes: "-33 39.4, 150 21.7".
const PAIR_SEPARATOR = "(?: *[,~] *|(?<=\\.\\d+) +)";
const DECIMAL_PAIR = new RegExp(
  `^(?:loc:|ll\\.|[^@]*@)?[ ('"]*${DEGREES}${PAIR_SEPARATOR}${DEGREES}(?: *[,;()'"]|$)`,
  "i",
);
// An app that formats numbers for its locale writes "geo:52,52,13,405".
const DECIMAL_COMMA_PAIR = /^(-?\d+),(\d+), *(-?\d+),(\d+)(?![\d.a-z])/;
const GOOGLE_PIN = new RegExp(`.*!3d${DEGREES}!4d${DEGREES}`);
const GOOGLE_WAYPOINT = new RegExp(
  `!1d${DEGREES}!2d${DEGREES}(?:!3e\\d)?(?:\\?|$)`,
);

const DESTINATION_PARAMETERS = ["destination", "daddr", "to"];
const PIN_PARAMETERS = ["coordinate", "pin", "query", "q"];
const VIEWPORT_PARAMETERS = ["center", "viewpoint", "cp"];

function decodePercentEscapes(text) {
  return text.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      // Not UTF-8, so it is part of a name and cannot be part of a position.
      return escapes;
    }
  });
}

const decodeValue = (value) =>
  value && decodePercentEscapes(value.replaceAll("+", " "));

function getParameter(link, name) {
  return decodeValue(
    new RegExp(`[?&#:;](?:${name})=([^&#]+)`, "i").exec(link)?.[1],
  );
}

function getRouteDestination(link) {
  const stops = /\/maps\/dir\/([^?@]*?)\/?(?:@|data=|\?|$)/i.exec(link)?.[1];
  if (!stops) {
    const stopList = DESTINATION_PARAMETERS.map((name) =>
      getParameter(link, name),
    ).find(Boolean);
    return stopList?.split(" to:").at(-1);
  }

  // A route with one stop has only its origin.
  return stops.includes("/") ? decodeValue(stops.split("/").at(-1)) : "";
}

/** Lists the texts in `link` that may be its position, the most authoritative first. */
function listPositionTexts(link) {
  const decodedLink = decodePercentEscapes(link);
  const destination = getRouteDestination(link);
  if (destination !== undefined) {
    const waypoint = GOOGLE_WAYPOINT.exec(decodedLink);
    return {
      pins: [destination, waypoint && `${waypoint[2]},${waypoint[1]}`],
      viewports: [],
    };
  }

  const [, pathKind, pathValue] =
    /\/maps\/(place|search)\/([^/?]+)/i.exec(link) ?? [];
  const lat = getParameter(link, "m?lat|latitude");
  const lon = getParameter(link, "m?lon|lng|long|longitude");
  const geoPath = /^geo:([^?]+)/i.exec(decodedLink)?.[1];
  const isGeoSearch = /^geo:0(?:\.0+)?,0(?:\.0+)?\?/i.test(link);
  // Google's `ll` is the viewport. Apple's and Waze's is the pin.
  const llValue = getParameter(link, "ll");
  const isGoogleLink = /^[^?#]*google/i.test(link);

  const pins = [
    GOOGLE_PIN.exec(decodedLink)?.slice(1).join(","),
    ...PIN_PARAMETERS.map((name) => getParameter(link, name)),
    decodeValue(pathValue),
    lat && lon && `${lat},${lon}`,
    /plus\.codes\/([^/?]+)/i.exec(decodedLink)?.[1],
    !isGeoSearch && geoPath,
    !isGoogleLink && llValue,
  ];
  const viewports = [
    llValue,
    /\/@([^/?]+)/.exec(decodedLink)?.[1],
    /#map=[\d.]+\/([-\d.]+)\/([-\d.]+)/.exec(link)?.slice(1).join(","),
    ...VIEWPORT_PARAMETERS.map((name) => getParameter(link, name)),
  ];
  // The viewport of a search by name is where the sender was looking, not what they found.
  return { pins, viewports: pathKind === "search" ? [] : viewports };
}

function readPositionTexts(texts, findOtherReadings) {
  for (const text of texts.filter(Boolean)) {
    const pair = DECIMAL_PAIR.exec(
      text.replace(DECIMAL_COMMA_PAIR, "$1.$2,$3.$4"),
    );
    const readings = pair
      ? [{ kind: "link", lat: Number(pair[1]), lon: Number(pair[2]) }]
      : findOtherReadings(text);
    if (readings.length > 0) return readings;
  }
  return [];
}

function readLink(link, findOtherReadings) {
  // Mail filters wrap a link in one of their own.
  const wrappedLink = /[?&](?:url|q)=(https?%3A[^&]+)/i.exec(link)?.[1];
  if (wrappedLink)
    return readLink(decodePercentEscapes(wrappedLink), findOtherReadings);

  const datumName = /^geo:.*;crs=(?!wgs84\b)([^;?]+)/i.exec(link)?.[1];
  if (datumName)
    return [
      { kind: "invalid", reason: "unsupported_datum", faultText: datumName },
    ];

  const { pins, viewports } = listPositionTexts(link);
  const pinReadings = readPositionTexts(pins, findOtherReadings);
  if (pinReadings.length > 0) return pinReadings;

  const [viewportReading] = readPositionTexts(viewports, () => []);
  return [
    viewportReading
      ? { ...viewportReading, isViewport: true }
      : { kind: "invalid", reason: "link_without_coordinates" },
  ];
}

/**
 * Reads the links in `text`, without following any.
 *
 * @param {(value: string) => object[]} findOtherReadings Reads a value that is not decimal degrees.
 * @returns {{ readings: object[], remainingText: string }}
 */
export function extractLinks(text, findOtherReadings) {
  const readings = [];
  const remainingText = text.replace(LINK, (link) => {
    readings.push(
      ...readLink(link.replace(/[.,;!?)\]"']{1,4}$/, ""), findOtherReadings),
    );
    // A word keeps the numbers on either side apart, and the rest of the text a message.
    return "link";
  });
  return { readings, remainingText };
}
