const EPSG_CODE = /\bEPSG[ :]*(\d{4,5})\b/g;

const NAME_TEMPLATES = [
  [/^326(\d\d)$/, "WGS84 ZONE $1 NORTH"],
  [/^327(\d\d)$/, "WGS84 ZONE $1 SOUTH"],
  [/^269([01]\d|2[0-3])$/, "NAD83 ZONE $1 NORTH"],
  [/^267([01]\d|2[0-2])$/, "NAD27 ZONE $1 NORTH"],
  [/^258(2[89]|3[0-7])$/, "ETRS89 ZONE $1 NORTH"],
  [/^78(4[6-9]|5\d)$/, "MGA2020 ZONE $1"],
  [/^283(\d\d)$/, "MGA94 ZONE $1"],
  [/^202([45]\d)$/, "AMG66 ZONE $1"],
  [/^4326$/, "WGS84"],
  [/^2193$/, "NZTM"],
  [/^27700$/, "BNG"],
];

/** Replaces the EPSG code of each supported grid with its name and zone. */
export function expandEpsgCodes(text) {
  return text.replace(EPSG_CODE, (codeText, code) => {
    const rule = NAME_TEMPLATES.find(([pattern]) => pattern.test(code));
    return rule ? code.replace(...rule) : codeText;
  });
}
