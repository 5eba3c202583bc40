import { OpenLocationCode } from "open-location-code";
import { collectMatches } from "./readings.js";

const CODE_SHAPE = /\b[\dA-Z]{2,8}\+[\dA-Z]*/g;

function readPlusCode(query, occurrence) {
  const [code] = occurrence;
  const start = occurrence.index;
  const end = start + code.length;

  const plusCodes = new OpenLocationCode();
  const isShort = plusCodes.isShort(code) && !code.endsWith("+");
  // In a message, "22+33" is a sum.
  const isDistinctive =
    query.isWhole(start, end) || (/[A-Z]/.test(code) && code.indexOf("+") >= 4);
  if (!plusCodes.isFull(code) && !(isShort && isDistinctive)) return null;

  return { start, end, readings: [{ kind: "plus-code", code }] };
}

/** Finds full, zero-padded and short plus codes. */
export function findPlusCodeMatches(query) {
  if (!query.text.includes("+")) return [];
  return collectMatches(query, CODE_SHAPE, (occurrence) =>
    readPlusCode(query, occurrence),
  );
}
