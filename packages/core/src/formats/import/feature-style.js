import colorString from "color-string";
import { formatAttribute } from "../../format-catalog/index.js";
import { findSymbolByName, listItemBands } from "../../symbols/index.js";

// The simplestyle properties of GeoJSON, which togeojson also produces from KML styles.
const COLOUR_FIELDS = {
  point: ["marker-color", "icon-color", "colour", "color", "COLOUR", "COLOR"],
  line: ["stroke", "colour", "color", "COLOUR", "COLOR"],
  polygon: ["fill", "stroke", "colour", "color", "COLOUR", "COLOR"],
};
// NWCG's names, and the ten characters of each that a Shapefile keeps.
const BAND_FIELDS = [
  "StrategicLineType",
  "StrategicL",
  "RepairStatus",
  "RepairStat",
];
const NO_REPAIR_STATUS = "no-repair-needed";
const BARE_HEX_COLOUR = /^[\da-f]{6}$/i;

/** Converts a CSS colour, or six hexadecimal digits, to "#RRGGBB". Anything else, or transparent, gives null. */
export function parseColour(value) {
  if (typeof value !== "string") return null;

  const text = value.trim().toLowerCase();
  const channels = colorString.get.rgb(
    BARE_HEX_COLOUR.test(text) ? `#${text}` : text,
  );
  if (!channels || channels[3] === 0) return null;
  return colorString.to.hex(...channels.slice(0, 3));
}

function findColour(style, type) {
  for (const field of COLOUR_FIELDS[type]) {
    const colour = parseColour(style[field]);
    if (colour && style[`${field}-opacity`] !== 0) return colour;
  }
  return null;
}

/** Finds the band that NWCG's values name, such as "Primary" or "Completed - Ready for Inspection". */
function findBandStatus(attributes, item) {
  const texts = BAND_FIELDS.map((field) =>
    formatAttribute(attributes[field]).toLowerCase().replaceAll(" ", "-"),
  ).filter((text) => text !== NO_REPAIR_STATUS);

  const band = listItemBands(item).find(({ status }) =>
    texts.some((text) => text.includes(status)),
  );
  return band?.status ?? null;
}

/** Reads the colour of a feature written by another program, and its symbol if it follows the NWCG schema. */
export function readForeignStyle({ style = {}, attributes }, type) {
  // A Shapefile cuts the field name to ten characters.
  const category = attributes.FeatureCategory ?? attributes.FeatureCat;
  const symbol =
    typeof category === "string"
      ? findSymbolByName({ set: "NWCG", name: category, geometry: type })
      : undefined;

  return {
    symbolSet: symbol?.set ?? null,
    symbolCode: symbol?.code ?? null,
    status: symbol
      ? findBandStatus(attributes, { type, symbolCode: symbol.code })
      : null,
    rotationDeg: null,
    colour: findColour(style, type) ?? findColour(attributes, type),
  };
}
