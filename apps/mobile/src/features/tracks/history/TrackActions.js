import { useRouter } from "expo-router";
import MapIcon from "lucide-react-native/icons/map";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useServices } from "../../../runtime/index.js";
import {
  Banner,
  Button,
  ConfirmSheet,
  IconButton,
  useAction,
  useGoBack,
} from "../../../ui/index.js";
import { describeMapDataError, useMapData } from "../../map-data/index.js";
import { usePanels } from "../../map/index.js";
import { deleteTrack } from "../repository.js";
import { saveTrackToMap } from "../saving/save-track-to-map.js";
import { SaveTrackSheet } from "../saving/SaveTrackSheet.js";
import { useStrings } from "../strings.js";
import { useRefreshTracks } from "./track-queries.js";

/** Switches to the track's map and opens its line item. */
export function ShowTrackButton({ track: { mapId, itemId } }) {
  const t = useStrings();
  const mapData = useMapData();
  const { openPanel } = usePanels();
  const { runAction, error } = useAction(async () => {
    await mapData.switchMap(mapId);
    openPanel("item", { itemId });
  });

  return (
    <>
      {error && <Banner title={describeMapDataError(error)} />}
      <Button icon={MapIcon} label={t("detail.show")} onPress={runAction} />
    </>
  );
}

/** Opens the export of the track's line item, which carries its times. */
export function ExportTrackButton({ track: { mapId, itemId } }) {
  const t = useStrings();
  const router = useRouter();
  return (
    <IconButton
      icon={Share}
      label={t("detail.export")}
      onPress={() =>
        router.push({ pathname: "/export", params: { mapId, itemId } })
      }
    />
  );
}

/** Saves a track whose line item is gone, as a new item. */
export function SaveAgainButton({ track }) {
  const t = useStrings();
  const { database, idGenerator } = useServices();
  const mapData = useMapData();
  const [isOpen, setIsOpen] = useState(false);
  const saveTrack = (options) =>
    saveTrackToMap(
      { database, mapData },
      { ...track, itemId: idGenerator.createId() },
      options,
    );

  return (
    <>
      <Button
        icon={MapIcon}
        label={t("detail.saveAgain")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SaveTrackSheet
          track={track}
          onSave={saveTrack}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Deletes the phone's recording after a confirmation, and leaves the screen. */
export function DeleteTrackButton({ track, isOnMap }) {
  const t = useStrings();
  const { database } = useServices();
  const refreshTracks = useRefreshTracks();
  const goBack = useGoBack();
  const [isOpen, setIsOpen] = useState(false);

  async function handleConfirm() {
    await deleteTrack(database, track.id);
    goBack();
    refreshTracks();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="colorDanger"
        label={t("detail.delete")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          title={t("detail.deleteTitle", { name: track.name })}
          message={t(
            isOnMap ? "detail.deleteMessage" : "detail.deleteLastCopy",
          )}
          confirmLabel={t("detail.delete")}
          confirmIcon={Trash}
          cancelLabel={t("discard.keep")}
          onConfirm={handleConfirm}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
