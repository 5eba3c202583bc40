import { FEED_MARKERS } from "@flankline/core/layers";

/** The source of the generated marker images. */
export const MARKER_SVGS = Object.fromEntries(
  Object.entries(FEED_MARKERS).map(([markerId, { svg }]) => [markerId, svg]),
);
