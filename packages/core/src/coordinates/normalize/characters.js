const FULL_WIDTH_OFFSET = 0xfee0;

const CHARACTER_REPLACEMENTS = [
  [/[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, ""],
  [
    /[\uFF01-\uFF5E]/g,
    (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  ],
  [/[\u2010-\u2015\u2212\uFE63]/g, "-"],
  [/[º˚⁰]/g, "°"],
  [/[’‘′`´ʹʼ]/g, "'"],
  [/[”“„″ʺ]|''/g, '"'],
  [/\s+/g, " "],
];

/** Removes invisible marks and reduces each kind of dash, mark and space to one character. */
export function normalizeCharacters(text) {
  return CHARACTER_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  ).trim();
}
