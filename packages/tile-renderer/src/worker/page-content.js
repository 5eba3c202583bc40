// Values from PDFium's fpdf_edit.h.
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;

/**
 * @typedef {object} PageImage
 * @property {number} widthPx
 * @property {number} heightPx
 * @property {number} pixelsPerUnit Its resolution in the space of the page or form that holds it.
 */

/** @returns {PageImage} */
function readImage({ library, allocateWords }, object) {
  const output = allocateWords(6);
  library.FPDFImageObj_GetImagePixelSize(
    object,
    output.pointer,
    output.pointer + Int32Array.BYTES_PER_ELEMENT,
  );
  const [widthPx, heightPx] = output.getView();
  library.FPDFPageObj_GetMatrix(object, output.pointer);
  const [a, b, c, d] = output.getView(Float32Array);
  output.free();

  const pixelsPerUnit = Math.max(
    widthPx / Math.hypot(a, b),
    heightPx / Math.hypot(c, d),
  );
  return { widthPx, heightPx, pixelsPerUnit };
}

function listObjects(container, countObjects, getObject) {
  return Array.from({ length: countObjects(container) }, (_, index) =>
    getObject(container, index),
  );
}

/**
 * Finds what makes a page costly to render: its images, its number of objects, and how deeply its transparency groups nest.
 *
 * @returns {{ images: PageImage[], objectCount: number, groupDepth: number, isSingleImage: boolean }}
 */
export function readPageContent(pdfium, pageHandle) {
  const { library } = pdfium;
  const images = [];
  let objectCount = 0;
  let groupDepth = 0;

  function visitObject(object, parentDepth) {
    objectCount++;
    const type = library.FPDFPageObj_GetType(object);
    if (type === FPDF_PAGEOBJ_IMAGE) images.push(readImage(pdfium, object));
    if (type !== FPDF_PAGEOBJ_FORM) return;

    const depth =
      parentDepth + (library.FPDFPageObj_HasTransparency(object) ? 1 : 0);
    groupDepth = Math.max(groupDepth, depth);
    const children = listObjects(
      object,
      library.FPDFFormObj_CountObjects,
      library.FPDFFormObj_GetObject,
    );
    for (const child of children) visitObject(child, depth);
  }

  const objects = listObjects(
    pageHandle,
    library.FPDFPage_CountObjects,
    library.FPDFPage_GetObject,
  );
  for (const object of objects) visitObject(object, 0);

  const isSingleImage =
    objects.length === 1 &&
    library.FPDFPageObj_GetType(objects[0]) === FPDF_PAGEOBJ_IMAGE;
  return { images, objectCount, groupDepth, isSingleImage };
}
