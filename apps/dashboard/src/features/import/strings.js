import { FORMAT_STRINGS } from "@flankline/core/format-catalog";
import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("import", {
  ...FORMAT_STRINGS,
  title: "Import GIS data",
  subtitle: "Into {{mapName}}",
  drop: "Drop a file here, or",
  browse: "browse",
  chooseFile: "Choose a file",
  severalFiles: {
    title: "Drop one file at a time",
    message:
      "For a Shapefile, zip its .shp, .shx, .dbf and .prj files together.",
  },
  removeFile: "Remove the file",
  reading: "Reading {{fileName}}",
  saving: "Adding the items",
  cancel: "Cancel import",
  layers: "Layers in this file",
  includeLayer: "Import {{layerName}}",
  leftOut: "{{itemCount}} · {{count}} left out",
  nameFrom: "Name from",
  automatic: "Automatic",
  symbol: "Symbol",
  fromFile: "As in the file",
  preview: "Preview",
  previewHint: "Nothing is added yet",
  confirm_zero: "Choose a layer to import",
  confirm_one: "Import 1 item",
  confirm_other: "Import {{count}} items",
  limit: {
    title: "Too many items for this map",
    message:
      "It has room for {{remainingCount}} more of the {{limit}} that its Owner’s plan allows. Nothing has been added.",
  },
  failed: "Nothing was added",
  interrupted: {
    title: "The import stopped part of the way",
    message:
      "Some items may be on the map. Remove them when the connection returns, then import again.",
    remove: "Remove them",
  },
  done_one: "Added 1 item",
  done_other: "Added {{count}} items",
  doneHint: "Everyone on this map can see the change.",
  undo: "Undo",
  undone: "Import undone",
  undoneExceptEdited:
    "Import undone. Items that were edited since have been kept.",
  undoFailed: "Could not remove the items",
  readOnly: {
    title: "This map is read-only",
    archived:
      "It is archived. An Owner can restore it, and then data can be imported.",
    viewer:
      "You are a Viewer. Ask an Owner to make you an Editor to import data.",
    back: "Back to the map",
  },
});
