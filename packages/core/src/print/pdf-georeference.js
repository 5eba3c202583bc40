import { PDFName, PDFString } from "@cantoo/pdf-lib";
import { createCrsConverter } from "../crs/index.js";

/** Fractions of the viewport's box, from its bottom left. */
const CORNERS = [
  [0, 0],
  [0, 1],
  [1, 1],
  [1, 0],
];

/**
 * Adds an ISO 32000 geospatial viewport for the map frame.
 *
 * @param {import("@cantoo/pdf-lib").PDFPage} page
 * @param {import("./map-frame.js").MapFrame} frame
 */
export function addGeoreference(page, frame) {
  const { box, pageCrs } = frame;
  const { unitPt, height } = frame.page;
  const { context, catalog } = page.doc;

  // Control points are latitude then longitude, in the page's own datum and not in WGS 84.
  const { toLonLat } = createCrsConverter({
    ...pageCrs.crs,
    datumShift: [0, 0, 0],
  });
  const controlPoints = CORNERS.flatMap(([u, v]) => {
    const [lon, lat] = toLonLat(
      frame.toGridPoint([box.x + u * box.width, box.y + (1 - v) * box.height]),
    );
    return [lat, lon];
  });

  const measure = context.obj({
    Type: "Measure",
    Subtype: "GEO",
    Bounds: CORNERS.flat(),
    LPTS: CORNERS.flat(),
    GPTS: controlPoints,
    GCS: context.register(
      context.obj({ Type: "PROJCS", WKT: PDFString.of(pageCrs.wkt) }),
    ),
  });
  const viewport = {
    Type: "Viewport",
    Name: PDFString.of("Map"),
    BBox: [
      box.x,
      height - box.y - box.height,
      box.x + box.width,
      height - box.y,
    ].map((value) => value * unitPt),
    Measure: context.register(measure),
  };

  page.node.set(PDFName.of("VP"), context.obj([viewport]));
  // In PDF 1.7, geospatial measures belong to Adobe's extension level 3.
  catalog.set(
    PDFName.of("Extensions"),
    context.obj({ ADBE: { BaseVersion: "1.7", ExtensionLevel: 3 } }),
  );
}
