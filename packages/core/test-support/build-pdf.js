import { PDFDocument, PDFName } from "@cantoo/pdf-lib";

/** A `/VP` entry that maps `BBox` to a box of latitude and longitude. `measure` overrides its `/Measure`. */
export function buildIsoViewport({
  BBox = [0, 0, 400, 400],
  bounds = [150, -34, 150.1, -33.9],
  ...measure
} = {}) {
  const [west, south, east, north] = bounds;

  return {
    BBox,
    Measure: {
      Subtype: "GEO",
      GCS: { EPSG: 4326 },
      LPTS: [0, 0, 0, 1, 1, 1, 1, 0],
      GPTS: [south, west, north, west, north, east, south, east],
      ...measure,
    },
  };
}

/**
 * Builds a PDF of 400 by 400 pages.
 *
 * @param {{ content?: string }[]} pages Each page's content stream and dictionary entries. A string entry becomes a name.
 * @returns {Promise<Uint8Array>}
 */
export async function buildPdf(pages) {
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  const { context } = pdfDocument;

  for (const { content = "", ...entries } of pages) {
    const { node } = pdfDocument.addPage([400, 400]);
    node.set(PDFName.of("Contents"), context.register(context.stream(content)));
    for (const [key, value] of Object.entries(entries))
      node.set(PDFName.of(key), context.obj(value));
  }
  return pdfDocument.save({ useObjectStreams: false });
}

/** Returns a copy of a PDF that opens only with `password`. */
export async function encryptPdf(bytes, password) {
  const pdfDocument = await PDFDocument.load(bytes, { updateMetadata: false });
  pdfDocument.encrypt({ userPassword: password, ownerPassword: "owner" });
  return pdfDocument.save();
}
