import { parseCoordinateQuery } from "@flankline/core/coordinates";
import { useStrings } from "../strings.js";
import { listReadingNotes } from "./reading-notes.js";

const OLD_SHEET = { name: "Katoomba", gridSystem: "amg66" };

function listNoteTexts(
  query,
  { source = "user", gridSystem = "mga2020", sheet = null } = {},
) {
  const origin = { source, lat: -33.65, lon: 150.35 };
  const [candidate] = parseCoordinateQuery(query, {
    reference: origin,
    gridSystem,
  }).candidates;
  return listReadingNotes(candidate, {
    origin,
    activeGrid: { gridSystem, sheet },
  }).map(({ key, values }) => useStrings.translate(key, values));
}

test("six figures name their grid and where they were resolved", () => {
  expect(listNoteTexts("553 727", { source: "centre" })).toEqual([
    "Read on MGA2020",
    "Nearest match to the map’s centre",
  ]);
});

test("a reading on an open sheet's grid names the sheet", () => {
  expect(
    listNoteTexts("553 727", { gridSystem: "amg66", sheet: OLD_SHEET }),
  ).toContain("Read on AMG66, the grid of Katoomba");
});

test("MGRS over an AMG66 sheet says that the grids differ", () => {
  expect(
    listNoteTexts("56H KH 553 727", { gridSystem: "amg66", sheet: OLD_SHEET }),
  ).toEqual(["Read on WGS 84, but Katoomba is on AMG66"]);
});

test("ten digits without a space get a warning that they may be a phone number", () => {
  expect(listNoteTexts("0412345678")).toContain(
    "Read as a grid reference. Check that it is not a phone number.",
  );
});

test("a mistyped band that is still valid gets a warning of its distance", () => {
  expect(listNoteTexts("56L KH 553 727")).toEqual([
    "This is a long way off. Check every letter and digit.",
  ]);
});

test("a position on a named datum says that it was converted", () => {
  expect(listNoteTexts("AGD84 56H 255350 6272750")).toEqual([
    "Converted from AGD84",
  ]);
});
