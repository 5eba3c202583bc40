/**
 * A page is a tree of these nodes, with y downwards. The PDF writer and the dashboard's preview draw
 * the same tree.
 *
 * @typedef {object} PathNode
 * @property {"path"} kind
 * @property {string} d SVG path data, with absolute M, L, C and Z only. Joins are round.
 * @property {string} [fill]
 * @property {"evenodd"} [fillRule]
 * @property {string} [stroke]
 * @property {number} [strokeWidth]
 * @property {number[]} [dash]
 * @property {"butt" | "round"} [lineCap]
 * @property {number} [opacity]
 *
 * @typedef {object} TextNode One line, starting at `x` on the baseline `y`.
 * @property {"text"} kind
 * @property {string} text
 * @property {number} x
 * @property {number} y
 * @property {number} width
 * @property {number} size
 * @property {400 | 500 | 600} weight
 * @property {string} colour
 * @property {number} letterSpacing
 * @property {{ colour: string, width: number }} [halo]
 *
 * @typedef {{ kind: "tile", tile: { z: number, x: number, y: number }, transform: number[] }} TileNode
 *   A basemap image on the unit square.
 * @typedef {{ kind: "group", children: DrawingNode[], transform: number[] }} GroupNode
 * @typedef {PathNode | TextNode | TileNode | GroupNode} DrawingNode
 */

// The distance of a Bézier control point that approximates a quarter circle of radius 1.
const QUARTER_CIRCLE_HANDLE = 0.5523;

const formatPoint = (point) =>
  `${Math.round(point[0] * 100) / 100} ${Math.round(point[1] * 100) / 100}`;

/** Returns the path data of a polyline. */
export function formatPolyline(points) {
  return `M${points.map(formatPoint).join("L")}`;
}

/** @returns {PathNode} */
export function drawPolyline(points, style) {
  return { kind: "path", d: formatPolyline(points), ...style };
}

/** @returns {PathNode} */
export function drawPolygon(points, style) {
  return { kind: "path", d: `${formatPolyline(points)}Z`, ...style };
}

/** @returns {PathNode} */
export function drawBox({ x, y, width, height }, style) {
  return drawPolygon(
    [
      [x, y],
      [x + width, y],
      [x + width, y + height],
      [x, y + height],
    ],
    style,
  );
}

/** @returns {PathNode} */
export function drawRoundedBox({ x, y, width, height }, radius, style) {
  const [right, bottom] = [x + width, y + height];
  const inset = radius * (1 - QUARTER_CIRCLE_HANDLE);
  const corners = [
    [
      [right - radius, y],
      [right - inset, y],
      [right, y + inset],
      [right, y + radius],
    ],
    [
      [right, bottom - radius],
      [right, bottom - inset],
      [right - inset, bottom],
      [right - radius, bottom],
    ],
    [
      [x + radius, bottom],
      [x + inset, bottom],
      [x, bottom - inset],
      [x, bottom - radius],
    ],
    [
      [x, y + radius],
      [x, y + inset],
      [x + inset, y],
      [x + radius, y],
    ],
  ];
  const segments = corners.map(
    ([start, ...curve]) =>
      `${formatPoint(start)}C${curve.map(formatPoint).join(" ")}`,
  );
  return { kind: "path", d: `M${segments.join("L")}Z`, ...style };
}

/**
 * Scales `children`, turns them clockwise, and moves their origin to `x`, `y`.
 *
 * @returns {GroupNode}
 */
export function placeGroup(
  children,
  { x = 0, y = 0, scale = 1, rotationDeg = 0 },
) {
  const cos = scale * Math.cos((rotationDeg * Math.PI) / 180);
  const sin = scale * Math.sin((rotationDeg * Math.PI) / 180);
  return { kind: "group", transform: [cos, sin, -sin, cos, x, y], children };
}
