import { createSimulatedWalk } from "@flankline/dev/fakes/simulated-walk.js";
import { act, fireEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { screen } from "expo-router/testing-library";
import { pressButton, renderWithServices } from "../../../../test/render.js";
import { createTestServices } from "../../../../test/services.js";
import { getMapData, startMapData } from "../../map-data/index.js";
import { getPositionTracker } from "../../position/index.js";
import { getTrackRecorder } from "./recorder-instance.js";
import { RecordingBar } from "./RecordingBar.js";
import { RecordToolButton } from "./RecordToolButton.js";

const ROUTES = { "location-access": () => null, subscription: () => null };

async function pressRecord(device) {
  const services = await createTestServices({
    device: { hasFix: false, ...device },
  });
  jest.spyOn(services.backgroundLocation, "requestPermission");
  await startMapData(services);
  await getPositionTracker(services).refreshSubscriptions();
  renderWithServices(
    <>
      <RecordingBar />
      <RecordToolButton />
    </>,
    services,
    { routes: ROUTES },
  );

  await pressButton("Record");
  return services;
}

test("the system is asked for background location only after the reason is shown", async () => {
  const { backgroundLocation } = await pressRecord({
    hasBackgroundLocationAccess: false,
  });
  expect(backgroundLocation.requestPermission).not.toHaveBeenCalled();

  await pressButton("Continue");

  expect(backgroundLocation.requestPermission).toHaveBeenCalledTimes(1);
});

test("a banner shows while background location is refused", async () => {
  await pressRecord({ hasBackgroundLocationAccess: false });

  await pressButton("Record only while open");

  expect(screen.getByText("Keep Flankline open to record")).toBeOnTheScreen();
});

test("a banner shows when location is turned off during a recording", async () => {
  const services = await pressRecord();

  services.simulator.setState({ locationAccess: "disabled" });
  await act(getPositionTracker(services).refreshSubscriptions);

  expect(
    screen.getByText("Location is off, so nothing is being recorded"),
  ).toBeOnTheScreen();
});

test.each(["denied", "approximate"])(
  "%s location opens the explanation and records nothing",
  async (locationAccess) => {
    const services = await pressRecord({ locationAccess });

    expect(screen).toHavePathname("/location-access");
    expect(getTrackRecorder(services).store.getState().track).toBeNull();
  },
);

test("a track that has not moved cannot be saved", async () => {
  await pressRecord();

  await pressButton("Stop");

  expect(screen.getByText("Nothing to save yet")).toBeOnTheScreen();
});

test("at the item limit, the typed name outlasts the visit to Subscription", async () => {
  const services = await pressRecord();
  const mapData = getMapData(services);
  const point = {
    type: "point",
    geometry: { type: "Point", coordinates: [150, -33] },
  };
  await act(() =>
    mapData.changeItems(mapData.getCurrentMap().id, {
      create: Array(200).fill(point),
    }),
  );
  await act(() =>
    getPositionTracker(services).receiveFixes(
      createSimulatedWalk().generateWalkFixes({ distanceM: 100 }),
    ),
  );
  await pressButton("Stop");
  fireEvent.changeText(screen.getByLabelText("Name"), "East flank");

  await pressButton(/^Save to/);
  expect(screen).toHavePathname("/subscription");
  await act(async () => router.back());
  await pressButton("Stop");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("East flank");
});
