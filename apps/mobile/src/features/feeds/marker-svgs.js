export { FEED_MARKER_SVGS as MARKER_SVGS } from "@flankline/core/layers";
