import { useShallow } from "zustand/react/shallow";
import { useInstanceState } from "../../runtime/index.js";
import { computeViewBounds, getMapCamera } from "../map/index.js";

/** Selects from the view while the map moves. The caller renders only when the selection changes. */
export function useLiveView(selector) {
  return useInstanceState(
    getMapCamera,
    useShallow(({ liveCamera, view }) =>
      selector({
        zoom: liveCamera.zoom,
        bounds: computeViewBounds(liveCamera, view),
      }),
    ),
  );
}
