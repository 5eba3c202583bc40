import { resolveCrs } from "@flankline/core/crs";
import { getDatumWarning } from "./datum-warning.js";

const crs = resolveCrs({ epsg: 4272 });

test("an NZGD49 map of the Chatham Islands carries a warning", () => {
  const bounds = [-176.9, -44.1, -176.2, -43.7];

  expect(getDatumWarning({ crs, bounds })).toBe("outlying");
});

test("an NZGD49 map of Canterbury carries no warning", () => {
  const bounds = [172.4, -43.7, 172.8, -43.4];

  expect(getDatumWarning({ crs, bounds })).toBeNull();
});
