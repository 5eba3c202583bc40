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

const ID_SUFFIX_LENGTH = 4;

/** People appear by callsign when they have one, or by the name that `addDistinctNames` gave them. */
export function getPersonName({ distinctName, callsign, displayName }) {
  return distinctName || callsign || displayName;
}

/** "Ridge 2" and "ridge-2" are the same name on the radio. */
function normalizeName(name) {
  return name.toLowerCase().replace(/[\s_-]/g, "");
}

function renameDuplicates(people, buildName) {
  const names = people.map((person) => normalizeName(getPersonName(person)));

  return people.map((person, index) =>
    names.indexOf(names[index]) === names.lastIndexOf(names[index])
      ? person
      : { ...person, distinctName: buildName(person) },
  );
}

function appendDisplayName({ callsign, displayName }) {
  return callsign ? `${callsign} (${displayName})` : displayName;
}

function appendIdSuffix(person) {
  const suffix = person.userId.slice(-ID_SUFFIX_LENGTH).toUpperCase();
  return `${getPersonName(person)} #${suffix}`;
}

/**
 * Gives a `distinctName` to each of `people` who would appear by the same name as another:
 * "Ridge 2 (Sam Lee)", and if that is shared too, "Ridge 2 (Sam Lee) #3F9A".
 *
 * @param {{ userId: string, callsign: string | null, displayName: string }[]} people
 */
export function addDistinctNames(people) {
  return renameDuplicates(
    renameDuplicates(people, appendDisplayName),
    appendIdSuffix,
  );
}

/** Groups an invite code for reading aloud: "K7RD 4MXP". */
export function formatInviteCode(code) {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
