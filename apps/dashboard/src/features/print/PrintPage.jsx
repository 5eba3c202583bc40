import { SidebarLayout } from "../../ui/index.js";
import { DownloadControls } from "./DownloadControls.jsx";
import { PrintPreview } from "./PrintPreview.jsx";
import { PrintSidebar } from "./PrintSidebar.jsx";
import { usePrintOptions } from "./use-print-options.js";
import { usePrintSettings } from "./use-print-settings.js";

/** Lays out the open map on paper, and downloads it as a PDF or GeoPDF. */
export function PrintPage() {
  const { items, settings, changeSetting, fitItems } = usePrintSettings();
  const { options, fontsQuery, tracksError } = usePrintOptions(settings, items);
  const footer = (
    <DownloadControls
      options={options}
      isGeoreferenced={settings.isGeoreferenced}
    />
  );

  return (
    <SidebarLayout
      sidebar={
        <PrintSidebar
          settings={settings}
          onChange={changeSetting}
          footer={footer}
        />
      }
    >
      <PrintPreview
        options={options}
        fontsQuery={fontsQuery}
        tracksError={tracksError}
        onCentreChange={(centre) => changeSetting("centre", centre)}
        onFitItems={fitItems}
      />
    </SidebarLayout>
  );
}
