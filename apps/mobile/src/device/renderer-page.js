import { assets } from "./assets.js";

/** The tile renderer's HTML file, which ships in the app's bundle. */
export function createRendererPage() {
  return {
    resolveUri: () =>
      assets.resolveUri(require("@flankline/tile-renderer/renderer.html")),
  };
}
