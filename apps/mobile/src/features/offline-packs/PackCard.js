import { radii } from "@flankline/core/design";
import { countTiles, describeAge } from "@flankline/core/layers";
import { formatByteSize, formatInteger } from "@flankline/core/units";
import { useRouter } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import MapIcon from "lucide-react-native/icons/map";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Trash2 from "lucide-react-native/icons/trash-2";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useInstance } from "../../runtime/index.js";
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  ConfirmSheet,
  ProgressBar,
  ProgressSteps,
  StatusLine,
  Subtitle,
  Text,
} from "../../ui/index.js";
import { useFeedContext, useIsServerOffline } from "../feeds/index.js";
import { useMapCamera, usePanels } from "../map/index.js";
import { useMap } from "../map-data/index.js";
import { AreaPreview } from "./AreaPreview.js";
import { PACK_STEPS } from "./create-pack-downloader.js";
import { describePack, useAreaSize } from "./pack-hooks.js";
import { getPackDownloader } from "./pack-instances.js";
import { listPackRanges } from "./pack-plan.js";
import { useStrings } from "./strings.js";

const STATE_STYLES = {
  downloading: { icon: Download, color: "colorText" },
  waiting: { icon: CloudOff, color: "colorWarning" },
  paused: { icon: Pause, color: "colorWarning" },
  failed: { icon: TriangleAlert, color: "colorWarning" },
  ready: { icon: CircleCheck, color: "colorSuccess" },
};

/** One offline pack: what it covers, its progress or age, and its actions. */
export function PackCard({ pack }) {
  const t = useStrings();
  const feedContext = useFeedContext();
  const map = useMap(pack.mapId);
  const areaSize = useAreaSize(pack.bounds);
  const isReady = pack.state === "ready";
  const isOffline = useIsServerOffline();

  return (
    <Card padded>
      {isReady && !isOffline && (
        <AreaPreview
          source={pack.sources[0]}
          bounds={pack.bounds}
          style={styles.preview}
        />
      )}
      <View>
        <Text variant="headline">{map?.name ?? t("removedMap")}</Text>
        <Subtitle>
          {[
            pack.sources[0].name,
            areaSize,
            formatByteSize(pack.sizeBytes),
          ].join(" · ")}
        </Subtitle>
      </View>
      <StatusLine
        {...STATE_STYLES[pack.state]}
        weight={500}
        text={describePack(pack, t).label}
        detail={isReady && describeAge(pack.downloadedAt, feedContext)}
      />
      {!isReady && <PackProgress pack={pack} />}
      <PackActions pack={pack} />
    </Card>
  );
}

function getStepStatus(step, pack) {
  if (PACK_STEPS.indexOf(step) < PACK_STEPS.indexOf(pack.step)) return "done";
  return step === pack.step && pack.state === "downloading"
    ? "active"
    : "pending";
}

function PackProgress({ pack }) {
  const t = useStrings();
  const { progress, label } = describePack(pack, t);
  const tileProgress = t("tileProgress", {
    doneCount: formatInteger(pack.nextTileIndex),
    totalCount: formatInteger(countTiles(listPackRanges(pack))),
  });
  const steps = PACK_STEPS.map((step) => ({
    label: t(`steps.${step}`),
    detail: step === "tiles" ? tileProgress : "",
    status: getStepStatus(step, pack),
  }));

  return (
    <>
      <ProgressBar progress={progress} label={label} />
      {pack.state === "downloading" && (
        <Subtitle>{t("continuesNote")}</Subtitle>
      )}
      {pack.state === "waiting" && (
        <Subtitle>
          {t([`waitingNotes.${pack.errorCode}`, "waitingNotes.other"])}
        </Subtitle>
      )}
      {pack.state === "failed" && (
        <Banner title={t([`errors.${pack.errorCode}`, "errors.other"])} />
      )}
      <ProgressSteps steps={steps} />
    </>
  );
}

function PackActions({ pack }) {
  const t = useStrings();
  const router = useRouter();
  const camera = useMapCamera();
  const { closePanel } = usePanels();
  const downloader = useInstance(getPackDownloader);
  const [isConfirming, setIsConfirming] = useState(false);

  function showOnMap() {
    closePanel();
    camera.fitBounds(pack.bounds);
    router.dismissTo("/");
  }

  const pauseAction = {
    icon: Pause,
    label: t("pause"),
    onPress: () => downloader.pausePack(pack.id),
  };
  const resumeAction = {
    icon: Play,
    label: t("resume"),
    onPress: () => downloader.resumePack(pack.id),
  };
  const actionsByState = {
    downloading: pauseAction,
    waiting: pauseAction,
    paused: resumeAction,
    failed: resumeAction,
    ready: { icon: MapIcon, label: t("show"), onPress: showOnMap },
  };

  return (
    <ButtonRow>
      <Button
        small
        grow
        variant="secondary"
        icon={Trash2}
        label={t("delete")}
        onPress={() => setIsConfirming(true)}
      />
      <Button small grow variant="secondary" {...actionsByState[pack.state]} />
      {isConfirming && (
        <ConfirmSheet
          title={t("confirmDelete.title")}
          message={t("confirmDelete.message", {
            size: formatByteSize(pack.sizeBytes),
          })}
          confirmIcon={Trash2}
          confirmLabel={t("confirmDelete.confirm")}
          cancelLabel={t("confirmDelete.cancel")}
          onConfirm={() => downloader.deletePack(pack.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ preview: { borderRadius: radii.sm } });
