import { openPage } from "./page.js";
import { createMapDriver } from "./phone-map.js";

const PREVIEW_URL = process.env.PREVIEW_URL ?? "http://localhost:8081";
// Chromium refuses this port without connecting, so a phone with no server sends nothing.
const UNREACHABLE_API_URL = "http://127.0.0.1:9";

/** Viewports and safe-area insets, in points. */
export const SCREEN_SIZES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 30 } },
  small: { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
};

async function loadApp(page, route) {
  const bundleResponse = page.waitForResponse(
    (response) => response.request().resourceType() === "script",
    { timeout: 0 },
  );
  await page.goto(PREVIEW_URL + route);
  const response = await bundleResponse;
  if (response.status() >= 400) {
    // Chromium discards the body of a failed script.
    const { message } = await (await fetch(response.url())).json();
    throw new Error(`preview bundle failed: ${message.slice(0, 900)}`);
  }

  await page.waitForFunction(() => window.preview);
  await page.evaluate(() => window.preview.waitUntilStarted());
  await page.getByRole("button").first().waitFor();
}

/**
 * Installs the app on a new simulated phone and opens it, for the duration of test `t`.
 *
 * @param {import("node:test").TestContext} t
 * @param {object} [options]
 * @param {{ url: string }} [options.server] From `startServer`.
 * @param {{ token: string, user: object }} [options.account] Signs in, from the server's `signIn` or `createUser`.
 * @param {object} [options.device] Initial simulator state.
 * @param {keyof SCREEN_SIZES} [options.size]
 */
export async function openPhone(
  t,
  {
    server,
    account,
    device,
    route = "/",
    size = "phone",
    theme = "light",
    pixelRatio = 1,
  } = {},
) {
  const { insets, ...viewport } = SCREEN_SIZES[size];
  const page = await openPage(t, {
    viewport,
    colorScheme: theme,
    deviceScaleFactor: pixelRatio,
    hasTouch: true,
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });

  // Against a development server, an edited file must not reload the app during a test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await page.addInitScript(
    (state) => {
      if (window === window.top)
        localStorage.simulator ??= JSON.stringify(state);
    },
    { apiUrl: server?.url ?? UNREACHABLE_API_URL, ...device },
  );
  await loadApp(page, route);

  const phone = {
    page,
    map: createMapDriver(page),
    /** Presses the last visible control with this role and accessible name; a sheet is last in the page. */
    press: (name, role = "button") =>
      page.getByRole(role, { name, exact: true }).last().click(),
    waitForText: (text) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    setDevice: (state) =>
      page.evaluate(
        (changes) => window.preview.services.simulator.setState(changes),
        state,
      ),
    readDeviceLog: () => page.evaluate(() => window.preview.services.deviceLog),
    openRoute: (href) =>
      page.evaluate((target) => window.preview.router.push(target), href),
    restartApp: () => loadApp(page, "/"),

    /** Runs `callback({ services, getFeature, router }, argument)` inside the app. */
    async runInApp(callback, argument) {
      const preview = await page.evaluateHandle(() => window.preview);
      return preview.evaluate(callback, argument);
    },

    /** Makes a shared map of the signed-in account the current map. */
    openSharedMap: (mapId) =>
      phone.runInApp(async ({ services, getFeature }, id) => {
        const mapData = getFeature("map-data").getMapData(services);
        await mapData.refreshMaps();
        await mapData.switchMap(id);
      }, mapId),
  };

  if (account) {
    await phone.runInApp(
      ({ services, getFeature }, credentials) =>
        getFeature("session").getSession(services).signIn(credentials),
      { token: account.token, user: account.user },
    );
  }
  return phone;
}
