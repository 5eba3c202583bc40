import { createStore } from "zustand/vanilla";
import { THUMBNAIL_SIZE_PX } from "../conversion/convert-sheet.js";
import { convertErrorToFailure } from "../pdf-map-error.js";
import { addSheets } from "./add-sheets.js";
import { sanitizeFileName } from "./file-names.js";
import { getLinkFileName } from "./pdf-link.js";
import { copyPdf, downloadPdf } from "./stage-pdf.js";

/**
 * One attempt to import a PDF. Until `addFrames`, it writes only to a temporary directory of its own.
 * `store`'s `status` goes from `downloading` or `reading` to `review` or `failed`. In between it is
 * `locked` while the PDF waits for its password.
 *
 * @param {object} dependencies
 * @param {{ source: string, fileName: string } | { link: string }} origin
 */
export function createPdfImport(dependencies, origin) {
  const {
    fileSystem,
    pdfLibrary,
    tileRenderer,
    conversionQueue,
    idGenerator,
    errorReporter,
  } = dependencies;
  const directory = `temporary/pdf-import/${idGenerator.createId()}`;
  const fileName = sanitizeFileName(
    origin.fileName ?? getLinkFileName(origin.link),
  );
  const pdfPath = `${directory}/${fileName}`;
  const controller = new AbortController();
  const { signal } = controller;
  let reading = Promise.resolve();
  let password;

  const store = createStore(() => ({
    status: origin.link ? "downloading" : "reading",
    fileName,
    pdfPath,
    fileSizeBytes: null,
    download: null,
    pages: [],
    thumbnailPaths: {},
    failure: null,
  }));

  async function stagePdf() {
    if (origin.link) {
      const onProgress = (download) => store.setState({ download });
      await downloadPdf(dependencies, {
        link: origin.link,
        pdfPath,
        signal,
        onProgress,
      });
    } else {
      await copyPdf(dependencies, { source: origin.source, pdfPath });
    }
    store.setState({
      status: "reading",
      fileSizeBytes: await fileSystem.getSizeBytes(pdfPath),
    });
  }

  async function saveThumbnail({ pageIndex, base64 }) {
    const thumbnailPath = `${directory}/pages/${pageIndex}.jpg`;
    await fileSystem.writeBase64(thumbnailPath, base64);
    store.setState(({ thumbnailPaths }) => ({
      thumbnailPaths: { ...thumbnailPaths, [pageIndex]: thumbnailPath },
    }));
  }

  async function inspectPdf(client, source) {
    const { title, pages } = await client.inspect({ source }, { signal });
    const fingerprint = await fileSystem.computeChecksum(pdfPath);

    // A phone that was restored from a backup can have the sheets without their password.
    if (password && pdfLibrary.listDocumentSheets({ fingerprint }).length > 0)
      await pdfLibrary.savePassword({ fingerprint }, password);

    const hasMap = pages.some((page) => page.mainViewport);
    const statusFields = hasMap
      ? { status: "review" }
      : { status: "failed", failure: { code: "not_georeferenced" } };
    store.setState({ title, pages, fingerprint, ...statusFields });

    // A page that cannot be drawn must not block the others. If it is added, its conversion says why.
    const pageIndexes = hasMap ? pages.map((page) => page.index) : [0];
    await client
      .renderPages(
        { source, pageIndexes, longEdgePx: THUMBNAIL_SIZE_PX },
        { signal, onPage: saveThumbnail },
      )
      .catch(() => {});
  }

  const runInspection = () =>
    tileRenderer.runPdfJob({ pdfPath, password, signal }, inspectPdf);

  function handleError(error) {
    if (signal.aborted) return;
    if (error.code === "password_required")
      return store.setState({ status: "locked" });

    const isWebPage = origin.link && error.code === "not_pdf";
    const failure = isWebPage
      ? { code: "link_not_pdf" }
      : convertErrorToFailure(error, errorReporter);
    store.setState({ status: "failed", failure });
  }

  return {
    store,

    /** Resolves when the thumbnails are drawn, the PDF is locked or the import has failed. */
    readPdf() {
      reading = stagePdf().then(runInspection).catch(handleError);
      return reading;
    },

    /** Reads a locked PDF again, with no new download. Resolves to false if `enteredPassword` is wrong. */
    async unlockPdf(enteredPassword) {
      password = enteredPassword;
      reading = runInspection().catch(handleError);
      await reading;
      return store.getState().status !== "locked";
    },

    /** @param {{ name: string, page: object, viewport: object }[]} frames */
    async addFrames(frames) {
      const review = { ...store.getState(), password };
      const pdfMaps = await addSheets(dependencies, review, frames);
      conversionQueue.processQueue();
      return pdfMaps;
    },

    /** Stops the work and deletes the temporary files. Added sheets stay. */
    async closeImport() {
      controller.abort();
      await reading;
      await fileSystem.deletePath(directory);
    },
  };
}
