import { useRouter } from "expo-router";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import Menu from "lucide-react-native/icons/menu";
import { useState } from "react";
import { NavigationIndicator } from "../compass/index.js";
import {
  SharingEndedBanner,
  SharingIndicator,
  useLiveCrewSummary,
} from "../crews/index.js";
import { DraftBanner } from "../draw/index.js";
import { LayerNotices, TileAttribution } from "../layers/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { MapHeader, MapOverlay } from "../map/index.js";
import { ReadOnlyBanner } from "../maps/index.js";
import { SyncStatus, useSyncSummary } from "../sync/index.js";
import { RecordingBar } from "../tracks/index.js";
import { FirstRunCard } from "./FirstRunCard.js";
import { LayerFailureBanner } from "./IsolatedLayers.js";
import { MapDock } from "./MapDock.js";
import { MenuSheet } from "./MenuSheet.js";
import { useStrings } from "./strings.js";

/** The header, notices and dock shown while no other panel is open. */
export function HomePanel() {
  return (
    <MapOverlay
      header={<HomeHeader />}
      notices={<Notices />}
      footer={<MapDock />}
    >
      <FirstRunCard />
      <DraftBanner />
      <NavigationIndicator />
      <TileAttribution />
    </MapOverlay>
  );
}

function HomeHeader() {
  const t = useStrings();
  const router = useRouter();
  const map = useCurrentMap();
  const { needsAttention } = useSyncSummary();
  const liveCrewSummary = useLiveCrewSummary();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <MapHeader
        title={map.name}
        subtitle={<SyncStatus detail={liveCrewSummary} />}
        titleIcon={ChevronsUpDown}
        onTitlePress={() => router.push(needsAttention ? "/sync" : "/maps")}
        buttonIcon={Menu}
        buttonLabel={t("menu.open")}
        onButtonPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <MenuSheet onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

function Notices() {
  return (
    <>
      <RecordingBar />
      <SharingIndicator />
      <SharingEndedBanner />
      <LayerFailureBanner />
      <ReadOnlyBanner floating />
      <LayerNotices />
    </>
  );
}
