import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { readTestBucketEnv } from "../../test-support/bucket-env.js";
import { createObjectStore } from "./object-store.js";

const directory = await mkdtemp(join(tmpdir(), "flankline-objects-"));
const store = createObjectStore({
  PHOTO_DIRECTORY: directory,
  ...readTestBucketEnv(),
});
after(() => rm(directory, { recursive: true }));

const createKey = () => `${randomUUID()}/${randomUUID()}`;

test("returns the bytes that were stored", async () => {
  const [key, bytes] = [createKey(), randomBytes(300_000)];

  await store.putObject(key, bytes);

  assert.deepEqual(await store.getObject(key), bytes);
});

test("returns undefined for a deleted object", async () => {
  const key = createKey();
  await store.putObject(key, Buffer.from("photo"));

  await store.deleteObject(key);

  assert.equal(await store.getObject(key), undefined);
});

test("deleting a missing object succeeds", async () => {
  await assert.doesNotReject(store.deleteObject(createKey()));
});
