import fc from "fast-check";
import { getLinkFileName, parsePdfLink } from "./pdf-link.js";

test.each([
  [
    "a plain link",
    "https://example.org/ops.pdf",
    "https://example.org/ops.pdf",
  ],
  [
    "a link with no scheme",
    " example.org/ops.pdf\n",
    "https://example.org/ops.pdf",
  ],
  [
    "a capitalised scheme",
    "Https://example.org/Ops.PDF",
    "https://example.org/Ops.PDF",
  ],
  [
    "a link in a sentence",
    "Tonight's map: https://example.org/ops.pdf. Thanks",
    "https://example.org/ops.pdf",
  ],
  [
    "spaces in the file name",
    "https://example.org/Div A ops.pdf",
    "https://example.org/Div%20A%20ops.pdf",
  ],
  [
    "brackets and a stray percent sign",
    "https://example.org/ops[80%].pdf",
    "https://example.org/ops%5B80%25%5D.pdf",
  ],
  [
    "a signed link",
    "https://example.org/ops.pdf?key=a%2Fb&n=1",
    "https://example.org/ops.pdf?key=a%2Fb&n=1",
  ],
  [
    "a link with no extension",
    "https://example.org/get?id=4 tonight",
    "https://example.org/get?id=4",
  ],
  [
    "a Dropbox share link",
    "https://www.dropbox.com/scl/fi/a/ops.pdf?rlkey=k&dl=0",
    "https://www.dropbox.com/scl/fi/a/ops.pdf?rlkey=k&dl=1",
  ],
  [
    "a Google Drive share link",
    "https://drive.google.com/file/d/1A_b-c/view?usp=sharing",
    "https://drive.google.com/uc?export=download&id=1A_b-c",
  ],
])("parses %s", (description, text, expected) => {
  expect(parsePdfLink(text)).toBe(expected);
});

test.each([
  "",
  "ops.pdf",
  "the night map",
  "file:///data/ops.pdf",
  "ftp://example.org/ops.pdf",
  "https://",
])("refuses %j", (text) => {
  expect(parsePdfLink(text)).toBeNull();
});

test("any text gives null or an http link with no white space", () => {
  const fragment = fc.oneof(
    fc.string(),
    fc.constantFrom("https://", "a.b/", ".pdf", "\t", "\n", "?"),
  );
  const property = fc.property(fc.array(fragment), (fragments) => {
    const url = parsePdfLink(fragments.join(""));
    return url === null || /^https?:\/\/\S+$/.test(url);
  });

  expect(
    fc.check(property, { seed: 1, numRuns: 500 }).counterexample,
  ).toBeNull();
});

test("a link's file name is decoded and has no query", () => {
  expect(getLinkFileName("https://example.org/Div%20A.pdf?key=a/b")).toBe(
    "Div A.pdf",
  );
});

test("a link's file name keeps a stray percent sign", () => {
  expect(getLinkFileName("https://example.org/80%.pdf")).toBe("80%.pdf");
});
