import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "../../../runtime/index.js";
import { getTileRenderer } from "../../tile-renderer/index.js";
import { getConversionQueue, getPdfLibrary } from "../pdf-map-instances.js";
import { createPdfImport } from "./create-pdf-import.js";

/** Imports `origin` while the component is mounted. A new `origin` object starts a new attempt. */
export function usePdfImport(origin) {
  const services = useServices();
  const pdfImport = useMemo(() => {
    const dependencies = {
      ...services,
      pdfLibrary: getPdfLibrary(services),
      tileRenderer: getTileRenderer(services),
      conversionQueue: getConversionQueue(services),
    };
    return createPdfImport(dependencies, origin);
  }, [services, origin]);

  useEffect(() => {
    pdfImport.readPdf();
    return () =>
      void pdfImport.closeImport().catch(services.errorReporter.reportError);
  }, [pdfImport, services]);

  const { store, unlockPdf, addFrames } = pdfImport;
  return { state: useStore(store), unlockPdf, addFrames };
}
