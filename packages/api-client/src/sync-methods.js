import { TRANSFER_TIMEOUT_MS } from "./transport.js";

/** @import { components } from "./schema.js" */
/** @typedef {components["schemas"]} Schemas */

/** A map's contents: edits, changes, photo bytes and positions. */
export function createSyncMethods({ request, buildUrl }) {
  const requestTransfer = (options) =>
    request({ ...options, timeout: TRANSFER_TIMEOUT_MS });

  return {
    /**
     * Resolves for 403 and 409 too, because those responses carry a result per edit.
     *
     * @param {string} mapId
     * @param {Schemas["Edit"][]} edits
     * @returns {Promise<Schemas["EditResults"]>}
     */
    async pushEdits(mapId, edits, { omitAppliedEntities, signal } = {}) {
      try {
        return await requestTransfer({
          method: "post",
          url: `/maps/${mapId}/edits`,
          data: { edits, omitAppliedEntities },
          signal,
        });
      } catch (error) {
        if (error.body?.results) return error.body;
        throw error;
      }
    },

    /** @returns {Promise<Schemas["ChangesPage"]>} */
    getChanges: (mapId, since, { limit, signal } = {}) =>
      requestTransfer({
        url: `/maps/${mapId}/changes`,
        params: { since, limit },
        signal,
      }),

    /**
     * @param {{ mapId: string, photoId: string, file: Blob | { uri: string, name: string, type: string } }} upload
     * @returns {Promise<Schemas["Photo"]>}
     */
    uploadPhoto({ mapId, photoId, file }) {
      const form = new FormData();
      form.append("mapId", mapId);
      form.append("photoId", photoId);
      form.append("file", file);

      // On React Native, axios would otherwise label the form as URL-encoded.
      const headers = { "Content-Type": "multipart/form-data" };
      return requestTransfer({
        method: "post",
        url: "/photos",
        data: form,
        headers,
      });
    },

    async downloadPhoto(mapId, photoId) {
      return new Uint8Array(
        await requestTransfer({
          url: `/maps/${mapId}/photos/${photoId}`,
          responseType: "arraybuffer",
        }),
      );
    },

    getPhotoUrl: (mapId, photoId, ticket) =>
      buildUrl(`/maps/${mapId}/photos/${photoId}`, { ticket }),

    /** @returns {Promise<{ positions: Schemas["LivePosition"][] }>} */
    listPositions: (mapId) => request({ url: `/maps/${mapId}/positions` }),
    publishPositions: (mapId, fixes) =>
      request({
        method: "post",
        url: `/maps/${mapId}/positions`,
        data: { fixes },
      }),
    stopSharingPosition: (mapId) =>
      request({ method: "delete", url: `/maps/${mapId}/positions` }),

    /** @returns {Promise<Schemas["History"]>} */
    getHistory: (mapId, { from, to, userId }) =>
      requestTransfer({
        url: `/maps/${mapId}/history`,
        params: { from: Math.floor(from), to: Math.ceil(to), userId },
      }),
  };
}
