import { readFile } from "node:fs/promises";

const EXERCISE_ITEMS_FILE = new URL(
  "../../dev/exercise-area/items.geojson",
  import.meta.url,
);

/** Taps the map at each `[x, y]` offset, in points, from the crosshair. */
export async function tapAroundCrosshair(phone, offsets) {
  await phone.map.waitUntilIdle();
  const { x, y, width, height } = await phone.page
    .getByTestId("crosshair")
    .boundingBox();

  for (const [offsetX, offsetY] of offsets) {
    await phone.page.mouse.click(
      x + width / 2 + offsetX,
      y + height / 2 + offsetY,
    );
    await phone.map.waitUntilIdle();
  }
}

/** Returns the saved items of the phone's current map. */
export function readSavedItems(phone) {
  return phone.runInApp(({ services, getFeature }) => {
    const mapData = getFeature("map-data").getMapData(services);
    return mapData.listItems(mapData.getCurrentMap().id);
  });
}

/** Adds the exercise area's items to the phone's current map. */
export async function addExerciseItems(phone) {
  const { features } = JSON.parse(await readFile(EXERCISE_ITEMS_FILE, "utf8"));
  const items = features.map(({ geometry, properties }) => ({
    ...properties,
    geometry,
    status: properties.status ?? properties.defendability ?? null,
  }));

  await phone.runInApp(async ({ services, getFeature }, fieldsList) => {
    const mapData = getFeature("map-data").getMapData(services);
    await mapData.importItems(mapData.getCurrentMap().id, fieldsList);
  }, items);
}

/** From the home screen, saves a point at the crosshair and returns to the home screen. */
export async function drawPoint(phone, name) {
  await phone.press("Draw");
  await phone.press("Add point");
  await phone.page.getByLabel("Name", { exact: true }).fill(name);
  await phone.press(/^Save to /);
  await phone.page.getByRole("heading", { name, exact: true }).waitFor();
  await phone.press("Close");
}
