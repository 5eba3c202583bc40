import { createStore } from "zustand/vanilla";
import {
  DOCUMENTS_DIRECTORY,
  getDocumentDirectory,
  getSheetDirectory,
  getTileDirectory,
  SHEETS_DIRECTORY,
} from "../storage-paths.js";
import {
  deletePdfMapRow,
  insertPdfMaps,
  selectPdfMaps,
  updatePdfMapRow,
} from "./repository.js";

/** Holds the imported sheets, and keeps their rows and files in step. */
export function createPdfLibrary({ database, fileSystem, errorReporter }) {
  const store = createStore(() => ({ pdfMaps: [] }));
  const listPdfMaps = () => store.getState().pdfMaps;
  const getPdfMap = (id) => listPdfMaps().find((pdfMap) => pdfMap.id === id);
  const listDocumentSheets = ({ fingerprint }) =>
    listPdfMaps().filter((pdfMap) => pdfMap.fingerprint === fingerprint);

  async function deleteEntriesExcept(directory, keptNames) {
    for (const entryName of await fileSystem.listDirectory(directory)) {
      if (!keptNames.includes(entryName))
        await fileSystem.deletePath(`${directory}/${entryName}`);
    }
  }

  /** Rows are deleted before their files and inserted after them, so a killed app can leave only files. */
  async function deleteOrphanedFiles() {
    const pdfMaps = listPdfMaps();
    await deleteEntriesExcept(
      DOCUMENTS_DIRECTORY,
      pdfMaps.map((pdfMap) => pdfMap.fingerprint),
    );
    await deleteEntriesExcept(
      SHEETS_DIRECTORY,
      pdfMaps.map((pdfMap) => pdfMap.id),
    );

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
      if (listDocumentSheets(pdfMap).length === 0) {
        await fileSystem.deletePath(getDocumentDirectory(pdfMap));
      }
    },
  };
}
