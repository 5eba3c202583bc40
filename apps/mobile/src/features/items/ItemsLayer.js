import { findItemsAt } from "@flankline/core/scene";
import { useEffect, useMemo } from "react";
import { useInstance } from "../../runtime/index.js";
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
  useItemChildBudget,
  useItemScene,
} from "../scene/index.js";
import { getItemsSceneStore } from "./items-scene-store.js";

/** While these are open, names would take the taps meant for the map. */
const SKETCH_PANEL_NAMES = ["draw", "measure"];

const MAX_LISTED_CLUSTER_SIZE = 5;
const CLUSTER_ZOOM_STEP = 2;
const MAX_CLUSTER_ZOOM = 19;

/** A name reports its anchor, which may be nearer to another item, so its own item always comes first. */
function listPressedItemIds(primitive, index, { position, zoom }) {
  if (primitive?.cluster) return primitive.cluster.itemIds;

  const itemIds = findItemsAt(index, { position, zoom }).map(({ id }) => id);
  return primitive ? [...new Set([primitive.itemId, ...itemIds])] : itemIds;
}

function useItemPresses(scene, index) {
  const camera = useMapCamera();
  const { openPanel } = usePanels();

  function openItems(itemIds, pressPosition) {
    if (itemIds.length === 1)
      openPanel("item", { itemId: itemIds[0], pressPosition });
    else openPanel("itemChooser", { itemIds, pressPosition });
  }

  useMapPress((press) => {
    const { position } = press;
    const { zoom } = camera.getView();
    const primitive = findPressedPrimitive(scene, press);
    const isOtherLayersMarker = !primitive && press.markerId;
    if (isOtherLayersMarker) return false;

    const itemIds = listPressedItemIds(primitive, index, { position, zoom });
    if (itemIds.length === 0) return false;

    const canSeparate =
      primitive?.cluster &&
      itemIds.length > MAX_LISTED_CLUSTER_SIZE &&
      zoom < MAX_CLUSTER_ZOOM;
    if (canSeparate)
      camera.moveTo({ centre: position, zoom: zoom + CLUSTER_ZOOM_STEP });
    else openItems(itemIds, position);
    return true;
  });
}

/** The current map's items. A tap opens one, offers those that overlap, or zooms to a cluster. */
export function ItemsLayer() {
  const mapItems = useMapItems();
  const panel = useActivePanel();
  const sceneStore = useInstance(getItemsSceneStore);
  const editedItemId = useEditedItemId();
  const items = useMemo(
    () => mapItems.filter(({ id }) => id !== editedItemId),
    [mapItems, editedItemId],
  );

  const { scene, index } = useItemScene(items, {
    selectedItemId: panel?.name === "item" ? panel.params.itemId : null,
    showsNames: !SKETCH_PANEL_NAMES.includes(panel?.name),
    maxPrimitiveCount: useItemChildBudget(),
  });
  useItemPresses(scene, index);
  useEffect(() => sceneStore.setState({ scene }), [sceneStore, scene]);

  return <ScenePrimitives scene={scene} reservedCount={0} />;
}
