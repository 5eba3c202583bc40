import path from "node:path";

/** Returns the path of a file of the exercise area. */
export const getSamplePath = (fileName) =>
  path.join(import.meta.dirname, "../../dev/exercise-area", fileName);

/** Presses a button that opens the picker, and picks a path or Playwright's `{ name, mimeType, buffer }`. */
export async function pickPdf(phone, file, buttonName = "Import a PDF map") {
  await phone.press(buttonName);
  await phone.page.getByLabel("Choose a file").setInputFiles(file);
}

/** Resolves when a sheet is open and its tiles are drawn. */
export async function waitForOpenedSheet(phone) {
  await phone.page.getByRole("button", { name: "Fit", exact: true }).waitFor();
  await phone.map.waitUntilIdle();
}

/** From the library, imports a file with the review's own choices, and waits for it to open. */
export async function importPdf(phone, file) {
  await pickPdf(phone, file);
  await phone.press("Add this map");
  await waitForOpenedSheet(phone);
}

/** Crops the opened sheet to its neatline, and waits until its edge tiles exist. */
export async function cropSheet(phone) {
  await phone.press("Margins", "switch");
  await phone.waitForText("Cropped");
}

/** Returns the path of every file that the app has stored. */
export function listPhoneFiles(phone) {
  return phone.runInApp(({ services }) => services.fileSystem.listFiles());
}
