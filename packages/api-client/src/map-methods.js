/** @import { components } from "./schema.js" */
/** @typedef {components["schemas"]} Schemas */

/** Shared maps, their invites and who has access. */
export function createMapMethods({ request }) {
  const sendRequest = (method, url, data) => request({ method, url, data });

  return {
    /** @returns {Promise<{ maps: Schemas["Map"][] }>} */
    listMaps: () => sendRequest("get", "/maps"),
    /** @returns {Promise<Schemas["Map"]>} */
    getMap: (mapId) => sendRequest("get", `/maps/${mapId}`),
    createMap: ({ id, name, symbolSet }) =>
      sendRequest("post", "/maps", { id, name, symbolSet }),
    updateMap: (mapId, settings) =>
      sendRequest("patch", `/maps/${mapId}`, settings),
    archiveMap: (mapId) => sendRequest("post", `/maps/${mapId}/archive`),
    restoreMap: (mapId) => sendRequest("post", `/maps/${mapId}/restore`),
    deleteMap: (mapId) => sendRequest("delete", `/maps/${mapId}`),

    /** @returns {Promise<Schemas["Invite"]>} */
    getInvite: (mapId) => sendRequest("get", `/maps/${mapId}/invite`),
    rotateInvite: (mapId) => sendRequest("post", `/maps/${mapId}/invite`),
    expireInvite: (mapId) => sendRequest("delete", `/maps/${mapId}/invite`),
    /** @returns {Promise<Schemas["InvitePreview"]>} */
    previewInvite: (code) => sendRequest("post", "/invites/preview", { code }),
    joinMap: (code) => sendRequest("post", "/invites/join", { code }),

    /** @returns {Promise<{ members: Schemas["Member"][], teams: Schemas["TeamGrant"][] }>} */
    listMembers: (mapId) => sendRequest("get", `/maps/${mapId}/members`),
    addMember: (mapId, { email, role }) =>
      sendRequest("post", `/maps/${mapId}/members`, { email, role }),
    setMemberRole: (mapId, userId, role) =>
      sendRequest("put", `/maps/${mapId}/members/${userId}`, { role }),
    removeMember: (mapId, userId) =>
      sendRequest("delete", `/maps/${mapId}/members/${userId}`),
    leaveMap: (mapId) => sendRequest("post", `/maps/${mapId}/leave`),
    grantTeam: (mapId, teamId, role) =>
      sendRequest("put", `/maps/${mapId}/teams/${teamId}`, { role }),
    revokeTeam: (mapId, teamId) =>
      sendRequest("delete", `/maps/${mapId}/teams/${teamId}`),
  };
}
