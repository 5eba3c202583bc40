import assert from "node:assert/strict";
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import { promisify } from "node:util";
import { createS3Store } from "../../backend/src/object-store/s3-store.js";

const BACKEND_DIRECTORY = path.join(import.meta.dirname, "../../backend");
const CREDENTIALS = {
  region: "us-east-1",
  accessKeyId: "flankline",
  secretAccessKey: "test-secret",
};
const PORT_FLAGS = ["s3", "master", "volume", "filer"].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);
const START_TIMEOUT_MS = 120_000;

async function findFreePorts(count) {
  const servers = Array.from({ length: count }, () =>
    createServer().listen(0, "127.0.0.1"),
  );
  await Promise.all(servers.map((server) => once(server, "listening")));

  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

async function retryUntilReady(sendRequest) {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (true) {
    try {
      return await sendRequest();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await delay(500);
    }
  }
}

/** Starts SeaweedFS on loopback, and returns the URL of a bucket that needs signed requests. */
async function startBucket(t) {
  const directory = await mkdtemp(path.join(tmpdir(), "flankline-s3-"));
  const identity = {
    name: "test",
    credentials: [
      {
        accessKey: CREDENTIALS.accessKeyId,
        secretKey: CREDENTIALS.secretAccessKey,
      },
    ],
    actions: ["Admin"],
  };
  await writeFile(
    path.join(directory, "s3.json"),
    JSON.stringify({ identities: [identity] }),
  );

  const ports = await findFreePorts(PORT_FLAGS.length);
  const flags = [
    "-dir=.",
    "-ip=127.0.0.1",
    "-ip.bind=127.0.0.1",
    "-master.telemetry=false",
    "-master.volumeSizeLimitMB=64",
    "-volume.max=32",
    "-s3",
    "-s3.config=s3.json",
    "-s3.port.iceberg=0",
  ];
  const portFlags = PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`);
  const weed = spawn(
    process.env.WEED_PATH ?? "weed",
    ["server", ...flags, ...portFlags],
    { cwd: directory, stdio: "ignore" },
  );
  await once(weed, "spawn");

  const exitPromise = once(weed, "exit");
  t.after(async () => {
    weed.kill("SIGKILL");
    await exitPromise;
    await rm(directory, { recursive: true });
  });

  // A PUT of a name at the root creates that bucket.
  const origin = `http://127.0.0.1:${ports[0]}`;
  const rootStore = createS3Store({ ...CREDENTIALS, bucketUrl: origin });
  await retryUntilReady(() => rootStore.putObject("photos"));
  await retryUntilReady(() =>
    rootStore.putObject("photos/ready", Buffer.alloc(100_000)),
  );
  return `${origin}/photos`;
}

test("the S3 store against SeaweedFS", async (t) => {
  const bucketUrl = await startBucket(t);

  await t.test(
    "passes the backend's object store and photo tests",
    async () => {
      const credentials = `${CREDENTIALS.accessKeyId}:${CREDENTIALS.secretAccessKey}`;
      const env = {
        DATABASE_URL: process.env.DATABASE_URL,
        TEST_S3_URL: bucketUrl.replace("//", `//${credentials}@`),
      };
      const testArguments = [
        "--test",
        "--test-reporter=tap",
        "src/object-store/object-store.test.js",
        "src/photos/routes.test.js",
      ];

      const { stdout } = await promisify(execFile)(
        process.execPath,
        testArguments,
        { cwd: BACKEND_DIRECTORY, env },
      );

      assert.match(stdout, /^# pass [1-9]\d*\n# fail 0$/m);
    },
  );

  await t.test(
    "reports a wrong secret as a failure, not as a missing photo",
    async () => {
      const store = createS3Store({
        ...CREDENTIALS,
        bucketUrl,
        secretAccessKey: "wrong",
      });

      await assert.rejects(store.getObject("ready"), /status 403/);
    },
  );
});
