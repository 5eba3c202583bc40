import { spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useInstance } from "../../../runtime/index.js";
import {
  Banner,
  Button,
  Dock,
  ReadoutValues,
  useAction,
} from "../../../ui/index.js";
import {
  MapHeader,
  MapOverlay,
  useLiveCamera,
  useMapCamera,
  useMapPress,
  usePanels,
} from "../../map/index.js";
import { useMapPhotos } from "../../map-data/index.js";
import { useFormatters } from "../../preferences/index.js";
import { describePhotoError } from "../describe-photo-error.js";
import { getPhotoDrafts } from "../instances.js";
import { usePhotoFile } from "../photo-hooks.js";
import { PhotoImage } from "../PhotoImage.js";
import { useStrings } from "../strings.js";
import { useCentredMap } from "./use-centred-map.js";
import { usePhotoCommands } from "./use-photo-commands.js";

/** Places the draft `draftId`, or moves the photo `photoId`, to the map's crosshair. */
export function PhotoPositionPanel({ draftId, photoId }) {
  return draftId ? (
    <DraftPlacement draftId={draftId} />
  ) : (
    <PhotoMove photoId={photoId} />
  );
}

function DraftPlacement({ draftId }) {
  const router = useRouter();
  const { closePanel } = usePanels();
  const { placeDraft } = useInstance(getPhotoDrafts);
  const file = usePhotoFile(draftId);
  const isDraft = file?.state === "draft";

  useEffect(() => {
    if (!isDraft) closePanel();
  }, [isDraft, closePanel]);

  function returnToReview() {
    closePanel();
    router.push("/photo-import");
  }

  if (!isDraft) return null;
  return (
    <PositionPicker
      photo={{ id: draftId, ...file.draft.position }}
      onPick={(position) => placeDraft(draftId, position)}
      onClose={returnToReview}
    />
  );
}

function PhotoMove({ photoId }) {
  const { openPanel, closePanel } = usePanels();
  const photo = useMapPhotos().find(({ id }) => id === photoId);
  const { movePhoto } = usePhotoCommands(photo);

  useEffect(() => {
    if (!photo) closePanel();
  }, [photo, closePanel]);

  return (
    photo && (
      <PositionPicker
        photo={photo}
        onPick={movePhoto}
        onClose={() => openPanel("photo", { photoId })}
      />
    )
  );
}

function CrosshairReadout() {
  const t = useStrings();
  const position = useFormatters().formatPosition(useLiveCamera().centre);
  return (
    <ReadoutValues
      values={[{ label: t("placement.readout"), value: position }]}
    />
  );
}

function PositionPicker({ photo, onPick, onClose }) {
  const t = useStrings();
  const camera = useMapCamera();
  useCentredMap(photo);

  useMapPress(({ position }) => {
    camera.moveTo({ centre: position });
    return true;
  });

  const { runAction, isRunning, error } = useAction(async () => {
    const { centre } = await camera.readCamera();
    await onPick(centre);
    onClose();
  });

  return (
    <MapOverlay
      crosshair
      onBack={onClose}
      header={
        <MapHeader
          title={t("placement.title")}
          subtitle={t("placement.subtitle")}
          onButtonPress={onClose}
        />
      }
      notices={error && <Banner floating title={describePhotoError(error)} />}
      footer={
        <Dock readout={<CrosshairReadout />}>
          <View style={styles.row}>
            <PhotoImage photo={photo} style={styles.thumbnail} />
            <Button
              grow
              icon={MapPin}
              label={t("placement.confirm")}
              haptic="success"
              busy={isRunning}
              onPress={runAction}
            />
          </View>
        </Dock>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  thumbnail: { width: 76 },
});
