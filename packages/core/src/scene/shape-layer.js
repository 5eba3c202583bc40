import { getItemStyle } from "../symbols/index.js";
import { clipShape } from "./shape-clipping.js";
import {
  drawPatternedShape,
  drawSelectionBand,
  drawStampGuide,
  drawSummaryShape,
} from "./shape-drawing.js";

/** Patterns may use this share of the budget. The rest buys many more single strokes. */
const PATTERNED_SHARE = 0.6;
/** A patterned outline costs several primitives, and a mapped perimeter can have hundreds of unburnt islands. */
const BUDGET_PER_OUTLINED_HOLE = 12;
/** A hole in a fill or a hatching costs no primitive, only time. */
const CLEARED_HOLES_PER_PRIMITIVE = 2;
const VERTICES_PER_PRIMITIVE = 70;
/** One huge perimeter must not use up the vertices of every shape after it. */
const MAX_CHARGED_VERTEX_COUNT = 1500;

function drawPatterned(shape, { tone, selectedItemId }) {
  const drawing = drawPatternedShape(shape, tone);
  if (shape.item.id === selectedItemId)
    drawing.polylines.push(...drawSelectionBand(shape, tone));
  return { ...drawing, shape, guides: drawStampGuide(shape, tone) };
}

function drawSummary(shape, { tone }) {
  // Unclipped, a path that keeps leaving the view still costs one primitive.
  const outlines =
    shape.outlines.length > shape.paths.length ? shape.paths : shape.outlines;
  return {
    ...drawSummaryShape({ ...shape, outlines }, tone),
    shape,
    guides: [],
  };
}

function countPrimitives({ polygons, polylines, guides }) {
  return polygons.length + polylines.length + guides.length;
}

function countVertices({ polylines, markers }) {
  return polylines.reduce(
    (sum, { coordinates }) => sum + coordinates.length,
    markers.length,
  );
}

/**
 * Draws lines and areas in the order given until `maxPrimitiveCount` is spent: first with their
 * patterns, then as single strokes. What is left outlines the areas' small holes. Those that are
 * neither outlined nor cut out of a fill are each drawing's `omittedHoles`.
 *
 * Stamps are not counted, as `thinStamps` fits them afterwards.
 */
export function drawShapeLayer(entries, viewport, maxPrimitiveCount, options) {
  const drawings = [];
  const undrawnEntries = [];
  const holeLimits = {
    maxOutlinedCount: Math.floor(maxPrimitiveCount / BUDGET_PER_OUTLINED_HOLE),
    maxClearedCount: maxPrimitiveCount * CLEARED_HOLES_PER_PRIMITIVE,
  };
  let primitiveCount = 0;
  let vertexCount = 0;

  const hasBudget = (share, extraCount) =>
    primitiveCount + extraCount <= maxPrimitiveCount * share &&
    vertexCount < maxPrimitiveCount * share * VERTICES_PER_PRIMITIVE;

  function drawWithinBudget(entry) {
    if (!hasBudget(1, 1)) return null;

    const shape = clipShape(entry, viewport, holeLimits);
    const patterned =
      hasBudget(PATTERNED_SHARE, 1) && drawPatterned(shape, options);
    if (patterned && hasBudget(PATTERNED_SHARE, countPrimitives(patterned)))
      return patterned;

    const summary = drawSummary(shape, options);
    return hasBudget(1, countPrimitives(summary)) ? summary : null;
  }

  function outlineSmallHoles(drawing) {
    const { item, smallHoles } = drawing.shape;
    const isFilled = drawing.polygons.length > 0;
    const needsOutlines = !isFilled || Boolean(getItemStyle(item).strokes);

    const outlines = [];
    for (const { path } of smallHoles) {
      if (!needsOutlines || !path || !hasBudget(1, 1)) break;
      outlines.push(path);
      primitiveCount += 1;
      vertexCount += path.length;
    }
    if (outlines.length > 0) {
      const { polylines } = drawSummaryShape(
        { item, outlines },
        options.tone,
        "hole",
      );
      drawing.polylines.push(...polylines);
    }
    drawing.omittedHoles = smallHoles
      .slice(outlines.length)
      .filter(({ path }) => !isFilled || !path);
  }

  for (const entry of entries) {
    const drawing = drawWithinBudget(entry);
    if (!drawing) {
      undrawnEntries.push(entry);
      continue;
    }
    vertexCount += Math.min(countVertices(drawing), MAX_CHARGED_VERTEX_COUNT);
    primitiveCount += countPrimitives(drawing);
    drawings.push({ ...drawing, entry });
  }
  drawings.forEach(outlineSmallHoles);
  return { drawings, undrawnEntries, primitiveCount };
}

/** Keeps at most `maxCount` of the drawings' stamps, evenly spaced, with guide lines if any were dropped. */
export function thinStamps(drawings, maxCount) {
  const stamps = drawings.flatMap(({ markers }) => markers);
  if (stamps.length <= maxCount) return { stamps, guides: [] };

  const stride = Math.ceil(stamps.length / maxCount);
  return {
    stamps: drawings
      .flatMap(({ markers }) =>
        markers.filter((_, index) => index % stride === 0),
      )
      .slice(0, maxCount),
    guides: drawings.flatMap(({ guides }) => guides),
  };
}
