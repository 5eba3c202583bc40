import { lightColors, ratingColors } from "../design/index.js";
import { HOTSPOT_AGE_CLASSES } from "./hotspots.js";

const {
  colorText: INK,
  colorSurface: WHITE,
  colorAccent: ACCENT,
} = lightColors;
const EMERGENCY_RED = "#D8261D";
const MAX_CAMERA_COUNT = 9;

// The flame and cctv icons of Lucide (ISC licence), 24 units square.
const FLAME_PATH =
  "M12 3q1 4 4 6.5t3 5.5a1 1 0 0 1-14 0 5 5 0 0 1 1-3 1 1 0 0 0 5 0c0-2-1.5-3-1.5-5q0-2 2.5-4";
const CAMERA_PATH =
  "M16.75 12h3.632a1 1 0 0 1 .894 1.447l-2.034 4.069a1 1 0 0 1-1.708.134l-2.124-2.97M17.106 9.053a1 1 0 0 1 .447 1.341l-3.106 6.211a1 1 0 0 1-1.342.447L3.61 12.3a2.92 2.92 0 0 1-1.3-3.91L3.69 5.6a2.92 2.92 0 0 1 3.92-1.3zM2 19h3.76a2 2 0 0 0 1.8-1.1L9 15M2 21v-4M7 9h.01";

const DIAMOND_PATH =
  "M17.2 4.8q2.8-2.8 5.6 0l12.4 12.4q2.8 2.8 0 5.6L22.8 35.2q-2.8 2.8-5.6 0L4.8 22.8q-2.8-2.8 0-5.6z";

// Each alert level has its own outline, so that colour is not the only difference.
const INCIDENT_MARKERS = {
  emergency: {
    outline: "M13 3h14l10 10v14L27 37H13L3 27V13z",
    fill: EMERGENCY_RED,
    flame: WHITE,
  },
  watch: {
    outline: "M17.4 4.6q2.6-3.6 5.2 0L37 30q1.8 4-2.6 4H5.6Q1.2 34 3 30z",
    fill: ratingColors.extreme,
    flameOffsetY: 2,
  },
  advice: { outline: DIAMOND_PATH, fill: ratingColors.high },
  unrated: {
    outline: "M11 7h18q4 0 4 4v18q0 4-4 4H11q-4 0-4-4V11q0-4 4-4z",
    fill: WHITE,
    flame: EMERGENCY_RED,
  },
  "planned-burn": {
    outline: "M7 20a13 13 0 1 0 26 0 13 13 0 1 0-26 0z",
    fill: lightColors.colorBorder,
  },
};

/** The colour of a perimeter or warning area, by incident style. */
export const INCIDENT_AREA_COLOURS = {
  emergency: EMERGENCY_RED,
  watch: "#E2700A",
  advice: "#C79500",
  unrated: "#A8483C",
  "planned-burn": lightColors.colorBorderStrong,
};

function buildMarker(widthPt, heightPt, content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPt}" height="${heightPt}" viewBox="0 0 ${widthPt} ${heightPt}" stroke-linejoin="round" stroke-linecap="round">${content}</svg>`;
  return { svg, sizePt: widthPt };
}

function renderHaloedShape(path, fill, strokeWidth) {
  return `<path d="${path}" fill="${WHITE}" stroke="${WHITE}" stroke-width="${strokeWidth + 2.5}"/><path d="${path}" fill="${fill}" stroke="${INK}" stroke-width="${strokeWidth}"/>`;
}

function buildIncidentMarker({ outline, fill, flame = INK, flameOffsetY = 0 }) {
  const flamePath = `<path d="${FLAME_PATH}" fill="${flame}" transform="translate(10.4 ${10 + flameOffsetY}) scale(0.8)"/>`;
  return buildMarker(40, 40, renderHaloedShape(outline, fill, 1.8) + flamePath);
}

function buildHotspotMarker({ colour, sizePt, maxHours }, isGroup) {
  const renderSquare = (offsetPt) =>
    renderHaloedShape(
      `M${14 - sizePt / 2 + offsetPt} ${14 - sizePt / 2 - offsetPt}h${sizePt}v${sizePt}h${-sizePt}z`,
      colour,
      1.2,
    );
  const isNewest = maxHours === HOTSPOT_AGE_CLASSES[0].maxHours;
  const dot = isNewest ? `<circle cx="14" cy="14" r="2" fill="${WHITE}"/>` : "";
  return buildMarker(
    28,
    28,
    (isGroup ? renderSquare(3.5) : "") + renderSquare(0) + dot,
  );
}

function buildCameraMarker(count) {
  const text =
    count > MAX_CAMERA_COUNT ? `${MAX_CAMERA_COUNT}+` : String(count);
  const straightPt = count === 1 ? 0 : 10 + 9 * text.length;
  const pill = renderHaloedShape(
    `M20 3h${straightPt}a17 17 0 0 1 0 34H20a17 17 0 0 1 0-34z`,
    ACCENT,
    2,
  );
  const icon = `<path d="${CAMERA_PATH}" fill="none" stroke="${INK}" stroke-width="2.2" transform="translate(10.5 10) scale(0.82)"/>`;
  const label =
    count === 1
      ? ""
      : `<text x="35" y="25.5" font-family="Rubik, sans-serif" font-size="16" font-weight="600" fill="${INK}">${text}</text>`;
  return buildMarker(40 + straightPt, 40, pill + icon + label);
}

/** Returns the id of the marker image of a group of cameras. */
export function getCameraMarkerId(count) {
  return `cameras-${Math.min(count, MAX_CAMERA_COUNT + 1)}`;
}

/** `{ svg, sizePt }` by marker id. Each is `sizePt` wide and anchored at its centre. */
export const FEED_MARKERS = Object.fromEntries([
  ...Object.entries(INCIDENT_MARKERS).map(([id, marker]) => [
    `incident-${id}`,
    buildIncidentMarker(marker),
  ]),
  ...HOTSPOT_AGE_CLASSES.flatMap((ageClass) => [
    [`hotspot-${ageClass.id}`, buildHotspotMarker(ageClass, false)],
    [`hotspot-group-${ageClass.id}`, buildHotspotMarker(ageClass, true)],
  ]),
  ...Array.from({ length: MAX_CAMERA_COUNT + 1 }, (_, index) => [
    getCameraMarkerId(index + 1),
    buildCameraMarker(index + 1),
  ]),
  [
    "wind-arrow",
    buildMarker(
      44,
      44,
      renderHaloedShape("M22 3l9 16-6.8-2.5V41h-4.4V16.5L13 19z", ACCENT, 1.8),
    ),
  ],
  [
    "selection",
    buildMarker(
      54,
      54,
      `<circle cx="27" cy="27" r="25" fill="${ACCENT}" stroke="${INK}" stroke-width="1.8"/>`,
    ),
  ],
]);
