import { formatCoordinate } from "@flankline/core/coordinates";

/**
 * Returns a message that gives `position` to a ground crew, an aircraft and any map app. Flankline's
 * own search reads it back as one position.
 */
export function buildShareText(position, heading) {
  const pair = formatCoordinate(position, "dd").replace(" ", "");

  return [
    heading,
    `MGRS ${formatCoordinate(position, "grid")}`,
    formatCoordinate(position, "ddm"),
    `https://www.google.com/maps/search/?api=1&query=${pair}`,
  ]
    .filter(Boolean)
    .join("\n");
}
