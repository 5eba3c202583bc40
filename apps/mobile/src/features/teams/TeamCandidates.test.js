import { waitFor } from "@testing-library/react-native";
import { pressButton, renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { startMapData } from "../map-data/index.js";
import { getSession } from "../session/index.js";
import { TeamCandidates } from "./TeamCandidates.js";

const TEAM = {
  id: "team-1",
  candidates: [
    { userId: "user-2", callsign: "Creek 3", vehicleType: "tanker" },
  ],
};

test("a candidate is added without an email address", async () => {
  const services = await createTestServices();
  await startMapData(services);
  const session = getSession(services);
  await session.signIn({ token: "token", user: { id: "user-1" } });
  session.apiClient.addTeamCandidate = jest.fn();
  renderWithServices(<TeamCandidates team={TEAM} />, services);

  await pressButton("Add Creek 3");

  await waitFor(() =>
    expect(session.apiClient.addTeamCandidate).toHaveBeenCalledWith(
      "team-1",
      "user-2",
    ),
  );
});
