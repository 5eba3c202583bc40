import { assertPdfSize } from "@flankline/core/geopdf";

const HEADER_LENGTH_BYTES = 1024;
const ZIP_SIGNATURE = "PK";

/** iOS puts its copy of an opened file here, and never deletes it. */
const IOS_INBOX_DIRECTORY = "Inbox";

async function isPdfFile(fileSystem, path) {
  const header = String.fromCharCode(
    ...(await fileSystem.readRange(path, 0, HEADER_LENGTH_BYTES)),
  );
  return (
    /\.pdf$/i.test(path) ||
    (header.includes("%PDF-") && !header.startsWith(ZIP_SIGNATURE))
  );
}

/**
 * Takes a temporary copy of a file from another app, whose permission to read it may not last.
 *
 * @returns {Promise<{ path: string, fileName: string, isPdf: boolean }>}
 */
export async function receiveFile({ fileSystem, idGenerator }, uri) {
  const directory = `temporary/incoming/${idGenerator.createId()}`;
  try {
    // No importer takes a larger file than the PDF importer does.
    assertPdfSize(await fileSystem.getSizeBytes(uri));
    await fileSystem.copyIntoDirectory(uri, directory);
  } finally {
    for (const inboxName of await fileSystem.listDirectory(
      IOS_INBOX_DIRECTORY,
    )) {
      await fileSystem.deletePath(`${IOS_INBOX_DIRECTORY}/${inboxName}`);
    }
  }

  const [fileName] = await fileSystem.listDirectory(directory);
  const path = `${directory}/${fileName}`;
  return { path, fileName, isPdf: await isPdfFile(fileSystem, path) };
}
