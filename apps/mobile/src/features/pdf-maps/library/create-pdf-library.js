import { createStore } from "zustand/vanilla";
import {
  DOCUMENTS_DIRECTORY,
  getDocumentDirectory,
  getSheetDirectory,
  getTileDirectory,
  SHEETS_DIRECTORY,
} from "../storage-paths.js";
import { createPasswordStore } from "./password-store.js";
import {
  deletePdfMapRow,
  insertPdfMaps,
  selectPdfMaps,
  updatePdfMapRow,
} from "./repository.js";

/** Holds the imported sheets, and keeps their rows, files and passwords in step. */
export function createPdfLibrary({
  database,
  fileSystem,
  secureStore,
  errorReporter,
}) {
  const { savePassword, readPassword, deletePassword } = createPasswordStore({
    secureStore,
    errorReporter,
  });
  const store = createStore(() => ({ pdfMaps: [] }));
  const listPdfMaps = () => store.getState().pdfMaps;
  const getPdfMap = (id) => listPdfMaps().find((pdfMap) => pdfMap.id === id);
  const listDocumentSheets = ({ fingerprint }) =>
    listPdfMaps().filter((pdfMap) => pdfMap.fingerprint === fingerprint);

  /** The password goes first, because only the directory's name leads to it. */
  async function deleteUnusedDocument(pdf) {
    if (listDocumentSheets(pdf).length > 0) return;

    await deletePassword(pdf);
    await fileSystem.deletePath(getDocumentDirectory(pdf));
  }

  /** Rows are deleted before their files and inserted after them, so a killed app can leave only files. */
  async function deleteOrphanedFiles() {
    const pdfMaps = listPdfMaps();
    const fingerprints = await fileSystem.listDirectory(DOCUMENTS_DIRECTORY);
    for (const fingerprint of fingerprints) {
      await deleteUnusedDocument({ fingerprint });
    }
    for (const id of await fileSystem.listDirectory(SHEETS_DIRECTORY)) {
      if (!getPdfMap(id))
        await fileSystem.deletePath(getSheetDirectory({ id }));
    }

    for (const pdfMap of pdfMaps.filter(({ conversion }) => !conversion)) {
      await fileSystem.deletePath(
        getTileDirectory(
          pdfMap,
          pdfMap.detail === "full" ? "overview" : "full",
        ),
      );
    }
  }

  return {
    store,
    listPdfMaps,
    listDocumentSheets,
    getPdfMap,
    deleteOrphanedFiles,
    savePassword,
    readPassword,

    async loadPdfMaps() {
      store.setState({ pdfMaps: await selectPdfMaps(database) });
      await deleteOrphanedFiles().catch(errorReporter.reportError);
    },

    async addPdfMaps(pdfMaps) {
      await insertPdfMaps(database, pdfMaps);
      store.setState({ pdfMaps: [...listPdfMaps(), ...pdfMaps] });
    },

    /** Shows `changes` at once, then saves them. A deleted sheet is left deleted. */
    async updatePdfMap(id, changes) {
      if (!getPdfMap(id)) return;

      const updated = { ...getPdfMap(id), ...changes };
      store.setState({
        pdfMaps: listPdfMaps().map((pdfMap) =>
          pdfMap.id === id ? updated : pdfMap,
        ),
      });
      await updatePdfMapRow(database, updated);
    },

    /** Also deletes the original PDF, once no other sheet comes from it. */
    async deletePdfMap(id) {
      const pdfMap = getPdfMap(id);
      if (!pdfMap) return;

      await deletePdfMapRow(database, id);
      store.setState({
        pdfMaps: listPdfMaps().filter((other) => other.id !== id),
      });

      await fileSystem.deletePath(getSheetDirectory(pdfMap));
      await deleteUnusedDocument(pdfMap);
    },
  };
}
