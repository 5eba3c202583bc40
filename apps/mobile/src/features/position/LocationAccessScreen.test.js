import { screen } from "@testing-library/react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { LocationDenied } from "./LocationAccessScreen.js";

afterEach(() => jest.useRealTimers());

test.each([
  ["ios", "Turn on Precise Location"],
  ["android", "Turn on Use precise location"],
])("the steps on %s use its own setting names", async (platform, expected) => {
  const services = await createTestServices({ device: { platform } });

  renderWithServices(<LocationDenied />, services);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
