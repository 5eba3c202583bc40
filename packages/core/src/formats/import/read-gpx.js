import { gpx as convertGpx } from "@tmcw/togeojson";
import { isFlanklineFeature } from "../item-attributes.js";
import { streamXmlElements } from "../xml/stream-xml-elements.js";
import { XmlElement } from "../xml/xml-element.js";

const LAYER_NAMES = { wpt: "Waypoints", rte: "Routes", trk: "Tracks" };
const STREAMED_TAGS = new Set(["gpx", ...Object.keys(LAYER_NAMES)]);
const AREA_TYPES = new Set(["polygon", "circle"]);
const DECIMAL_NUMBER = /^\s*[-+]?(?:\d+(?:[.,]\d*)?|\.\d+)(?:e[-+]?\d+)?\s*$/i;
const ARGB_COLOUR = /^#[\da-f]{2}([\da-f]{6})$/i;
const POINT_BATCH_SIZE = 500;

const convertElement = (element) =>
  convertGpx(XmlElement.wrap("#document", [element])).features[0];

/** togeojson uses `parseFloat`, which would read "-33,6" as -33 and "33.6S" as north. */
function repairPosition({ attributeValues }) {
  const { lat, lon } = attributeValues;
  if (!DECIMAL_NUMBER.test(lat) || !DECIMAL_NUMBER.test(lon)) return false;

  attributeValues.lat = lat.replace(",", ".");
  attributeValues.lon = lon.replace(",", ".");
  return true;
}

/** Finds the colour in the extensions of gpx_style, Garmin, onX or OsmAnd (which writes alpha first). */
function findColour(extensions) {
  const [element] = ["color", "DisplayColor"].flatMap((tagName) =>
    extensions.getElementsByTagName(tagName),
  );
  return element?.textContent.trim().replace(ARGB_COLOUR, "#$1");
}

function readMetadata(element) {
  const extensions = element.findChild("extensions");
  const ownExtension = extensions?.findChild("item");
  const texts = new Set([
    element.getChildText("desc"),
    element.getChildText("cmt"),
  ]);
  const description = [...texts].filter(Boolean).join("\n");

  return {
    layerName: LAYER_NAMES[element.tagName],
    name: element.getChildText("name"),
    description,
    attributes: ownExtension
      ? { ...ownExtension.attributeValues, notes: description }
      : {},
    style: { colour: extensions && findColour(extensions) },
  };
}

function readWaypoint(waypoint) {
  if (!repairPosition(waypoint))
    return { parts: [], skipReason: "invalid_coordinates" };
  return { parts: [convertElement(waypoint).geometry] };
}

/** Converts in batches, which overlap by a point, so that a day's track does not block the thread. */
async function convertPoints(points, yieldIfDue) {
  const line = { type: "LineString", coordinates: [], times: [] };

  for (let start = 0; start < points.length - 1; start += POINT_BATCH_SIZE) {
    if (start > 0) await yieldIfDue();

    const segment = XmlElement.wrap(
      "trkseg",
      points.slice(start, start + POINT_BATCH_SIZE + 1),
    );
    const { geometry, properties } = convertElement(
      XmlElement.wrap("trk", [segment]),
    );
    const firstNewIndex = start === 0 ? 0 : 1;
    line.coordinates.push(...geometry.coordinates.slice(firstNewIndex));

    const times =
      properties.coordinateProperties.times ??
      geometry.coordinates.map(() => null);
    line.times.push(...times.slice(firstNewIndex));
  }
  return line;
}

/** A route's times record when its points were made, not a journey, so only positions are read. */
function listSegments(element) {
  if (element.tagName === "rte") {
    return [
      element
        .getElementsByTagName("rtept")
        .map((point) => new XmlElement("trkpt", point.attributeValues)),
    ];
  }
  return element.childNodes
    .filter((child) => child.tagName === "trkseg")
    .map((segment) =>
      segment.childNodes.filter((child) => child.tagName === "trkpt"),
    );
}

async function readLines(element, yieldIfDue) {
  const parts = [];
  let skipReason;

  for (const points of listSegments(element)) {
    const validPoints = points.filter(repairPosition);
    if (validPoints.length < points.length) skipReason = "invalid_coordinates";
    else if (points.length === 1) skipReason = "too_few_points";

    if (validPoints.length >= 2)
      parts.push(await convertPoints(validPoints, yieldIfDue));
  }
  return { parts, skipReason };
}

/** OsmAnd gives a track's name and colour once, for the whole file. */
function applyFileDefaults(root, features) {
  const { style } = readMetadata(root);
  const name = root.findChild("metadata")?.getChildText("name") ?? "";

  for (const feature of features) {
    if (
      feature.layerName === LAYER_NAMES.wpt ||
      isFlanklineFeature(feature.attributes)
    )
      continue;
    feature.name ||= name;
    feature.style.colour ??= style.colour;
  }
}

/**
 * Reads GPX 1.0 and 1.1. Each route and each track segment is one line.
 *
 * @returns {Promise<{ features: import("./build-items.js").SourceFeature[] }>}
 */
export async function readGpx(text, { task }) {
  const features = [];

  async function readElement(element, progress) {
    if (element.tagName === "gpx") return applyFileDefaults(element, features);

    const yieldIfDue = () => task.isYieldDue() && task.reportProgress(progress);
    const geometry =
      element.tagName === "wpt"
        ? readWaypoint(element)
        : await readLines(element, yieldIfDue);
    const feature = Object.assign(readMetadata(element), geometry);

    // GPX has no areas: Flankline writes one as a track with a segment per ring.
    if (AREA_TYPES.has(feature.attributes.type) && element.tagName === "trk") {
      feature.parts = [
        {
          type: "Polygon",
          coordinates: feature.parts.map((part) => part.coordinates),
        },
      ];
    }
    features.push(feature);
  }
  await streamXmlElements(text, {
    tagNames: STREAMED_TAGS,
    onElement: readElement,
    task,
  });

  return { features };
}
