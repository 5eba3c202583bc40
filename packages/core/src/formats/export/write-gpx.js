import { getItemStroke } from "../../symbols/index.js";
import { listGeometryPaths } from "../../sync/index.js";
import { formatTimestamp } from "../format-timestamp.js";
import {
  buildExportGeometry,
  buildItemAttributes,
} from "../item-attributes.js";
import { escapeMarkup } from "../xml/escape-markup.js";
import { encodeDocument } from "./encode-document.js";
import { formatDecimal } from "./format-decimal.js";
import { matchTrackPoints } from "./vertex-times.js";

const FOOTER = "</gpx>\n";

function formatHeader(name) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Flankline" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpx_style="http://www.topografix.com/GPX/gpx_style/0/2" xmlns:flankline="urn:flankline:gpx:1">
<metadata><name>${escapeMarkup(name)}</name></metadata>
`;
}

/** The schema's longitudes run from -180 up to, but excluding, 180. */
function formatPosition(lon, lat) {
  return `lat="${formatDecimal(lat)}" lon="${formatDecimal(lon === 180 ? -180 : lon)}"`;
}

function formatTimedPoint(point) {
  const elevation = Number.isFinite(point.alt)
    ? `<ele>${formatDecimal(point.alt)}</ele>`
    : "";
  return `<trkpt ${formatPosition(point.lon, point.lat)}>${elevation}<time>${formatTimestamp(point.t)}</time></trkpt>`;
}

function formatSegment(path, trackPoints) {
  const points = path.map((vertex, index) =>
    trackPoints?.[index]
      ? formatTimedPoint(trackPoints[index])
      : `<trkpt ${formatPosition(vertex[0], vertex[1])}/>`,
  );
  return `<trkseg>${points.join("")}</trkseg>`;
}

function formatMetadata(item, styleExtension) {
  const { name, notes, ...attributes } = buildItemAttributes(item);
  let ownExtension = "<flankline:item";
  for (const key in attributes) {
    if (attributes[key] !== null)
      ownExtension += ` ${key}="${escapeMarkup(attributes[key])}"`;
  }

  const description = notes ? `<desc>${escapeMarkup(notes)}</desc>` : "";
  const type = `<type>${escapeMarkup(attributes.symbolName)}</type>`;
  return `<name>${escapeMarkup(name)}</name>${description}${type}<extensions>${styleExtension}${ownExtension}/></extensions>`;
}

function formatItem(item) {
  const geometry = buildExportGeometry(item);
  if (geometry.type === "Point")
    return `<wpt ${formatPosition(...geometry.coordinates)}>${formatMetadata(item, "")}</wpt>\n`;

  const colour = escapeMarkup(getItemStroke(item).colour.slice(1));
  const styleExtension = `<gpx_style:line><gpx_style:color>${colour}</gpx_style:color></gpx_style:line>`;
  const timedPaths = matchTrackPoints(item);
  const segments = listGeometryPaths(geometry).map((path, index) =>
    formatSegment(path, timedPaths?.[index]),
  );
  return `<trk>${formatMetadata(item, styleExtension)}${segments.join("")}</trk>\n`;
}

const isWaypoint = (item) => item.type === "point" || item.type === "label";

/** Writes items as GPX 1.1. It has no areas, so an area is a track with a closed segment for each ring. */
export async function writeGpx({ mapName, items, task }) {
  // The schema puts every waypoint before the first track.
  const values = [
    ...items.filter(isWaypoint),
    ...items.filter((item) => !isWaypoint(item)),
  ];
  return {
    bytes: await encodeDocument({
      header: formatHeader(mapName),
      values,
      formatValue: formatItem,
      footer: FOOTER,
      task,
    }),
  };
}

function formatTrack({ name, segments }) {
  const content = segments.map(
    (points) => `<trkseg>${points.map(formatTimedPoint).join("")}</trkseg>`,
  );
  return `<trk><name>${escapeMarkup(name)}</name>${content.join("")}</trk>\n`;
}

/** Writes timed tracks as GPX 1.1. */
export function writeGpxTracks({ name, tracks, task }) {
  return encodeDocument({
    header: formatHeader(name),
    values: tracks,
    formatValue: formatTrack,
    footer: FOOTER,
    task,
  });
}
