/** The colours offered for items. The first is the default. */
export const ITEM_COLOURS = [
  { name: "Blue", value: "#1668B8" },
  { name: "Black", value: "#141414" },
  { name: "Red", value: "#D7261E" },
  { name: "Orange", value: "#E8860C" },
  { name: "Green", value: "#14663C" },
  { name: "Purple", value: "#7443B5" },
];

const HEX_COLOUR_PATTERN = /^#[\da-f]{6}$/i;

/** Returns an item's own colour as upper-case "#RRGGBB", or null if it has no valid one. */
export function getItemColour({ colour }) {
  return HEX_COLOUR_PATTERN.test(colour) ? colour.toUpperCase() : null;
}

/** Returns the red, green and blue channels of "#RRGGBB", each from 0 to 255. */
export function parseChannels(colour) {
  return [1, 3, 5].map((offset) =>
    parseInt(colour.slice(offset, offset + 2), 16),
  );
}

/** Returns the entry of ITEM_COLOURS nearest to "#RRGGBB", which may come from an imported file. */
export function findNearestItemColour(colour) {
  const channels = parseChannels(colour);
  const distances = ITEM_COLOURS.map(({ value }) =>
    Math.hypot(
      ...parseChannels(value).map(
        (channel, index) => channel - channels[index],
      ),
    ),
  );
  return ITEM_COLOURS[distances.indexOf(Math.min(...distances))];
}
