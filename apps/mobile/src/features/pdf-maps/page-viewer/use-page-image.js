import { useQuery } from "@tanstack/react-query";
import { useInstance, useServices } from "../../../runtime/index.js";
import { getTileRenderer } from "../../tile-renderer/index.js";
import { convertErrorToFailure } from "../pdf-map-error.js";
import { getPdfLibrary } from "../pdf-map-instances.js";
import { getDocumentPath } from "../storage-paths.js";

// The largest texture that every supported phone can draw.
const LONG_EDGE_PX = 4096;

/** Draws one page of a sheet's PDF. The query's data is `{ image: { path, widthPx, heightPx } }` or `{ failure }`. */
export function usePageImage(pdfMap, pageIndex) {
  const { fileSystem, errorReporter } = useServices();
  const pdfLibrary = useInstance(getPdfLibrary);
  const tileRenderer = useInstance(getTileRenderer);
  const path = `temporary/pdf-pages/${pdfMap.fingerprint}-${pageIndex}.jpg`;

  async function drawPage({ signal }) {
    let image;
    async function savePage({ base64, widthPx, heightPx }) {
      await fileSystem.writeBase64(path, base64);
      image = { path, widthPx, heightPx };
    }

    try {
      const password = await pdfLibrary.readPassword(pdfMap);
      await tileRenderer.runPdfJob(
        { pdfPath: getDocumentPath(pdfMap), password, signal },
        (client, source) =>
          client.renderPages(
            { source, pageIndexes: [pageIndex], longEdgePx: LONG_EDGE_PX },
            { signal, onPage: savePage },
          ),
      );
      return { image };
    } catch (error) {
      if (signal.aborted) throw error;
      return { failure: convertErrorToFailure(error, errorReporter) };
    }
  }

  return useQuery({
    queryKey: ["pdf-page", path],
    queryFn: drawPage,
    networkMode: "always",
    staleTime: Infinity,
  });
}
