import { randomUUID } from "node:crypto";
import { createApiClient } from "@flankline/api-client";

/** The fields of a valid point item. */
export const POINT_FIELDS = {
  type: "point",
  geometry: { type: "Point", coordinates: [150.34, -33.65] },
};

/** A track for `saveTrack`, recorded long before the free plan's 7 days. */
export const OLD_TRACK = {
  item: {
    type: "line",
    geometry: {
      type: "LineString",
      coordinates: [
        [150.3, -33.6],
        [150.4, -33.7],
      ],
    },
  },
  segments: [
    [
      { lat: -33.6, lon: 150.3, alt: 900, t: 1_700_000_000_000, acc: 4 },
      { lat: -33.7, lon: 150.4, alt: null, t: 1_700_000_900_000, acc: null },
    ],
  ],
};

/** Creates a shared map with a new Pro Owner and `editorCount` new Editors. `accounts[0]` is the Owner. */
export async function createSharedMap(
  server,
  { editorCount = 1, ownerPlan = "pro" } = {},
) {
  const accounts = [
    await server.createUser({ plan: ownerPlan, callsign: "Ridge 1" }),
  ];
  const ownerClient = createApiClient({
    baseUrl: server.url,
    getToken: () => accounts[0].token,
  });
  const { id: mapId } = await ownerClient.createMap({
    id: randomUUID(),
    name: "Banksia Spur burn",
  });

  for (let index = 0; index < editorCount; index++) {
    const account = await server.createUser({ callsign: `Ridge ${index + 2}` });
    await ownerClient.addMember(mapId, {
      email: account.user.email,
      role: "editor",
    });
    accounts.push(account);
  }
  return { mapId, accounts, ownerClient };
}
