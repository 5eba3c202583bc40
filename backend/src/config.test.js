import assert from "node:assert/strict";
import { test } from "node:test";
import { parseConfig } from "./config.js";

const REQUIRED_ENV = {
  DATABASE_URL: "postgres://database.invalid/flankline",
  PUBLIC_URL: "https://flankline.test/",
  SECRET_KEY: "a-secret-key-that-only-the-tests-use",
  SMTP_URL: "smtp://mail.invalid",
  MAIL_FROM: "sign-in@flankline.test",
};

test("names every missing variable", () => {
  assert.throws(
    () => parseConfig({}),
    /DATABASE_URL.*PUBLIC_URL.*SECRET_KEY.*SMTP_URL.*MAIL_FROM/s,
  );
});

test("listens on loopback by default", () => {
  assert.equal(parseConfig(REQUIRED_ENV).HOST, "127.0.0.1");
});

test("treats an empty variable as unset", () => {
  assert.equal(parseConfig({ ...REQUIRED_ENV, PORT: "" }).PORT, 3000);
});

test("removes the trailing slash of PUBLIC_URL", () => {
  assert.equal(parseConfig(REQUIRED_ENV).PUBLIC_URL, "https://flankline.test");
});

test("rejects a bucket without credentials", () => {
  const env = { ...REQUIRED_ENV, S3_BUCKET_URL: "https://bucket.invalid" };

  assert.throws(
    () => parseConfig(env),
    /S3_SECRET_ACCESS_KEY must be set together/,
  );
});
