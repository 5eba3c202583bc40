import { PDFDocument, PrintScaling } from "@cantoo/pdf-lib";
import { describeExportFile } from "../format-catalog/index.js";
import { createTask } from "../tasks/index.js";
import { fontkit } from "./fontkit.js";
import { layoutPage } from "./layout-page.js";
import { writePageContent } from "./pdf-content.js";
import { addGeoreference } from "./pdf-georeference.js";
import { embedResources } from "./pdf-resources.js";

// Content is compressed in streams of about this length, so that no step blocks the thread for long.
const CONTENT_STREAM_LENGTH = 16_384;

async function createDocument({ title, timeMs }) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.registerFontkit(fontkit);
  pdf.setTitle(title);
  pdf.setCreator("Flankline");
  pdf.setCreationDate(new Date(timeMs));
  // "Fit to page" would make the printed scale untrue.
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  return pdf;
}

async function addContentStreams(page, layout, { resources, task }) {
  const { context } = page.doc;
  let pendingText = "";

  function flushStream() {
    page.node.addContentStream(
      context.register(
        context.flateStream(new TextEncoder().encode(pendingText)),
      ),
    );
    pendingText = "";
  }
  function writeOperators(operators) {
    if (pendingText.length >= CONTENT_STREAM_LENGTH) flushStream();
    pendingText += `${operators}\n`;
  }

  await writePageContent(layout, { resources, write: writeOperators, task });
  flushStream();
}

function listBasemapWarnings(tileCount, missingTileCount) {
  if (missingTileCount === tileCount) return [{ code: "no_basemap", count: 1 }];
  return missingTileCount > 0
    ? [{ code: "missing_tiles", count: missingTileCount }]
    : [];
}

/**
 * Writes a map page as a PDF, with vector symbols over the basemap.
 *
 * `loadTile` returns a JPEG or PNG image, or null to leave that tile blank and add a warning. JPEG is
 * much the faster, because pdf-lib decodes and compresses a PNG again.
 *
 * @param {import("./layout-page.js").PrintOptions & {
 *   isGeoreferenced?: boolean,
 *   loadTile?: (tile: { z: number, x: number, y: number }) => Promise<Uint8Array | null>,
 *   signal?: AbortSignal,
 *   onProgress?: (fraction: number) => void,
 * }} options
 * @returns {Promise<import("../formats/export/export-map-items.js").ExportedFile>}
 */
export async function exportMapPdf({
  isGeoreferenced = true,
  loadTile,
  signal,
  onProgress,
  ...options
}) {
  const task = createTask({ signal, onProgress });
  const layout = await layoutPage(options, task.createSubtask(0, 0.25));
  const { width, height, unitPt } = layout.frame.page;

  const pdf = await createDocument(options);
  const page = pdf.addPage([width * unitPt, height * unitPt]);
  const tileNodes = layout.mapNodes.filter((node) => node.kind === "tile");
  const resources = await embedResources(page, {
    fonts: options.fonts,
    tileNodes,
    loadTile,
    task: task.createSubtask(0.25, 0.75),
  });

  await addContentStreams(page, layout, {
    resources,
    task: task.createSubtask(0.75, 0.95),
  });
  if (isGeoreferenced) addGeoreference(page, layout.frame);

  // Some map readers do not look for the viewport inside object streams.
  const bytes = await pdf.save({ useObjectStreams: false });
  await task.reportProgress(1);

  const warnings = [
    ...listBasemapWarnings(tileNodes.length, resources.missingTileCount),
    ...layout.warnings,
  ];
  return { ...describeExportFile("pdf", options.title), bytes, warnings };
}
