import { create } from "zustand";
import { persist } from "zustand/middleware";

/** Creates a zustand hook whose state is saved in localStorage and shared between tabs. */
export function definePersistedStore(key, defaults) {
  const storageKey = `flankline.${key}`;
  const useStore = create(persist(() => defaults, { name: storageKey }));

  window.addEventListener("storage", (event) => {
    if (event.key === storageKey) useStore.persist.rehydrate();
  });
  return useStore;
}
