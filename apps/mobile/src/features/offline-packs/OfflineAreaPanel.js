import { spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import Check from "lucide-react-native/icons/check";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Dock, ReadoutValues } from "../../ui/index.js";
import {
  computeViewBounds,
  MapHeader,
  MapOverlay,
  useMapCamera,
  useMapView,
  usePanels,
} from "../map/index.js";
import { AreaFrame } from "./AreaPreview.js";
import { buildDownloadHref } from "./download-route.js";
import { useAreaSize } from "./pack-hooks.js";
import { useStrings } from "./strings.js";

const FRAME_MARGIN_PT = spacing.sm;

/** Chooses the area of a download on the live map, then returns to the download screen. */
export function OfflineAreaPanel({ mapId, bounds: initialBounds }) {
  const t = useStrings();
  const router = useRouter();
  const camera = useMapCamera();
  const view = useMapView();
  const { closePanel } = usePanels();
  const frame = {
    widthPt: view.widthPt - 2 * FRAME_MARGIN_PT,
    heightPt:
      view.heightPt -
      view.padding.top -
      view.padding.bottom -
      2 * FRAME_MARGIN_PT,
    padding: { top: 0, bottom: 0 },
  };
  const areaSize = useAreaSize(computeViewBounds(view, frame));

  useEffect(() => {
    camera.fitBounds(initialBounds, { marginPt: FRAME_MARGIN_PT });
  }, [camera, initialBounds]);

  function returnToDownload(bounds) {
    closePanel();
    router.push(buildDownloadHref({ mapId, bounds }));
  }
  const cancelChoice = () => returnToDownload(initialBounds);
  const confirmChoice = async () =>
    returnToDownload(computeViewBounds(await camera.readCamera(), frame));

  return (
    <>
      <View style={[styles.frameArea, view.padding]}>
        <AreaFrame width={frame.widthPt} height={frame.heightPt} />
      </View>
      <MapOverlay
        onBack={cancelChoice}
        header={
          <MapHeader
            title={t("areaPanel.title")}
            subtitle={t("areaPanel.subtitle")}
            onButtonPress={cancelChoice}
          />
        }
        footer={
          <Dock
            readout={
              <ReadoutValues
                values={[{ label: t("download.area"), value: areaSize }]}
              />
            }
          >
            <Button
              icon={Check}
              label={t("areaPanel.confirm")}
              onPress={confirmChoice}
            />
          </Dock>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  frameArea: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
