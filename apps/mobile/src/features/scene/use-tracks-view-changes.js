import { useEffect, useState } from "react";

const TRACKING_DURATION_MS = 500;

/** The SDK redraws a tracked marker on every frame, so tracking lasts only until a change is drawn. */
export function useTracksViewChanges(appearanceKey) {
  const [drawnKey, setDrawnKey] = useState(null);

  useEffect(() => {
    const timer = setTimeout(
      () => setDrawnKey(appearanceKey),
      TRACKING_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return drawnKey !== appearanceKey;
}
