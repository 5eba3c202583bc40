// Starts the server, the dashboard, the browser preview and Expo for a phone.
import { networkInterfaces } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import { startDashboardServer } from "./dashboard/index.js";
import { spawnExpo } from "./expo-cli.js";
import {
  DatabaseSetupError,
  SEED_USERS,
  startDevServer,
} from "./server/index.js";

const DEFAULT_DATABASE_URL =
  "postgres://postgres:postgres@localhost:5432/flankline_dev";
const PORTS = { server: 3000, dashboard: 5173, preview: 8081, phone: 8082 };
const POLL_INTERVAL_MS = 250;

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(
    ({ family, internal }) => family === "IPv4" && !internal,
  );
  if (!lanAddress)
    throw new Error("--lan needs a network interface with an IPv4 address");
  return lanAddress.address;
}

/** Resolves once Metro answers on `port`. */
async function waitForBundler(port) {
  const statusUrl = `http://localhost:${port}/status`;
  while (!(await fetch(statusUrl).catch(() => null)))
    await sleep(POLL_INTERVAL_MS);
}

function printAddresses(hostname, isLan) {
  console.log(`
Flankline is running. Press Ctrl-C to stop.

  App preview  http://localhost:${PORTS.preview}
  Dashboard    http://${hostname}:${PORTS.dashboard}
  Server       http://${hostname}:${PORTS.server}
  Phone        http://${hostname}:${PORTS.phone} (${isLan ? "enter this in the development build" : "add -- --lan to reach it over Wi-Fi"})

Sign in as any of these, or with a new address. The code is printed here.
  ${Object.values(SEED_USERS)
    .map((user) => user.email)
    .join("  ")}
`);
}

async function main() {
  const { lan: isLan } = parseArgs({
    options: { lan: { type: "boolean" } },
  }).values;
  const host = isLan ? "0.0.0.0" : "127.0.0.1";
  const hostname = isLan ? getLanAddress() : "localhost";
  const apiUrl = `http://${hostname}:${PORTS.server}`;

  const server = await startDevServer({
    databaseUrl: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    port: PORTS.server,
    host,
    publicUrl: apiUrl,
    onSignInCode: ({ email, code }) =>
      console.log(`Sign-in code for ${email}: ${code}`),
  });
  const dashboard = await startDashboardServer({
    apiUrl,
    port: PORTS.dashboard,
    host,
  });
  const bundlers = [
    spawnExpo(
      "dev/preview",
      ["start", "--port", String(PORTS.preview), "--localhost"],
      { env: { EXPO_PUBLIC_API_URL: apiUrl } },
    ),
    spawnExpo(
      "dev/phone",
      [
        "start",
        "--dev-client",
        "--port",
        String(PORTS.phone),
        isLan ? "--lan" : "--localhost",
      ],
      { env: { API_URL: apiUrl } },
    ),
  ];

  // Not awaited, so that a signal or a bundler's exit still ends the process.
  Promise.all([PORTS.preview, PORTS.phone].map(waitForBundler)).then(() =>
    printAddresses(hostname, isLan),
  );

  const exitCode = await new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
      process.on(signal, () => resolve(0));
    for (const bundler of bundlers) bundler.on("exit", () => resolve(1));
  });

  for (const bundler of bundlers) bundler.kill();
  await Promise.all([dashboard.stop(), server.stop()]);
  process.exit(exitCode);
}

main().catch((error) => {
  const isExpected =
    error instanceof DatabaseSetupError || error.code === "EADDRINUSE";
  console.error(isExpected ? error.message : error);
  process.exit(1);
});
