import { listMarkerIds, renderMarkerSvg } from "@flankline/core/symbols";

/** Every symbol and line stamp, by marker id, for `build:assets` to render. */
export const MARKER_SVGS = Object.fromEntries(
  listMarkerIds().map((markerId) => [markerId, renderMarkerSvg(markerId)]),
);
