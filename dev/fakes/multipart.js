/** Outside React Native, FormData needs the file's content as a Blob. */
export function createFakeMultipart({ fileSystem }) {
  return {
    createFilePart: async ({ uri, type }) =>
      new Blob([await fileSystem.readBytes(uri)], { type }),
  };
}
