import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after } from "node:test";
import { openPage } from "./page.js";
import { startServer } from "./server.js";

const SCREENSHOT_DIRECTORY = path.join(
  import.meta.dirname,
  "../../screenshots",
);

let buildPromise;

after(async () => {
  if (buildPromise) await rm(await buildPromise, { recursive: true });
});

async function buildTemporaryDashboard() {
  const { buildDashboard } = await import("@flankline/dev/dashboard/index.js");
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), "flankline-dashboard-"),
  );
  await buildDashboard(outputDirectory);
  return outputDirectory;
}

/** Like `startServer`, and also serves the dashboard's production build under its Content-Security-Policy. */
export async function startDashboardServer(t, options) {
  buildPromise ??= buildTemporaryDashboard();
  return startServer(t, { ...options, dashboardDirectory: await buildPromise });
}

/**
 * Opens the dashboard for the duration of test `t`.
 *
 * @param {import("node:test").TestContext} t
 * @param {object} options
 * @param {{ url: string }} options.server From `startDashboardServer`.
 * @param {{ token: string, user: object }} [options.account] Omit it to start signed out.
 */
export async function openDashboard(
  t,
  {
    server,
    account,
    path: initialPath = "/",
    theme = "light",
    viewport = { width: 1440, height: 900 },
  },
) {
  const page = await openPage(t, { viewport, colorScheme: theme });

  if (account) {
    const session = JSON.stringify({
      state: { token: account.token, user: account.user },
      version: 0,
    });
    await page.addInitScript(
      (text) => (localStorage["flankline.session"] ??= text),
      session,
    );
  }

  const dashboard = {
    page,
    openPath: (pagePath) => page.goto(`${server.url}/dashboard${pagePath}`),
    press: (name, role = "button") =>
      page.getByRole(role, { name, exact: true }).last().click(),
    waitForText: (text) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    /** Resolves when the map is at rest with its tiles drawn. */
    waitForMap: () =>
      page.locator('[data-testid="map"][aria-busy="false"]').waitFor(),

    async capture(name) {
      if (await page.getByTestId("map").isVisible())
        await dashboard.waitForMap();
      await page.waitForFunction(() =>
        [...document.images].every((image) => image.complete),
      );
      await page.screenshot({
        path: path.join(
          SCREENSHOT_DIRECTORY,
          `dashboard-${theme}`,
          `${name}.png`,
        ),
      });
    },
  };

  await dashboard.openPath(initialPath);
  return dashboard;
}
