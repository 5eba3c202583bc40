const MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(
  " ",
);

const padTwoDigits = (value) => String(value).padStart(2, "0");

/** Formats a timestamp (epoch milliseconds or ISO 8601) as local 24-hour time: "14:32". */
export function formatClockTime(timestamp) {
  const date = new Date(timestamp);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** Formats a local date: "17 Oct" in the year of `nowMs`, otherwise "17 Oct 2026". */
export function formatDate(timestamp, nowMs) {
  const date = new Date(timestamp);
  const dayAndMonth = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
  const isCurrentYear = date.getFullYear() === new Date(nowMs).getFullYear();
  return isCurrentYear ? dayAndMonth : `${dayAndMonth} ${date.getFullYear()}`;
}

/** Formats a local time, with its date unless it is on the day of `nowMs`: "16 Oct 14:32". */
export function formatDateTime(timestamp, nowMs) {
  const time = formatClockTime(timestamp);
  const isToday =
    new Date(timestamp).toDateString() === new Date(nowMs).toDateString();
  return isToday ? time : `${formatDate(timestamp, nowMs)} ${time}`;
}

/** Formats elapsed time as a stopwatch does: "42:18" or "1:02:05". */
export function formatDuration(durationMs) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Formats an age in its largest whole unit: "40 s", "12 min", "2 h" or "3 days". */
export function formatAge(ageMs) {
  const seconds = Math.max(0, Math.floor(ageMs / 1000));
  if (seconds < 60) return `${seconds} s`;
  if (seconds < 3600) return `${Math.floor(seconds / 60)} min`;

  const hours = Math.floor(seconds / 3600);
  return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} days`;
}
