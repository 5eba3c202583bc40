import { createDiskStore } from "./disk-store.js";
import { createS3Store } from "./s3-store.js";

/**
 * @typedef {object} ObjectStore
 * @property {(key: string, bytes: Uint8Array) => Promise<void>} putObject Atomic.
 * @property {(key: string) => Promise<Buffer | undefined>} getObject Undefined for a missing key.
 * @property {(key: string) => Promise<void>} deleteObject Succeeds for a missing key.
 */

/** @returns {ObjectStore} The bucket if one is configured, otherwise the disk. */
export function createObjectStore(config) {
  if (!config.S3_BUCKET_URL) return createDiskStore(config.PHOTO_DIRECTORY);

  return createS3Store({
    bucketUrl: config.S3_BUCKET_URL,
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });
}
