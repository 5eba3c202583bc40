import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromiumPath() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(
    (directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error(
      "Chromium is not on PATH; set CHROMIUM_PATH to its executable",
    );
  return executablePath;
}

/** Starts the installed Chromium, headless. */
export function launchChromium(options) {
  return chromium.launch({ executablePath: findChromiumPath(), ...options });
}
