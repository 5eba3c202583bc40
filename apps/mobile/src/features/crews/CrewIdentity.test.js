import { screen } from "@testing-library/react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { startMapData } from "../map-data/index.js";
import { getSyncEngine } from "../sync/index.js";
import { CrewStatus } from "./CrewIdentity.js";

const CREW = { freshness: "live", isSharing: true, ageMs: 20_000 };

async function renderStatus({ failure }) {
  jest.useRealTimers();
  const services = await createTestServices();
  await startMapData(services);
  getSyncEngine(services).store.setState({ failure });

  renderWithServices(<CrewStatus crew={CREW} />, services);
}

test("a recent position is live on a connected phone", async () => {
  await renderStatus({ failure: null });

  expect(screen.getByText("Live now")).toBeOnTheScreen();
});

test("a recent position has its age on a disconnected phone", async () => {
  await renderStatus({ failure: { since: 0 } });

  expect(screen.getByText("20 s ago")).toBeOnTheScreen();
});
