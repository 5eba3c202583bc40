import { lightColors } from "../design/index.js";
import { fontkit } from "./fontkit.js";

const ALIGNMENT_OFFSETS = { left: 0, centre: 0.5, right: 1 };
const ELLIPSIS = "…";

/** @typedef {{ size: number, weight?: 400 | 500 | 600, colour?: string, letterSpacing?: number, halo?: object }} TextStyle */

/**
 * Parses the Rubik font files that pages are set in.
 *
 * @param {Record<400 | 500 | 600, Uint8Array>} bytesByWeight
 */
export function parsePrintFonts(bytesByWeight) {
  const entries = Object.entries(bytesByWeight).map(([weight, bytes]) => [
    weight,
    { bytes, font: fontkit.create(bytes) },
  ]);
  return Object.fromEntries(entries);
}

/** Creates the functions that measure, wrap and place a page's text. */
export function createTypesetter(fonts) {
  const missingCharacters = new Set();

  const hasGlyph = (character) =>
    fonts[400].font.hasGlyphForCodePoint(character.codePointAt(0));

  /** A letter loses its accent before it becomes a question mark: Rubik has no ṟ for "Uluṟu". */
  function replaceMissingCharacter(character) {
    if (hasGlyph(character)) return character;

    missingCharacters.add(character);
    const [baseLetter] = character.normalize("NFD");
    return hasGlyph(baseLetter) ? baseLetter : "?";
  }

  const normalizeText = (text) =>
    [...text.normalize("NFC").replace(/\s/g, " ")]
      .map(replaceMissingCharacter)
      .join("");

  /** pdf-lib applies no kerning, so the width is the sum of the glyphs' advances. */
  function measureText(text, { size, weight = 400, letterSpacing = 0 }) {
    const { font } = fonts[weight];
    const glyphs = font.glyphsForString(normalizeText(text));
    const advance = glyphs.reduce((sum, glyph) => sum + glyph.advanceWidth, 0);
    return (
      (advance * size) / font.unitsPerEm + letterSpacing * (glyphs.length - 1)
    );
  }

  /** Returns the longest start of `text` that fits together with `suffix`. */
  function takeFittingText(text, style, maxWidth, suffix) {
    let fittingText = "";
    for (const character of text) {
      if (
        fittingText &&
        measureText(fittingText + character + suffix, style) > maxWidth
      )
        break;
      fittingText += character;
    }
    return fittingText;
  }

  function truncateText(text, style, maxWidth) {
    if (measureText(text, style) <= maxWidth) return text;
    return (
      takeFittingText(text, style, maxWidth, ELLIPSIS).trimEnd() + ELLIPSIS
    );
  }

  /** Breaks text at spaces, or inside a word that is wider than a line. The last line is truncated. */
  function wrapText(text, style, { maxWidth, maxLineCount }) {
    const remainder = text.trim();
    if (remainder === "") return [];
    if (maxLineCount === 1) return [truncateText(remainder, style, maxWidth)];

    const fittingLength = takeFittingText(
      remainder,
      style,
      maxWidth,
      "",
    ).length;
    const spaceIndex = `${remainder} `.lastIndexOf(" ", fittingLength);
    const lineLength = spaceIndex > 0 ? spaceIndex : fittingLength;
    return [
      remainder.slice(0, lineLength),
      ...wrapText(remainder.slice(lineLength), style, {
        maxWidth,
        maxLineCount: maxLineCount - 1,
      }),
    ];
  }

  /** @returns {import("./drawing.js").TextNode} */
  function drawText(text, style, { x, y, align = "left" }) {
    const width = measureText(text, style);
    const defaults = {
      weight: 400,
      colour: lightColors.colorText,
      letterSpacing: 0,
    };
    return {
      kind: "text",
      ...defaults,
      ...style,
      text: normalizeText(text),
      x: x - width * ALIGNMENT_OFFSETS[align],
      y,
      width,
    };
  }

  return { measureText, wrapText, drawText, missingCharacters };
}
