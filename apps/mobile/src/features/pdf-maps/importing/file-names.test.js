import { sanitizeFileName, suggestMapName } from "./file-names.js";

test.each([
  ["Ōhau ops.PDF", "Ōhau ops.pdf"],
  ["Div A/B: night.pdf", "Div A B  night.pdf"],
  ["../ops", "ops.pdf"],
  ["", "map.pdf"],
  [`${"a".repeat(300)}.pdf`, `${"a".repeat(200)}.pdf`],
  [`${"火".repeat(300)}.pdf`, `${"火".repeat(66)}.pdf`],
])("sanitizeFileName case %#", (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test("a map's name is its file's words", () => {
  expect(suggestMapName("kestrel-ridge_ops.pdf", "Layout 1")).toBe(
    "Kestrel ridge ops",
  );
});

test("a map's name keeps the hyphens of a date", () => {
  expect(suggestMapName("ops_2026-10-17.pdf", null)).toBe("Ops 2026-10-17");
});

test("a map's name takes the capitals of a matching title", () => {
  expect(suggestMapName("kestrel-ridge.pdf", "Kestrel Ridge")).toBe(
    "Kestrel Ridge",
  );
});
