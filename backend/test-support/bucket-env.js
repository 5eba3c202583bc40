/**
 * The S3 variables for `TEST_S3_URL`, which is `http://accessKeyId:secretAccessKey@host/bucket`.
 * Without it, tests store photos on disk.
 */
export function readTestBucketEnv() {
  if (!process.env.TEST_S3_URL) return {};

  const { origin, pathname, username, password } = new URL(
    process.env.TEST_S3_URL,
  );
  return {
    S3_BUCKET_URL: origin + pathname,
    S3_REGION: "us-east-1",
    S3_ACCESS_KEY_ID: username,
    S3_SECRET_ACCESS_KEY: decodeURIComponent(password),
  };
}
