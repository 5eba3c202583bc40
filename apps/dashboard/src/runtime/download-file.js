// The browser reads the URL after the click has returned.
const URL_LIFETIME_MS = 60_000;

/** Saves a file through the browser's downloads. */
export function downloadFile({ fileName, mimeType, bytes }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
