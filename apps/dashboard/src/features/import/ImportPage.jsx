import { Lock } from "lucide-react";
import { Button, EmptyState, SidebarLayout } from "../../ui/index.js";
import { ItemsLayer, MapView } from "../map/index.js";
import { useCanEdit, useCurrentMap, useMapItems } from "../map-data/index.js";
import { ImportSidebar } from "./ImportSidebar.jsx";
import { PreviewLayer } from "./PreviewLayer.jsx";
import { useStrings } from "./strings.js";
import { useImport } from "./use-import.js";

/** Previews a GIS file over the open map, then adds its items. */
export function ImportPage() {
  const state = useImport();
  const mapItems = useMapItems();
  const canEdit = useCanEdit();
  if (!canEdit) return <ReadOnlyNotice />;

  return (
    <SidebarLayout sidebar={<ImportSidebar state={state} />}>
      <MapView>
        <ItemsLayer items={mapItems} />
        {state.layers.length > 0 && (
          <PreviewLayer
            items={state.items}
            fileItems={state.reading.result.items}
          />
        )}
      </MapView>
    </SidebarLayout>
  );
}

function ReadOnlyNotice() {
  const t = useStrings();
  const map = useCurrentMap();
  return (
    <EmptyState
      icon={Lock}
      title={t("readOnly.title")}
      titleElement="h1"
      action={<Button to={`/maps/${map.id}`}>{t("readOnly.back")}</Button>}
    >
      {t(map.state === "archived" ? "readOnly.archived" : "readOnly.viewer")}
    </EmptyState>
  );
}
