import { formatTimestamp } from "../format-timestamp.js";
import {
  buildExportGeometry,
  buildItemAttributes,
} from "../item-attributes.js";
import { encodeKmlDescription, encodeKmlName } from "../kml-text.js";
import { escapeMarkup } from "../xml/escape-markup.js";
import { encodeDocument } from "./encode-document.js";
import { formatDecimal } from "./format-decimal.js";
import { buildKmlStyles } from "./kml-styles.js";
import { matchTrackPoints } from "./vertex-times.js";

const STYLES_FRACTION = 0.1;

function formatCoordinates(path) {
  // The engine's serialiser formats numbers several times faster than a loop does.
  const tuples = JSON.stringify(path)
    .slice("[[".length, -"]]".length)
    .replace(/\],\[/g, " ");
  return `<coordinates>${tuples}</coordinates>`;
}

function formatBoundary(ring, index) {
  const tagName = index === 0 ? "outerBoundaryIs" : "innerBoundaryIs";
  return `<${tagName}><LinearRing>${formatCoordinates(ring)}</LinearRing></${tagName}>`;
}

function formatLine(path) {
  return `<LineString><tessellate>1</tessellate>${formatCoordinates(path)}</LineString>`;
}

function formatTrack(points) {
  const times = points.map(
    (point) => `<when>${formatTimestamp(point.t)}</when>`,
  );
  const positions = points.map(
    ({ lon, lat, alt }) =>
      `<gx:coord>${[lon, lat, alt ?? 0].map(formatDecimal).join(" ")}</gx:coord>`,
  );
  return `<gx:Track>${times.join("")}${positions.join("")}</gx:Track>`;
}

function formatGeometry(item) {
  const { type, coordinates } = buildExportGeometry(item);
  if (type === "Point")
    return `<Point>${formatCoordinates([coordinates])}</Point>`;
  if (type === "Polygon")
    return `<Polygon>${coordinates.map(formatBoundary).join("")}</Polygon>`;

  const timedPaths = matchTrackPoints(item);
  if (timedPaths?.flat().every(Boolean)) {
    const tracks = timedPaths.map(formatTrack).join("");
    return type === "LineString"
      ? tracks
      : `<gx:MultiTrack>${tracks}</gx:MultiTrack>`;
  }
  if (type === "LineString") return formatLine(coordinates);
  return `<MultiGeometry>${coordinates.map(formatLine).join("")}</MultiGeometry>`;
}

function formatExtendedData(attributes) {
  let data = "";
  for (const key in attributes) {
    const value = attributes[key];
    if (value !== null && value !== "" && key !== "name") {
      data += `<Data name="${key}"><value>${escapeMarkup(value)}</value></Data>`;
    }
  }
  return `<ExtendedData>${data}</ExtendedData>`;
}

function formatPlacemark(item, styleId) {
  const attributes = buildItemAttributes(item);
  const name = `<name>${escapeMarkup(encodeKmlName(item))}</name>`;
  const description = attributes.notes
    ? `<description>${escapeMarkup(encodeKmlDescription(attributes.notes))}</description>`
    : "";
  const style = `<styleUrl>#${styleId}</styleUrl>`;
  return `<Placemark>${name}${description}${style}${formatExtendedData(attributes)}${formatGeometry(item)}</Placemark>\n`;
}

/** Writes items as KML 2.2. With `hasIcons`, point styles refer to the images of a KMZ archive. */
export async function writeKml({ mapName, items, hasIcons = false, task }) {
  const { stylesXml, styleIds } = await buildKmlStyles(items, {
    hasIcons,
    task: task.createSubtask(0, STYLES_FRACTION),
  });

  const bytes = await encodeDocument({
    header: `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">
<Document><name>${escapeMarkup(mapName)}</name>
${stylesXml}`,
    values: items,
    formatValue: (item, index) => formatPlacemark(item, styleIds[index]),
    footer: "</Document>\n</kml>\n",
    task: task.createSubtask(STYLES_FRACTION, 1),
  });
  return { bytes };
}
