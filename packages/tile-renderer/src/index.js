export { createRendererClient } from "./client.js";
export { PDF_CHUNK_SIZE_BYTES, RendererError } from "./protocol.js";
export { planTiles } from "./tiling/plan-tiles.js";
export { TILE_SIZE_PX } from "./tiling/tile-geometry.js";
