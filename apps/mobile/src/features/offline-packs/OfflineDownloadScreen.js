import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams, useRouter } from "expo-router";
import MapIcon from "lucide-react-native/icons/map";
import Plus from "lucide-react-native/icons/plus";
import { useMemo, useState } from "react";
import { useInstance } from "../../runtime/index.js";
import { Button, EmptyState, Screen, SkeletonRows } from "../../ui/index.js";
import { useMapView, usePanels } from "../map/index.js";
import {
  useCurrentMap,
  useIsMapLoaded,
  useMap,
  useMapItems,
} from "../map-data/index.js";
import { getSyncEngine } from "../sync/index.js";
import { parseBoundsParameter } from "./download-route.js";
import { DownloadForm } from "./DownloadForm.js";
import { usePacks } from "./pack-hooks.js";
import { getDefaultArea } from "./pack-plan.js";
import { PackCard } from "./PackCard.js";
import { useStrings } from "./strings.js";

/** A map's downloads, or the form for a new one. Parameters: `mapId`, and `bounds` once an area is chosen. */
export function OfflineDownloadScreen() {
  const t = useStrings();
  const params = useLocalSearchParams();
  const currentMap = useCurrentMap();
  const map = useMap(params.mapId ?? currentMap.id);
  const packs = usePacks().filter(({ mapId }) => mapId === map?.id);
  const chosenBounds = parseBoundsParameter(params.bounds);
  const [isAdding, setIsAdding] = useState(chosenBounds !== null);

  if (!map) {
    return (
      <Screen title={t("download.title")}>
        <EmptyState
          icon={MapIcon}
          warning
          title={t("removedMap")}
          message={t("removedMapMessage")}
        />
      </Screen>
    );
  }
  if (isAdding || packs.length === 0)
    return (
      <NewDownload
        map={map}
        chosenBounds={chosenBounds}
        onStart={() => setIsAdding(false)}
      />
    );

  return <MapDownloads packs={packs} onAdd={() => setIsAdding(true)} />;
}

function MapDownloads({ packs, onAdd }) {
  const t = useStrings();
  const router = useRouter();
  const { closePanel } = usePanels();

  function returnToMap() {
    closePanel();
    router.dismissTo("/");
  }

  return (
    <Screen
      title={t("download.title")}
      footer={
        <Button
          icon={MapIcon}
          label={t("download.backToMap")}
          onPress={returnToMap}
        />
      }
    >
      {[...packs].reverse().map((pack) => (
        <PackCard key={pack.id} pack={pack} />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t("download.another")}
        onPress={onAdd}
      />
    </Screen>
  );
}

/** The area starts around the map's items, or as the last view of a map that has none. */
function NewDownload({ map, chosenBounds, onStart }) {
  const t = useStrings();
  const view = useMapView();
  const syncEngine = useInstance(getSyncEngine);
  const items = useMapItems(map.id);
  const isLoaded = useIsMapLoaded(map.id);
  const defaultArea = useMemo(
    () => getDefaultArea(items, view.bounds),
    [items, view.bounds],
  );
  // A shared map that was never opened has no items on the phone yet.
  const { isLoading: isPulling } = useQuery({
    queryKey: ["pullMap", map.id],
    queryFn: () => syncEngine.pullMap(map.id).then(() => null),
    enabled: !map.isDownloaded,
  });

  if (!isLoaded || isPulling) {
    return (
      <Screen title={t("download.title")}>
        <SkeletonRows />
      </Screen>
    );
  }
  return (
    <DownloadForm
      map={map}
      bounds={chosenBounds ?? defaultArea}
      onStart={onStart}
    />
  );
}
