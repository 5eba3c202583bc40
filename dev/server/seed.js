import { randomUUID } from "node:crypto";
import { seedCrewHistory } from "./crews.js";
import { readExerciseFile, shiftExerciseTime } from "./exercise-files.js";
import { SEED_USERS } from "./seed-users.js";

export const EXERCISE_MAP_ID = "6b657374-7265-4c52-8964-676500000001";

const PHOTOS = [
  {
    fileName: "photo-smoke-column.jpg",
    author: "Group 1",
    featureId: "spot-fire",
    time: "2026-10-17T02:58:00Z",
    fields: {
      lat: -33.652328,
      lon: 150.349444,
      headingDeg: 14,
      note: "Smoke column from the road",
    },
  },
  {
    fileName: "photo-south-flank.jpg",
    author: "Ridge 1",
    featureId: "main-fire",
    time: "2026-10-17T02:44:00Z",
    fields: {
      lat: -33.650434,
      lon: 150.34519,
      headingDeg: 41,
      note: "South flank, backing slowly",
    },
  },
  {
    fileName: "photo-ridge-road.jpg",
    author: "Ridge 2",
    time: "2026-10-17T02:02:00Z",
    fields: {
      lat: -33.627166,
      lon: 150.317035,
      headingDeg: 118,
      note: "Kestrel Ridge Rd is open",
    },
  },
];

function buildCreateEdit(entity, entityId, payload, updatedAt) {
  return {
    id: randomUUID(),
    entity,
    entityId,
    op: "create",
    baseVersion: 0,
    payload,
    updatedAt,
  };
}

async function seedAccess({ apiClients, mapId }) {
  const owner = apiClients.get("Ridge 1");
  await owner.createMap({ id: mapId, name: "Kestrel Ridge exercise" });
  const team = await owner.createTeam({ name: "Kestrel Brigade" });
  const invite = await owner.getInvite(mapId);

  for (const { email, callsign, access } of SEED_USERS) {
    if (access === "team") await owner.addTeamMember(team.id, email);
    if (access === "invite")
      await apiClients.get(callsign).joinMap(invite.code);
  }
  await owner.grantTeam(mapId, team.id, "editor");
}

/** Returns the new items' ids by feature id. */
async function seedItems({ apiClients, mapId, now }) {
  const { features } = JSON.parse(await readExerciseFile("items.geojson"));
  const itemIds = new Map(
    features.map((feature) => [feature.id, randomUUID()]),
  );

  for (const [callsign, apiClient] of apiClients) {
    const edits = features
      .filter(({ properties }) => properties.author === callsign)
      .map(({ id, properties, geometry }) => {
        const payload = {
          ...properties,
          geometry,
          status: properties.defendability ?? properties.status,
        };
        return buildCreateEdit(
          "item",
          itemIds.get(id),
          payload,
          shiftExerciseTime(properties.updatedAt, now),
        );
      });
    if (edits.length > 0) await apiClient.pushEdits(mapId, edits);
  }
  return itemIds;
}

async function seedPhotos({ apiClients, mapId, now }, itemIds) {
  for (const { fileName, author, featureId, time, fields } of PHOTOS) {
    const apiClient = apiClients.get(author);
    const photoId = randomUUID();
    const takenAt = shiftExerciseTime(time, now);
    const payload = {
      ...fields,
      takenAt,
      itemId: itemIds.get(featureId),
      width: 1200,
      height: 900,
    };

    await apiClient.pushEdits(mapId, [
      buildCreateEdit("photo", photoId, payload, takenAt),
    ]);
    await apiClient.uploadPhoto({
      mapId,
      photoId,
      file: new Blob([await readExerciseFile(fileName)]),
    });
  }
}

/** Creates the test logins, and the exercise map with its team, items, photos and track history. */
export async function seedExercise({ createUser }) {
  const apiClients = new Map();
  for (const seedUser of SEED_USERS) {
    const { apiClient } = await createUser(seedUser);
    apiClients.set(seedUser.callsign, apiClient);
  }

  const context = { apiClients, mapId: EXERCISE_MAP_ID, now: Date.now() };
  await seedAccess(context);
  await seedPhotos(context, await seedItems(context));
  await seedCrewHistory(context);
}

/** Signs in as each test login, and returns their API clients by callsign. */
export async function signInSeedUsers({ signIn }) {
  const apiClients = new Map();
  for (const { email, callsign } of SEED_USERS) {
    const { apiClient } = await signIn(email);
    apiClients.set(callsign, apiClient);
  }
  return apiClients;
}
