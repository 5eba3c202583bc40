import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("items", {
  list: "Items",
  order: "Newest first",
  edited: "Edited",
  unknownAuthor: "Former member",
  photos_one: "1 photo",
  photos_other: "{{count}} photos",
  symbol: "Symbol",
  measurements: {
    lengthM: "Length",
    areaM2: "Area",
    perimeterM: "Perimeter",
    radiusM: "Radius",
  },
  zoomTo: "Zoom to this item",
  replacedNote: {
    title: "A newer note replaced yours",
    label: "Your note",
  },
  empty: {
    title: "Nothing on this map yet",
    message: "What crews draw in the phone app appears here as it syncs.",
    action: "Import GIS data",
  },
  edit: {
    open: "Edit",
    title: "Edit item",
    name: "Name",
    status: "Status",
    notes: "Notes",
    save: "Save changes",
    failed: "Not saved",
    unsaved: {
      title: "Your changes are not saved yet",
      discard: "Discard changes",
    },
    deleted: {
      title: "{{actorName}} deleted this item",
      message: "Your change was not applied. Copy any text that you need.",
    },
    replaceNote: "Replace their note",
    conflict: {
      title: "{{actorName}} changed this item while you were editing",
      message: "Nothing is saved yet. Check their change, then save again.",
      name: "Their name for it",
      status: "Their status",
      notes: "Their note",
      cleared: "Cleared",
      keepBoth: "Keep both notes",
    },
  },
});
