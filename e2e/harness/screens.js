import path from "node:path";
import { test } from "node:test";
import { openPhone } from "./phone.js";
import { applyTextScale } from "./text-scale.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../screenshots");
const PHONE_VARIANTS = [
  "phone-light",
  "phone-dark",
  "small-light",
  "small-dark",
  "phone-light-large",
];

/**
 * Declares a walk through some screens, which runs once for each size and theme, or for those
 * listed in the VARIANTS environment variable.
 *
 * @param {string} subject The start of each file name.
 * @param {(context: { t: object, openPhone: (options?: object) => Promise<object> }) => Promise<void>} visitScreens
 *   Each phone that it opens has `capture(name)`.
 * @param {{ includesTablet?: boolean }} [options]
 */
export function defineScreens(subject, visitScreens, { includesTablet } = {}) {
  const defaultVariants = includesTablet
    ? [...PHONE_VARIANTS, "tablet-light"]
    : PHONE_VARIANTS;

  for (const variant of process.env.VARIANTS?.split(",") ?? defaultVariants) {
    const [size, theme, textSize] = variant.split("-");
    const fontScale = textSize === "large" ? 2 : 1;

    async function openCapturingPhone(t, options) {
      const phone = await openPhone(t, {
        size,
        theme,
        pixelRatio: Number(process.env.PIXEL_RATIO ?? 1),
        ...options,
        device: { fontScale, ...options?.device },
      });

      async function captureScreen(name) {
        if (textSize === "large")
          await phone.page.evaluate(applyTextScale, fontScale);
        if (await phone.page.getByTestId("map").isVisible())
          await phone.map.waitUntilIdle();
        await phone.page.waitForFunction(() =>
          [...document.images].every((image) => image.complete),
        );
        await phone.page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, variant, `${subject}-${name}.png`),
        });
        if (textSize === "large") await phone.page.evaluate(applyTextScale, 1);
      }
      return { ...phone, capture: captureScreen };
    }

    test(`${subject} screens: ${variant}`, (t) =>
      visitScreens({
        t,
        openPhone: (options) => openCapturingPhone(t, options),
      }));
  }
}
