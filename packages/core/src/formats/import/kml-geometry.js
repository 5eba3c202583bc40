import { kml as convertKml } from "@tmcw/togeojson";
import { XmlElement } from "../xml/xml-element.js";

const CONTAINER_TAGS = new Set(["MultiGeometry", "MultiTrack"]);
const GEOMETRY_TAGS = new Set([
  "Point",
  "LineString",
  "LinearRing",
  "Polygon",
  "Track",
  "Model",
]);
const COMMA_SEPARATED_TUPLE = /^[^\s,]+(?:,[^\s,]+){1,2}$/;
const SPACE_BESIDE_COMMA = /,\s|\s,/;

/** Converts `children` with togeojson, as if they were the content of a file's only Placemark. */
export function convertPlacemarkContent(children) {
  const placemark = XmlElement.wrap("Placemark", children);
  return convertKml(XmlElement.wrap("kml", [placemark])).features[0];
}

/** Returns null, which validation then reports, unless the text is two or three values. */
function parseTuple(text) {
  const latStart = text.indexOf(",") + 1;
  const latEnd = text.indexOf(",", latStart);
  const latText =
    latEnd === -1 ? text.slice(latStart) : text.slice(latStart, latEnd);
  const hasFourthValue = latEnd !== -1 && text.includes(",", latEnd + 1);

  if (latStart < 2 || latText === "" || hasFourthValue) return null;
  return [Number(text.slice(0, latStart - 1)), Number(latText)];
}

/**
 * togeojson is not used for <coordinates>, because it drops or misreads irregular text without
 * reporting it: "150.3, -33.6" is lost, and "150,3,-33,6" becomes 150°E, 3°N.
 */
function readCoordinates(element) {
  const text = element.getChildText("coordinates");
  if (text === "") return [];

  const tuplesText = SPACE_BESIDE_COMMA.test(text)
    ? text.replace(/\s+/g, " ").replace(/ ?, ?/g, ",")
    : text;
  return tuplesText.split(/\s+/).map(parseTuple);
}

function readPoint(element) {
  const positions = readCoordinates(element);
  return {
    type: "Point",
    coordinates: positions.length === 1 ? positions[0] : positions,
  };
}

/** ArcGIS puts several rings in one innerBoundaryIs. */
function readPolygon(element) {
  const rings = element.getElementsByTagName("LinearRing");
  const outerRing = rings.find(
    (ring) => ring.parentNode.tagName !== "innerBoundaryIs",
  );
  const orderedRings = outerRing
    ? [outerRing, ...rings.filter((ring) => ring !== outerRing)]
    : [];
  return { type: "Polygon", coordinates: orderedRings.map(readCoordinates) };
}

/** An empty gx:coord marks a time with no fix; it is left out together with its `when`. */
function readTrack(element) {
  const times = element.childNodes.filter((child) => child.tagName === "when");
  const children = [];

  for (const [index, coord] of element
    .getElementsByTagName("coord")
    .entries()) {
    const text = coord.textContent.trim();
    if (text === "") continue;

    // Some loggers separate the values with commas, as in <coordinates>.
    const values = text.split(COMMA_SEPARATED_TUPLE.test(text) ? "," : /\s+/);
    if (Number.isNaN(Number(values[0]) + Number(values[1])))
      return { type: "LineString", coordinates: null };

    coord.textContent = values.join(" ");
    children.push(coord, ...times.slice(index, index + 1));
  }

  const { geometry, properties } = convertPlacemarkContent([
    XmlElement.wrap("Track", children),
  ]);
  return {
    type: "LineString",
    coordinates: [],
    ...geometry,
    times: properties.coordinateProperties?.times,
  };
}

function readPart(element) {
  switch (element.tagName) {
    case "Point":
      return readPoint(element);
    case "Polygon":
      return readPolygon(element);
    case "Track":
      return readTrack(element);
    case "Model":
      return { type: "Model" };
    default:
      return { type: "LineString", coordinates: readCoordinates(element) };
  }
}

/** Returns the unvalidated single-part geometries of a Placemark. */
export function readGeometryParts(parent) {
  const parts = [];
  for (const child of parent.childNodes) {
    if (GEOMETRY_TAGS.has(child.tagName)) parts.push(readPart(child));
    else if (CONTAINER_TAGS.has(child.tagName))
      readGeometryParts(child).forEach((part) => parts.push(part));
  }
  return parts;
}
