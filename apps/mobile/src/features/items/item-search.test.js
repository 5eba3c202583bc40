import { filterItems, sortItems } from "./item-search.js";

function buildItem(name, { lon = 0, ...fields } = {}) {
  return {
    type: "point",
    name,
    notes: "",
    geometry: { type: "Point", coordinates: [lon, 0] },
    ...fields,
  };
}

const listNames = (items) => items.map(({ name }) => name);

test("the filter ignores case and accents", () => {
  expect(
    listNames(
      filterItems([buildItem("Ōtaki Dam"), buildItem("Hut")], " otaki "),
    ),
  ).toEqual(["Ōtaki Dam"]);
});

test("the filter matches a symbol's status", () => {
  const items = [
    buildItem("Hut", {
      symbolCode: "aahs-general-asset",
      status: "not-defendable",
    }),
    buildItem("Dam"),
  ];

  expect(listNames(filterItems(items, "not defendable"))).toEqual(["Hut"]);
});

test("sorting by distance puts the nearest first, across the antimeridian too", () => {
  const items = [
    buildItem("Far", { lon: 175 }),
    buildItem("Near", { lon: -179 }),
  ];

  expect(listNames(sortItems(items, "distance", { lat: 0, lon: 179 }))).toEqual(
    ["Near", "Far"],
  );
});

test("sorting by name orders numbers by value", () => {
  expect(
    listNames(sortItems([buildItem("DP-10"), buildItem("DP-2")], "name")),
  ).toEqual(["DP-2", "DP-10"]);
});

test("sorting by distance measures to the nearest part of a line", () => {
  const geometry = {
    type: "LineString",
    coordinates: [
      [0.01, 0],
      [1, 0],
    ],
  };
  const items = [
    buildItem("Dam", { lon: 0.1 }),
    buildItem("Edge", { type: "line", geometry }),
  ];

  expect(listNames(sortItems(items, "distance", { lat: 0, lon: 0 }))).toEqual([
    "Edge",
    "Dam",
  ]);
});
