import { useState } from "react";

/** Returns whether a ScrollView that takes `scrollProps` has more content than it shows. */
export function useScrollOverflow() {
  const [viewportHeightPt, setViewportHeightPt] = useState(Infinity);
  const [contentHeightPt, setContentHeightPt] = useState(0);

  return {
    // The two heights are rounded to pixels separately.
    isOverflowing: contentHeightPt > viewportHeightPt + 1,
    scrollProps: {
      onLayout: ({ nativeEvent }) =>
        setViewportHeightPt(nativeEvent.layout.height),
      onContentSizeChange: (widthPt, heightPt) => setContentHeightPt(heightPt),
    },
  };
}
