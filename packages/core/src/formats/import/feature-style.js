import colorString from "color-string";
import { findSymbolByName } from "../../symbols/index.js";

// The simplestyle properties of GeoJSON, which togeojson also produces from KML styles.
const COLOUR_FIELDS = {
  point: ["marker-color", "icon-color", "colour", "color", "COLOUR", "COLOR"],
  line: ["stroke", "colour", "color", "COLOUR", "COLOR"],
  polygon: ["fill", "stroke", "colour", "color", "COLOUR", "COLOR"],
};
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
    status: null,
    rotationDeg: null,
    colour: findColour(style, type) ?? findColour(attributes, type),
  };
}
