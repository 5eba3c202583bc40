import { getDocumentAsync } from "expo-document-picker";

/** The system's file picker. */
export function createDocumentPicker() {
  return {
    /**
     * The URI is short-lived: read or copy it at once.
     *
     * @returns {Promise<{ uri: string, name: string, sizeBytes: number | null } | null>} Null if cancelled.
     */
    async pickDocument({ mimeTypes = ["*/*"] } = {}) {
      // Android would make the cache copy on the main thread, before any size limit is checked.
      const result = await getDocumentAsync({
        type: mimeTypes,
        copyToCacheDirectory: false,
      });
      if (result.canceled) return null;

      const [asset] = result.assets;
      return {
        uri: asset.uri,
        name: asset.name,
        sizeBytes: asset.size ?? null,
      };
    },
  };
}
