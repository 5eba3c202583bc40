import { PDFDocument } from "@cantoo/pdf-lib";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

const LINKED_IMAGE = /<img[^>]* src="(?!data:)/;
const MAX_ANDROID_HTML_BYTES = 15_500_000;

/** A page cannot print to a file, so the PDF is a notice with the HTML attached. */
function createFakePrinter({ fileSystem, platform }) {
  const printedHtml = [];

  async function printToFile(html, { widthPt, heightPt }) {
    if (LINKED_IMAGE.test(html))
      throw new Error("html must embed its images as data URLs");

    const htmlBytes = Uint8Array.from(new TextEncoder().encode(html));
    if (platform === "android" && htmlBytes.length > MAX_ANDROID_HTML_BYTES)
      throw new RangeError(
        `html must be at most ${MAX_ANDROID_HTML_BYTES} bytes, got ${htmlBytes.length}`,
      );
    printedHtml.push(html);

    const pdf = await PDFDocument.create();
    const notice =
      "On a phone, expo-print renders the attached report.html here.";
    pdf
      .addPage([widthPt, heightPt])
      .drawText(notice, { x: 40, y: heightPt - 60, size: 12 });
    await pdf.attach(htmlBytes, "report.html", { mimeType: "text/html" });
    return fileSystem.addExternalFile("print.pdf", await pdf.save());
  }

  return { printedHtml, printToFile };
}

function createFakeDatabaseFiles(fileSystem) {
  async function createDatabaseFile(path) {
    const { Database } = await initSqlJs();
    const sqlite = new Database();

    return {
      exec: async (sql) => void sqlite.exec(sql),
      run: async (sql, parameters) => void sqlite.run(sql, parameters),
      async close() {
        const bytes = sqlite.export();
        sqlite.close();
        await fileSystem.writeBytes(path, bytes);
      },
    };
  }

  return { createDatabaseFile };
}

/** Stands in for `src/device/printer.js` and `src/device/database-files.js`. */
export function createFakeExportServices({ fileSystem, platform }) {
  return {
    printer: createFakePrinter({ fileSystem, platform }),
    databaseFiles: createFakeDatabaseFiles(fileSystem),
  };
}
