/**
 * Returns the grid system in force. An open sheet's grid outranks the map's remembered choice,
 * unless that choice was made with the same sheet open.
 *
 * @param {object} sources
 * @param {{ gridSystem: string, name: string } | null} sources.sheet
 * @param {{ gridSystem: string, sheetName?: string }} [sources.choice]
 * @param {string} sources.preferredSystem From Settings.
 */
export function selectGridSystem({ sheet, choice, preferredSystem }) {
  if (sheet && choice?.sheetName !== sheet.name) return sheet.gridSystem;
  return choice?.gridSystem ?? preferredSystem;
}
