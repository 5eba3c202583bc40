import { screen } from "@testing-library/react-native";
import { pressButton, renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { getMapData, startMapData } from "../map-data/index.js";
import { getSession } from "../session/index.js";
import { FirstRunCard } from "./FirstRunCard.js";

async function renderCard(sharedMapNames) {
  const services = await createTestServices();
  await startMapData(services);
  const mapData = getMapData(services);
  const session = getSession(services);
  await session.signIn({ token: "token", user: { id: "user-1" } });
  for (const name of sharedMapNames) {
    session.apiClient.joinMap = async () => ({
      id: name,
      name,
      state: "active",
      role: "editor",
      updatedAt: 0,
    });
    await mapData.joinMap("K7RD4MXP");
  }

  renderWithServices(<FirstRunCard />, services, {
    routes: { maps: () => null },
  });
  return mapData;
}

afterEach(() => jest.useRealTimers());

test("the card opens the account's only shared map", async () => {
  const mapData = await renderCard(["Kestrel"]);

  await pressButton("Open it");

  expect(mapData.getCurrentMap().name).toBe("Kestrel");
});

test("the card leads to Maps when the account has several shared maps", async () => {
  await renderCard(["Kestrel", "Currawong"]);

  await pressButton("Choose one");

  expect(screen).toHavePathname("/maps");
});
