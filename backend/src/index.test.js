import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { TEST_ENV } from "../test-support/server.js";
import { createTemporaryDatabase } from "../test-support/temporary-database.js";

const BACKEND_URL = new URL("..", import.meta.url);
const { scripts } = JSON.parse(
  readFileSync(new URL("package.json", BACKEND_URL)),
);

test("the start script exits with code 0 after SIGTERM", async (t) => {
  const database = await createTemporaryDatabase();
  const child = spawn(scripts.start, {
    shell: true,
    cwd: BACKEND_URL,
    env: {
      ...TEST_ENV,
      PATH: process.env.PATH,
      DATABASE_URL: database.url,
      LOG_LEVEL: "info",
    },
  });
  t.after(() => child.kill("SIGKILL"));
  t.after(database.drop);
  const exitPromise = once(child, "exit");
  await Promise.race([once(child.stdout, "data"), exitPromise]);

  child.kill("SIGTERM");

  assert.deepEqual(await exitPromise, [0, null]);
});
