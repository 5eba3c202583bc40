import path from "node:path";
import { build, createServer } from "vite";

const DASHBOARD_ROOT = path.join(import.meta.dirname, "../../apps/dashboard");

/** Starts Vite's development server for the dashboard, as a client of the backend at `apiUrl`. */
export async function startDashboardServer({
  apiUrl,
  port = 5173,
  host = "127.0.0.1",
}) {
  const viteServer = await createServer({
    root: DASHBOARD_ROOT,
    logLevel: "warn",
    clearScreen: false,
    server: { port, host },
    define: { "import.meta.env.VITE_API_URL": JSON.stringify(apiUrl) },
  });
  await viteServer.listen();

  return {
    url: viteServer.resolvedUrls.local[0],
    stop: () => viteServer.close(),
  };
}

/** Writes the dashboard's production build to `outputDirectory`. */
export async function buildDashboard(outputDirectory) {
  await build({
    root: DASHBOARD_ROOT,
    logLevel: "error",
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      reportCompressedSize: false,
    },
  });
}
