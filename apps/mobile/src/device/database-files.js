import { File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

/** SQLite databases that are files to hand to other apps, such as MBTiles. */
export const databaseFiles = {
  /** Creates a database at a `fileSystem` path. The file is complete once `close` resolves. */
  async createDatabaseFile(path) {
    const file = new File(Paths.document, path);
    // Both platforms parse the joined path as a URI, and create its directory.
    const connection = await openDatabaseAsync(
      encodeURIComponent(file.name),
      { useNewConnection: true },
      file.parentDirectory.uri,
    );

    return {
      exec: (sql) => connection.execAsync(sql),
      run: (sql, parameters) => connection.runAsync(sql, parameters),
      close: () => connection.closeAsync(),
    };
  },
};
