import { parseChannels } from "./item-colours.js";

/** @typedef {"light" | "dark"} Tone The brightness of the basemap that a symbol is drawn on. */

export const HALO_COLOURS = { light: "#FFFFFF", dark: "#0B1210" };

const INK_ON_DARK = "#E9EEE8";
const MAX_INK_CHANNEL = 0x40;
const MIN_LUMA_ON_DARK = 125;

/** Returns a colour that keeps its meaning on a basemap of `tone`: on dark, black becomes white and deep hues lighten. */
export function adaptColourToTone(colour, tone) {
  if (tone === "light") return colour;

  const channels = parseChannels(colour);
  if (Math.max(...channels) <= MAX_INK_CHANNEL) return INK_ON_DARK;

  const [red, green, blue] = channels;
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  if (luma >= MIN_LUMA_ON_DARK) return colour;

  const whiteFraction = (MIN_LUMA_ON_DARK - luma) / (255 - luma);
  const hexChannels = channels.map((channel) =>
    Math.round(channel + (255 - channel) * whiteFraction)
      .toString(16)
      .padStart(2, "0"),
  );
  return `#${hexChannels.join("").toUpperCase()}`;
}
