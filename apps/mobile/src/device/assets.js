import { Asset } from "expo-asset";

/** Files that ship in the app's bundle. */
export const assets = {
  /** Returns a URI that `fileSystem` can read. Android first extracts the file from the APK. */
  async resolveUri(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return asset.localUri;
  },
};
