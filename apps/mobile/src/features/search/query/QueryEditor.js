import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useDebounce } from "use-debounce";
import { useServices } from "../../../runtime/index.js";
import { useBackHandler } from "../../../ui/index.js";
import { useMapCamera, useMapPress, usePanels } from "../../map/index.js";
import { CandidateChooser } from "./CandidateChooser.js";
import { getCertainCandidate } from "./certain-candidate.js";
import { CoordinateKeyRow } from "./CoordinateKeyRow.js";
import { QueryHelp } from "./QueryHelp.js";
import { QueryPreview } from "./QueryPreview.js";
import { SearchField } from "./SearchField.js";
import { SearchFrame } from "./SearchFrame.js";

const ERROR_DELAY_MS = 900;

/** Returns a function that closes the search, and undoes any camera move that a pin caused. */
function useCancelSearch({ result, initialView }) {
  const camera = useMapCamera();
  const { closePanel } = usePanels();
  const hasShownPinRef = useRef(false);

  useEffect(() => {
    hasShownPinRef.current ||= result.status !== "invalid";
  }, [result]);

  return () => {
    if (hasShownPinRef.current) camera.moveTo(initialView);
    closePanel();
  };
}

/** The search until a position is chosen: typing, its live preview or error, and the list of candidates. */
export function QueryEditor({
  queryText: { text, inputProps, replaceText, insertText },
  search,
  onChooseCandidate,
}) {
  const { haptics } = useServices();
  const cancelSearch = useCancelSearch(search);
  const { result, nameMatches } = search;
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
