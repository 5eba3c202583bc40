// Converts drawing nodes to PDF operators (ISO 32000-1, sections 8 and 9). pdf-lib's own drawing
// methods allocate several objects per vertex, which a phone cannot afford for a large map.

const PATH_COMMAND = /([MLCZ])([^MLCZ]*)/g;
const POINT_OPERANDS = /\S+\s+\S+/g;
const CURVE_OPERANDS = /\S+(?:\s+\S+){5}/g;
const ROUND_JOIN = "1 j";

/**
 * @typedef {object} PdfResources Each function returns the name of an entry in the page's resources.
 * @property {(opacity: number) => string} getOpacityName
 * @property {(weight: number) => string} getFontName
 * @property {(node: import("./drawing.js").TileNode) => string | undefined} getImageName
 * @property {(text: string, weight: number) => string} encodeText
 */

/** PDF has no exponent notation. */
const formatNumbers = (values) =>
  values.map((value) => Math.round(value * 1e5) / 1e5).join(" ");
const formatColour = (colour) =>
  formatNumbers(
    [1, 3, 5].map(
      (offset) => Number.parseInt(colour.slice(offset, offset + 2), 16) / 255,
    ),
  );

/** One SVG command may have the operands of several segments. Those after a move are lines. */
function convertPathCommand(_match, command, operands) {
  if (command === "Z") return "h ";
  if (command === "C") return operands.replace(CURVE_OPERANDS, "$& c ");

  const lines = operands.replace(POINT_OPERANDS, "$& l ");
  return command === "M" ? lines.replace(" l ", " m ") : lines;
}

function selectPaintOperator({ fill, fillRule, stroke }) {
  if (!fill || fill === "none") return "S";
  return (stroke ? "B" : "f") + (fillRule === "evenodd" ? "*" : "");
}

function formatPath(node, resources) {
  const { d, fill, stroke, strokeWidth, dash, lineCap, opacity = 1 } = node;
  const operators = [
    opacity < 1 && `${resources.getOpacityName(opacity)} gs`,
    fill && fill !== "none" && `${formatColour(fill)} rg`,
    stroke && `${formatColour(stroke)} RG ${formatNumbers([strokeWidth])} w`,
    dash && `[${formatNumbers(dash)}] 0 d`,
    lineCap === "round" && "1 J",
    d.replace(PATH_COMMAND, convertPathCommand),
    selectPaintOperator(node),
  ];
  return operators.filter(Boolean).join(" ");
}

function formatText(
  { text, x, y, size, weight, colour, letterSpacing, halo },
  resources,
) {
  // The page's y axis is flipped, so the text matrix flips glyphs back.
  const showText = `1 0 0 -1 ${formatNumbers([x, y])} Tm ${resources.encodeText(text, weight)} Tj`;
  const strokeHalo = halo
    ? `${formatColour(halo.colour)} RG ${halo.width} w 1 Tr ${showText} 0 Tr `
    : "";
  return `BT ${resources.getFontName(weight)} ${size} Tf ${letterSpacing} Tc ${strokeHalo}${formatColour(colour)} rg ${showText} ET`;
}

function formatTile(node, resources) {
  const imageName = resources.getImageName(node);
  return imageName
    ? `${formatNumbers(node.transform)} cm 1 0 0 -1 0 1 cm ${imageName} Do`
    : "";
}

const FORMATTERS = { path: formatPath, text: formatText, tile: formatTile };

/** Flattens groups into their leaves, between the operators that start and end each group. */
function flattenNodes(nodes, entries = []) {
  for (const node of nodes) {
    if (node.kind === "group") {
      entries.push(`q ${formatNumbers(node.transform)} cm`);
      flattenNodes(node.children, entries).push("Q");
    } else {
      entries.push(node);
    }
  }
  return entries;
}

/**
 * Passes the operators of a laid-out page to `write`, a node at a time.
 *
 * @param {Awaited<ReturnType<import("./layout-page.js").layoutPage>>} layout
 * @param {{ resources: PdfResources, write: (operators: string) => void, task: object }} options
 */
export async function writePageContent(
  { frame, mapNodes, marginNodes },
  { resources, write, task },
) {
  const { unitPt, height } = frame.page;
  const { box } = frame;
  const entries = [
    `q ${unitPt.toFixed(9)} 0 0 ${(-unitPt).toFixed(9)} 0 ${(height * unitPt).toFixed(5)} cm ${ROUND_JOIN}`,
    `q ${formatNumbers([box.x, box.y, box.width, box.height])} re W n`,
    ...flattenNodes(mapNodes),
    "Q",
    ...flattenNodes(marginNodes),
    "Q",
  ];

  await task.forEach(entries, (entry) => {
    write(
      typeof entry === "string"
        ? entry
        : `q ${FORMATTERS[entry.kind](entry, resources)} Q`,
    );
  });
}
