import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFString,
} from "@cantoo/pdf-lib";
import { GeoPdfError } from "./geopdf-error.js";

// References can form cycles, so both the depth and the number of values read are bounded.
const MAX_DEPTH = 6;
const MAX_VALUE_COUNT = 500_000;

/** Converts a pdf-lib object to plain arrays, objects, numbers and strings, following references. */
export function readPlainValue(context, rootObject) {
  let valueCount = 0;

  function readValue(reference, depth) {
    if (++valueCount > MAX_VALUE_COUNT) {
      throw new GeoPdfError(
        "damaged",
        `a page entry has more than ${MAX_VALUE_COUNT} values`,
      );
    }

    const object = context.lookup(reference);
    if (object instanceof PDFNumber) return object.asNumber();
    if (
      [PDFName, PDFString, PDFHexString].some((type) => object instanceof type)
    ) {
      return object.decodeText().replaceAll("\0", "");
    }
    if (depth === MAX_DEPTH) return undefined;

    if (object instanceof PDFArray)
      return object.asArray().map((item) => readValue(item, depth + 1));
    if (!(object instanceof PDFDict)) return undefined;
    return Object.fromEntries(
      object
        .entries()
        .map(([key, value]) => [key.decodeText(), readValue(value, depth + 1)]),
    );
  }

  return readValue(rootObject, 0);
}

/** Reads an array of numbers, which OGC files may write as strings. Anything else gives `[]`. */
export function readNumbers(value) {
  const numbers = Array.isArray(value) ? value.map(Number) : [];
  return numbers.every(Number.isFinite) ? numbers : [];
}

/** Returns trimmed text, or null if `value` is blank or not text. */
export function readText(value) {
  return (typeof value === "string" && value.trim()) || null;
}
