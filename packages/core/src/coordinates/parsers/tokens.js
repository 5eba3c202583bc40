/**
 * @typedef {object} Token
 * @property {string} text
 * @property {number} start
 * @property {number} end
 * @property {"number" | "word" | "symbol"} type A number with two decimal points counts as a word.
 * @property {boolean} isAttached No space separates it from the previous token.
 */

const TOKEN = /(\d+(?:\.\d+){2,}|[A-ZÀ-ɏ]+(?:'[A-Z]+)?)|(\d+(?:\.\d+)?)|\S/g;

/** Stands for the positions before the first token and after the last. */
const BOUNDARY_TOKEN = { text: "", type: "boundary", isAttached: false };

/** Splits normalised text into `Token`s. */
export function tokenizeText(text) {
  const tokens = [];
  let previousEnd = -1;

  for (const occurrence of text.matchAll(TOKEN)) {
    let type = "symbol";
    if (occurrence[1]) type = "word";
    if (occurrence[2]) type = "number";

    const start = occurrence.index;
    const end = start + occurrence[0].length;
    tokens.push({
      text: occurrence[0],
      start,
      end,
      type,
      isAttached: start === previousEnd,
    });
    previousEnd = end;
  }
  return tokens;
}

/** Returns the token at `index`, or a boundary token outside the text. */
export function getToken(tokens, index) {
  return tokens[index] ?? BOUNDARY_TOKEN;
}
