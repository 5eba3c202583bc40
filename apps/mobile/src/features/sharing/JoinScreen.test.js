import { ApiError } from "@flankline/api-client";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { startMapData } from "../map-data/index.js";
import { getSession } from "../session/index.js";
import { JoinScreen } from "./JoinScreen.js";

async function previewInvite(code) {
  if (code !== "K7RD4MXP")
    throw new ApiError({ code: "invite_invalid", status: 404 });
  return {
    mapName: "Kestrel",
    ownerName: "Ridge 1",
    memberCount: 3,
    role: null,
  };
}

async function enterInviteCode(text) {
  jest.useRealTimers();
  const services = await createTestServices();
  await startMapData(services);
  const session = getSession(services);
  await session.signIn({ token: "token", user: { id: "user-1" } });
  session.apiClient.previewInvite = previewInvite;

  renderWithServices(<JoinScreen />, services);
  fireEvent.changeText(screen.getByLabelText("Invite code"), text);
}

test("a code typed in lower case with a space finds its map", async () => {
  await enterInviteCode("k7rd 4mxp");

  expect(await screen.findByText("Kestrel")).toBeOnTheScreen();
});

test("a rotated code is no longer valid", async () => {
  await enterInviteCode("K7RD4MXQ");

  expect(await screen.findByText("Invite no longer valid")).toBeOnTheScreen();
});

test("a character that no code has is pointed out", async () => {
  await enterInviteCode("K7RO4MXP");

  expect(screen.getByText(/never has the digits 0 or 1/)).toBeOnTheScreen();
});
