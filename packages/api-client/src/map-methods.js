/** @import { components } from "./schema.js" */
/** @typedef {components["schemas"]} Schemas */

/** Shared maps, their invites and who has access. */
export function createMapMethods({ request }) {
  const send = (method, url, data) => request({ method, url, data });

  return {
    /** @returns {Promise<{ maps: Schemas["Map"][] }>} */
    listMaps: () => send("get", "/maps"),
    /** @returns {Promise<Schemas["Map"]>} */
    getMap: (mapId) => send("get", `/maps/${mapId}`),
    createMap: ({ id, name, symbolSet }) =>
      send("post", "/maps", { id, name, symbolSet }),
    updateMap: (mapId, settings) => send("patch", `/maps/${mapId}`, settings),
    archiveMap: (mapId) => send("post", `/maps/${mapId}/archive`),
    restoreMap: (mapId) => send("post", `/maps/${mapId}/restore`),
    deleteMap: (mapId) => send("delete", `/maps/${mapId}`),

    /** @returns {Promise<Schemas["Invite"]>} */
    getInvite: (mapId) => send("get", `/maps/${mapId}/invite`),
    rotateInvite: (mapId) => send("post", `/maps/${mapId}/invite`),
    expireInvite: (mapId) => send("delete", `/maps/${mapId}/invite`),
    /** @returns {Promise<Schemas["InvitePreview"]>} */
    previewInvite: (code) => send("post", "/invites/preview", { code }),
    joinMap: (code) => send("post", "/invites/join", { code }),

    /** @returns {Promise<{ members: Schemas["Member"][], teams: Schemas["TeamGrant"][] }>} */
    listMembers: (mapId) => send("get", `/maps/${mapId}/members`),
    addMember: (mapId, { email, role }) =>
      send("post", `/maps/${mapId}/members`, { email, role }),
    setMemberRole: (mapId, userId, role) =>
      send("put", `/maps/${mapId}/members/${userId}`, { role }),
    removeMember: (mapId, userId) =>
      send("delete", `/maps/${mapId}/members/${userId}`),
    leaveMap: (mapId) => send("post", `/maps/${mapId}/leave`),
    grantTeam: (mapId, teamId, role) =>
      send("put", `/maps/${mapId}/teams/${teamId}`, { role }),
    revokeTeam: (mapId, teamId) =>
      send("delete", `/maps/${mapId}/teams/${teamId}`),
  };
}
