import { z } from "@hono/zod-openapi";
import { PROTOCOL_LIMITS } from "../protocol-limits.js";

const { verticesPerItem } = PROTOCOL_LIMITS;

function isPosition(value) {
  if (!Array.isArray(value) || value.length < 2 || value.length > 3)
    return false;
  return (
    value.every(Number.isFinite) &&
    Math.abs(value[0]) <= 180 &&
    Math.abs(value[1]) <= 90
  );
}

function isListOf(isElement, minLength, value) {
  return (
    Array.isArray(value) && value.length >= minLength && value.every(isElement)
  );
}

function isLine(value) {
  return isListOf(isPosition, 2, value);
}

function isRing(value) {
  if (!isListOf(isPosition, 4, value)) return false;
  return value[0][0] === value.at(-1)[0] && value[0][1] === value.at(-1)[1];
}

function countPositions(lines) {
  return lines.reduce((count, line) => count + line.length, 0);
}

// Plain predicates stop at the first bad position. A schema per position would report them all.
const GEOMETRY_RULES = {
  Point: { isValid: isPosition, countVertices: () => 1, shape: "one position" },
  LineString: {
    isValid: isLine,
    countVertices: (line) => line.length,
    shape: "2 or more positions",
  },
  MultiLineString: {
    isValid: (lines) => isListOf(isLine, 1, lines),
    countVertices: countPositions,
    shape: "lines of 2 or more positions",
  },
  Polygon: {
    isValid: (rings) => isListOf(isRing, 1, rings),
    countVertices: countPositions,
    shape: "closed rings of 4 or more positions",
  },
};

function findGeometryProblem({ type, coordinates }) {
  const { isValid, countVertices, shape } = GEOMETRY_RULES[type];
  if (!isValid(coordinates))
    return `coordinates must be ${shape}, as [lon, lat] within ±180 and ±90`;

  const vertexCount = countVertices(coordinates);
  if (vertexCount > verticesPerItem)
    return `must have at most ${verticesPerItem} vertices, got ${vertexCount}`;
  return undefined;
}

export const geometrySchema = z
  .object({
    type: z.enum(Object.keys(GEOMETRY_RULES)),
    coordinates: z.array(z.unknown()),
  })
  .superRefine((geometry, context) => {
    const problem = findGeometryProblem(geometry);
    if (problem) context.addIssue(problem);
  })
  .openapi("Geometry", { description: "GeoJSON in WGS 84" });
