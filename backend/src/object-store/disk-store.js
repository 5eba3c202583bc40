import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

/** Stores each object as a file under `directory`. Keys are built by the server from UUIDs. */
export function createDiskStore(directory) {
  return {
    async putObject(key, bytes) {
      const path = join(directory, key);
      const temporaryPath = `${path}.${randomUUID()}.tmp`;

      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(temporaryPath, bytes, { flush: true });
        await rename(temporaryPath, path);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async getObject(key) {
      try {
        return await readFile(join(directory, key));
      } catch (error) {
        if (error.code === "ENOENT") return undefined;
        throw error;
      }
    },

    async deleteObject(key) {
      await rm(join(directory, key), { force: true });
    },
  };
}
