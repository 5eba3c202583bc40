import { randomUUID } from "node:crypto";
import { createApiClient } from "@flankline/api-client";

/** The fields of a valid point item. */
export const POINT_FIELDS = {
  type: "point",
  geometry: { type: "Point", coordinates: [150.34, -33.65] },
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
