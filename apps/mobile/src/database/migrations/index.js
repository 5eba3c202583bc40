import { PERSISTED_STORES_SQL } from "./001-persisted-stores.js";
import { PDF_MAPS_SQL } from "./002-pdf-maps.js";
import { MAPS_SQL } from "./003-maps.js";
import { LAYERS_SQL } from "./004-layers.js";
import { TRACKS_SQL } from "./005-tracks.js";
import { PHOTOS_SQL } from "./006-photos.js";

/** SQL scripts in order. A released script is never edited: append a new one. */
export const MIGRATIONS = [
  PERSISTED_STORES_SQL,
  PDF_MAPS_SQL,
  MAPS_SQL,
  LAYERS_SQL,
  TRACKS_SQL,
  PHOTOS_SQL,
];
