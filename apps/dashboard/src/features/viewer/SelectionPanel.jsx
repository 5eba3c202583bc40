import { useState } from "react";
import { ExportButton } from "../export/index.js";
import { EditItemDialog, ItemPanel } from "../items/index.js";
import { useSelection } from "../map/index.js";
import { useMapItems, useMapPhotos } from "../map-data/index.js";
import { PhotoPanel } from "../photos/index.js";

/** The selected item's or photo's details. The edit form outlives them, so a remote deletion loses no typed text. */
export function SelectionPanel() {
  const { selection, clearSelection } = useSelection();
  const item = useMapItems().find(({ id }) => id === selection?.id);
  const photo = useMapPhotos().find(({ id }) => id === selection?.id);
  const [editedItem, setEditedItem] = useState(null);

  return (
    <>
      {item && (
        <ItemPanel
          key={item.id}
          item={item}
          onEdit={() => setEditedItem(item)}
          onClose={clearSelection}
        >
          <ExportButton item={item} variant="secondary" />
        </ItemPanel>
      )}
      {photo && (
        <PhotoPanel key={photo.id} photo={photo} onClose={clearSelection} />
      )}
      {editedItem && (
        <EditItemDialog item={editedItem} onClose={() => setEditedItem(null)} />
      )}
    </>
  );
}
