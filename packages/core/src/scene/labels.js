import { darkColors, lightColors } from "../design/index.js";
import { adaptColourToTone, HALO_COLOURS } from "../symbols/index.js";

/** How every renderer draws a label. The baseline's offset is from the middle of the line. */
export const LABEL_STYLE = {
  haloWidthPt: 3,
  pillBorderWidthPt: 1.5,
  baselineOffsetEm: 0.35,
};

const DEFAULT_FONT_SIZE_PT = 12.5;
const MAX_CHARACTER_COUNT = 32;
const TEXT_PADDING_PT = 6;
const PILL_HEIGHT_PT = 26;
const PILL_PADDING_PT = 18;
const TEXT_COLOURS = {
  light: lightColors.colorText,
  dark: darkColors.colorText,
};

// Core cannot measure text, so these are generous estimates of Rubik Medium's widths, in ems.
const CHARACTER_WIDTHS_EM = [
  [/[ iIjl.,:;'!|]/, 0.3],
  [/[frt()/-]/, 0.45],
  [/[mwMW@%&…]/, 0.92],
  [/[a-z]/, 0.61],
  [/\d/, 0.65],
  [/[ -\u052f]/, 0.74],
];
const FALLBACK_CHARACTER_WIDTH_EM = 1.25;

/** Estimates the width of one line of text, with no font loaded. */
export function estimateTextWidthPt(text, fontSizePt) {
  let widthEm = 0;
  for (const character of text) {
    widthEm +=
      CHARACTER_WIDTHS_EM.find((entry) => entry[0].test(character))?.[1] ??
      FALLBACK_CHARACTER_WIDTH_EM;
  }
  return Math.ceil(widthEm * fontSizePt);
}

function fitToOneLine(text) {
  const characters = [...text.trim().replace(/\s+/g, " ")];
  if (characters.length <= MAX_CHARACTER_COUNT) return characters.join("");
  return `${characters.slice(0, MAX_CHARACTER_COUNT - 1).join("")}…`;
}

/** Returns the primitive of haloed text, shortened to one line. `colour` defaults to the text colour of `tone`. */
export function buildTextLabel({
  text,
  tone = "light",
  colour,
  fontSizePt = DEFAULT_FONT_SIZE_PT,
  offsetYPt = 0,
  ...fields
}) {
  const line = fitToOneLine(text);
  return {
    ...fields,
    text: line,
    fontSizePt,
    offsetYPt,
    colour: colour ? adaptColourToTone(colour, tone) : TEXT_COLOURS[tone],
    haloColour: HALO_COLOURS[tone],
    widthPt: estimateTextWidthPt(line, fontSizePt) + TEXT_PADDING_PT,
    heightPt: Math.ceil(fontSizePt) + TEXT_PADDING_PT,
  };
}

/** Returns the primitive of text on a rounded `backgroundColour`. */
export function buildPillLabel({
  text,
  fontSizePt = 13,
  heightPt = PILL_HEIGHT_PT,
  haloColour = HALO_COLOURS.light,
  offsetYPt = 0,
  ...fields
}) {
  const widthPt = Math.max(
    heightPt,
    estimateTextWidthPt(text, fontSizePt) + PILL_PADDING_PT,
  );
  return {
    ...fields,
    text,
    fontSizePt,
    haloColour,
    offsetYPt,
    widthPt,
    heightPt,
  };
}
