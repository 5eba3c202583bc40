import { getItemStroke } from "../../symbols/index.js";
import { formatTimestamp } from "../format-timestamp.js";
import {
  buildExportGeometry,
  buildItemAttributes,
} from "../item-attributes.js";
import { orientRings, unwrapPath } from "../ring-orientation.js";
import { encodeDocument } from "./encode-document.js";
import { matchTrackPoints } from "./vertex-times.js";

function buildGeometry(item) {
  const { type, coordinates } = buildExportGeometry(item);
  if (type === "Polygon")
    return { type, coordinates: orientRings(coordinates, "anticlockwise") };
  if (type === "MultiLineString")
    return { type, coordinates: coordinates.map((path) => unwrapPath(path)) };
  return {
    type,
    coordinates: type === "LineString" ? unwrapPath(coordinates) : coordinates,
  };
}

/** Adds the simplestyle properties that web maps and CalTopo draw with. */
function addStyle(properties, item, geometryType) {
  if (geometryType === "Point") {
    if (item.colour) properties["marker-color"] = item.colour;
    return;
  }

  const stroke = getItemStroke(item);
  properties.stroke = stroke.colour;
  properties["stroke-width"] = stroke.widthPt;
  if (geometryType !== "Polygon") return;

  properties.fill = stroke.fillColour ?? stroke.colour;
  properties["fill-opacity"] = stroke.fillOpacity ?? 0;
}

function formatFeature(item, index) {
  const geometry = buildGeometry(item);
  const properties = buildItemAttributes(item);
  addStyle(properties, item, geometry.type);

  const times = matchTrackPoints(item)?.map((points) =>
    points.map((point) => point && formatTimestamp(point.t)),
  );
  if (times) {
    properties.coordinateProperties = {
      times: geometry.type === "LineString" ? times[0] : times,
    };
  }

  const separator = index === 0 ? "\n" : ",\n";
  return (
    separator +
    JSON.stringify({ type: "Feature", id: item.id, properties, geometry })
  );
}

/** Writes items as an RFC 7946 feature collection, one feature a line. */
export async function writeGeoJson({ mapName, items, task }) {
  const bytes = await encodeDocument({
    header: `{"type":"FeatureCollection","name":${JSON.stringify(mapName)},"features":[`,
    values: items,
    formatValue: formatFeature,
    footer: "\n]}\n",
    task,
  });
  return { bytes };
}
