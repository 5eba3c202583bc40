export { getTileRenderer } from "./tile-renderer-instance.js";
export { TileRendererHost } from "./TileRendererHost.js";
