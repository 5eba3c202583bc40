import { intersectsBounds } from "@flankline/core/measurement";
import { useRouter } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import { useState } from "react";
import { ActionSheet, Text } from "../../ui/index.js";
import { NOTICE_TEXT_PROPS } from "../feeds/index.js";
import { useMapView } from "../map/index.js";
import {
  buildDownloadHref,
  usePacks,
  usePacksInView,
} from "../offline-packs/index.js";
import { usePdfMapLayerRows } from "../pdf-maps/index.js";
import { MapWarning } from "./MapWarning.js";
import { useStrings } from "./strings.js";

function useHasStoredBasemap(viewBounds) {
  const packs = usePacksInView();
  const sheetRows = usePdfMapLayerRows();
  return (
    packs.length > 0 ||
    sheetRows.some(
      ({ isOn, bounds }) => isOn && intersectsBounds(bounds, viewBounds),
    )
  );
}

/** Says why the map is blank and offers the remedies, unless the view has a pack or a PDF map. Mount it only while there is no network. */
export function NoBasemapNotice() {
  const t = useStrings();
  const { bounds } = useMapView();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (useHasStoredBasemap(bounds)) return null;

  return (
    <>
      <MapWarning icon={CloudOff} onPress={() => setIsSheetOpen(true)}>
        <Text {...NOTICE_TEXT_PROPS} color="colorWarning">
          {t("noBasemap.title")}
        </Text>
        <Text {...NOTICE_TEXT_PROPS} weight={400}>
          {t("noBasemap.advice")}
        </Text>
      </MapWarning>
      {isSheetOpen && (
        <NoBasemapSheet bounds={bounds} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function NoBasemapSheet({ bounds, onClose }) {
  const t = useStrings();
  const router = useRouter();
  const hasPacks = usePacks().length > 0;
  const actions = [
    {
      icon: FileText,
      title: t("noBasemap.pdfMaps"),
      subtitle: t("noBasemap.pdfMapsDetail"),
      chevron: true,
      onPress: () => router.push("/pdf-maps"),
    },
    hasPacks && {
      icon: HardDriveDownload,
      title: t("noBasemap.downloads"),
      chevron: true,
      onPress: () => router.push("/offline-storage"),
    },
    {
      icon: Download,
      title: t("noBasemap.download"),
      subtitle: t("noBasemap.downloadDetail"),
      chevron: true,
      onPress: () => router.push(buildDownloadHref({ bounds })),
    },
  ];

  return (
    <ActionSheet
      title={t("noBasemap.sheetTitle")}
      subtitle={t("noBasemap.stillWorking")}
      actions={actions}
      onClose={onClose}
    />
  );
}
