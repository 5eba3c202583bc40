import {
  getItemStatus,
  getSymbol,
  ITEM_COLOURS,
} from "@flankline/core/symbols";
import { formatClockTime, formatDate } from "@flankline/core/units";
import {
  definePersistedStore,
  useInstance,
  useInstanceState,
} from "../../../runtime/index.js";
import { useCurrentMap, useMaps } from "../../map-data/index.js";
import { useStrings } from "../strings.js";

/** The colour of a track that is saved with no symbol. */
export const PLAIN_LINE_COLOUR = ITEM_COLOURS[0].value;

const EMPTY_DRAFT = {
  trackId: null,
  name: "",
  mapId: null,
  symbolCode: null,
  status: null,
};

// Persisted, so that closing the sheet or visiting Subscription keeps what was typed.
const getDraftStore = definePersistedStore("trackDraft", EMPTY_DRAFT);

/** The state of the save form for `track`. `map` is undefined when the user can edit none. */
export function useSaveForm({ id: trackId, startedAt, name: savedName }) {
  const t = useStrings();
  const draftStore = useInstance(getDraftStore);
  const storedDraft = useInstanceState(getDraftStore);
  const currentMap = useCurrentMap();
  const editableMaps = useMaps().filter((map) => map.canEdit);

  const draft = storedDraft.trackId === trackId ? storedDraft : EMPTY_DRAFT;
  const findMap = (mapId) => editableMaps.find(({ id }) => id === mapId);
  const map = findMap(draft.mapId) ?? findMap(currentMap.id) ?? editableMaps[0];
  const defaultName =
    savedName ??
    t("save.defaultName", {
      date: formatDate(startedAt, startedAt),
      time: formatClockTime(startedAt),
    });

  function buildSaveOptions() {
    const symbol = getSymbol(draft.symbolCode);
    return {
      mapId: map.id,
      name: draft.name.trim() || defaultName,
      symbolSet: symbol?.set ?? map.settings.symbolSet,
      symbolCode: draft.symbolCode,
      status: getItemStatus({ type: "line", ...draft }),
      colour: symbol ? null : PLAIN_LINE_COLOUR,
    };
  }

  return {
    draft,
    defaultName,
    map,
    editableMaps,
    buildSaveOptions,
    changeDraft: (changes) =>
      draftStore.setState({ ...draft, trackId, ...changes }),
  };
}
