/**
 * Returns the grid system in force. An open sheet's grid outranks the map's remembered choice,
 * unless that choice was made with the same sheet open.
 *
 * @param {object} sources
 * @param {{ gridSystem?: string, name: string } | null} sources.sheet
 * @param {{ gridSystem: string | null, gridSheetName?: string | null }} sources.mapSettings
 * @param {string} sources.preferredSystem From Settings.
 */
export function selectGridSystem({ sheet, mapSettings, preferredSystem }) {
  if (sheet?.gridSystem && mapSettings.gridSheetName !== sheet.name)
    return sheet.gridSystem;
  return mapSettings.gridSystem ?? preferredSystem;
}
