import { act, screen } from "@testing-library/react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { PositionReadout } from "./PositionReadout.js";

async function renderReadout(device) {
  const services = await createTestServices({ device });
  renderWithServices(<PositionReadout />, services);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return services;
}

test("a fix is shown as a grid reference with its accuracy", async () => {
  await renderReadout();

  expect(
    screen.getByLabelText("Your position: 56H KH 54351 73208, ±4 m"),
  ).toBeOnTheScreen();
});

test("no position is shown before the first fix", async () => {
  await renderReadout({ hasFix: false });

  expect(screen.getByText("Finding your position")).toBeOnTheScreen();
});

test("an old fix is shown with its age", async () => {
  const { simulator } = await renderReadout();

  simulator.setState({ hasFix: false });
  await act(() => jest.advanceTimersByTimeAsync(125_000));

  expect(screen.getByText("2 min old")).toBeOnTheScreen();
});

test("an approximate position is not shown as a grid reference", async () => {
  await renderReadout({ locationAccess: "approximate" });

  expect(screen.getByText("Precise location is off")).toBeOnTheScreen();
});
