/** @import { components } from "./schema.js" */

/** Teams and their members. */
export function createTeamMethods({ request }) {
  const sendRequest = (method, url, data) => request({ method, url, data });

  return {
    /** @returns {Promise<{ teams: components["schemas"]["Team"][] }>} */
    listTeams: () => sendRequest("get", "/teams"),
    /** @returns {Promise<components["schemas"]["TeamDetail"]>} */
    getTeam: (teamId) => sendRequest("get", `/teams/${teamId}`),
    createTeam: (settings) => sendRequest("post", "/teams", settings),
    renameTeam: (teamId, name) =>
      sendRequest("patch", `/teams/${teamId}`, { name }),
    deleteTeam: (teamId) => sendRequest("delete", `/teams/${teamId}`),
    addTeamMember: (teamId, email) =>
      sendRequest("post", `/teams/${teamId}/members`, { email }),
    addTeamCandidate: (teamId, userId) =>
      sendRequest("put", `/teams/${teamId}/members/${userId}`),
    removeTeamMember: (teamId, userId) =>
      sendRequest("delete", `/teams/${teamId}/members/${userId}`),
  };
}
