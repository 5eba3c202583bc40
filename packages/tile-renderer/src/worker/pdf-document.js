import { init } from "@embedpdf/pdfium";
import { RendererError } from "../protocol.js";
import { createSourceReader } from "./source-reader.js";

// Values from PDFium's fpdfview.h and fpdf_edit.h.
const FPDF_ERR_PASSWORD = 4;
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
const FPDF_BITMAP_BGRX = 3;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const FPDF_RENDER_LIMITEDIMAGECACHE = 0x200;

const RENDER_FLAGS =
  FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER | FPDF_RENDER_LIMITEDIMAGECACHE;
const OPAQUE_WHITE = 0xffffffff;
const WORD_SIZE_BYTES = 4;

function instantiatePdfium(wasmModule) {
  return new Promise((resolve, reject) => {
    init({
      locateFile: (fileName) => fileName,
      instantiateWasm(imports, onInstantiated) {
        WebAssembly.instantiate(wasmModule, imports).then(
          onInstantiated,
          reject,
        );
        return {};
      },
    }).then(resolve, reject);
  });
}

/**
 * Opens a PDF in PDFium. Its memory is released when the Worker ends.
 *
 * @param {import("../protocol.js").PdfSource} source
 * @param {import("./main.js").JobContext} context
 */
export async function openPdfDocument(source, { wasmModule, sendHeartbeat }) {
  const library = await instantiatePdfium(wasmModule);
  const runtime = library.pdfium;
  const readRange = createSourceReader(source);

  function allocateWords(wordCount) {
    const pointer = runtime.wasmExports.malloc(wordCount * WORD_SIZE_BYTES);
    if (!pointer)
      throw new RendererError(
        "out_of_memory",
        `allocating ${wordCount} words failed`,
      );
    return {
      pointer,
      // The heap's buffer is replaced when it grows, so a view lasts only until the next PDFium call.
      getView: (ArrayType = Int32Array) =>
        new ArrayType(runtime.HEAPU8.buffer, pointer, wordCount),
      free: () => runtime.wasmExports.free(pointer),
    };
  }

  function readBlock(_parameter, offset, pointer, length) {
    readRange(offset, runtime.HEAPU8.subarray(pointer, pointer + length));
    return 1;
  }

  function loadDocument() {
    const fileAccess = allocateWords(3);
    fileAccess
      .getView()
      .set([source.sizeBytes, runtime.addFunction(readBlock, "iiiii"), 0]);
    const handle = library.FPDF_LoadCustomDocument(fileAccess.pointer, "");
    if (handle) return handle;

    const errorNumber = library.FPDF_GetLastError();
    const code =
      errorNumber === FPDF_ERR_PASSWORD ? "password_required" : "damaged";
    throw new RendererError(
      code,
      `FPDF_LoadCustomDocument failed with error ${errorNumber}`,
    );
  }

  function readPageBox(pageHandle) {
    const rectangle = allocateWords(4);
    library.FPDF_GetPageBoundingBox(pageHandle, rectangle.pointer);
    const [left, top, right, bottom] = rectangle.getView(Float32Array);
    rectangle.free();
    return [left, bottom, right, top];
  }

  function measureImagePx(object) {
    const type = library.FPDFPageObj_GetType(object);
    if (type === FPDF_PAGEOBJ_FORM) {
      return measureLargestImagePx(
        object,
        library.FPDFFormObj_CountObjects,
        library.FPDFFormObj_GetObject,
      );
    }
    if (type !== FPDF_PAGEOBJ_IMAGE) return 0;

    const size = allocateWords(2);
    const hasSize = library.FPDFImageObj_GetImagePixelSize(
      object,
      size.pointer,
      size.pointer + WORD_SIZE_BYTES,
    );
    const [widthPx, heightPx] = size.getView();
    size.free();
    return hasSize ? widthPx * heightPx : 0;
  }

  function measureLargestImagePx(container, countObjects, getObject) {
    let largestSizePx = 0;
    for (let index = countObjects(container) - 1; index >= 0; index--) {
      largestSizePx = Math.max(
        largestSizePx,
        measureImagePx(getObject(container, index)),
      );
    }
    return largestSizePx;
  }

  function loadPage(pageIndex) {
    const handle = library.FPDF_LoadPage(documentHandle, pageIndex);
    if (!handle)
      throw new RendererError(
        "damaged",
        `FPDF_LoadPage failed for pageIndex ${pageIndex}`,
      );
    sendHeartbeat();

    return {
      box: readPageBox(handle),
      aspectRatio:
        library.FPDF_GetPageWidthF(handle) /
        library.FPDF_GetPageHeightF(handle),
      measureLargestImagePx: () =>
        measureLargestImagePx(
          handle,
          library.FPDFPage_CountObjects,
          library.FPDFPage_GetObject,
        ),
      clearRotation: () => library.FPDFPage_SetRotation(handle, 0),
      close: () => library.FPDF_ClosePage(handle),

      /** Renders rows of the page, scaled to `widthPx` by `heightPx`, as RGBA pixels at `pointer`. */
      renderRows(pointer, { widthPx, heightPx, firstRow, rowCount }) {
        const stride = widthPx * WORD_SIZE_BYTES;
        const bitmap = library.FPDFBitmap_CreateEx(
          widthPx,
          rowCount,
          FPDF_BITMAP_BGRX,
          pointer,
          stride,
        );
        library.FPDFBitmap_FillRect(
          bitmap,
          0,
          0,
          widthPx,
          rowCount,
          OPAQUE_WHITE,
        );
        library.FPDF_RenderPageBitmap(
          bitmap,
          handle,
          0,
          -firstRow,
          widthPx,
          heightPx,
          0,
          RENDER_FLAGS,
        );
        library.FPDFBitmap_Destroy(bitmap);
        sendHeartbeat();
      },
    };
  }

  library.PDFiumExt_Init();
  const documentHandle = loadDocument();
  return {
    allocateWords,
    loadPage,
    getHeapSizeBytes: () => runtime.HEAPU8.length,
  };
}
