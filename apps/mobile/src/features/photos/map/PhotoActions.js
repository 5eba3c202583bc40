import { MAX_NOTES_LENGTH } from "@flankline/core/sync";
import Move from "lucide-react-native/icons/move";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Share from "lucide-react-native/icons/share";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { PromptSheet, ToolButton, ToolRow } from "../../../ui/index.js";
import { usePanels } from "../../map/index.js";
import { useMapData } from "../../map-data/index.js";
import { describePhotoError } from "../describe-photo-error.js";
import { usePhotoFile } from "../photo-hooks.js";
import { useStrings } from "../strings.js";
import { usePhotoCommands } from "./use-photo-commands.js";

/** What an editor can do with a photo. */
export function PhotoActions({ photo }) {
  const t = useStrings();
  const { openPanel } = usePanels();
  const { deletePhoto, sharePhoto } = usePhotoCommands(photo);
  const file = usePhotoFile(photo.id);
  const [isEditingNote, setIsEditingNote] = useState(false);

  return (
    <ToolRow>
      <ToolButton
        icon={PencilLine}
        label={t("note")}
        onPress={() => setIsEditingNote(true)}
      />
      <ToolButton
        icon={Move}
        label={t("detail.move")}
        onPress={() => openPanel("photoPosition", { photoId: photo.id })}
      />
      {file && (
        <ToolButton
          icon={Share}
          label={t("detail.share")}
          onPress={sharePhoto}
        />
      )}
      <ToolButton
        icon={Trash2}
        label={t("detail.delete")}
        color="colorDanger"
        onPress={deletePhoto}
      />
      {isEditingNote && (
        <NoteSheet photo={photo} onClose={() => setIsEditingNote(false)} />
      )}
    </ToolRow>
  );
}

function NoteSheet({ photo, onClose }) {
  const t = useStrings();
  const mapData = useMapData();
  // Sync compares with this version, so a note that another member saves meanwhile is a conflict.
  const [original] = useState(photo);

  return (
    <PromptSheet
      optional
      multiline
      title={t("note")}
      placeholder={t("addNote")}
      returnKeyType="default"
      initialValue={original.note}
      maxLength={MAX_NOTES_LENGTH}
      describeError={describePhotoError}
      onSubmit={(note) =>
        mapData.updatePhoto(original.mapId, original.id, { note }, { original })
      }
      onClose={onClose}
    />
  );
}
