import { screen } from "@testing-library/react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { startMapData } from "../map-data/index.js";
import { getSession } from "../session/index.js";
import { MemberList } from "./MemberList.js";

const buildMember = (userId, callsign, role) => ({
  userId,
  callsign,
  role,
  directRole: role,
  vehicleType: "tanker",
  teamIds: [],
});

async function renderAsOwner({ otherRole }) {
  jest.useRealTimers();
  const services = await createTestServices();
  await startMapData(services);
  const session = getSession(services);
  await session.signIn({ token: "token", user: { id: "user-1" } });
  session.apiClient.listMembers = async () => ({
    teams: [],
    members: [
      buildMember("user-1", "Ridge 1", "owner"),
      buildMember("user-2", "Air 4", otherRole),
    ],
  });

  renderWithServices(
    <MemberList map={{ id: "map-1", role: "owner" }} />,
    services,
  );
  await screen.findByText("Air 4");
}

test("the only Owner is not offered another role", async () => {
  await renderAsOwner({ otherRole: "viewer" });

  expect(screen.queryByLabelText("Role of Ridge 1: Owner")).toBeNull();
});

test("one of two Owners is offered another role", async () => {
  await renderAsOwner({ otherRole: "owner" });

  expect(screen.getByLabelText("Role of Ridge 1: Owner")).toBeOnTheScreen();
});
