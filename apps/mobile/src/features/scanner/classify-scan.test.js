import { classifyScan } from "./classify-scan.js";

const classifyText = (text) => classifyScan(text, { lat: -33.65, lon: 150.35 });

test.each([
  "https://maps.example.org/join/K7RD4MXP",
  "flankline://join?code=K7RD4MXP",
])("%s is an invite", (text) => {
  expect(classifyText(text)).toEqual({ kind: "invite", code: "K7RD4MXP" });
});

test.each([
  "geo:-33.657,150.361",
  "56H KH 553 727",
  "MGRS:56HKH553727",
  "GPS:-33.657,150.361",
  "56H KH 5535 727",
  "https://maps.apple.com/?ll=-33.657,150.361",
])("%s goes to search", (text) => {
  expect(classifyText(text).kind).toBe("position");
});

test.each([
  "javascript:alert(1)",
  "file:///sdcard/map.pdf",
  "tel:0412345678",
  "sms:000?body=-33.657,150.361",
  "flankline://pdf-import?url=https://example.org/a.pdf",
  "https://",
  "Hose 38 mm",
])("%s is only text", (text) => {
  expect(classifyText(text)).toEqual({ kind: "text", text });
});

test("a link's host is the one after its user name", () => {
  expect(classifyText("https://fire.example.gov@other.example/map").host).toBe(
    "other.example",
  );
});

test("a link to a PDF stays a link even when it carries coordinates", () => {
  expect(
    classifyText("https://example.org/Ops.PDF?lat=-33.6&lon=150.3"),
  ).toMatchObject({ kind: "link", isPdf: true });
});

test("a look-alike letter in a link's host is shown escaped", () => {
  const { host } = classifyScan("https://ex\u0430mple.org/", {
    lat: 0,
    lon: 0,
  });

  expect(host).toBe("ex%D0%B0mple.org");
});
