import { useRef, useState } from "react";

/** Holds the search text and its cursor, so that the key row can type where the keyboard would. */
export function useQueryText(initialText) {
  const [text, setText] = useState(initialText);
  const selectionRef = useRef({
    start: initialText.length,
    end: initialText.length,
  });
  // The selection is controlled only until it is applied: on Android, a controlled one fights typing.
  const [requestedSelection, setRequestedSelection] = useState(undefined);

  function replaceText(newText, cursorIndex = newText.length) {
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    setText(newText);
    setRequestedSelection(selectionRef.current);
  }

  function insertText(insertedText) {
    const { start, end } = selectionRef.current;
    replaceText(
      text.slice(0, start) + insertedText + text.slice(end),
      start + insertedText.length,
    );
  }

  const inputProps = {
    value: text,
    selection: requestedSelection,
    onChangeText(newText) {
      setText(newText);
      setRequestedSelection(undefined);
    },
    onSelectionChange({ nativeEvent }) {
      selectionRef.current = nativeEvent.selection;
      setRequestedSelection(undefined);
    },
  };

  return { text, inputProps, replaceText, insertText };
}
