import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { renderWithServices } from "../../test/render.js";
import { createTestServices } from "../../test/services.js";
import { ListRow } from "./ListRow.js";

test("at 200% text size, a row's value does not share the title's line", async () => {
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 2 },
  });

  renderWithServices(
    <ListRow title="Bearings" value="True north" />,
    await createTestServices(),
  );

  expect(screen.getByText("True north")).not.toHaveStyle({
    textAlign: "right",
  });
});
