import { getGridSystem } from "../grids/grid-systems.js";

const COUNT_WORDS = ["no", "one", "two", "three", "four"];
const EQUAL_DIGITS_RULE =
  "Easting and northing need the same number of digits.";

const describe = (title, message) => ({ title, message });

function describeDigitGroups({ groups }) {
  if (groups.length > 2)
    return describe(
      "There are too many groups of digits",
      "Type the easting as one group, then the northing.",
    );
  if (groups.length === 1)
    return describe(
      "A digit is missing or extra",
      `There are ${groups[0].length} digits. ${EQUAL_DIGITS_RULE}`,
    );

  const difference = groups[0].length - groups[1].length;
  const missingCount = Math.abs(difference);
  const digits = `${COUNT_WORDS[missingCount] ?? missingCount} ${missingCount === 1 ? "digit" : "digits"}`;
  return describe(
    `The ${difference > 0 ? "northing" : "easting"} is ${digits} short`,
    EQUAL_DIGITS_RULE,
  );
}

const OUTSIDE_GRID_DESCRIBERS = {
  figures: ({ text }) =>
    describe(
      "There are too many digits",
      `A grid reference has at most 10 digits. This has ${text.length}.`,
    ),
  easting: ({ text }) =>
    describe(
      `Easting ${text} is outside the zone`,
      "An easting has six digits and comes before the northing.",
    ),
  northing: ({ text }) =>
    describe(
      `Northing ${text} is outside the grid`,
      "Check for a missing or extra digit.",
    ),
  square: ({ text }) =>
    describe(
      `${text} is not a British grid square`,
      "Check the two letters in the map’s margin.",
    ),
  sheet: ({ text }) =>
    describe(
      `These figures are not on sheet ${text}`,
      "Check the sheet code, and that the easting comes first.",
    ),
  region: ({ text }) =>
    describe(
      `${text} is not used in this area`,
      "Check the zone and the name of the grid.",
    ),
  national: ({ gridSystem }) =>
    describe(
      `These figures are outside the ${getGridSystem(gridSystem).name} grid`,
      "Check the digits, or choose another grid system.",
    ),
  nearby: () =>
    describe(
      "These figures match nowhere nearby",
      "Check for a missing digit. For a distant place, add its zone.",
    ),
};

const HEMISPHERE_DESCRIBERS = {
  lat: () =>
    describe(
      "Both parts are latitudes",
      "One part needs N or S, and the other E or W.",
    ),
  lon: () =>
    describe(
      "Both parts are longitudes",
      "One part needs N or S, and the other E or W.",
    ),
  label: ({ text }) =>
    describe(
      `${text} does not match its label`,
      "Latitude is N or S. Longitude is E or W.",
    ),
  sign: ({ text }) =>
    describe(
      `The minus sign contradicts ${text}`,
      "Minus means south or west. Remove the sign or change the letter.",
    ),
};

const DESCRIBERS = {
  odd_digit_count: describeDigitGroups,
  unequal_digit_groups: describeDigitGroups,
  invalid_letter: ({ part, text }) =>
    part === "figures"
      ? describe(
          `The letter ${text} is among the digits`,
          "The easting and northing have only digits.",
        )
      : describe(
          `This grid has no letter ${text}`,
          "Check the letters in the map’s margin.",
        ),
  invalid_zone: ({ text }) =>
    describe(
      `There is no zone ${text}`,
      "Zones run from 1 to 60, and band X has no 32, 34 or 36.",
    ),
  square_not_in_zone: ({ part, text, zone }) =>
    part === "nearby"
      ? describe(
          `Square ${text} was not found nearby`,
          "Check the two letters, or type the zone and band before them.",
        )
      : describe(
          `Zone ${zone} has no square ${text}`,
          "Check the zone and the two letters after it.",
        ),
  band_mismatch: ({ part, text, letters }) =>
    part === "square"
      ? describe(
          `Square ${letters} is not in band ${text}`,
          "Check the letter after the zone number.",
        )
      : describe(
          `The northing is not in band ${text}`,
          "Check the letter after the zone number, and the northing’s digits.",
        ),
  outside_grid: (fault) => OUTSIDE_GRID_DESCRIBERS[fault.part](fault),
  minutes_out_of_range: ({ text }) =>
    describe(
      `${text} minutes is too many`,
      "Minutes are under 60. Check for a missing decimal point.",
    ),
  seconds_out_of_range: ({ text }) =>
    describe(
      `${text} seconds is too many`,
      "Seconds are under 60. These may be decimals of a minute.",
    ),
  latitude_out_of_range: ({ text }) =>
    describe(
      `Latitude ${text} is out of range`,
      "Latitude runs from 90° south to 90° north.",
    ),
  longitude_out_of_range: ({ text }) =>
    describe(
      `Longitude ${text} is out of range`,
      "Longitude runs from 180° west to 180° east.",
    ),
  hemisphere_conflict: (fault) => HEMISPHERE_DESCRIBERS[fault.part](fault),
  reference_required: () =>
    describe(
      "This short form needs a nearby position",
      "Move the map to the area, or type the whole reference.",
    ),
  link_without_coordinates: () =>
    describe(
      "This link has no coordinates in it",
      "Open it in its own app, then copy the coordinates from there.",
    ),
  unsupported_datum: ({ text }) =>
    describe(
      `${text} is not supported`,
      "Ask for the position as latitude and longitude.",
    ),
  input_too_long: () =>
    describe(
      "This text is too long",
      "Paste only the part with the position, up to 2,000 characters.",
    ),
  no_coordinate: () =>
    describe(
      "No position found",
      "A position needs both parts: easting and northing, or latitude and longitude.",
    ),
};

/**
 * Says which part of an invalid query is wrong and what to do.
 *
 * @param {import("../parse-coordinate-query.js").QueryResult} result
 * @returns {{ title: string, message: string }}
 */
export function describeQueryError({ reason, fault }) {
  return DESCRIBERS[reason](fault);
}
