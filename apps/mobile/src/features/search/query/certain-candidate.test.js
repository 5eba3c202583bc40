import { parseCoordinateQuery } from "@flankline/core/coordinates";
import { getCertainCandidate } from "./certain-candidate.js";

const BLUE_MOUNTAINS = { lat: -33.65, lon: 150.35 };
const MADRID = { lat: 40.4, lon: -3.7 };

const findCertainText = (query, reference, gridSystem) =>
  getCertainCandidate(parseCoordinateQuery(query, { reference, gridSystem }))
    ?.text;

test("full MGRS needs no confirmation", () => {
  expect(findCertainText("56HKH553727", BLUE_MOUNTAINS, "mga2020")).toBe(
    "56H KH 553 727",
  );
});

test("full MGRS needs its datum confirmed while an older grid is in force", () => {
  expect(
    findCertainText("56HKH553727", BLUE_MOUNTAINS, "amg66"),
  ).toBeUndefined();
});

test("UTM needs its datum confirmed where older maps exist", () => {
  expect(
    findCertainText("56H 255350 6272750", BLUE_MOUNTAINS, "mga2020"),
  ).toBeUndefined();
});

test("UTM needs no confirmation where only WGS 84 applies", () => {
  expect(findCertainText("30T 440290 4474257", MADRID, "wgs84-utm")).toBe(
    "30T 440290 4474257",
  );
});

test("six figures always need their square confirmed", () => {
  expect(findCertainText("402 742", MADRID, "wgs84-utm")).toBeUndefined();
});
