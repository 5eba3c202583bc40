/** @import { components } from "./schema.js" */

/** Teams and their members. */
export function createTeamMethods({ request }) {
  const send = (method, url, data) => request({ method, url, data });

  return {
    /** @returns {Promise<{ teams: components["schemas"]["Team"][] }>} */
    listTeams: () => send("get", "/teams"),
    /** @returns {Promise<components["schemas"]["TeamDetail"]>} */
    getTeam: (teamId) => send("get", `/teams/${teamId}`),
    createTeam: (settings) => send("post", "/teams", settings),
    renameTeam: (teamId, name) => send("patch", `/teams/${teamId}`, { name }),
    deleteTeam: (teamId) => send("delete", `/teams/${teamId}`),
    addTeamMember: (teamId, email) =>
      send("post", `/teams/${teamId}/members`, { email }),
    removeTeamMember: (teamId, userId) =>
      send("delete", `/teams/${teamId}/members/${userId}`),
  };
}
