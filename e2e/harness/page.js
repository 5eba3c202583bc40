import { after } from "node:test";
import { launchChromium } from "./browser.js";

const ACTION_TIMEOUT_MS = Number(process.env.E2E_TIMEOUT_MS ?? 45_000);

let browserPromise;

after(async () => (await browserPromise)?.close());

/** Opens a page with its own storage, for the duration of test `t`. Its errors go to the test's output. */
export async function openPage(t, contextOptions) {
  browserPromise ??= launchChromium({ args: ["--font-render-hinting=none"] });
  const context = await (
    await browserPromise
  ).newContext({
    locale: "en-AU",
    timezoneId: "Australia/Sydney",
    reducedMotion: "reduce",
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(4 * ACTION_TIMEOUT_MS);
  t.after(() => context.close());

  const page = await context.newPage();
  page.on("pageerror", (error) =>
    console.error(`page error: ${error.stack?.slice(0, 600)}`),
  );
  page.on("console", (message) => {
    const isFailedRequest = message
      .text()
      .startsWith("Failed to load resource");
    if (message.type() === "error" && !isFailedRequest)
      console.error(`console error: ${message.text().slice(0, 600)}`);
  });
  return page;
}
