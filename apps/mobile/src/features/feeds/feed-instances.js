import {
  buildCatalogueRequest,
  createFeedLoader,
  DEFAULT_LAYER_SETTINGS,
  listFeedRequests,
} from "@flankline/core/layers";
import { createStore } from "zustand/vanilla";
import { defineInstance, definePersistedStore } from "../../runtime/index.js";
import { getMapCamera } from "../map/index.js";
import { getApiClient, getSession } from "../session/index.js";
import { createSavedFeeds } from "./saved-feeds.js";

/** Which layers are on, and their options. */
export const getLayerSettingsStore = definePersistedStore(
  "layers",
  DEFAULT_LAYER_SETTINGS,
);

/** The last catalogue that the server sent, without its agency layers. */
export const getSavedCatalogueStore = definePersistedStore("layerCatalogue", {
  catalogue: null,
});

/** Whether the latest feed request got a response. A phone can show signal and still pass no data. */
export const getReachabilityStore = defineInstance(() =>
  createStore(() => ({ isReachable: true })),
);

/** Returns the phone's saved feed responses. */
export const getSavedFeeds = defineInstance(createSavedFeeds);

/** Adapts the phone's storage for the loader, which must keep working if storage fails. */
function createLoaderStorage(services) {
  const savedFeeds = getSavedFeeds(services);
  const reportError = (error) => void services.errorReporter.reportError(error);

  function saveCatalogue({ providers, tileSources }) {
    const publicSources = tileSources.filter(({ role }) => role !== "agency");
    getSavedCatalogueStore(services).setState({
      catalogue: { providers, tileSources: publicSources },
    });
  }

  return {
    saveResponse(request, body) {
      if (request.feedId === "catalogue") saveCatalogue(body);
      else savedFeeds.saveResponse(request, body).catch(reportError);
    },
    findSavedData: (request) =>
      request.bounds && savedFeeds.findSavedData(request).catch(reportError),
  };
}

/** Returns the loader whose store has the state of each feed. */
export const getFeedLoader = defineInstance((services) =>
  createFeedLoader({
    store: createStore(() => ({})),
    apiClient: getApiClient(services),
    savedFeeds: createLoaderStorage(services),
    onRequestEnd: ({ isReachable }) =>
      getReachabilityStore(services).setState({ isReachable }),
  }),
);

/** Keeps the catalogue, and the enabled feeds for the map's view, current while the app is open. */
export function startFeeds(services) {
  const { appState, network } = services;
  const loader = getFeedLoader(services);
  const camera = getMapCamera(services);
  const sessionStore = getSession(services).store;
  const settingsStore = getLayerSettingsStore(services);
  const catalogueStore = getSavedCatalogueStore(services);

  function updateRequests() {
    const view = camera.getView();
    const isMapShown = appState.isActive() && view.widthPt > 0;
    if (!isMapShown) return loader.setRequests([]);

    loader.setRequests([
      buildCatalogueRequest(sessionStore.getState().user),
      ...listFeedRequests(
        settingsStore.getState(),
        view,
        catalogueStore.getState().catalogue,
      ),
    ]);
  }

  const unsubscribeFunctions = [
    ...[appState, sessionStore, settingsStore, catalogueStore].map((source) =>
      source.subscribe(updateRequests),
    ),
    camera.store.subscribe(
      (state, previous) => state.view !== previous.view && updateRequests(),
    ),
    network.subscribe(loader.refreshFeeds),
  ];
  updateRequests();

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    loader.setRequests([]);
  };
}
