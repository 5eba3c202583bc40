import { countSymbolColumns } from "./symbol-suggestions.js";

test.each([
  ["Staging Area", 4],
  ["Emergency Alert Warning Area", 3],
  ["Thunderstorm", 3],
])("a row with %s has %i tiles", (name, expectedCount) => {
  expect(countSymbolColumns([{ name: "Helipad" }, { name }])).toBe(
    expectedCount,
  );
});
