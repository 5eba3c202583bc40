import { randomUUID } from "node:crypto";
import { START_TIME } from "./server.js";

export const DAY_MS = 86_400_000;

export const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);

/** Creates a map owned by a new user. `path` is the start of its routes. */
export async function createMap(server, ownerProfile) {
  const owner = await server.createUser(ownerProfile);
  const { body: map } = await owner.post("/maps", {
    id: randomUUID(),
    name: "Kestrel Ridge",
  });
  return { owner, map, path: `/maps/${map.id}` };
}

/** Like `createMap`, with a second user who has `role`. */
export async function createMapWithMember(
  server,
  { role, ownerPlan, ...profile },
) {
  const fixture = await createMap(server, { plan: ownerPlan });
  const member = await server.createUser(profile);
  await fixture.owner.post(`${fixture.path}/members`, {
    email: member.email,
    role,
  });
  return { ...fixture, member };
}

/** Creates a team of `owner` and `member`, and gives it `role` on the map at `path`. */
export async function addTeamToMap({ owner, member, path }, role) {
  const { body: team } = await owner.post("/teams", {
    name: "Kestrel Brigade",
  });
  await owner.post(`/teams/${team.id}/members`, { email: member.email });
  await owner.put(`${path}/teams/${team.id}`, { role });
  return team;
}

function buildCreateEdit(entity, payload) {
  return {
    id: randomUUID(),
    entity,
    entityId: randomUUID(),
    op: "create",
    baseVersion: 0,
    payload,
    updatedAt: START_TIME,
  };
}

/** An edit that creates a point. */
export function buildItemEdit(fields) {
  return buildCreateEdit("item", {
    type: "point",
    name: "Spot fire",
    geometry: { type: "Point", coordinates: [150.36, -33.64] },
    ...fields,
  });
}

/** `count` edits that each create a point. */
export function buildItemEdits(count) {
  return Array.from({ length: count }, () => buildItemEdit());
}

/** An edit that creates a photo's metadata. */
export function buildPhotoEdit(fields) {
  return buildCreateEdit("photo", {
    lat: -33.64,
    lon: 150.36,
    takenAt: START_TIME,
    ...fields,
  });
}

/** An edit that creates a track chunk with a point at each of `times`. */
export function buildTrackChunkEdit(times, { acc = 5 } = {}) {
  return buildCreateEdit("trackChunk", {
    trackId: randomUUID(),
    chunkIndex: 0,
    points: times.map((t) => ({ lat: -33.6, lon: 150.3, t, acc })),
  });
}

/** An update of version 1 of the entity that `createEdit` made. */
export function buildFollowUpEdit(createEdit, overrides) {
  return {
    ...createEdit,
    id: randomUUID(),
    op: "update",
    baseVersion: 1,
    payload: {},
    ...overrides,
  };
}

/** The multipart body of `POST /photos`. */
export function buildPhotoForm(mapId, photoId, bytes = JPEG_BYTES) {
  const form = new FormData();
  form.set("mapId", mapId);
  form.set("photoId", photoId);
  form.set("file", new File([bytes], "photo.jpg", { type: "image/jpeg" }));
  return form;
}

/** A fix at the test clock's initial time. */
export function buildFix(fields) {
  return { lat: -33.65, lon: 150.35, at: START_TIME, ...fields };
}
