/** React Native's FormData takes `{ uri, name, type }` in place of a Blob, and streams that file. */
export const multipart = {
  createFilePart: async ({ uri, name, type }) => ({ uri, name, type }),
};
