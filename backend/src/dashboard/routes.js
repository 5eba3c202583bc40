import { serveStatic } from "@hono/node-server/serve-static";
import { secureHeaders } from "hono/secure-headers";

const BASE_PATH = "/dashboard";

const dashboardHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    // The MBTiles export runs SQLite as WebAssembly. This keyword does not allow eval.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'"],
    styleSrc: ["'self'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'", "data:", "blob:"],
    connectSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

async function setCacheControl(c, next) {
  await next();
  const isFingerprinted =
    c.res.ok && c.req.path.startsWith(`${BASE_PATH}/assets/`);
  c.header(
    "Cache-Control",
    isFingerprinted ? "public, max-age=31536000, immutable" : "no-cache",
  );
}

/** Serves the dashboard's build under `/dashboard/`, if `DASHBOARD_DIRECTORY` is set. */
export function registerDashboardRoutes(app, { config }) {
  const root = config.DASHBOARD_DIRECTORY;
  if (!root) return;

  const rewriteRequestPath = (path) => path.slice(BASE_PATH.length);

  app.get("/", (c) => c.redirect(`${BASE_PATH}/`));
  app.use(`${BASE_PATH}/*`, dashboardHeaders, setCacheControl);
  app.get(
    `${BASE_PATH}/assets/*`,
    serveStatic({ root, rewriteRequestPath }),
    (c) => c.notFound(),
  );
  app.get(`${BASE_PATH}/*`, serveStatic({ root, path: "index.html" }));
}
