import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";
import { launchPhotos } from "../../../test/photos.js";
import { renderWithServices } from "../../../test/render.js";
import {
  CameraScreen,
  PhotoImportScreen,
  PhotoPanel,
  PhotoPositionPanel,
} from "./index.js";

async function pressButton(label) {
  const button = await screen.findByRole("button", { name: label });
  await waitFor(() => expect(button).toBeEnabled());
  await userEvent.press(button);
}

test("the shutter saves the position and the note", async () => {
  const { services, listPhotos } = await launchPhotos({
    device: { position: { lat: -33.65, lon: 150.35 } },
  });
  renderWithServices(<CameraScreen />, services);

  await userEvent.type(await screen.findByLabelText("Add a note"), "Gate");
  await pressButton("Take photo");
  await screen.findByText("Photo added to My map");

  expect(await listPhotos()).toMatchObject([
    { lat: -33.65, lon: 150.35, note: "Gate" },
  ]);
});

test("a photo taken with no fix is kept unplaced", async () => {
  const { services, listDrafts } = await launchPhotos({
    fix: null,
    device: { hasFix: false },
  });
  renderWithServices(<CameraScreen />, services);

  await pressButton("Take photo");
  await screen.findByText("1 photo is not on a map yet");

  expect(listDrafts()).toMatchObject([{ position: null }]);
});

test("a sixth photo of an item is kept as a draft while Subscription is shown", async () => {
  const { services, createFullItem, listDrafts } = await launchPhotos();
  const routes = { subscription: () => <Text>Subscription</Text> };
  renderWithServices(<CameraScreen />, services, {
    routes,
    initialUrl: `/?itemId=${await createFullItem()}`,
  });

  await pressButton("Take photo");
  await screen.findByText("Subscription");

  expect(listDrafts()).toHaveLength(1);
});

test("a denied camera offers Settings", async () => {
  const { services } = await launchPhotos({
    device: { hasCameraAccess: false },
  });

  renderWithServices(<CameraScreen />, services);

  expect(
    await screen.findByRole("button", { name: "Open Settings" }),
  ).toBeOnTheScreen();
});

test("an import over an item's limit says so before anything is added", async () => {
  const { services, createFullItem, importPhotos } = await launchPhotos();
  await importPhotos([{}], { itemId: await createFullItem() });

  renderWithServices(<PhotoImportScreen />, services);

  expect(await screen.findByText("Dam can hold 5 photos")).toBeOnTheScreen();
});

test("a photo of an archived map cannot be deleted", async () => {
  const { services, addPhoto, mapData, mapId } = await launchPhotos();
  const photoId = await addPhoto();
  await mapData.archiveMap(mapId);

  renderWithServices(<PhotoPanel photoId={photoId} />, services);
  await screen.findByText("Navigate");

  expect(screen.queryByText("Delete")).toBeNull();
});

test("placing a draft that no longer exists shows no picker", async () => {
  const { services } = await launchPhotos();

  renderWithServices(<PhotoPositionPanel draftId="removed" />, services);

  expect(screen.queryByText("Place it here")).toBeNull();
});
