/** A picker for Jest and Node. It returns each queued document once, and is otherwise cancelled. */
export function createFakeDocumentPicker({ fileSystem }) {
  const queuedDocuments = [];

  return {
    async pickDocument() {
      if (queuedDocuments.length === 0) return null;

      const { name, bytes } = queuedDocuments.shift();
      const uri = await fileSystem.addExternalFile(name, bytes);
      return { uri, name, sizeBytes: bytes.length };
    },

    /** @param {{ name: string, bytes: Uint8Array }} pickedDocument */
    queueDocument(pickedDocument) {
      queuedDocuments.push(pickedDocument);
    },
  };
}
