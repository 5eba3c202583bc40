import { addExerciseItems, tapAroundCrosshair } from "../harness/drawing.js";
import { defineScreens } from "../harness/index.js";

const EXERCISE_CAMERA = {
  centre: { lat: -33.64458, lon: 150.34947 },
  zoom: 14,
};
const OPEN_GROUND = { lat: -33.6405, lon: 150.3685 };
const HEAD_OF_GULLY = { lat: -33.6432, lon: 150.3675 };
const CORNERS = [
  [-70, 30],
  [-40, -60],
  [80, -50],
  [110, 40],
];

function openPanel(phone, name, params = {}) {
  return phone.runInApp(
    ({ services, getFeature }, panel) =>
      getFeature("map").getPanelStore(services).setState({ panel }),
    { name, params, key: Date.now() },
  );
}

async function captureBasemaps(phone) {
  await phone.map.moveTo(EXERCISE_CAMERA);
  for (const style of ["street", "satellite", "terrain"]) {
    await phone.runInApp(
      ({ services, getFeature }, state) =>
        getFeature("map").getBasemapStore(services).setState(state),
      { style },
    );
    await phone.capture(`map-${style}`);
  }
}

async function captureItems(phone) {
  await phone.openRoute("/items");
  await phone.waitForText("13 items");
  await phone.capture("item-list");
  const filterField = phone.page.getByLabel("Name, symbol or notes");
  await filterField.fill("bridge");
  await phone.waitForText("No item matches");
  await phone.capture("item-list-no-match");
  await filterField.clear();
  await phone.press(/^Main fire/);
  await phone.waitForText("Perimeter");
  await phone.capture("item-area");
  await phone.press("Close");

  await phone.map.moveTo(EXERCISE_CAMERA);
  await phone.page
    .getByLabel("Helipad", { exact: true })
    .locator("img")
    .click();
  await phone.waitForText("items here");
  await phone.capture("item-chooser");
  await phone.press("Helipad");
  await phone.capture("item-point");

  await phone.openRoute("/items");
  await phone.press(/^West flank line/);
  await phone.waitForText("Length");
  await phone.capture("item-line");
  await phone.press("Edit");
  await phone.capture("edit-form");
  await phone.press("Edit shape");
  await phone.capture("edit-line");
  await phone.page
    .getByLabel(/^Point \d+$/)
    .nth(2)
    .dispatchEvent("click");
  await phone.capture("edit-vertex");
  await phone.press("Close");
  await phone.press("Close");
}

async function captureDrawing(phone) {
  await phone.press("Draw");
  await phone.press("Area");
  await phone.map.moveTo({ centre: OPEN_GROUND, zoom: 14.5 });
  await tapAroundCrosshair(phone, [...CORNERS, [10, -90]]);
  await phone.capture("draw-crossing");
  await phone.press("Undo");
  await phone.map.moveTo({ centre: { lat: -33.6435, lon: 150.372 } });
  await phone.press("Add point");
  await phone.map.moveTo({ centre: HEAD_OF_GULLY });
  await phone.capture("draw-area");

  await phone.press("Coordinate");
  await phone.page
    .getByLabel("Grid ref or coordinates")
    .fill("56H KH 5435 732");
  await phone.press("Use this position");
  await phone.capture("draw-coordinate-error");
  await phone.page.getByLabel("Grid ref or coordinates").fill("55H CU 543 732");
  await phone.capture("draw-coordinate");
  await phone.press("Close");

  await phone.press("Close");
  await phone.capture("draw-leave");
  await phone.press("Finish later");
  await phone.capture("draw-unfinished");
  await openPanel(phone, "draw", { position: OPEN_GROUND });
  await phone.capture("draw-conflict");
  await phone.press("Discard it and continue");

  await phone.press("Water Point", "radio");
  await phone.capture("save-point");
  await phone.press("See all");
  await phone.capture("save-picker");
  await phone.page.getByLabel("Filter symbols").fill("submarine");
  await phone.capture("save-picker-no-match");
  await phone.press("Close");
  await phone.press("NWCG", "radio");
  await phone.press("Drop Point", "radio");
  await phone.press("Repair status: None");
  await phone.press("Repair needed", "radio");
  await phone.capture("save-repair-status");
  await phone.press("AAHS", "radio");
  await phone.press("See all");
  await phone.press("Fire Direction", "radio");
  await phone.page.getByLabel("Notes").fill("Running up the gully");
  await phone.capture("save-direction");
  await phone.press("Save to My map");
  await phone.press("Delete");
  await phone.waitForText("Deleted Fire Direction");
  await phone.capture("item-deleted");
  await phone.page.getByRole("status").waitFor({ state: "detached" });
}

async function captureOtherTypes(phone) {
  await phone.press("Draw");
  await phone.press("Circle");
  await tapAroundCrosshair(phone, CORNERS.slice(0, 2));
  await phone.capture("draw-circle");
  await phone.press("Save");
  await phone.capture("save-circle");
  await phone.press("Close");
  await phone.press("Close");
  await phone.press("Discard");

  await phone.press("Draw");
  await phone.press("Label");
  await phone.press("Add point");
  await phone.press("Save to My map");
  await phone.waitForText("Type the text");
  await phone.capture("save-label-error");
  await phone.press("Close");
  await phone.press("Close");
  await phone.press("Discard");
}

async function captureTools(phone) {
  await phone.press("Measure");
  await phone.map.moveTo({
    centre: { lat: -33.632, lon: 150.372 },
    zoom: 14.5,
  });
  await tapAroundCrosshair(phone, CORNERS);
  await phone.capture("measure-distance");
  await phone.press("Area");
  await phone.capture("measure-area");
  await phone.press("Radius");
  await phone.capture("measure-radius");
  await phone.press("Close");

  await openPanel(phone, "rings");
  await phone.map.moveTo({
    centre: { lat: -33.6526, lon: 150.351 },
    zoom: 13.8,
  });
  await phone.capture("rings");
  await phone.press("Map centre", "radio");
  await phone.capture("rings-map-centre");
  await phone.press("An item", "radio");
  await phone.capture("rings-item");
  await phone.press("Close");
  await phone.press("Hide rings");
}

async function captureReadOnly(phone) {
  await phone.runInApp(async ({ services, getFeature }) => {
    const mapData = getFeature("map-data").getMapData(services);
    const { id } = mapData.getCurrentMap();
    await mapData.archiveMap(id);
    await mapData.switchMap(id);
  });
  await phone.openRoute("/items");
  await phone.press(/^Main fire/);
  await phone.waitForText("Perimeter");
  await phone.capture("item-read-only");
}

defineScreens(
  "drawing",
  async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.openRoute("/items");
    await phone.waitForText("No items yet");
    await phone.capture("item-list-empty");
    await phone.press("Back");
    await addExerciseItems(phone);

    await captureBasemaps(phone);
    await captureItems(phone);
    await captureDrawing(phone);
    await captureOtherTypes(phone);
    await captureTools(phone);
    await captureReadOnly(phone);
  },
  { includesTablet: true },
);
