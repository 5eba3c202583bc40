import { init } from "@embedpdf/pdfium";
import { RendererError } from "../protocol.js";
import { readPageContent } from "./page-content.js";
import { createSourceReader } from "./source-reader.js";

// Values from PDFium's fpdfview.h.
const FPDF_ERR_PASSWORD = 4;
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
 * @param {import("./serve-jobs.js").JobContext} context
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
    const handle = library.FPDF_LoadCustomDocument(
      fileAccess.pointer,
      source.password ?? "",
    );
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

  async function loadPage(pageIndex) {
    const handle = library.FPDF_LoadPage(documentHandle, pageIndex);
    if (!handle)
      throw new RendererError(
        "damaged",
        `FPDF_LoadPage failed for pageIndex ${pageIndex}`,
      );
    sendHeartbeat();

    // Chromium keeps the response of every synchronous request until the Worker returns to its event loop.
    await new Promise((resolve) => setTimeout(resolve));

    return {
      box: readPageBox(handle),
      aspectRatio:
        library.FPDF_GetPageWidthF(handle) /
        library.FPDF_GetPageHeightF(handle),
      readContent: () => readPageContent({ library, allocateWords }, handle),
      clearRotation: () => library.FPDFPage_SetRotation(handle, 0),
      close: () => library.FPDF_ClosePage(handle),

      /**
       * Renders part of the page, scaled to the size of `raster`, as RGBA rows of the raster's width.
       *
       * @param {number} pointer The address of the area's top left pixel.
       */
      renderArea(pointer, raster, { left, top, widthPx, heightPx }) {
        const stride = raster.widthPx * WORD_SIZE_BYTES;
        const bitmap = library.FPDFBitmap_CreateEx(
          widthPx,
          heightPx,
          FPDF_BITMAP_BGRX,
          pointer,
          stride,
        );
        library.FPDFBitmap_FillRect(
          bitmap,
          0,
          0,
          widthPx,
          heightPx,
          OPAQUE_WHITE,
        );
        library.FPDF_RenderPageBitmap(
          bitmap,
          handle,
          -left,
          -top,
          raster.widthPx,
          raster.heightPx,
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
  return { allocateWords, loadPage };
}
