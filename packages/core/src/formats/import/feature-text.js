import {
  formatAttribute,
  formatItemName,
  shortenText,
} from "../../format-catalog/index.js";
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "../../sync/index.js";
import { convertHtmlToText } from "./html-to-text.js";

// In order of preference. The last pattern finds fields such as FIRE_NAME and IncidentName.
const NAME_FIELD_PATTERNS = [/^name$/i, /^(?:title|label)$/i, /name$/i];
const NOTES_FIELD =
  /^(?:notes?|description|descriptio|desc|comments?|remarks?)$/i;
const STYLE_FIELD = /^(?:marker-|(?:stroke|fill|icon|colou?r)(?:-|$))/i;

function findNameField(attributes, fieldNames) {
  for (const pattern of NAME_FIELD_PATTERNS) {
    const match = fieldNames.find(
      (field) => pattern.test(field) && formatAttribute(attributes[field]),
    );
    if (match) return match;
  }
  return undefined;
}

function formatListOrValue(value) {
  return [value].flat().map(formatAttribute).filter(Boolean).join(", ");
}

function describeAttributes(attributes, fieldNames) {
  return fieldNames
    .filter((field) => !STYLE_FIELD.test(field) && field !== "coordTimes")
    .map((field) => [
      formatAttribute(field),
      convertHtmlToText(formatListOrValue(attributes[field])),
    ])
    .filter(([, text]) => text !== "")
    .map(([field, text]) => `${field}: ${text}`)
    .join("\n");
}

/**
 * Chooses the name and notes of a feature written by another program. A feature with no description
 * keeps its other attributes as notes.
 */
export function readForeignText({ name, description, attributes }) {
  const fieldNames = Object.keys(attributes);
  const nameField = findNameField(attributes, fieldNames);
  const fullName =
    formatAttribute(name) || formatAttribute(attributes[nameField]);

  const notesField = fieldNames.find(
    (field) => NOTES_FIELD.test(field) && formatAttribute(attributes[field]),
  );
  const otherFields = fieldNames.filter(
    (field) => formatListOrValue(attributes[field]) !== fullName,
  );
  const notes =
    convertHtmlToText(formatAttribute(description)) ||
    convertHtmlToText(formatAttribute(attributes[notesField])) ||
    describeAttributes(attributes, otherFields);

  return { name: fullName, notes };
}

/** Fits text to an item's limits. A name that is too long is kept in full at the start of the notes. */
export function fitItemText({ name, notes }) {
  const fullNotes =
    name.length > MAX_NAME_LENGTH ? `${name}\n\n${notes}`.trim() : notes;
  return {
    name: formatItemName(name),
    notes: shortenText(fullNotes, MAX_NOTES_LENGTH),
    isShortened: fullNotes.length > MAX_NOTES_LENGTH,
  };
}
