import { getItemStatus } from "../symbols/index.js";
import { convertHtmlToText } from "./import/html-to-text.js";
import { escapeMarkup } from "./xml/escape-markup.js";

const HTML_SYNTAX = /<[a-z/!?]|&#?\w+;/i;

function formatStatusSuffix(item) {
  const status = item.type === "line" ? getItemStatus(item) : null;
  return status ? `(${status})` : "";
}

/**
 * KML has no dash patterns, so an active fire edge would look like a contained one. A line's status
 * therefore follows its name.
 */
export function encodeKmlName(item) {
  return `${item.name ?? ""} ${formatStatusSuffix(item)}`.trim();
}

/** Inverts `encodeKmlName`, given the item's attributes. */
export function decodeKmlName(name, attributes) {
  const suffix = formatStatusSuffix(attributes);
  return suffix && name.endsWith(suffix) ? name.slice(0, -suffix.length) : name;
}

/** KML viewers render a description as HTML, so notes that would be read as markup are escaped. */
export function encodeKmlDescription(notes) {
  const text = notes.trim();
  return HTML_SYNTAX.test(text)
    ? escapeMarkup(text).replace(/\r?\n/g, "<br>")
    : text;
}

/** Returns the exact notes from the attributes, unless Google Earth has since changed the description. */
export function decodeKmlDescription(description, { notes = "" }) {
  return description === encodeKmlDescription(notes)
    ? notes
    : convertHtmlToText(description);
}
