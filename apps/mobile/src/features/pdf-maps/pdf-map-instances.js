import {
  defineInstance,
  useInstance,
  useInstanceState,
  useServices,
} from "../../runtime/index.js";
import { getSession } from "../session/index.js";
import { getTileRenderer } from "../tile-renderer/index.js";
import { createConversionQueue } from "./conversion/create-conversion-queue.js";
import { createPdfLibrary } from "./library/create-pdf-library.js";

/** Returns the library of imported sheets. */
export const getPdfLibrary = defineInstance(createPdfLibrary);

/** Returns the conversion queue. */
export const getConversionQueue = defineInstance((services) =>
  createConversionQueue({
    ...services,
    pdfLibrary: getPdfLibrary(services),
    tileRenderer: getTileRenderer(services),
    isPro: () => getSession(services).getPlan().isPro,
  }),
);

/** Loads the library and resumes unfinished conversions. Returns a stop function. */
export async function startPdfMaps(services) {
  await getPdfLibrary(services).loadPdfMaps();
  return getConversionQueue(services).startQueue();
}

/** Returns every sheet, in the order of import. */
export function usePdfMaps() {
  return useInstanceState(getPdfLibrary, (state) => state.pdfMaps);
}

/** Returns a sheet, or undefined once it is deleted. */
export function usePdfMap(id) {
  return useInstanceState(getPdfLibrary, (state) =>
    state.pdfMaps.find((pdfMap) => pdfMap.id === id),
  );
}

/** Returns why a sheet's last conversion failed, or undefined. */
export function useConversionFailure(id) {
  return useInstanceState(getConversionQueue, ({ failures }) =>
    failures.find(({ pdfMapId }) => pdfMapId === id),
  );
}

/** Returns a function that changes how a sheet is shown. The change applies even if it cannot be saved. */
export function useDisplayChange() {
  const pdfLibrary = useInstance(getPdfLibrary);
  const { errorReporter } = useServices();
  return (id, changes) =>
    pdfLibrary.updatePdfMap(id, changes).catch(errorReporter.reportError);
}
