import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderWithServices } from "../../../../test/render.js";
import { createTestServices } from "../../../../test/services.js";
import { getLastSyncStore, getSyncEngine } from "../../sync/index.js";
import { useSituationTimeMs } from "./use-situation-time.js";

function SituationTime({ map }) {
  return <Text>{useSituationTimeMs(map) ?? "now"}</Text>;
}

async function renderSituationTime(map, { hasSyncFailed }) {
  jest.useRealTimers();
  const services = await createTestServices();
  getLastSyncStore(services).setState({ syncedAt: 60_000 });
  if (hasSyncFailed)
    getSyncEngine(services).store.setState({ failure: { error: new Error() } });

  await renderWithServices(<SituationTime map={map} />, services);
}

test.each([
  ["a connected shared map", { kind: "shared" }, false, "now"],
  ["a disconnected shared map", { kind: "shared" }, true, "60000"],
  ["a disconnected private map", { kind: "private" }, true, "now"],
  ["an archived map", { kind: "shared", archivedAt: 5000 }, true, "5000"],
])("the situation time of %s", async (_title, map, hasSyncFailed, expected) => {
  await renderSituationTime(map, { hasSyncFailed });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
