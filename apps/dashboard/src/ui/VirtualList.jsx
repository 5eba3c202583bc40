import { useVirtualizer } from "@tanstack/react-virtual";
import { SearchX } from "lucide-react";
import { useEffect, useEffectEvent, useRef } from "react";
import { EmptyState } from "./Feedback.jsx";
import { useStrings } from "./strings.js";
import styles from "./VirtualList.module.css";

const ROW_HEIGHT_PX = 64;

/** A list that fills the rest of a Sidebar, renders only its visible rows and keeps the selected one in view. */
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
        {virtualizer.getVirtualItems().map(({ index, start }) => (
          <li
            key={getKey(rows[index])}
            ref={virtualizer.measureElement}
            data-index={index}
            aria-current={index === selectedIndex}
            aria-posinset={index + 1}
            aria-setsize={rows.length}
            className={styles.row}
            style={{ translate: `0 ${start}px` }}
          >
            {renderRow(rows[index], index === selectedIndex)}
          </li>
        ))}
      </ul>
    </div>
  );
}
