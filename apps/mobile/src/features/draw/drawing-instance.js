import { useStore } from "zustand";
import {
  defineInstance,
  definePersistedStore,
  useInstance,
} from "../../runtime/index.js";
import { getMapData } from "../map-data/index.js";
import { useActivePanel } from "../map/index.js";
import { createDrawing } from "./create-drawing.js";

const getDraftStore = definePersistedStore("draw-draft", { draft: null });
const getFormStore = definePersistedStore("draw-form", {
  fields: null,
  recentSymbols: [],
});

/** Returns the `createDrawing` instance of a services object. */
export const getDrawing = defineInstance((services) =>
  createDrawing({
    draftStore: getDraftStore(services),
    formStore: getFormStore(services),
    mapData: getMapData(services),
    idGenerator: services.idGenerator,
  }),
);

/** Returns the commands of `createDrawing`. */
export const useDrawing = () => useInstance(getDrawing);

/** Returns the Draft, or null. */
export const useDraft = () =>
  useStore(useDrawing().draftStore, (state) => state.draft);

/** Returns the Draft's form values, or null before its form has opened. */
export const useDraftFields = () =>
  useStore(useDrawing().formStore, (state) => state.fields);

/** Returns the symbols of the last saved items, newest first. */
export const useRecentSymbols = () =>
  useStore(useDrawing().formStore, (state) => state.recentSymbols);

/** Returns the id of the saved item that the open Draw panel shows in its edited form, or null. */
export function useEditedItemId() {
  const isOpen = useActivePanel()?.name === "draw";
  return useStore(
    useDrawing().draftStore,
    ({ draft }) => (isOpen && draft?.original?.id) || null,
  );
}
