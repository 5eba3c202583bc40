import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";

const CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
const ROOT_DIRECTORY = path.join(import.meta.dirname, "..");
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Starts the Expo CLI, with no use of the internet, in a project directory relative to the repository. */
export function spawnExpo(
  projectDirectory,
  cliArguments,
  { env, stdout = "inherit" } = {},
) {
  return spawn(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd: path.join(ROOT_DIRECTORY, projectDirectory),
    env: { ...OFFLINE_ENVIRONMENT, ...process.env, ...env },
    stdio: ["ignore", stdout, "inherit"],
  });
}

/** Runs the Expo CLI to its end and resolves with its standard output. */
export async function runExpo(projectDirectory, cliArguments, { env } = {}) {
  const child = spawnExpo(projectDirectory, cliArguments, {
    env,
    stdout: "pipe",
  });
  const [chunks, [exitCode]] = await Promise.all([
    child.stdout.toArray(),
    once(child, "close"),
  ]);
  const output = Buffer.concat(chunks).toString();

  if (exitCode !== 0)
    throw new Error(
      `expo ${cliArguments.join(" ")} exited with code ${exitCode}:\n${output}`,
    );
  return output;
}
