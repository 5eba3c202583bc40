/** Hands fixes to the app as the background location task does, and waits until they are stored. */
export function deliverFixes(phone, fixes) {
  return phone.runInApp(
    ({ services, getFeature }, batch) =>
      getFeature("home").receiveBackgroundFixes(services, batch),
    fixes,
  );
}

/** Presses a button that starts a track, and waits until it is recording. */
export async function startTrack(phone, buttonName = "Record") {
  await phone.press(buttonName);
  await phone.page
    .getByRole("button", { name: "Pause", exact: true })
    .waitFor();
}

/** Resolves when every map in the page has loaded, including a track's small map. */
export function waitForTrackMaps(phone) {
  return phone.page.waitForFunction(() =>
    [...document.querySelectorAll(".maplibregl-map")].every(
      ({ maplibreMap }) =>
        maplibreMap.getStyle()?.layers.length > 0 && maplibreMap.loaded(),
    ),
  );
}
