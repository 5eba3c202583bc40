const CONCURRENT_TILE_COUNT = 6;
const PNG_FIRST_BYTE = 0x89;
// The layout measures one glyph per character. pdf-lib discards glyph positions, which are slow to compute.
const FONT_OPTIONS = {
  subset: true,
  features: { liga: false, kern: false, mark: false, mkmk: false },
};

function embedImage(pdf, bytes) {
  // pdf-lib reads a JPEG from the start of its ArrayBuffer, so a view into a larger one is copied.
  return bytes[0] === PNG_FIRST_BYTE
    ? pdf.embedPng(bytes)
    : pdf.embedJpg(new Uint8Array(bytes));
}

async function embedTiles(page, tileNodes, { loadTile, task }) {
  const namesByNode = new Map();

  async function embedTile(node) {
    const bytes = await loadTile(node.tile);
    if (!bytes) return;

    const image = await embedImage(page.doc, bytes);
    namesByNode.set(node, page.node.newXObject("Tile", image.ref).toString());
  }

  for (
    let start = 0;
    start < tileNodes.length;
    start += CONCURRENT_TILE_COUNT
  ) {
    await task.reportProgress(start / tileNodes.length);
    await Promise.all(
      tileNodes.slice(start, start + CONCURRENT_TILE_COUNT).map(embedTile),
    );
  }
  return namesByNode;
}

async function embedFonts(page, fonts) {
  const embeddedFonts = {};
  for (const [weight, { bytes }] of Object.entries(fonts)) {
    const font = await page.doc.embedFont(bytes, FONT_OPTIONS);
    embeddedFonts[weight] = {
      font,
      name: page.node.newFontDictionary(font.name, font.ref).toString(),
    };
  }
  return embeddedFonts;
}

/**
 * Embeds a page's fonts and basemap tiles.
 *
 * @param {import("@cantoo/pdf-lib").PDFPage} page
 * @returns {Promise<import("./pdf-content.js").PdfResources & { missingTileCount: number }>}
 */
export async function embedResources(
  page,
  { fonts, tileNodes, loadTile, task },
) {
  const imageNames = await embedTiles(page, tileNodes, { loadTile, task });
  const embeddedFonts = await embedFonts(page, fonts);
  const opacityNames = new Map();

  function getOpacityName(opacity) {
    if (!opacityNames.has(opacity)) {
      const state = page.doc.context.obj({
        Type: "ExtGState",
        ca: opacity,
        CA: opacity,
      });
      opacityNames.set(
        opacity,
        page.node.newExtGState("Opacity", state).toString(),
      );
    }
    return opacityNames.get(opacity);
  }

  return {
    missingTileCount: tileNodes.length - imageNames.size,
    getOpacityName,
    getImageName: (node) => imageNames.get(node),
    getFontName: (weight) => embeddedFonts[weight].name,
    encodeText: (text, weight) =>
      embeddedFonts[weight].font.encodeText(text).toString(),
  };
}
