import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

// Android rejects both calls while the app has no activity, when there is no screen to keep on.
const ignoreMissingActivity = () => {};

/** Keeps the screen on while any tag is active. */
export const keepAwake = {
  activate: (tag) => activateKeepAwakeAsync(tag).catch(ignoreMissingActivity),
  deactivate: (tag) => deactivateKeepAwake(tag).catch(ignoreMissingActivity),
};
