import { AwsClient } from "aws4fetch";

const REQUEST_TIMEOUT_MS = 30_000;
const RETRY_COUNT = 2;

/**
 * Stores objects in an S3-compatible bucket.
 *
 * @param {{ bucketUrl: string, region: string, accessKeyId: string, secretAccessKey: string }} options
 *   `bucketUrl` is path-style or virtual-hosted.
 */
export function createS3Store({ bucketUrl, ...credentials }) {
  const client = new AwsClient({
    ...credentials,
    service: "s3",
    retries: RETRY_COUNT,
  });

  async function sendRequest(method, key, body) {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client.fetch(`${bucketUrl}/${key}`, {
      method,
      body,
      signal,
    });
    const bytes = Buffer.from(await response.arrayBuffer());

    if (response.ok) return bytes;
    if (response.status === 404 && method !== "PUT") return undefined;
    throw new Error(
      `S3 ${method} of key ${key} returned status ${response.status}`,
    );
  }

  return {
    async putObject(key, bytes) {
      await sendRequest("PUT", key, bytes);
    },
    getObject: (key) => sendRequest("GET", key),
    async deleteObject(key) {
      await sendRequest("DELETE", key);
    },
  };
}
