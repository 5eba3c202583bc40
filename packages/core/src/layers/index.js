export {
  buildTileUrl,
  buildTileUrlTemplate,
  selectBasemapSource,
} from "./tile-sources.js";
