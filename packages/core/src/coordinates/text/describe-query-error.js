import { getGridSystem } from "../grids/grid-systems.js";

const COUNT_WORDS = ["no", "one", "two", "three", "four"];
const EQUAL_DIGITS_RULE =
  "Easting and northing need the same number of digits.";

const buildText = (title, message) => ({ title, message });

function describeDigitGroups({ groups }) {
  if (groups.length > 2)
    return buildText(
      "There are too many groups of digits",
      "Type the easting as one group, then the northing.",
    );
  if (groups.length === 1)
    return buildText(
      "A digit is missing or extra",
      `There are ${groups[0].length} digits. ${EQUAL_DIGITS_RULE}`,
    );

  const difference = groups[0].length - groups[1].length;
  const missingCount = Math.abs(difference);
  const digits = `${COUNT_WORDS[missingCount] ?? missingCount} ${missingCount === 1 ? "digit" : "digits"}`;
  return buildText(
    `The ${difference > 0 ? "northing" : "easting"} is ${digits} short`,
    EQUAL_DIGITS_RULE,
  );
}

const OUTSIDE_GRID_DESCRIBERS = {
  figures: ({ text }) =>
    buildText(
      "There are too many digits",
      `A grid reference has at most 10 digits. This has ${text.length}.`,
    ),
  easting: ({ text }) =>
    buildText(
      `Easting ${text} is outside the zone`,
      "An easting has six digits and comes before the northing.",
    ),
  northing: ({ text }) =>
    buildText(
      `Northing ${text} is outside the grid`,
      "Check for a missing or extra digit.",
    ),
  square: ({ text }) =>
    buildText(
      `${text} is not a British grid square`,
      "Check the two letters in the map’s margin.",
    ),
  sheet: ({ text }) =>
    buildText(
      `These figures are not on sheet ${text}`,
      "Check the sheet code, and that the easting comes first.",
    ),
  region: ({ text }) =>
    buildText(
      `${text} is not used in this area`,
      "Check the zone and the name of the grid.",
    ),
  national: ({ gridSystem }) =>
    buildText(
      `These figures are outside the ${getGridSystem(gridSystem).name} grid`,
      "Check the digits, or choose another grid system.",
    ),
  nearby: () =>
    buildText(
      "These figures match nowhere nearby",
      "Check for a missing digit. For a distant place, add its zone.",
    ),
};

const HEMISPHERE_DESCRIBERS = {
  lat: () =>
    buildText(
      "Both parts are latitudes",
      "One part needs N or S, and the other E or W.",
    ),
  lon: () =>
    buildText(
      "Both parts are longitudes",
      "One part needs N or S, and the other E or W.",
    ),
  label: ({ text }) =>
    buildText(
      `${text} does not match its label`,
      "Latitude is N or S. Longitude is E or W.",
    ),
  sign: ({ text }) =>
    buildText(
      `The minus sign contradicts ${text}`,
      "Minus means south or west. Remove the sign or change the letter.",
    ),
};

const DESCRIBERS = {
  odd_digit_count: describeDigitGroups,
  unequal_digit_groups: describeDigitGroups,
  invalid_letter: ({ part, text }) =>
    part === "figures"
      ? buildText(
          `The letter ${text} is among the digits`,
          "The easting and northing have only digits.",
        )
      : buildText(
          `This grid has no letter ${text}`,
          "Check the letters in the map’s margin.",
        ),
  invalid_zone: ({ text }) =>
    buildText(
      `There is no zone ${text}`,
      "Zones run from 1 to 60, and band X has no 32, 34 or 36.",
    ),
  square_not_in_zone: ({ part, text, zone }) =>
    part === "nearby"
      ? buildText(
          `Square ${text} was not found nearby`,
          "Check the two letters, or type the zone and band before them.",
        )
      : buildText(
          `Zone ${zone} has no square ${text}`,
          "Check the zone and the two letters after it.",
        ),
  band_mismatch: ({ part, text, letters }) =>
    part === "square"
      ? buildText(
          `Square ${letters} is not in band ${text}`,
          "Check the letter after the zone number.",
        )
      : buildText(
          `The northing is not in band ${text}`,
          "Check the letter after the zone number, and the northing’s digits.",
        ),
  outside_grid: (fault) => OUTSIDE_GRID_DESCRIBERS[fault.part](fault),
  minutes_out_of_range: ({ text }) =>
    buildText(
      `${text} minutes is too many`,
      "Minutes are under 60. Check for a missing decimal point.",
    ),
  seconds_out_of_range: ({ text }) =>
    buildText(
      `${text} seconds is too many`,
      "Seconds are under 60. These may be decimals of a minute.",
    ),
  latitude_out_of_range: ({ text }) =>
    buildText(
      `Latitude ${text} is out of range`,
      "Latitude runs from 90° south to 90° north.",
    ),
  longitude_out_of_range: ({ text }) =>
    buildText(
      `Longitude ${text} is out of range`,
      "Longitude runs from 180° west to 180° east.",
    ),
  hemisphere_conflict: (fault) => HEMISPHERE_DESCRIBERS[fault.part](fault),
  reference_required: () =>
    buildText(
      "This short form needs a nearby position",
      "Move the map to the area, or type the whole reference.",
    ),
  link_without_coordinates: () =>
    buildText(
      "This link has no coordinates in it",
      "Open it in its own app, then copy the coordinates from there.",
    ),
  unsupported_datum: ({ text }) =>
    buildText(
      `${text} is not supported`,
      "Ask for the position as latitude and longitude on WGS 84.",
    ),
  unclear_figures: () =>
    buildText(
      "It isn’t clear where the figures end",
      "Type the grid reference on its own.",
    ),
  partial_correction: () =>
    buildText(
      "Only part of the position is corrected",
      "Type the whole position as it should be.",
    ),
  input_too_long: () =>
    buildText(
      "This text is too long",
      "Paste only the part with the position, up to 2,000 characters.",
    ),
  no_coordinate: () =>
    buildText(
      "No position found",
      "Type an easting and northing, or a latitude and longitude. Street addresses are not searched.",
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
