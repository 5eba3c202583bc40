import {
  definePersistedStore,
  useInstance,
  useInstanceState,
} from "../../../runtime/index.js";
import { useAction, useSnackbar } from "../../../ui/index.js";
import { usePanels } from "../../map/index.js";
import { useMapPhotos } from "../../map-data/index.js";
import { getPhotoDrafts } from "../instances.js";
import { useDraftFiles, usePhotoTarget } from "../photo-hooks.js";
import { useStrings } from "../strings.js";

/** Placing a photo leaves the screen, so the typed note is kept outside it. */
const getReviewStore = definePersistedStore("photo-review", { note: "" });

/** The state and commands of the review screen. Its target is the item of the newest draft, or the map. */
export function usePhotoReview() {
  const t = useStrings();
  const showSnackbar = useSnackbar();
  const { openPanel } = usePanels();
  const { addDraftToMap } = useInstance(getPhotoDrafts);
  const reviewStore = useInstance(getReviewStore);
  const { note } = useInstanceState(getReviewStore);

  const files = useDraftFiles();
  const placedFiles = files.filter(({ draft }) => draft.position);
  const target = usePhotoTarget(files.at(-1)?.draft.itemId);

  const candidates = [
    ...useMapPhotos(),
    ...placedFiles.map(({ draft }) => draft),
  ];
  const itemPhotoCount = candidates.filter(
    ({ itemId }) => itemId && itemId === target.itemId,
  ).length;

  const adding = useAction(async ({ itemId, name }) => {
    for (const { photoId, draft } of placedFiles) {
      await addDraftToMap(photoId, target.map.id, {
        note: [draft.note, note.trim()].filter(Boolean).join("\n"),
        itemId: draft.itemId === itemId ? itemId : null,
      });
    }

    showSnackbar({ message: t("added", { count: placedFiles.length, name }) });
    if (placedFiles.length < files.length) return;

    const siblingIds = placedFiles.map(({ photoId }) => photoId);
    reviewStore.setState({ note: "" });
    openPanel("photo", {
      photoId: siblingIds[0],
      siblingIds,
      returnItemId: itemId,
    });
  });

  return {
    files,
    placedCount: placedFiles.length,
    target,
    isOverLimit: itemPhotoCount > target.map.limits.photosPerItem,
    note,
    setNote: (text) => reviewStore.setState({ note: text }),
    isAdding: adding.isRunning,
    addError: adding.error,
    addToTarget: () => adding.runAction(target),
    addToMap: () => adding.runAction({ itemId: null, name: target.map.name }),
  };
}
