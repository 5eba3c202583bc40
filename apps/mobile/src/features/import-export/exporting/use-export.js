import { useServices } from "../../../runtime/index.js";
import { useAction } from "../../../ui/index.js";
import { useCatalogue, useIsServerOffline } from "../../feeds/index.js";
import { useBasemap } from "../../map/index.js";
import { usePacks } from "../../offline-packs/index.js";
import { usePreferences } from "../../preferences/index.js";
import { useJob } from "../use-job.js";
import { writeExport } from "./write-export.js";

/** @returns {import("./basemap-tiles.js").BasemapOptions} */
function useBasemapOptions() {
  const catalogue = useCatalogue();
  const isOffline = useIsServerOffline();
  return {
    serverSources: catalogue && !isOffline ? catalogue.tileSources : [],
    packs: usePacks(),
    choice: useBasemap(),
  };
}

/** Writes an export, then opens the share sheet, unless the file has a warning to read first. */
export function useExport() {
  const services = useServices();
  const { units } = usePreferences();
  const basemap = useBasemapOptions();
  const job = useJob();
  const sharing = useAction(({ uri, mimeType }) =>
    services.sharing.shareFile(uri, { mimeType }),
  );

  async function startExport(request) {
    const file = await job.runJob((jobOptions) =>
      writeExport(services, { ...request, units, basemap }, jobOptions),
    );
    if (!file) return;

    services.haptics.playHaptic("success");
    if (file.warnings.length === 0) await sharing.runAction(file);
  }

  return {
    ...job,
    startExport,
    shareFile: () => sharing.runAction(job.result),
    shareError: sharing.error,
  };
}
