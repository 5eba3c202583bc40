import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { test } from "node:test";
import { TEST_ENV } from "../test-support/server.js";
import { createTemporaryDatabase } from "../test-support/temporary-database.js";

test("the server process exits by itself with code 0 after SIGTERM", async (t) => {
  const database = await createTemporaryDatabase();
  const child = spawn(process.execPath, ["index.js"], {
    cwd: import.meta.dirname,
    env: { ...TEST_ENV, DATABASE_URL: database.url, LOG_LEVEL: "info" },
  });
  t.after(() => child.kill("SIGKILL"));
  t.after(database.drop);
  const exitPromise = once(child, "exit");
  await Promise.race([once(child.stdout, "data"), exitPromise]);

  child.kill("SIGTERM");

  assert.deepEqual(await exitPromise, [0, null]);
});
