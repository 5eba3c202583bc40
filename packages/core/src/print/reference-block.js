import {
  formatCoordinateParts,
  formatGridDistance,
} from "../coordinates/index.js";
import { lightColors, LOGO } from "../design/index.js";
import { formatInteger, getScaleBar } from "../units/index.js";
import { drawBox, drawPolygon, drawRoundedBox, placeGroup } from "./drawing.js";
import { measureNorthRotationDeg } from "./item-layer.js";

const { colorText: INK, colorSurface: PAPER } = lightColors;
const OUTLINE = { stroke: INK, strokeWidth: 0.8 };
const NORTH_ARROW_WIDTH = 26;
const SCALE_BAR_SEGMENT_COUNT = 4;
const NOTE_STYLE = { size: 10.5 };
const CREDIT_STYLE = { size: 8.5, colour: lightColors.colorTextSecondary };
const NOTE_LINE_SPACING = 1.4;
const LOGO_SIZE = 21;
// `LOGO.linePath` in the absolute commands that a path node takes.
const LOGO_LINE_PATH = "M24 73L24 54C24 36 37 23 55 23L73 23M24.2 51L48 51";

/** Formats a scale: "1:25 000". */
export function formatScale(scaleDenominator) {
  return `1:${formatInteger(scaleDenominator)}`;
}

function drawScaleBar({ metresPerUnit }, { maxWidth, units, typesetter }) {
  const { distanceM, label } = getScaleBar(maxWidth * metresPerUnit, units);
  const width = distanceM / metresPerUnit;
  const segmentWidth = width / SCALE_BAR_SEGMENT_COUNT;

  const segments = Array.from({ length: SCALE_BAR_SEGMENT_COUNT }, (_, index) =>
    drawBox(
      { x: index * segmentWidth, y: 42, width: segmentWidth, height: 6 },
      { ...OUTLINE, fill: index % 2 ? PAPER : INK },
    ),
  );
  return [
    ...segments,
    typesetter.drawText("0", NOTE_STYLE, { x: 0, y: 36 }),
    typesetter.drawText(label, NOTE_STYLE, {
      x: width,
      y: 36,
      align: "centre",
    }),
    ...(width >= 90
      ? [
          typesetter.drawText(`${Number.parseFloat(label) / 2}`, NOTE_STYLE, {
            x: width / 2,
            y: 36,
            align: "centre",
          }),
        ]
      : []),
  ];
}

function drawNorthArrow(centreX, typesetter) {
  const drawHalf = (side, fill) =>
    drawPolygon(
      [
        [centreX, 15],
        [centreX + (side * NORTH_ARROW_WIDTH) / 2, 55],
        [centreX, 45],
      ],
      { ...OUTLINE, fill },
    );
  return [
    typesetter.drawText(
      "GN",
      { size: 13, weight: 600 },
      { x: centreX, y: 10, align: "centre" },
    ),
    drawHalf(-1, INK),
    drawHalf(1, PAPER),
  ];
}

/** @returns {import("./title-block.js").Block} */
export function drawScaleAndNorth(frame, { options, width, typesetter }) {
  const { scaleDenominator, pageSize, units, showsScaleBar, showsNorthArrow } =
    options;
  const nodes = [
    typesetter.drawText(
      `${formatScale(scaleDenominator)} at ${pageSize}`,
      { size: 12.5, weight: 500 },
      { x: 0, y: 16 },
    ),
    ...(showsScaleBar
      ? drawScaleBar(frame, {
          maxWidth: width - 2 * NORTH_ARROW_WIDTH,
          units,
          typesetter,
        })
      : []),
    ...(showsNorthArrow
      ? drawNorthArrow(width - NORTH_ARROW_WIDTH / 2, typesetter)
      : []),
  ];
  return { nodes, height: showsScaleBar || showsNorthArrow ? 64 : 24 };
}

/** Names the 100 km squares or sheets on the page: "56H KH". */
function listGridSquares({ sampleLonLats, pageCrs }) {
  const prefixes = sampleLonLats.map(([lon, lat]) => {
    const parts = formatCoordinateParts({ lat, lon }, "grid", {
      gridSystem: pageCrs.gridSystem,
    });
    return parts.find((part) => part.isPrefix)?.text.trim();
  });
  return [...new Set(prefixes.filter(Boolean))].sort();
}

function describeGrid(frame, intervalM) {
  const squares = listGridSquares(frame);
  const interval = `${formatGridDistance(intervalM)} grid`;
  return squares.length > 4 ? interval : `${interval} · ${squares.join(", ")}`;
}

function describeTrueNorth(frame) {
  const rotationDeg = measureNorthRotationDeg(frame);
  return `True north is ${Math.abs(rotationDeg).toFixed(1)}° ${rotationDeg < 0 ? "west" : "east"} of grid north`;
}

/**
 * Draws the datum, the grid and the basemap's attribution.
 *
 * @returns {import("./title-block.js").Block}
 */
export function drawNotes(
  frame,
  { options, gridIntervalM, width, typesetter },
) {
  const notes = [
    [frame.pageCrs.label, NOTE_STYLE],
    [gridIntervalM && describeGrid(frame, gridIntervalM), NOTE_STYLE],
    [options.showsNorthArrow && describeTrueNorth(frame), NOTE_STYLE],
    [options.tileSource?.attribution, CREDIT_STYLE],
  ];

  const nodes = [];
  let height = 0;
  for (const [text, style] of notes.filter(([noteText]) => noteText)) {
    for (const line of typesetter.wrapText(text, style, {
      maxWidth: width,
      maxLineCount: 4,
    })) {
      nodes.push(
        typesetter.drawText(line, style, { x: 0, y: height + style.size }),
      );
      height += style.size * NOTE_LINE_SPACING;
    }
  }
  return { nodes, height: height + 8 };
}

/** @returns {import("./title-block.js").Block} */
export function drawLogo({ typesetter }) {
  const { size, cornerRadius, lineWidth, dotRadius, dots } = LOGO;
  const colour = lightColors.colorPrimary;
  const drawDot = ([x, y]) =>
    drawRoundedBox(
      {
        x: x - dotRadius,
        y: y - dotRadius,
        width: 2 * dotRadius,
        height: 2 * dotRadius,
      },
      dotRadius,
      { fill: lightColors.colorAccent },
    );

  const mark = [
    drawRoundedBox({ x: 0, y: 0, width: size, height: size }, cornerRadius, {
      fill: colour,
    }),
    {
      kind: "path",
      d: LOGO_LINE_PATH,
      stroke: lightColors.colorAccent,
      strokeWidth: lineWidth,
      lineCap: "round",
    },
    ...dots.map(drawDot),
  ];
  const name = typesetter.drawText(
    "Flankline",
    { size: 13, weight: 600 },
    { x: LOGO_SIZE + 7, y: 15 },
  );
  return {
    nodes: [placeGroup(mark, { scale: LOGO_SIZE / size }), name],
    height: LOGO_SIZE,
  };
}
