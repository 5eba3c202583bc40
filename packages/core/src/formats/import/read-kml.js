import { isFlanklineFeature } from "../item-attributes.js";
import { decodeKmlDescription, decodeKmlName } from "../kml-text.js";
import { streamXmlElements } from "../xml/stream-xml-elements.js";
import { convertPlacemarkContent, readGeometryParts } from "./kml-geometry.js";

const SKIP_REASONS = {
  NetworkLink: "network_link",
  GroundOverlay: "image_overlay",
  PhotoOverlay: "image_overlay",
  ScreenOverlay: "image_overlay",
};
const STREAMED_TAGS = new Set(["Placemark", ...Object.keys(SKIP_REASONS)]);
const RELATIVE_KML_PATH = /^[^:]+\.kml$/i;

function findLayerName(element) {
  for (let parent = element.parentNode; parent; parent = parent.parentNode) {
    const layerName = parent.getChildText("name");
    if (layerName) return layerName;
  }
  return undefined;
}

/** A tour's <Update> describes changes to placemarks; it holds no features. */
function isInsideUpdate(element) {
  return (
    Boolean(element) &&
    (element.tagName === "Update" || isInsideUpdate(element.parentNode))
  );
}

function readExtendedData(placemark) {
  const attributes = {};
  const extendedData = placemark.findChild("ExtendedData");
  if (!extendedData) return attributes;

  for (const data of extendedData.getElementsByTagName("Data")) {
    attributes[data.getAttribute("name")] = data.getChildText("value");
  }
  for (const data of extendedData.getElementsByTagName("SimpleData")) {
    attributes[data.getAttribute("name")] = data.textContent;
  }
  return attributes;
}

function convertStyle(styleElement) {
  return styleElement && convertPlacemarkContent([styleElement]).properties;
}

function readPlacemark(placemark) {
  const name = placemark.getChildText("name");
  const description = placemark.getChildText("description");
  const attributes = readExtendedData(placemark);
  const isOwnFeature = isFlanklineFeature(attributes);
  if (isOwnFeature)
    attributes.notes = decodeKmlDescription(description, attributes);

  return {
    name: isOwnFeature ? decodeKmlName(name, attributes) : name,
    description,
    attributes,
    parts: readGeometryParts(placemark),
    style: convertStyle(placemark.findChild("Style")),
    styleUrl: placemark.getChildText("styleUrl"),
  };
}

/** Returns the shared styles by URL. Google Earth on the web puts the id on a gx:CascadingStyle. */
function readSharedStyles(root) {
  const styles = new Map();
  for (const style of root.getElementsByTagName("Style")) {
    const id =
      style.getAttribute("id") ?? style.parentNode.getAttribute("kml:id");
    styles.set(`#${id}`, convertStyle(style));
  }
  for (const styleMap of root.getElementsByTagName("StyleMap")) {
    const pair = styleMap.childNodes.find(
      (child) => child.getChildText("key") === "normal",
    );
    const style =
      convertStyle(pair?.findChild("Style")) ??
      styles.get(pair?.getChildText("styleUrl"));
    styles.set(`#${styleMap.getAttribute("id")}`, style);
  }
  return styles;
}

/**
 * Reads KML. A feature's layer is its nearest named folder. Network links are never fetched.
 *
 * @param {string} text
 * @param {{ layerName: string, isArchived: boolean, task: object }} options In an archive, every KML
 *   file is read, so a link to another one is not reported as skipped.
 * @returns {Promise<{ features: import("./build-items.js").SourceFeature[] }>}
 */
export async function readKml(text, { layerName, isArchived, task }) {
  const features = [];
  const layerNamesByParent = new Map();

  function readElement(element) {
    if (isInsideUpdate(element)) return;

    const skipReason = SKIP_REASONS[element.tagName];
    if (skipReason === "network_link" && isArchived) {
      const [href] = element.getElementsByTagName("href");
      if (RELATIVE_KML_PATH.test(href?.textContent.trim())) return;
    }

    const { parentNode } = element;
    if (!layerNamesByParent.has(parentNode))
      layerNamesByParent.set(parentNode, findLayerName(element) ?? layerName);

    const feature = skipReason
      ? {
          name: element.getChildText("name"),
          attributes: {},
          parts: [],
          skipReason,
        }
      : readPlacemark(element);
    feature.layerName = layerNamesByParent.get(parentNode);
    features.push(feature);
  }
  const documentNode = await streamXmlElements(text, {
    tagNames: STREAMED_TAGS,
    onElement: readElement,
    task,
  });

  // A shared style may follow the placemarks that use it.
  const sharedStyles = readSharedStyles(documentNode);
  for (const feature of features) {
    const sharedStyle =
      sharedStyles.get(feature.styleUrl) ??
      sharedStyles.get(`#${feature.styleUrl}`);
    feature.style = feature.style
      ? { ...sharedStyle, ...feature.style }
      : sharedStyle;
  }
  return { features };
}
