import { selectGridSystem } from "./active-grid.js";

const OLD_SHEET = { name: "Katoomba 1982", gridSystem: "amg66" };

test.each([
  [
    "Settings apply until the map has its own choice",
    null,
    { gridSystem: null },
    "mga2020",
  ],
  [
    "the map's choice outranks Settings",
    null,
    { gridSystem: "mga94" },
    "mga94",
  ],
  [
    "an open sheet outranks the map's choice",
    OLD_SHEET,
    { gridSystem: "mga94" },
    "amg66",
  ],
  [
    "a choice made on the open sheet outranks the sheet",
    OLD_SHEET,
    { gridSystem: "mga94", gridSheetName: OLD_SHEET.name },
    "mga94",
  ],
])("%s", (title, sheet, mapSettings, expected) => {
  expect(
    selectGridSystem({ sheet, mapSettings, preferredSystem: "mga2020" }),
  ).toBe(expected);
});
