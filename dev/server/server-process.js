import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { DEV_ENV } from "./environment.js";

const ENTRY_PATH = path.join(import.meta.dirname, "../../backend/src/index.js");
// As in the backend's `start` script.
const HEAP_LIMIT_OPTION = "--max-old-space-size=1024";

async function readListeningPort(output) {
  const lines = [];
  for await (const line of createInterface(output)) {
    const { msg, port } = JSON.parse(line);
    if (msg === "listening") return port;
    lines.push(line);
  }
  throw new Error(
    `server process exited before listening:\n${lines.join("\n")}`,
  );
}

/**
 * Runs the production entry point as its own process, on loopback.
 *
 * @param {{ databaseUrl: string, port?: number, env?: object }} options
 */
export async function spawnServerProcess({ databaseUrl, port = 0, env }) {
  const child = spawn(process.execPath, [HEAP_LIMIT_OPTION, ENTRY_PATH], {
    cwd: import.meta.dirname,
    env: {
      ...DEV_ENV,
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      LOG_LEVEL: "info",
      ...env,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitPromise = once(child, "exit");
  const listeningPort = await readListeningPort(child.stdout);
  child.stdout.removeAllListeners("data").resume();

  async function sendSignal(signal) {
    child.kill(signal);
    await exitPromise;
  }

  return {
    url: `http://127.0.0.1:${listeningPort}`,
    port: listeningPort,
    pid: child.pid,
    kill: () => sendSignal("SIGKILL"),
    stop: () => sendSignal("SIGTERM"),
  };
}
