import { darkColors, lightColors } from "@flankline/core/design";
import {
  buildCirclePolygon,
  containsPosition,
  getMetresPerPoint,
  projectToMercator,
  TILE_SIZE_PT,
} from "@flankline/core/measurement";
import { buildPillLabel, chooseClearLabels } from "@flankline/core/scene";
import { HALO_COLOURS } from "@flankline/core/symbols";
import {
  convertVertexToPosition,
  findMidpoint,
  measureLegM,
} from "./sketch-model.js";

const LINE_COLOURS = {
  light: lightColors.colorPrimary,
  dark: darkColors.colorPrimary,
};
const FILL_OPACITIES = { light: 0.38, dark: 0.18 };
const LINE_WIDTH_PT = 3;
const HALO_WIDTH_PT = 6.5;
const PREVIEW_DASH_PT = [7, 5];
const MIN_LABELLED_LEG_PT = 56;
const MAX_LEG_LABEL_COUNT = 16;
const LEG_LABEL_OFFSET_PT = -22;
const MIN_HANDLE_SPACING_PT = 30;
const MAX_HANDLE_COUNT = 40;

function drawPath(key, coordinates, tone, dashPt) {
  if (coordinates.length < 2) return [];
  return [
    {
      key: `${key}/halo`,
      coordinates,
      colour: HALO_COLOURS[tone],
      widthPt: HALO_WIDTH_PT,
      zIndex: 1,
    },
    {
      key,
      coordinates,
      colour: LINE_COLOURS[tone],
      widthPt: LINE_WIDTH_PT,
      dashPt,
      zIndex: 2,
    },
  ];
}

function drawFill(ring, tone) {
  if (ring.length < 4) return [];
  return [
    {
      key: "sketch/fill",
      rings: [ring],
      fillColour: lightColors.colorAccent,
      fillOpacity: FILL_OPACITIES[tone],
    },
  ];
}

function drawCircle([centre, edge], isPreview, tone) {
  if (!edge) return {};

  const [ring] = buildCirclePolygon(
    centre,
    measureLegM(centre, edge),
  ).coordinates;
  return {
    polygons: drawFill(ring, tone),
    polylines: [
      ...drawPath(
        "sketch/edge",
        ring,
        tone,
        isPreview ? PREVIEW_DASH_PT : undefined,
      ),
      ...drawPath("sketch/radius", [centre, edge], tone, PREVIEW_DASH_PT),
    ],
  };
}

/** Returns the placed vertex that the leg to the crosshair starts from. */
export function getLeadingVertex({ vertices, insertAt }) {
  return insertAt === "start" ? vertices[0] : vertices.at(-1);
}

/** Returns the primitives of a sketch's outline and fill, with dashed legs to `crosshair` unless that is null. */
export function drawSketchShape(sketch, crosshair, tone) {
  const { type, vertices } = sketch;
  const allVertices = crosshair ? [...vertices, crosshair] : vertices;
  if (type === "circle")
    return drawCircle(allVertices, Boolean(crosshair), tone);

  const closingVertices =
    type === "polygon" && allVertices.length > 2 ? [vertices[0]] : [];
  const outline = [...allVertices, ...closingVertices];
  const previewPath = crosshair
    ? [getLeadingVertex(sketch), crosshair, ...closingVertices]
    : [];

  return {
    polygons: type === "polygon" ? drawFill(outline, tone) : [],
    polylines: [
      ...drawPath("sketch/placed", crosshair ? vertices : outline, tone),
      ...drawPath("sketch/preview", previewPath, tone, PREVIEW_DASH_PT),
    ],
  };
}

/** Returns a pill with the length of each `[from, to]` leg that is in view and has room for one, the last legs first. */
export function drawLegLabels(legs, view, formatDistance) {
  const { bounds, zoom } = view;
  const labels = legs.flatMap(([from, to], index) => {
    const coordinate = findMidpoint(from, to);
    const lengthM = measureLegM(from, to);
    const lengthPt = lengthM / getMetresPerPoint(coordinate[1], zoom);
    if (
      lengthPt < MIN_LABELLED_LEG_PT ||
      !containsPosition(bounds, convertVertexToPosition(coordinate))
    )
      return [];

    // On a short, level leg a centred pill would cover the handles at its ends.
    const isLevel = measureLegM(from, [from[0], to[1]]) < lengthM / 2;
    return buildPillLabel({
      key: `sketch/leg/${index}`,
      coordinate,
      text: formatDistance(lengthM),
      colour: lightColors.colorOnReadout,
      backgroundColour: lightColors.colorReadout,
      offsetYPt: isLevel ? LEG_LABEL_OFFSET_PT : 0,
    });
  });
  const optionLists = labels.reverse().map((label) => [label]);
  return chooseClearLabels(optionLists, view).slice(0, MAX_LEG_LABEL_COUNT);
}

/** Lists the vertices that get a handle. Of a long path, only those in view that can be told apart do. */
export function listHandleIndexes(
  { vertices, selectedIndex },
  { bounds, zoom },
) {
  if (vertices.length <= MAX_HANDLE_COUNT) return [...vertices.keys()];

  const minSpacing = MIN_HANDLE_SPACING_PT / (TILE_SIZE_PT * 2 ** zoom);
  const spacedIndexes = [];
  let previous = [Infinity, Infinity];

  vertices.forEach((vertex, index) => {
    if (!containsPosition(bounds, convertVertexToPosition(vertex))) return;
    const point = projectToMercator(vertex);
    if (Math.hypot(point[0] - previous[0], point[1] - previous[1]) < minSpacing)
      return;
    spacedIndexes.push(index);
    previous = point;
  });

  const stride = Math.ceil(spacedIndexes.length / MAX_HANDLE_COUNT);
  const thinnedIndexes = spacedIndexes.filter((_, rank) => rank % stride === 0);
  return [
    ...new Set([0, ...thinnedIndexes, selectedIndex ?? 0, vertices.length - 1]),
  ];
}
