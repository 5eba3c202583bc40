import { findDatumByName } from "../../crs/index.js";

// Two letters alone are a square.
const NAME =
  "[A-Z]{3,}(?:\\d{2,4}| (?:18|19|20)\\d\\d)?\\b|[A-Z]{2}\\d\\d(?:\\d\\d)?\\b";
const NAME_AFTER = new RegExp(`^[ :=(-]+(?:IS )?(${NAME})`);
const NAME_BEFORE = new RegExp(`\\b(${NAME}) $`);
const CONTEXT_LENGTH = 32;

// In a search, the datum is the last known position. These words introduce it, or a height.
const ORDINARY_WORD =
  /^(?:THE|OUR|NEW|MAP|GPS|SEARCH|POINT|FROM|NEAR|NOW|WAS|POS(?:ITION)?|LOCATION|GRID|REF|ZONE|UTM|MGRS|USNG|MGA|GDA|WGS|LAT\w*|LON\w*|(?:NORTH|SOUTH|EAST|WEST)(?:ING)?|HORIZONTAL|GEODETIC|VERTICAL|HEIGHT|AHD\d*|NAVD\d*|MSL)$/;

const DATUM_ALIASES = { POTSDAM: "DHDN", PULKOVO: "Pulkovo 1942" };

function findDatumCode(name) {
  const datum = findDatumByName(DATUM_ALIASES[name] ?? name);
  const isConvertible = datum?.shift && !datum.parameters.includes("+pm=");
  return isConvertible ? datum.code : null;
}

/**
 * Finds the name beside the word "datum", which may be any datum of the EPSG Dataset or none.
 *
 * @returns {import("./grid-system-names.js").GridSystemName | undefined}
 */
export function findLabelledDatum(text) {
  const labelStart = text.indexOf("DATUM");
  if (labelStart < 0) return undefined;

  const labelEnd = labelStart + "DATUM".length;
  const after = NAME_AFTER.exec(text.slice(labelEnd));
  const before = NAME_BEFORE.exec(
    text.slice(Math.max(0, labelStart - CONTEXT_LENGTH), labelStart),
  );
  const names = [
    after && {
      name: after[1],
      start: labelStart,
      end: labelEnd + after[0].length,
    },
    before && {
      name: before[1],
      start: labelStart - before[0].length,
      end: labelEnd,
    },
  ]
    .filter((span) => span && !ORDINARY_WORD.test(span.name))
    .map(({ name, start, end }) => ({
      text: `Datum ${name}`,
      start,
      end,
      gridSystem: null,
      datumCode: findDatumCode(name),
    }));
  return names.find(({ datumCode }) => datumCode) ?? names[0];
}
