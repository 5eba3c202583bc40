import { parseInviteCode } from "./invite-code.js";

test.each([
  "K7RD4MXP",
  " k7rd 4mxp ",
  "K7RD-4MXP",
  "K7RD–4MXP",
  "K 7 R D 4 M X P",
  "Invite code: K7RD 4MXP",
  "code for the team k7rd 4mxp mate",
  "https://maps.example.org/join/K7RD4MXP?source=sms",
  "HTTPS://MAPS.EXAMPLE.ORG/JOIN/K7RD4MXP",
  "flankline://join?code=K7RD4MXP",
  "Join “WEST EDGE” in Flankline: https://example.org/join/K7RD4MXPInvite code: K7RD 4MXP",
])("parseInviteCode reads %p", (text) => {
  expect(parseInviteCode(text)).toBe("K7RD4MXP");
});

test("a typed character is appended", () => {
  expect(parseInviteCode("K7r", "K7")).toBe("K7R");
});

test("a ninth typed character is ignored", () => {
  expect(parseInviteCode("K7RD4MXPQ", "K7RD4MXP")).toBe("K7RD4MXP");
});

test("a pasted code replaces the one in the field", () => {
  expect(parseInviteCode("AAAA2222K7RD 4MXP", "AAAA2222")).toBe("K7RD4MXP");
});
