/** Starts the real server on a throwaway database, for the duration of test `t`. */
export async function startServer(t, options) {
  const { startDevServer } = await import("@flankline/dev/server/index.js");
  const server = await startDevServer({ moveCrews: false, ...options });
  t.after(() => server.stop());
  return server;
}
