const EPSG_CODE = /\b(?:EPSG|SRID)[ :=]*(\d{4,5})\b/g;

const NAME_TEMPLATES = [
  [/^326(\d\d)$/, "WGS84 ZONE $1 NORTH"],
  [/^327(\d\d)$/, "WGS84 ZONE $1 SOUTH"],
  [/^269([01]\d|2[0-3])$/, "NAD83 ZONE $1 NORTH"],
  [/^267([01]\d|2[0-2])$/, "NAD27 ZONE $1 NORTH"],
  [/^258(2[89]|3[0-7])$/, "ETRS89 ZONE $1 NORTH"],
  [/^78(4[6-9]|5\d)$/, "MGA2020 ZONE $1"],
  [/^283(\d\d)$/, "MGA94 ZONE $1"],
  [/^202([45]\d)$/, "AMG66 ZONE $1"],
  [/^203([45]\d)$/, "AMG84 ZONE $1"],
  [/^230(2[89]|3[0-8])$/, "ED50 ZONE $1 NORTH"],
  [/^(?:4326|4979|4269|4258|4283|7844|4167)$/, "WGS84"],
  [/^4202$/, "AGD66"],
  [/^4203$/, "AGD84"],
  [/^4230$/, "ED50"],
  [/^4267$/, "NAD27"],
  [/^4272$/, "NZGD49"],
  [/^4277$/, "OSGB36"],
  [/^4301$/, "TOKYO DATUM"],
  [/^2193$/, "NZTM"],
  [/^27700$/, "BNG"],
];

/** Replaces the EPSG code of each supported grid or datum with its name and zone. */
export function expandEpsgCodes(text) {
  return text.replace(EPSG_CODE, (codeText, code) => {
    const rule = NAME_TEMPLATES.find(([pattern]) => pattern.test(code));
    return rule ? code.replace(...rule) : codeText;
  });
}
