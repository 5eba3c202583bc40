import { lightColors } from "../design/index.js";
import { formatArea, formatDistance } from "../units/index.js";
import { drawBox, drawPolyline } from "./drawing.js";

/** @typedef {{ nodes: import("./drawing.js").DrawingNode[], height: number }} Block Drawn from its own top left. */

const MARKING_HEIGHT = 29;
const MARKING_STYLE = {
  size: 12,
  weight: 500,
  colour: lightColors.colorOnDark,
  letterSpacing: 1.6,
};
const TITLE_SIZES = [24, 20, 16, 13];
const TITLE_LINE_SPACING = 1.2;
const DETAIL_STYLE = { size: 13 };
const FIGURE_STYLE = { size: 19, weight: 600 };

/** Draws the line that separates two blocks. */
export function drawRule(width, y) {
  return drawPolyline(
    [
      [0, y],
      [width, y],
    ],
    { stroke: lightColors.colorText, strokeWidth: 1 },
  );
}

/** @returns {Block} */
export function drawExerciseMarking({ width, typesetter }) {
  const nodes = [
    drawBox(
      { x: 0, y: 0, width, height: MARKING_HEIGHT },
      { fill: lightColors.colorText },
    ),
    typesetter.drawText("EXERCISE ONLY", MARKING_STYLE, {
      x: width / 2,
      y: 19,
      align: "centre",
    }),
  ];
  return { nodes, height: MARKING_HEIGHT + 14 };
}

/**
 * Sets the title in the largest size at which it fits `maxHeight`.
 *
 * @returns {Block}
 */
export function drawTitle(title, { width, maxHeight, typesetter }) {
  const options = TITLE_SIZES.map((size) => {
    const style = { size, weight: 600 };
    const lineHeight = size * TITLE_LINE_SPACING;
    return {
      style,
      lineHeight,
      lines: typesetter.wrapText(title, style, {
        maxWidth: width,
        maxLineCount: Math.floor(maxHeight / lineHeight),
      }),
    };
  });
  const { style, lineHeight, lines } =
    options.find((option) => option.lines.join(" ") === title) ??
    options.at(-1);

  const nodes = lines.map((line, index) =>
    typesetter.drawText(line, style, {
      x: 0,
      y: style.size * 0.9 + index * lineHeight,
    }),
  );
  return { nodes, height: lines.length * lineHeight + 5 };
}

/** @returns {Block} */
export function drawTime({ timeMs, timeZone }, { typesetter }) {
  const formatTime = (options) =>
    new Intl.DateTimeFormat("en-AU", { timeZone, ...options }).format(timeMs);
  const time = formatTime({
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
    timeZoneName: "short",
  });
  const date = formatTime({
    weekday: "long",
    day: "numeric",
    month: "long",
    year: "numeric",
  }).replace(",", "");

  const nodes = [
    typesetter.drawText(`Situation at ${time}`, DETAIL_STYLE, { x: 0, y: 14 }),
    typesetter.drawText(date, DETAIL_STYLE, { x: 0, y: 32 }),
  ];
  return { nodes, height: 48 };
}

/** @returns {Block} */
export function drawFireSummary(
  { burntAreaM2, activeEdgeM, unmeasuredAreaCount },
  { width, units, typesetter },
) {
  const areaLabel = unmeasuredAreaCount > 0 ? "Burnt, at least" : "Burnt area";
  const figures = [
    burntAreaM2 > 0 && [areaLabel, formatArea(burntAreaM2, units)],
    activeEdgeM > 0 && ["Active edge", formatDistance(activeEdgeM, units)],
  ].filter(Boolean);
  if (figures.length === 0) return { nodes: [], height: 0 };

  const texts = figures.flatMap(([label, value], index) => [
    typesetter.drawText(label, DETAIL_STYLE, {
      x: index * width * 0.54,
      y: 24,
    }),
    typesetter.drawText(value, FIGURE_STYLE, {
      x: index * width * 0.54,
      y: 48,
    }),
  ]);
  return { nodes: [drawRule(width, 0), ...texts], height: 64 };
}
