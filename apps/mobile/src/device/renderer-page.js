import { Asset } from "expo-asset";

/** The tile renderer's HTML file, which ships in the app's bundle. */
export function createRendererPage() {
  return {
    /** Returns a URI that `fileSystem` can read. Android first extracts the file from the APK. */
    async resolveUri() {
      const asset = await Asset.fromModule(
        require("@flankline/tile-renderer/renderer.html"),
      ).downloadAsync();
      return asset.localUri;
    },
  };
}
