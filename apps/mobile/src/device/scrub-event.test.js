import { scrubEvent } from "./scrub-event.js";

test.each([
  ["lat -33.65265 is invalid", "lat [redacted] is invalid"],
  ["no tile at 56H KH 54351 73208", "no tile at [redacted]"],
  ["user ridge1@example.org failed", "user [redacted] failed"],
  ["header Bearer abc123", "header [redacted]"],
  [
    "GET https://example.org/tiles/14/15034/9819 failed",
    "GET [redacted] failed",
  ],
])("scrubEvent redacts %p", (value, expected) => {
  expect(
    scrubEvent({ exception: { values: [{ value }] } }).exception.values[0]
      .value,
  ).toBe(expected);
});

test("scrubEvent removes the user", () => {
  expect(
    scrubEvent({ user: { email: "ridge1@example.org" } }),
  ).not.toHaveProperty("user");
});
