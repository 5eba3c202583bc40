import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import {
  useItemChildBudget,
  useMapChildReservation,
  useTrackChildBudget,
} from "./map-child-budget.js";

function Budgets({ layerChildCount }) {
  const trackBudget = useTrackChildBudget();
  useMapChildReservation(layerChildCount);
  useMapChildReservation(trackBudget, "tracks");

  return <Text>{`tracks ${trackBudget}, items ${useItemChildBudget()}`}</Text>;
}

test("past tracks give way to other layers, so that the map stays within 400 children", async () => {
  jest.useRealTimers();
  renderWithServices(
    <Budgets layerChildCount={200} />,
    await createTestServices(),
  );

  expect(screen.getByText("tracks 40, items 140")).toBeOnTheScreen();
});
