// SVG path data is limited to absolute M, L, C and Z commands. Every number is then half of a
// coordinate pair, so a path can be transformed as text and drawn by any renderer, pdf-lib included.

const COORDINATE_PAIR_PATTERN = /(-?[\d.]+) (-?[\d.]+)/g;
const RADIANS_PER_DEGREE = Math.PI / 180;

function formatPair(x, y) {
  return `${Number(x.toFixed(2))} ${Number(y.toFixed(2))}`;
}

/** Scales path data, rotates it clockwise about the origin, then moves it by `x` and `y`. */
export function transformPath(
  d,
  { scale = 1, scaleX = scale, rotateDeg = 0, x = 0, y = 0 },
) {
  const cos = Math.cos(rotateDeg * RADIANS_PER_DEGREE);
  const sin = Math.sin(rotateDeg * RADIANS_PER_DEGREE);

  return d.replace(COORDINATE_PAIR_PATTERN, (_pair, pairX, pairY) => {
    const scaledX = pairX * scaleX;
    const scaledY = pairY * scale;
    return formatPair(
      x + scaledX * cos - scaledY * sin,
      y + scaledX * sin + scaledY * cos,
    );
  });
}

/** Returns path data joined with its reflection in the vertical axis. */
export function mirrorPath(d) {
  return d + transformPath(d, { scaleX: -1 });
}

/** Returns `count` copies of path data, evenly rotated about the origin. */
export function repeatRadially(d, count) {
  return Array.from({ length: count }, (_, index) =>
    transformPath(d, { rotateDeg: (360 * index) / count }),
  ).join("");
}

/** Returns a circular arc. Angles run clockwise from the positive x axis. */
export function traceArc(radius, startDeg, endDeg, x = 0, y = 0) {
  const segmentCount = Math.ceil(Math.abs(endDeg - startDeg) / 90);
  const stepRad = ((endDeg - startDeg) / segmentCount) * RADIANS_PER_DEGREE;
  const handleRatio = (4 / 3) * Math.tan(stepRad / 4);
  const formatControlPoint = (angleRad, tangentRatio) =>
    formatPair(
      x + radius * (Math.cos(angleRad) - tangentRatio * Math.sin(angleRad)),
      y + radius * (Math.sin(angleRad) + tangentRatio * Math.cos(angleRad)),
    );

  const startRad = startDeg * RADIANS_PER_DEGREE;
  let d = `M${formatControlPoint(startRad, 0)}`;
  for (let index = 0; index < segmentCount; index++) {
    const fromRad = startRad + index * stepRad;
    const toRad = fromRad + stepRad;
    d += `C${formatControlPoint(fromRad, handleRatio)} ${formatControlPoint(toRad, -handleRatio)} ${formatControlPoint(toRad, 0)}`;
  }
  return d;
}

/** Returns a circle centred on `x`, `y`. */
export function traceCircle(radius, x = 0, y = 0) {
  return `${traceArc(radius, 0, 360, x, y)}Z`;
}

/** Returns an ellipse centred on `x`, `y`. */
export function traceEllipse(radiusX, radiusY, x = 0, y = 0) {
  return transformPath(traceCircle(radiusY), {
    scaleX: radiusX / radiusY,
    x,
    y,
  });
}

/** Returns a rectangle centred on `x`, `y`. */
export function traceRectangle(width, height, x = 0, y = 0) {
  return transformPath("M-1 -1L1 -1 1 1 -1 1Z", {
    scaleX: width / 2,
    scale: height / 2,
    x,
    y,
  });
}

/** Returns a square with rounded corners, centred on the origin. */
export function traceRoundedSquare(size, cornerRadius) {
  const inset = size / 2 - cornerRadius;
  const corners = repeatRadially(
    traceArc(cornerRadius, 0, 90, inset, inset),
    4,
  );
  return `M${corners.slice(1).replaceAll("M", "L")}Z`;
}

/** Returns an X whose arms reach `halfSize` along each axis from `x`. */
export function traceSaltire(halfSize, x = 0) {
  return transformPath("M-1 -1L1 1M-1 1L1 -1", { scale: halfSize, x });
}
