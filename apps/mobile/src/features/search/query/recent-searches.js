import { definePersistedStore } from "../../../runtime/index.js";

const MAX_RECENT_COUNT = 5;

/** Holds `recents`: resolved candidates, so that six figures stay in their square when the user moves. */
export const getRecentSearchStore = definePersistedStore("recent-searches", {
  recents: [],
});

/** Puts `candidate` first among the recent searches. */
export function addRecentSearch(store, candidate, searchedAt) {
  store.setState(({ recents }) => ({
    recents: [
      { candidate, searchedAt },
      ...recents.filter((recent) => recent.candidate.text !== candidate.text),
    ].slice(0, MAX_RECENT_COUNT),
  }));
}
