import { MAX_IMPORT_SIZE_BYTES } from "@flankline/core/format-catalog";
import { useEffect, useState } from "react";

/**
 * Parses `file` in a Worker, which ends when the file changes or is removed.
 *
 * @param {File | null} file
 * @returns {{ progress?: number, result?: object, error?: { code?: string } }} At most one of the three.
 */
export function useFileReading(file) {
  const [latest, setLatest] = useState(null);
  const isTooLarge = file?.size > MAX_IMPORT_SIZE_BYTES;

  useEffect(() => {
    if (!file || isTooLarge) return undefined;

    const worker = new Worker(new URL("./import-worker.js", import.meta.url), {
      type: "module",
    });
    worker.onmessage = ({ data }) => setLatest({ file, reading: data });
    worker.onerror = () =>
      setLatest({ file, reading: { error: { code: "unreadable" } } });
    worker.postMessage(file);
    return () => worker.terminate();
  }, [file, isTooLarge]);

  if (!file) return {};
  if (isTooLarge) return { error: { code: "file_too_large" } };
  return latest?.file === file ? latest.reading : { progress: 0 };
}
