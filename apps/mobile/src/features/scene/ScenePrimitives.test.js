import { render, screen } from "@testing-library/react-native";
import { ServicesContext } from "../../runtime/index.js";
import { ScenePrimitives } from "./ScenePrimitives.js";

const IOS_SERVICES = {
  platform: "ios",
  mapComponents: { Marker: "Marker", Polygon: "Polygon" },
};

const buildElement = (scene) => (
  <ServicesContext value={IOS_SERVICES}>
    <ScenePrimitives scene={scene} />
  </ServicesContext>
);

const buildMarker = (key, zIndex) => ({
  key,
  zIndex,
  coordinate: [0, 0],
  markerId: "plain--blue",
});

const buildTriangle = (apex) => ({
  key: "fill",
  rings: [[[0, 0], [1, 0], apex, [0, 0]]],
  fillColour: "#1668B8",
});

const listNativeViews = (type) => screen.UNSAFE_root.findAllByType(type);

test("markers are mounted in key order, whatever their order in the scene", () => {
  render(buildElement({ markers: [buildMarker("b"), buildMarker("a")] }));

  expect(
    listNativeViews("Marker").map(({ props }) => props.identifier),
  ).toEqual(["a", "b"]);
});

test("a marker whose zIndex changes is a new native view", () => {
  render(buildElement({ markers: [buildMarker("a", 2)] }));
  const [firstView] = listNativeViews("Marker");

  screen.rerender(buildElement({ markers: [buildMarker("a", 5)] }));

  expect(listNativeViews("Marker").includes(firstView)).toBe(false);
});

test("on iOS, a polygon with a moved vertex is a new native view", () => {
  render(buildElement({ polygons: [buildTriangle([1, 1])] }));
  const [firstView] = listNativeViews("Polygon");

  screen.rerender(buildElement({ polygons: [buildTriangle([1, 2])] }));

  expect(listNativeViews("Polygon").includes(firstView)).toBe(false);
});
