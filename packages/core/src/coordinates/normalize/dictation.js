const SMALL_NUMBER_WORDS =
  "ZERO ONE TWO THREE FOUR FIVE SIX SEVEN EIGHT NINE TEN ELEVEN TWELVE THIRTEEN FOURTEEN FIFTEEN SIXTEEN SEVENTEEN EIGHTEEN NINETEEN";
const TENS_WORDS = "TWENTY THIRTY FORTY FIFTY SIXTY SEVENTY EIGHTY NINETY";
const RADIO_DIGITS = {
  OH: 0,
  NOUGHT: 0,
  WUN: 1,
  TREE: 3,
  FOWER: 4,
  FIFE: 5,
  AIT: 8,
  NINER: 9,
};

const NUMBER_VALUES = new Map([
  ...SMALL_NUMBER_WORDS.split(" ").map((word, index) => [word, index]),
  ...TENS_WORDS.split(" ").map((word, index) => [word, 20 + 10 * index]),
  ...Object.entries(RADIO_DIGITS),
]);
const REPEAT_COUNTS = new Map([
  ["DOUBLE", 2],
  ["TRIPLE", 3],
]);

// On their own these are ordinary words, as in "tree down".
const CONTEXTUAL_NUMBER_WORDS = ["OH", "TREE", "DOUBLE", "TRIPLE"];

const PHONETIC_WORDS =
  "ALFA|ALPHA|BRAVO|CHARLIE|DELTA|ECHO|FOXTROT|GOLF|HOTEL|INDIA|JULIETT?|KILO|LIMA|MIKE|NOVEMBER|" +
  "OSCAR|PAPA|QUEBEC|ROMEO|SIERRA|TANGO|UNIFORM|VICTOR|WHISKE?Y|X[- ]?RAY|YANKEE|ZULU";

const NUMBER_WORD = `(?:${[...NUMBER_VALUES.keys(), ...REPEAT_COUNTS.keys()].join("|")})\\b`;
const NUMBER_RUN = new RegExp(
  `\\b${NUMBER_WORD}(?:[ -](?:${NUMBER_WORD}|HUNDRED(?: AND(?= ${NUMBER_WORD}))?))*`,
  "g",
);

// "Fifty five hundred" can be 5500 or 50 500.
const COMPOUND_HUNDREDS = /^[A-Z]+TY[ -][A-Z]+ HUNDRED/;

// A square has two letters, so a lone phonetic word is a name, as in "Sector Echo".
const PHONETIC_WORD = new RegExp(`\\b(?:${PHONETIC_WORDS})\\b`, "g");
const PHONETIC_RUN = new RegExp(
  `${PHONETIC_WORD.source}(?:,? ${PHONETIC_WORD.source})*`,
  "g",
);

/** Removes only the first kind of separator, so that "5 5 3, 7 2 7" keeps its two groups. */
function joinSingleDigits(run) {
  const [digitSeparator] = /\D+/.exec(run);
  return run.replace(/\D+/g, (separator) =>
    separator === digitSeparator ? "" : separator,
  );
}

const WORD_REPLACEMENTS = [
  [
    /(\d) (?:POINT|DECIMAL|DOT) (\d(?: \d\b)+|\d)/g,
    (match, whole, fraction) => `${whole}.${fraction.replaceAll(" ", "")}`,
  ],
  [/\b(?<!\.)\d(?:(?:, | |-)\d\b(?!\.\d)){3,}/g, joinSingleDigits],
  [/\b(?:MINUS|NEGATIVE|NEG) ?(?=\d)/g, "-"],
  [/ COMMA\b/g, ","],
  [/ (?:DASH|HYPHEN) /g, " - "],
  [/ SLASH /g, " / "],
  [/(\d) ?(?:DEG\.(?!\d)|DEG(?:REE)?S?(?![A-Z]))/g, "$1°"],
  [/(\d) ?(?:MIN\.(?!\d)|MIN(?:UTE)?S?(?![A-Z]))/g, "$1'"],
  [/(\d) ?(?:SEC\.(?!\d)|SEC(?:OND)?S?(?![A-Z]))/g, '$1"'],
  [/(\d) ?MET(?:RE|ER)S?\b/g, "$1M"],
];

/** Converts "five five three", "fifty six", "one fifty" or "one hundred and five" to digits. */
function convertNumberRun(run) {
  if (CONTEXTUAL_NUMBER_WORDS.includes(run) || COMPOUND_HUNDREDS.test(run))
    return run;

  const numbers = [];
  // A value below this limit completes the previous number, as "six" completes "fifty".
  let completionLimit = 0;
  let repeatCount = 1;

  const words = run.split(/[ -]/);
  for (const [index, word] of words.entries()) {
    const value = NUMBER_VALUES.get(word);
    if (word === "HUNDRED") {
      numbers.push((numbers.pop() ?? 1) * 100);
      completionLimit = 100;
    } else if (value !== undefined) {
      const isCompletion =
        value > 0 &&
        value < completionLimit &&
        repeatCount === 1 &&
        words[index + 1] !== "HUNDRED";
      if (isCompletion) numbers.push(numbers.pop() + value);
      else numbers.push(...Array(repeatCount).fill(value));
      completionLimit = value >= 20 ? 10 : 0;
    }
    repeatCount = REPEAT_COUNTS.get(word) ?? 1;
  }
  return numbers.join("");
}

function convertPhoneticRun(run, offset, text) {
  const words = run.match(PHONETIC_WORD);
  const followsZone = /\b\d{1,2},? $/.test(
    text.slice(Math.max(0, offset - 5), offset),
  );
  const precedesEasting = /^,? \d{6}/.test(text.slice(offset + run.length));
  const isBandLetter = followsZone && precedesEasting;
  return words.length > 1 || isBandLetter
    ? words.map((word) => word[0]).join(" ")
    : run;
}

/** Replaces dictated numbers, units, signs and phonetic letters in upper-case `text`. */
export function normalizeDictation(text) {
  const spelledText = text
    .replace(NUMBER_RUN, convertNumberRun)
    .replace(PHONETIC_RUN, convertPhoneticRun);
  return WORD_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    spelledText,
  );
}
