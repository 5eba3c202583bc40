import { createContext, useContext } from "react";
import { useStore } from "zustand";

/** Carries the `services` object that an entry point built. */
export const ServicesContext = createContext(null);

/** Returns the `services` object. */
export function useServices() {
  return useContext(ServicesContext);
}

/** Returns the instance of a getter made by `defineInstance`. */
export function useInstance(getInstance) {
  return getInstance(useServices());
}

/** Subscribes to an instance that is a zustand store, or has one as its `store` property. */
export function useInstanceState(getInstance, selector) {
  const instance = useInstance(getInstance);
  return useStore(instance.store ?? instance, selector);
}
