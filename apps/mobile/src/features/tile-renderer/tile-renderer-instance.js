import { defineInstance } from "../../runtime/index.js";
import { createTileRenderer } from "./create-tile-renderer.js";

/** Returns the app's one tile renderer. */
export const getTileRenderer = defineInstance(createTileRenderer);
