const LABEL_PREFIX = "label:";

/** Returns the `identifier` that a label primitive reports when it is tapped. */
export function getLabelIdentifier({ key }) {
  return LABEL_PREFIX + key;
}

/** Tests whether a tap landed on text, whose reported position can be far from the finger. */
export function isLabelPress({ markerId }) {
  return Boolean(markerId?.startsWith(LABEL_PREFIX));
}

/** Returns the marker or label of `scene` that a tap landed on, or undefined. */
export function findPressedPrimitive({ markers, labels }, { markerId }) {
  return (
    markers.find(({ key }) => key === markerId) ??
    labels.find((label) => getLabelIdentifier(label) === markerId)
  );
}
