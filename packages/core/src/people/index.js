/** Display names of the roles on a map, highest first. */
export const ROLE_NAMES = {
  owner: "Owner",
  editor: "Editor",
  viewer: "Viewer",
};

/** What each role may do. */
export const ROLE_DESCRIPTIONS = {
  owner: "Edits, and manages people and the map",
  editor: "Adds and changes items and photos",
  viewer: "Sees and exports the map",
};

/** Display names of the vehicle types. */
export const VEHICLE_NAMES = {
  light_unit: "Light unit",
  tanker: "Tanker",
  command: "Command",
  aircraft: "Aircraft",
  other: "Other",
};

/** People appear by callsign when they have one. */
export function getPersonName({ callsign, displayName }) {
  return callsign || displayName;
}

/** Groups an invite code for reading aloud: "K7RD 4MXP". */
export function formatInviteCode(code) {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
