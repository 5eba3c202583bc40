import { listNavigationLinks } from "./navigation-links.js";

const TARGET = { lat: -33.6565, lon: 150.3469, name: "Dam (east) & gate" };

const findUrl = (app, device) =>
  listNavigationLinks(TARGET, device).find((link) => link.app === app)?.url;

test.each([
  [
    "apple",
    "ios",
    "18.3.2",
    "https://maps.apple.com/?daddr=-33.656500,150.346900&dirflg=d",
  ],
  [
    "apple",
    "ios",
    "26.0",
    "https://maps.apple.com/directions?destination=-33.656500,150.346900&mode=driving",
  ],
  [
    "google",
    "ios",
    "18.4",
    "https://www.google.com/maps/dir/?api=1&destination=-33.656500%2C150.346900&travelmode=driving",
  ],
  [
    "waze",
    "android",
    35,
    "https://waze.com/ul?ll=-33.656500%2C150.346900&navigate=yes",
  ],
  [
    "other",
    "android",
    35,
    "geo:0,0?q=-33.656500,150.346900(Dam%20%28east%29%20%26%20gate)",
  ],
  ["apple", "android", 35, undefined],
])(
  "the %s link on %s %s is %s",
  (app, platform, systemVersion, expectedUrl) => {
    expect(findUrl(app, { platform, systemVersion })).toBe(expectedUrl);
  },
);

test("a name that ends in half an emoji still gives a geo link", () => {
  const links = listNavigationLinks(
    { ...TARGET, name: "Dam\uD83D" },
    { platform: "android", systemVersion: 35 },
  );

  expect(links.at(-1).url).toBe("geo:0,0?q=-33.656500,150.346900(Dam)");
});
