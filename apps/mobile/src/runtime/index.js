export { defineInstance } from "./define-instance.js";
export { defineStrings } from "./define-strings.js";
export {
  useIsAppActive,
  useIsOnline,
  useKeepAwake,
  useNow,
} from "./device-hooks.js";
export { definePersistedStore, openStorage } from "./persisted-store.js";
export {
  ServicesContext,
  useInstance,
  useInstanceState,
  useServices,
} from "./services-context.js";
export { getQueryClient } from "./query-client.js";
