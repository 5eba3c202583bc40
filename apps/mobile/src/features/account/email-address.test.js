import { parseEmailAddress } from "./email-address.js";

test.each([
  " Ann@Example.org ",
  "Ann Lee <ann@example.org>",
  "mailto:ann@example.org",
  "ann@example.org.",
])("parseEmailAddress reads %p", (text) => {
  expect(parseEmailAddress(text)).toBe("ann@example.org");
});

test.each([
  "ann",
  "ann@example",
  "ann@example.org, bo@example.org",
  "ann lee@example.org",
])("parseEmailAddress rejects %p", (text) => {
  expect(parseEmailAddress(text)).toBeNull();
});
