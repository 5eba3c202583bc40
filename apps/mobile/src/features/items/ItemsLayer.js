import { findItemsAt } from "@flankline/core/scene";
import { useMemo } from "react";
import { useEditedItemId } from "../draw/index.js";
import { useMapItems } from "../map-data/index.js";
import {
  useActivePanel,
  useMapCamera,
  useMapPress,
  usePanels,
} from "../map/index.js";
import {
  findPressedPrimitive,
  ScenePrimitives,
  useItemScene,
} from "../scene/index.js";

const SKETCH_PANEL_NAMES = ["draw", "measure"];
/** While sketching, names would take the taps meant for the map, and the handles need native views. */
const SKETCHING_SCENE_OPTIONS = { showsNames: false, maxPrimitiveCount: 250 };

const MAX_LISTED_CLUSTER_SIZE = 5;
const CLUSTER_ZOOM_STEP = 2;
const MAX_CLUSTER_ZOOM = 19;

function useItemPresses(scene, index) {
  const camera = useMapCamera();
  const { openPanel } = usePanels();

  function openItems(itemIds) {
    if (itemIds.length === 1) openPanel("item", { itemId: itemIds[0] });
    else openPanel("itemChooser", { itemIds });
  }

  useMapPress((press) => {
    const { position } = press;
    const { zoom } = camera.getView();
    const primitive = findPressedPrimitive(scene, press);
    // iOS reports "unknown" for a marker with no identifier.
    const isOtherLayersMarker =
      !primitive && press.markerId && press.markerId !== "unknown";
    if (isOtherLayersMarker) return false;

    const itemIds =
      primitive?.cluster?.itemIds ??
      findItemsAt(index, { position, zoom }).map(({ id }) => id);
    if (itemIds.length === 0) return false;

    const canSeparate =
      primitive?.cluster &&
      itemIds.length > MAX_LISTED_CLUSTER_SIZE &&
      zoom < MAX_CLUSTER_ZOOM;
    if (canSeparate)
      camera.moveTo({ centre: position, zoom: zoom + CLUSTER_ZOOM_STEP });
    else openItems(itemIds);
    return true;
  });
}

/** The current map's items. A tap opens one, offers those that overlap, or zooms to a cluster. */
export function ItemsLayer() {
  const mapItems = useMapItems();
  const panel = useActivePanel();
  const editedItemId = useEditedItemId();
  const items = useMemo(
    () => mapItems.filter(({ id }) => id !== editedItemId),
    [mapItems, editedItemId],
  );

  const selectedItemId = panel?.name === "item" ? panel.params.itemId : null;
  const { scene, index } = useItemScene(
    items,
    SKETCH_PANEL_NAMES.includes(panel?.name)
      ? SKETCHING_SCENE_OPTIONS
      : { selectedItemId },
  );
  useItemPresses(scene, index);

  return <ScenePrimitives scene={scene} />;
}
