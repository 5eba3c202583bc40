import { chooseHeading } from "./heading-source.js";

test.each([
  ["a walker with a working sensor gets its heading", "ok", 1.5, 125],
  ["a driver gets the GPS course", "ok", 15, 200],
  ["a walker under interference gets the GPS course", "interference", 1.5, 200],
  [
    "someone standing under interference gets no heading",
    "interference",
    0.2,
    null,
  ],
])("%s", (title, status, speed, expectedDeg) => {
  expect(
    chooseHeading({ status, headingDeg: 125 }, { speed, headingDeg: 200 })
      .headingDeg,
  ).toBe(expectedDeg);
});
