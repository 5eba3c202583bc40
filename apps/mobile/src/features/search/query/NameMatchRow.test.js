import { screen } from "@testing-library/react-native";
import { renderWithServices } from "../../../../test/render.js";
import { createTestServices } from "../../../../test/services.js";
import { NameMatchRow } from "./NameMatchRow.js";

test("an item found by name shows its distance and direction", async () => {
  const entry = {
    name: "Dam",
    description: "Water Point",
    item: {
      type: "point",
      geometry: { type: "Point", coordinates: [150, -33.01] },
    },
  };

  renderWithServices(
    <NameMatchRow
      entry={entry}
      origin={{ source: "user", lat: -33, lon: 150 }}
    />,
    await createTestServices(),
  );

  expect(screen.getByText("Water Point · 1.11 km S of you")).toBeOnTheScreen();
});
