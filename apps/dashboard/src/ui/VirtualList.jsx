import { useVirtualizer } from "@tanstack/react-virtual";
import { SearchX } from "lucide-react";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { EmptyState } from "./Feedback.jsx";
import { useStrings } from "./strings.js";
import styles from "./VirtualList.module.css";

const ROW_HEIGHT_PX = 64;

function moveFocus(event) {
  const row = event.target.closest("li");
  const nextRow = {
    ArrowDown: row.nextElementSibling,
    ArrowUp: row.previousElementSibling,
  }[event.key];
  if (!nextRow) return;

  event.preventDefault();
  nextRow.firstElementChild.focus();
}

/**
 * A list that fills the rest of a Sidebar and renders only its visible rows. It is one tab stop,
 * and arrow keys move between rows. `renderRow(row, rowProps)` passes `rowProps` to a ListRow button.
 */
export function VirtualList({ label, rows, getKey, selectedKey, renderRow }) {
  const t = useStrings();
  const scrollRef = useRef(null);
  // eslint-disable-next-line react-hooks/incompatible-library -- React Compiler is not used here.
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => ROW_HEIGHT_PX,
    overscan: 4,
  });

  // Only a new selection scrolls: live changes to the rows must not move the list under the user.
  const selectedIndex = selectedKey
    ? rows.findIndex((row) => getKey(row) === selectedKey)
    : -1;
  const revealSelection = useEffectEvent(() => {
    if (selectedIndex >= 0) virtualizer.scrollToIndex(selectedIndex);
  });
  useEffect(() => revealSelection(), [selectedKey]);

  const [focusedIndex, setFocusedIndex] = useState(0);
  const renderedRows = virtualizer.getVirtualItems();
  const tabStop =
    renderedRows.find(({ index }) => index === focusedIndex) ?? renderedRows[0];

  return (
    <div ref={scrollRef} className={styles.scrollArea}>
      {rows.length === 0 && (
        <EmptyState icon={SearchX} title={t("noMatches.title")}>
          {t("noMatches.message")}
        </EmptyState>
      )}
      <ul
        aria-label={label}
        className={styles.list}
        style={{ height: virtualizer.getTotalSize() }}
      >
        {renderedRows.map(({ index, start }) => (
          <li
            key={getKey(rows[index])}
            ref={virtualizer.measureElement}
            data-index={index}
            onFocus={() => setFocusedIndex(index)}
            onKeyDown={moveFocus}
            aria-current={index === selectedIndex}
            aria-posinset={index + 1}
            aria-setsize={rows.length}
            className={styles.row}
            style={{ translate: `0 ${start}px` }}
          >
            {renderRow(rows[index], {
              isSelected: index === selectedIndex,
              tabIndex: index === tabStop.index ? 0 : -1,
            })}
          </li>
        ))}
      </ul>
    </div>
  );
}
