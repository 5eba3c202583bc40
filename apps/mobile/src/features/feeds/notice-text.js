/** `Text` props of the notices over the map. At 200% they would hide it; the sheets that they open scale fully. */
export const NOTICE_TEXT_PROPS = {
  variant: "caption",
  maxFontSizeMultiplier: 1.3,
};
