import { importGisFile } from "@flankline/core/formats";

self.onmessage = async ({ data: file }) => {
  try {
    const bytes = new Uint8Array(await file.arrayBuffer());
    const result = await importGisFile({
      fileName: file.name,
      bytes,
      onProgress: (progress) => self.postMessage({ progress }),
    });
    self.postMessage({ result });
  } catch ({ code, details, message }) {
    // Cloning an Error would drop its own properties.
    self.postMessage({ error: { code, details, message } });
  }
};
