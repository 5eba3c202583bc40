import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useDebounce } from "use-debounce";
import { useInstance, useServices } from "../../runtime/index.js";
import { useBackHandler } from "../../ui/index.js";
import { useMapCamera, useMapPress, usePanels } from "../map/index.js";
import { fitPositions } from "./pins.js";
import { CandidateChooser } from "./query/CandidateChooser.js";
import { CoordinateKeyRow } from "./query/CoordinateKeyRow.js";
import { QueryHelp } from "./query/QueryHelp.js";
import { QueryPreview } from "./query/QueryPreview.js";
import {
  addRecentSearch,
  getRecentSearchStore,
} from "./query/recent-searches.js";
import { SearchField } from "./query/SearchField.js";
import { SearchFrame } from "./query/SearchFrame.js";
import { useQueryText } from "./query/use-query-text.js";
import { useSearch } from "./query/use-search.js";
import { PinSheet } from "./result/PinSheet.js";
import { ReadingNotes } from "./result/ReadingNotes.js";

const ERROR_DELAY_MS = 900;
const NO_ENTRIES = [];

/** Returns the one candidate of `result` if nothing about it is left for the user to confirm. */
function getCertainCandidate({ status, candidates: [candidate] }) {
  return status === "ok" && !candidate.usesChosenGrid ? candidate : null;
}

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

function QueryEditor({
  queryText: { text, inputProps, replaceText, insertText },
  search,
  onChooseCandidate,
}) {
  const camera = useMapCamera();
  const { haptics } = useServices();
  const { closePanel } = usePanels();
  const { result, nameMatches, initialView } = search;
  const inputRef = useRef(null);
  const isValid = result.status !== "invalid";
  const [isSubmitted, setIsSubmitted] = useState(isValid);
  const [settledText, { flush: settleText }] = useDebounce(
    text,
    ERROR_DELAY_MS,
  );

  const isEmpty = text.trim() === "";
  const isChoosing = isValid && isSubmitted;
  const isName = nameMatches.length > 0 && result.reason === "no_coordinate";
  const hasError = !isValid && !isEmpty && !isName && settledText === text;

  function cancelSearch() {
    if (camera.getView().centre !== initialView.centre)
      camera.moveTo(initialView);
    closePanel();
  }

  function submitQuery() {
    settleText();
    setIsSubmitted(isValid);
    if (!isValid && !isName) return haptics.playHaptic("warning");

    Keyboard.dismiss();
    onChooseCandidate(getCertainCandidate(result));
  }

  function editWith(editText) {
    return (newText) => {
      editText(newText);
      inputRef.current.focus();
    };
  }

  useBackHandler(cancelSearch);
  // A stray tap on an item must not discard what has been typed.
  useMapPress(() => !isChoosing);

  return (
    <>
      {isValid && !isChoosing && (
        <QueryPreview
          search={search}
          onSubmit={submitQuery}
          onBack={cancelSearch}
        />
      )}
      {isChoosing && (
        <CandidateChooser
          search={search}
          onChooseCandidate={onChooseCandidate}
          onClose={cancelSearch}
        />
      )}
      <SearchFrame
        field={
          <SearchField
            {...inputProps}
            ref={inputRef}
            autoFocus={!isChoosing}
            isActive={!isChoosing}
            isInvalid={hasError}
            onFocus={() => setIsSubmitted(false)}
            onSubmitEditing={submitQuery}
            onReplaceText={editWith(replaceText)}
            onBack={cancelSearch}
          />
        }
        keyRow={
          !isChoosing && <CoordinateKeyRow onKeyPress={editWith(insertText)} />
        }
      >
        {!isValid && (
          <QueryHelp
            search={search}
            isEmpty={isEmpty}
            hasError={hasError}
            onChooseText={editWith(replaceText)}
            onChooseCandidate={onChooseCandidate}
          />
        )}
      </SearchFrame>
    </>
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
