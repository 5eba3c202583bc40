import { buildFeedRequest } from "@flankline/core/layers";
import { createTestServices } from "../../../test/services.js";
import { getMapCamera } from "../map/index.js";
import {
  getSavedCatalogueStore,
  getSavedFeeds,
  startFeeds,
} from "./feed-instances.js";

const buildRequest = (west) =>
  buildFeedRequest("incidents", { bounds: [west, -33.7, west + 0.1, -33.6] });
const buildBody = (name, fetchedAt = 1) => ({
  incidents: name ? [{ name }] : [],
  statuses: [{ fetchedAt }],
});

test("agency layers are left out of the saved catalogue", async () => {
  const tileSources = [
    { id: "topo", role: "basemap" },
    { id: "zones", role: "agency" },
  ];
  const services = await createTestServices({
    httpAdapter: async () => ({
      status: 200,
      headers: {},
      data: { providers: [], tileSources, statuses: [] },
    }),
  });
  getMapCamera(services).updateViewport({ widthPt: 390, heightPt: 844 });

  const stopFeeds = startFeeds(services);
  const { catalogue } = await new Promise(
    getSavedCatalogueStore(services).subscribe,
  );
  stopFeeds();

  expect(catalogue.tileSources).toEqual([{ id: "topo", role: "basemap" }]);
});

test("a response with no data does not replace a saved one", async () => {
  const savedFeeds = getSavedFeeds(await createTestServices());
  await savedFeeds.saveResponse(buildRequest(150), buildBody("Kestrel Ridge"));

  await savedFeeds.saveResponse(buildRequest(150), buildBody(null, null));

  expect((await savedFeeds.findSavedData(buildRequest(150))).body).toEqual(
    buildBody("Kestrel Ridge"),
  );
});

test("browsing elsewhere evicts old responses but not a pack's", async () => {
  let nowMs = 0;
  const savedFeeds = getSavedFeeds(
    await createTestServices({ clock: { now: () => ++nowMs } }),
  );
  await savedFeeds.saveResponse(
    buildRequest(150),
    buildBody("In the pack"),
    "pack",
  );
  await savedFeeds.saveResponse(buildRequest(140), buildBody("Browsed"));

  for (let west = 0; west < 24; west++)
    await savedFeeds.saveResponse(buildRequest(west), buildBody("Elsewhere"));

  expect(await savedFeeds.findSavedData(buildRequest(140))).toBeNull();
  expect((await savedFeeds.findSavedData(buildRequest(150))).body).toEqual(
    buildBody("In the pack"),
  );
});
