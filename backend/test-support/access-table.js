import { randomUUID } from "node:crypto";
import { buildFix, buildItemEdit, buildPhotoForm } from "./fixtures.js";

/** The columns of every row below. */
export const ACTORS = ["owner", "editor", "viewer", "nonMember", "signedOut"];

const allowEveryone = (status) => [status, status, status, status, status];
const allowSignedIn = (status) => [status, status, status, status, 401];
const allowMembers = (status) => [status, status, status, 403, 401];
const allowEditors = (status) => [status, status, 403, 403, 401];
const allowOwner = (status) => [status, 403, 403, 403, 401];
const NOBODY = [403, 403, 403, 403, 401];

/**
 * Every route's status for each actor on an `active` map, and on an `archived` one where it differs.
 * The team's members are the Owner, the Editor and the Viewer. Layer routes get no parameters here
 * and have no source configured, so their 400 or 404 shows only that they need no session.
 */
export const ROUTE_ACCESS = {
  "GET /health": { active: allowEveryone(200) },
  "GET /ads/house": { active: allowEveryone(200) },
  "POST /auth/code": {
    active: allowEveryone(200),
    buildBody: () => ({ email: `${randomUUID()}@example.org` }),
  },
  "POST /auth/verify": {
    active: allowEveryone(400),
    buildBody: () => ({ email: "nobody@example.org", code: "12345678" }),
  },
  "POST /auth/sign-out": { active: allowSignedIn(204), isDestructive: true },
  "POST /tickets": {
    active: allowSignedIn(200),
    buildBody: ({ mapId }) => ({ resource: `socket:${mapId}` }),
  },
  "GET /me": { active: allowSignedIn(200) },
  "PATCH /me": {
    active: allowSignedIn(200),
    buildBody: () => ({ callsign: "Ridge 1" }),
  },
  "DELETE /me": { active: allowSignedIn(204), isDestructive: true },
  "POST /billing/verify": {
    active: allowSignedIn(503),
    buildBody: () => ({ store: "apple", receipt: "receipt" }),
  },

  "GET /maps": { active: allowSignedIn(200) },
  "POST /maps": {
    active: allowSignedIn(200),
    buildBody: () => ({ id: randomUUID(), name: "Second fire" }),
  },
  "GET /maps/:mapId": { active: allowMembers(200) },
  "PATCH /maps/:mapId": {
    active: allowOwner(200),
    archived: NOBODY,
    buildBody: () => ({ name: "Renamed" }),
  },
  "DELETE /maps/:mapId": { active: allowOwner(204), isDestructive: true },
  "POST /maps/:mapId/archive": { active: allowOwner(200), isDestructive: true },
  "POST /maps/:mapId/restore": { active: allowOwner(200), isDestructive: true },

  "GET /maps/:mapId/members": { active: allowMembers(200) },
  "POST /maps/:mapId/members": {
    active: allowOwner(204),
    buildBody: () => ({ email: "new@example.org", role: "viewer" }),
  },
  "PUT /maps/:mapId/members/:userId": {
    active: allowOwner(204),
    buildBody: () => ({ role: "editor" }),
  },
  "DELETE /maps/:mapId/members/:userId": {
    active: allowOwner(204),
    isDestructive: true,
  },
  "POST /maps/:mapId/leave": {
    active: [409, 204, 204, 403, 401],
    isDestructive: true,
  },
  "PUT /maps/:mapId/teams/:teamId": {
    active: allowOwner(204),
    buildBody: () => ({ role: "viewer" }),
  },
  "DELETE /maps/:mapId/teams/:teamId": { active: allowOwner(204) },

  "GET /maps/:mapId/invite": { active: allowMembers(200) },
  "POST /maps/:mapId/invite": { active: allowOwner(200), isDestructive: true },
  "DELETE /maps/:mapId/invite": {
    active: allowOwner(200),
    isDestructive: true,
  },
  "GET /join/:code": { active: allowEveryone(200) },
  "POST /invites/preview": {
    active: allowSignedIn(200),
    buildBody: ({ code }) => ({ code }),
  },
  "POST /invites/join": {
    active: allowSignedIn(200),
    buildBody: ({ code }) => ({ code }),
    isDestructive: true,
  },

  "GET /teams": { active: allowSignedIn(200) },
  "POST /teams": {
    active: allowSignedIn(200),
    buildBody: () => ({ name: "Strike team" }),
  },
  "GET /teams/:teamId": { active: allowMembers(200) },
  "PATCH /teams/:teamId": {
    active: allowOwner(200),
    buildBody: () => ({ name: "Renamed" }),
  },
  "POST /teams/:teamId/members": {
    active: allowOwner(200),
    buildBody: () => ({ email: "new@example.org" }),
  },
  // The team has no role on the map here, so its owner is authorised but finds no candidate.
  "PUT /teams/:teamId/members/:userId": { active: allowOwner(404) },
  "DELETE /teams/:teamId/members/:userId": { active: allowOwner(204) },
  "DELETE /teams/:teamId": { active: allowOwner(204), isDestructive: true },

  "POST /maps/:mapId/edits": {
    active: allowEditors(200),
    archived: NOBODY,
    buildBody: () => ({ edits: [buildItemEdit()] }),
  },
  "GET /maps/:mapId/changes": { active: allowMembers(200) },
  "POST /photos": {
    active: allowEditors(200),
    archived: NOBODY,
    buildBody: ({ mapId, pendingPhotoIds }, actor) =>
      buildPhotoForm(mapId, pendingPhotoIds[ACTORS.indexOf(actor)]),
  },
  "GET /maps/:mapId/photos/:photoId": { active: allowMembers(200) },
  "GET /maps/:mapId/positions": { active: allowMembers(200) },
  "POST /maps/:mapId/positions": {
    active: allowMembers(204),
    archived: NOBODY,
    buildBody: () => ({ fixes: [buildFix()] }),
  },
  "DELETE /maps/:mapId/positions": { active: allowMembers(204) },
  "GET /maps/:mapId/history": {
    active: allowMembers(200),
    query: "?from=0&to=1000",
  },

  "GET /layers": { active: allowEveryone(200) },
  "GET /tiles/:sourceId/:z/:x/:y": { active: allowEveryone(404) },
  "GET /feeds/incidents": { active: allowEveryone(400) },
  "GET /feeds/hotspots": { active: allowEveryone(400) },
  "GET /feeds/weather/point": { active: allowEveryone(400) },
  "GET /feeds/weather/grid": { active: allowEveryone(400) },
  "GET /feeds/cameras": { active: allowEveryone(400) },
  "GET /feeds/cameras/:cameraId": { active: allowEveryone(404) },
  "GET /feeds/cameras/:cameraId/image": { active: allowEveryone(404) },
};
