/** Drives the home map of a preview page. */
export function createMapDriver(page) {
  const mapElement = page.getByTestId("map");

  /** Resolves when the camera has been at rest, with every tile loaded, for several frames. */
  function waitUntilIdle() {
    return mapElement.evaluate(async ({ maplibreMap }) => {
      const deadlineMs = performance.now() + 30_000;
      for (let idleFrameCount = 0; idleFrameCount < 6;) {
        if (performance.now() > deadlineMs)
          throw new Error("map was not idle within 30000 ms");
        await new Promise(requestAnimationFrame);
        idleFrameCount =
          maplibreMap.loaded() && !maplibreMap.isMoving()
            ? idleFrameCount + 1
            : 0;
      }
    });
  }

  /** Returns the screen point `{ x, y }` of a `{ lat, lon }`. */
  async function projectPosition(position) {
    await waitUntilIdle();
    return mapElement.evaluate(
      ({ maplibreMap }, lonLat) => ({ ...maplibreMap.project(lonLat) }),
      position,
    );
  }

  async function clickPosition(position, button) {
    const { x, y } = await projectPosition(position);
    await page.mouse.click(x, y, { button });
  }

  return {
    waitUntilIdle,
    projectPosition,
    tapPosition: (position) => clickPosition(position, "left"),
    longPressPosition: (position) => clickPosition(position, "right"),

    /** Takes any of `{ centre, zoom, headingDeg }`. */
    async moveTo(camera) {
      await page.evaluate((target) => {
        const { services, getFeature } = window.preview;
        getFeature("map").getMapCamera(services).moveTo(target);
      }, camera);
      await waitUntilIdle();
    },
  };
}
