import { useEffect, useState } from "react";
import { useInstance, useServices } from "../../runtime/index.js";
import { useMapCamera } from "../map/index.js";
import { fitPositions } from "./pins.js";
import { getCertainCandidate } from "./query/certain-candidate.js";
import { QueryEditor } from "./query/QueryEditor.js";
import {
  addRecentSearch,
  getRecentSearchStore,
} from "./query/recent-searches.js";
import { useQueryText } from "./query/use-query-text.js";
import { useSearch } from "./query/use-search.js";
import { PinSheet } from "./result/PinSheet.js";
import { ReadingNotes } from "./result/ReadingNotes.js";

const NO_ENTRIES = [];

/**
 * The "search" panel.
 *
 * @param {object} props
 * @param {string} [props.query] Text to search for at once, such as a scanned code's.
 * @param {{ id: string, name: string, description?: string, item?: object, icon?: object, onPress: () => void }[]} [props.nameEntries]
 *   Everything that can be found by name, memoised.
 */
export function SearchPanel({ query = "", nameEntries = NO_ENTRIES }) {
  const queryText = useQueryText(query);
  const search = useSearch(queryText.text, nameEntries);
  const [candidate, setCandidate] = useState(() =>
    getCertainCandidate(search.result),
  );

  if (candidate) return <SearchResult candidate={candidate} search={search} />;
  return (
    <QueryEditor
      queryText={queryText}
      search={search}
      onChooseCandidate={setCandidate}
    />
  );
}

function SearchResult({ candidate, search }) {
  const camera = useMapCamera();
  const recentStore = useInstance(getRecentSearchStore);
  const { clock } = useServices();

  useEffect(() => {
    fitPositions(camera, [candidate]);
    addRecentSearch(recentStore, candidate, clock.now());
  }, [camera, recentStore, clock, candidate]);

  return (
    <PinSheet
      position={candidate}
      gridSystem={search.activeGrid.gridSystem}
      origin={search.origin}
    >
      <ReadingNotes candidate={candidate} search={search} />
    </PinSheet>
  );
}
