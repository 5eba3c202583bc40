/** Extends a `sharing` fake so that the browser also downloads each shared file. */
export function createBrowserSharing({ sharing, fileSystem }) {
  return {
    ...sharing,

    async shareFile(uri, { mimeType }) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(
        new Blob([await fileSystem.readBytes(uri)], { type: mimeType }),
      );
      link.download = decodeURIComponent(uri.split("/").at(-1));
      link.click();
      await sharing.shareFile(uri, { mimeType });
    },
  };
}
