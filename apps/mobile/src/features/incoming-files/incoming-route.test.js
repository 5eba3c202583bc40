import { decodeFileParameter, redirectSystemPath } from "./incoming-route.js";

test.each([
  "content://com.android.providers.downloads.documents/document/raw%3A%2Fops.pdf?a=1&b=2",
  "file:///private/var/mobile/Documents/Inbox/Ōhau%20ops.pdf",
])("%s reaches the screen unchanged", (uri) => {
  const [pathname, parameter] = redirectSystemPath({ path: uri }).split(
    "?file=",
  );

  expect([
    pathname,
    decodeFileParameter(decodeURIComponent(parameter)),
  ]).toEqual(["/open-file", uri]);
});

test("an invite link is left to the router", () => {
  expect(redirectSystemPath({ path: "flankline://join?code=ABCD2345" })).toBe(
    "flankline://join?code=ABCD2345",
  );
});

test("a malformed parameter is refused", () => {
  expect(decodeFileParameter("https://example.org")).toBeNull();
});
