import { PDFName } from "@cantoo/pdf-lib";
import { CrsError } from "../crs/index.js";
import { listInsetNeatlines, measureUncoveredArea } from "./frame-overlap.js";
import { GeoPdfError } from "./geopdf-error.js";
import { listIsoFrames } from "./iso-frames.js";
import { loadDocument } from "./load-document.js";
import { listOgcFrames } from "./ogc-frames.js";
import { readPageGeometry } from "./page-geometry.js";
import { readPlainValue, readText } from "./pdf-values.js";
import { clipRing, measureRingArea } from "./rings.js";
import { buildViewport } from "./viewport.js";

/**
 * @typedef {import("./page-geometry.js").PageGeometry & {
 *   index: number,
 *   viewports: import("./viewport.js").Viewport[],
 *   mainViewport: import("./viewport.js").Viewport | null,
 *   hasLargerUnreadableViewport: boolean,
 * }} Page
 */

/** Bounds the cost of comparing frames. The largest ones are kept. */
const MAX_FRAME_COUNT = 32;

/** One unusable frame must not fail its page, so it is returned as a failure. */
function resolveFrames(frames, geometry) {
  const visibleFrames = frames
    .map((frame, index) => ({
      ...frame,
      index,
      neatline: clipRing(frame.neatline, geometry.cropBox),
    }))
    .filter(({ neatline }) => measureRingArea(neatline) > 0)
    .sort(
      (first, second) =>
        measureRingArea(second.neatline) - measureRingArea(first.neatline),
    )
    .slice(0, MAX_FRAME_COUNT);

  const viewports = [];
  const failures = [];
  for (const frame of visibleFrames) {
    try {
      viewports.push(buildViewport(frame, geometry));
    } catch (error) {
      if (!(error instanceof GeoPdfError || error instanceof CrsError))
        throw error;
      failures.push({ neatline: frame.neatline, error });
    }
  }
  return {
    viewports: viewports.sort((first, second) => first.index - second.index),
    failures,
  };
}

function readViewports(pageNode, geometry) {
  const readEntry = (key) =>
    readPlainValue(pageNode.context, pageNode.get(PDFName.of(key)));

  const iso = resolveFrames(listIsoFrames(readEntry("VP")), geometry);
  if (iso.viewports.length > 0) return iso;

  const ogc = resolveFrames(
    listOgcFrames(readEntry("LGIDict"), geometry.cropBox),
    geometry,
  );
  return ogc.viewports.length > 0 || iso.failures.length === 0 ? ogc : iso;
}

function findMainFrame(frames) {
  const areas = frames.map((frame) => measureUncoveredArea(frame, frames));
  return frames[areas.indexOf(Math.max(...areas))] ?? null;
}

function readPage({ node }, index) {
  const geometry = readPageGeometry(node);
  const { viewports: usableViewports, failures } = readViewports(
    node,
    geometry,
  );
  const viewports = usableViewports.map((viewport) => ({
    ...viewport,
    insetNeatlines: listInsetNeatlines(viewport, usableViewports),
  }));

  const mainViewport = findMainFrame(viewports);
  const hasLargerUnreadableViewport =
    mainViewport !== null &&
    failures.includes(findMainFrame([...viewports, ...failures]));
  return {
    page: {
      index,
      ...geometry,
      viewports,
      mainViewport,
      hasLargerUnreadableViewport,
    },
    error: failures[0]?.error,
  };
}

/**
 * Reads the georeferencing of every page. A PDF that declares none resolves with every
 * `mainViewport` null; one whose georeferencing is all unusable throws.
 *
 * @param {Uint8Array | ArrayBuffer} bytes
 * @param {{ password?: string }} [options]
 * @returns {Promise<{ title: string | null, pages: Page[] }>} Plain JSON.
 * @throws {GeoPdfError | CrsError}
 */
export async function readGeoPdf(bytes, { password } = {}) {
  const { pdfDocument, pdfPages } = await loadDocument(
    ArrayBuffer.isView(bytes) ? bytes : new Uint8Array(bytes),
    password,
  );
  const results = pdfPages.map(readPage);

  const pages = results.map(({ page }) => page);
  const firstError = results.find(({ error }) => error)?.error;
  if (firstError && pages.every(({ mainViewport }) => !mainViewport))
    throw firstError;

  const { context } = pdfDocument;
  return {
    title: readText(readPlainValue(context, context.trailerInfo.Info)?.Title),
    pages,
  };
}
