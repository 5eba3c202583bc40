import { openDatabaseAsync } from "expo-sqlite";

/** Opens the app's one SQLite database. */
export async function openSqliteConnection() {
  const connection = await openDatabaseAsync("flankline.db");
  await connection.execAsync(
    "PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON",
  );
  return connection;
}
