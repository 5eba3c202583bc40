export { createRendererClient } from "./client.js";
export {
  PDF_CHUNK_SIZE_BYTES,
  RendererError,
  TILE_SIZE_PX,
} from "./protocol.js";
export { planTiles } from "./tiling/plan-tiles.js";
