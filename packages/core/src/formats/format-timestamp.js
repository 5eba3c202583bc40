const MS_PER_SECOND = 1000;
const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
const TIME_OF_DAY_LENGTH = "00:00:00.000Z".length;

const listFieldTexts = (length, digitCount, suffix) =>
  Array.from(
    { length },
    (_, value) => `${value}`.padStart(digitCount, "0") + suffix,
  );

const MINUTE_TEXTS = listFieldTexts(60, 2, ":");
const MINUTE_OF_DAY_TEXTS = listFieldTexts(24, 2, ":").flatMap((hourText) =>
  MINUTE_TEXTS.map((minuteText) => hourText + minuteText),
);
const SECOND_TEXTS = listFieldTexts(60, 2, ".");
const MILLISECOND_TEXTS = listFieldTexts(1000, 3, "Z");

const datesByDayIndex = new Map();

function formatDate(dayIndex) {
  if (!datesByDayIndex.has(dayIndex)) {
    const timestamp = new Date(dayIndex * MS_PER_DAY).toISOString();
    datesByDayIndex.set(dayIndex, timestamp.slice(0, -TIME_OF_DAY_LENGTH));
  }
  return datesByDayIndex.get(dayIndex);
}

/**
 * Returns the same text as `new Date(time).toISOString()`, several times faster: the many times in
 * a file fall on few days, and each day's date is formatted once.
 *
 * @param {number | string} time
 */
export function formatTimestamp(time) {
  const timeMs = Number.isInteger(time) ? time : new Date(time).getTime();
  const dayIndex = Math.floor(timeMs / MS_PER_DAY);
  const dayMs = timeMs - dayIndex * MS_PER_DAY;

  const clockText =
    MINUTE_OF_DAY_TEXTS[Math.floor(dayMs / MS_PER_MINUTE)] +
    SECOND_TEXTS[Math.floor(dayMs / MS_PER_SECOND) % 60];
  const fractionText = MILLISECOND_TEXTS[dayMs % MS_PER_SECOND];
  return formatDate(dayIndex) + clockText + fractionText;
}
