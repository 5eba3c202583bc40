// A group takes in letters, so that "5O1" is reported instead of being read as "5".
const GROUP = "[OIL]{0,2}\\d[\\dA-Z]*";
const CLOCK_TIME = "\\d\\d?:\\d\\d";
const FIRST_GROUP = new RegExp(`^[ ,:-]*(?:\\((?=[\\d ]+\\)))?(${GROUP})`);
const NEXT_GROUP = new RegExp(
  `^(?: *[,/-] *| +(?:BY |X )?|\\.)(?!${CLOCK_TIME})(${GROUP})`,
);
const LABELLED_GROUPS = [
  /^ *(\d{2,5}) ?M?E[ ,]*(\d{2,5}) ?M?N\b/,
  /^ +E ?(\d{2,5})[ ,]*N ?(\d{2,5})\b/,
];

// A decimal point, a degree mark, aviation minutes, or a full easting and northing.
const OTHER_FORMAT = /\d\.\d|°|\d[NS]\W*\d+[EW]|\d{6}\D+\d{5}/;

/** One figure short of six still looks like a reference in a message, and must be reported. */
export const MIN_MESSAGE_FIGURE_COUNT = 5;

const MAX_GROUP_LENGTH = 5;
const RADIO_GROUP_LENGTH = 3;
const MAX_GROUP_COUNT = 5;

function readAllGroups(query, offset) {
  const groups = [];
  let end = offset;
  while (groups.length < MAX_GROUP_COUNT) {
    const occurrence = (groups.length === 0 ? FIRST_GROUP : NEXT_GROUP).exec(
      query.getTextAfter(end),
    );
    if (!occurrence) break;
    end += occurrence[0].length;
    groups.push({ text: occurrence[1], end });
  }
  return groups;
}

/** In a message, a complete reference can be followed by an unrelated number. */
function countReferenceGroups([first, second]) {
  if (first.text.length > MAX_GROUP_LENGTH) return 1;
  return second?.text.length >= RADIO_GROUP_LENGTH ? 2 : MAX_GROUP_COUNT;
}

/**
 * Reads the digit groups of a grid reference.
 *
 * @param {number} start Where the reference starts, including its zone and letters.
 * @param {number} offset Where its figures may start.
 * @returns {{ groups: string[], figureCount: number, end: number, mayBeOtherFormat: boolean }}
 */
export function readFigures(query, start, offset) {
  const buildFigures = (groups, end) => ({
    groups,
    figureCount: groups.join("").length,
    end,
    mayBeOtherFormat:
      groups.length > 2 || OTHER_FORMAT.test(query.text.slice(offset, end + 2)),
  });

  for (const pattern of LABELLED_GROUPS) {
    const occurrence = pattern.exec(query.getTextAfter(offset));
    if (occurrence)
      return buildFigures(occurrence.slice(1), offset + occurrence[0].length);
  }

  const allGroups = readAllGroups(query, offset);
  if (allGroups.length === 0) return buildFigures([], offset);

  const isWhole = query.isWhole(start, allGroups.at(-1).end);
  const groups = isWhole
    ? allGroups
    : allGroups.slice(0, countReferenceGroups(allGroups));
  return buildFigures(
    groups.map(({ text }) => text),
    groups.at(-1).end,
  );
}
