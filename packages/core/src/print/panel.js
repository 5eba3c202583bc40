import { placeGroup } from "./drawing.js";
import { drawLegend } from "./legend-block.js";
import { drawLogo, drawNotes, drawScaleAndNorth } from "./reference-block.js";
import {
  drawExerciseMarking,
  drawFireSummary,
  drawRule,
  drawTime,
  drawTitle,
} from "./title-block.js";

const BLOCK_GAP = 13;
const PORTRAIT_COLUMN_WIDTH = 204;
const PORTRAIT_COLUMN_GAP = 20;
const MAX_TITLE_HEIGHTS = { landscape: 120, portrait: 50 };

function stackBlocks(blocks) {
  const nodes = [];
  let height = 0;
  for (const block of blocks.filter(Boolean)) {
    nodes.push(placeGroup(block.nodes, { y: height }));
    height += block.height;
  }
  return { nodes, height };
}

function arrangeSidePanel(
  { heading, reference, drawFittedLegend },
  { width, height },
) {
  const referenceY = height - reference.height;
  const legendY = heading.height + BLOCK_GAP;
  return [
    ...heading.nodes,
    drawRule(width, heading.height),
    placeGroup(
      drawFittedLegend({ width, height: referenceY - legendY - 2 * BLOCK_GAP }),
      { y: legendY },
    ),
    drawRule(width, referenceY - BLOCK_GAP),
    placeGroup(reference.nodes, { y: referenceY }),
  ];
}

function arrangeBottomPanel(
  { heading, reference, drawFittedLegend },
  { width, height },
) {
  const legendX = PORTRAIT_COLUMN_WIDTH + PORTRAIT_COLUMN_GAP;
  return [
    ...heading.nodes,
    placeGroup(drawFittedLegend({ width: width - 2 * legendX, height }), {
      x: legendX,
    }),
    placeGroup(reference.nodes, { x: width - PORTRAIT_COLUMN_WIDTH }),
  ];
}

/**
 * Draws everything beside the map on a landscape page, or below it on a portrait one.
 *
 * @param {import("./map-frame.js").MapFrame} frame
 */
export function drawPanel(
  frame,
  { options, pageItems, fireSummary, clusterLabel, gridIntervalM, typesetter },
) {
  const { panel, isLandscape } = frame.page;
  const context = {
    options,
    typesetter,
    units: options.units,
    width: isLandscape ? panel.width : PORTRAIT_COLUMN_WIDTH,
  };

  const heading = stackBlocks([
    options.isExercise && drawExerciseMarking(context),
    drawTitle(options.title.trim().replace(/\s+/g, " "), {
      ...context,
      maxHeight: MAX_TITLE_HEIGHTS[options.orientation],
    }),
    drawTime(options, context),
    options.showsFireSummary && drawFireSummary(fireSummary, context),
  ]);
  const reference = stackBlocks([
    drawScaleAndNorth(frame, context),
    drawNotes(frame, { ...context, gridIntervalM }),
    drawLogo(context),
  ]);

  const legendContent = {
    items: pageItems,
    clusterLabel,
    hasTracks: options.tracks.length > 0,
  };
  const drawFittedLegend = (size) =>
    options.showsLegend
      ? drawLegend(legendContent, { ...size, typesetter })
      : [];

  const arrangePanel = isLandscape ? arrangeSidePanel : arrangeBottomPanel;
  return placeGroup(
    arrangePanel({ heading, reference, drawFittedLegend }, panel),
    panel,
  );
}
