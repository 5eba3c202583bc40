import { useSyncExternalStore } from "react";
import {
  defineInstance,
  definePersistedStore,
  useInstance,
  useInstanceState,
} from "../../runtime/index.js";
import { getMapData } from "../map-data/index.js";
import { useActivePanel } from "../map/index.js";
import { getSession } from "../session/index.js";
import { createDrawing } from "./create-drawing.js";
import { createDraftStorage } from "./draft-storage.js";

const getDraftStore = definePersistedStore("drafts", {});
const getFieldsStore = definePersistedStore("draftFields", {});
const getRecentSymbolStore = definePersistedStore("recentSymbols", {
  recentSymbols: [],
});

/** Returns the `createDrawing` instance of a services object. */
export const getDrawing = defineInstance((services) =>
  createDrawing({
    draftStorage: createDraftStorage({
      draftStore: getDraftStore(services),
      fieldsStore: getFieldsStore(services),
      session: getSession(services),
    }),
    recentSymbolStore: getRecentSymbolStore(services),
    mapData: getMapData(services),
    idGenerator: services.idGenerator,
  }),
);

/** Returns the commands of `createDrawing`. */
export const useDrawing = () => useInstance(getDrawing);

/** Returns the Draft, or null. */
export function useDraft() {
  const { subscribe, getDraft } = useDrawing();
  return useSyncExternalStore(subscribe, getDraft);
}

/** Returns the Draft's form values, or null before its form has opened. */
export function useDraftFields() {
  const { subscribe, getFields } = useDrawing();
  return useSyncExternalStore(subscribe, getFields);
}

/** Returns the symbols of the last saved items, newest first. */
export const useRecentSymbols = () =>
  useInstanceState(getRecentSymbolStore, (state) => state.recentSymbols);

/** Returns the id of the saved item that the open Draw panel shows in its edited form, or null. */
export function useEditedItemId() {
  const isOpen = useActivePanel()?.name === "draw";
  const { subscribe, getDraft } = useDrawing();
  return useSyncExternalStore(
    subscribe,
    () => (isOpen && getDraft()?.original?.id) || null,
  );
}
