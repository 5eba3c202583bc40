import { CloudOff, Lock } from "lucide-react";
import { Outlet, useParams } from "react-router";
import {
  Button,
  EmptyState,
  Sidebar,
  SidebarLayout,
  SkeletonRows,
} from "../../ui/index.js";
import {
  LiveMapProvider,
  useCurrentMap,
  useLiveMap,
  useLiveMapState,
} from "../map-data/index.js";
import { useErrorMessage } from "../session/index.js";
import { AppFrame } from "./AppFrame.jsx";
import { MapNotices, SyncStatus } from "./MapStatus.jsx";
import { MapTabs } from "./MapTabs.jsx";
import { useStrings } from "./strings.js";

function DeniedMap({ denialCode }) {
  const t = useStrings();
  const reason = denialCode === "not_a_member" ? denialCode : "default";

  return (
    <EmptyState
      icon={Lock}
      titleElement="h1"
      title={t(`denied.${reason}.title`)}
      action={<Button to="/maps">{t("allMaps")}</Button>}
    >
      {t(`denied.${reason}.message`)}
    </EmptyState>
  );
}

function LoadingMap() {
  const t = useStrings();
  const { reconnect } = useLiveMap();
  const error = useLiveMapState((state) => state.error);
  const getErrorMessage = useErrorMessage();

  if (!error)
    return (
      <SidebarLayout
        sidebar={
          <Sidebar title={t("loading")}>
            <SkeletonRows count={8} />
          </Sidebar>
        }
      />
    );
  return (
    <EmptyState
      icon={CloudOff}
      titleElement="h1"
      title={t("loadFailed")}
      action={<Button onClick={reconnect}>{t("retry")}</Button>}
    >
      {getErrorMessage(error)}
    </EmptyState>
  );
}

function MapFrame() {
  const map = useCurrentMap();
  const denialCode = useLiveMapState((state) => state.denialCode);

  if (denialCode)
    return (
      <AppFrame>
        <DeniedMap denialCode={denialCode} />
      </AppFrame>
    );
  if (!map)
    return (
      <AppFrame>
        <LoadingMap />
      </AppFrame>
    );
  return (
    <AppFrame
      title={map.name}
      tabs={<MapTabs mapId={map.id} />}
      status={<SyncStatus />}
      notices={<MapNotices />}
    >
      <Outlet />
    </AppFrame>
  );
}

/** Loads the map in the URL, and shows its pages once it is there. */
export function MapLayout() {
  const { mapId } = useParams();

  return (
    <LiveMapProvider key={mapId} mapId={encodeURIComponent(mapId)}>
      <MapFrame />
    </LiveMapProvider>
  );
}
