import { parseBoundsParameter } from "./download-route.js";

test("bounds may cross the antimeridian", () => {
  expect(parseBoundsParameter("179,-18,-179,-17")).toEqual([
    179, -18, -179, -17,
  ]);
});

test.each([undefined, "150,-34,151", "-34,150,-33,151", "150,-34,150,-33"])(
  "bounds %s are ignored",
  (text) => {
    expect(parseBoundsParameter(text)).toBeNull();
  },
);
