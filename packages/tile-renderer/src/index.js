export { createRendererClient } from "./client.js";
export { PDF_CHUNK_SIZE_BYTES, RendererError } from "./protocol.js";
