import { openMemoryConnection } from "@flankline/dev/fakes/sqlite.js";
import { createDatabase, migrateDatabase } from "./index.js";

const CREATE_NOTES_SQL = "CREATE TABLE notes (text TEXT)";

async function createNotesDatabase() {
  const database = createDatabase(openMemoryConnection);
  await migrateDatabase(database, [CREATE_NOTES_SQL]);
  return database;
}

test("a failed transaction rolls back its own write and not a concurrent one", async () => {
  const database = await createNotesDatabase();

  await Promise.allSettled([
    database.transaction(async (transaction) => {
      await transaction.run("INSERT INTO notes VALUES ('rolled back')");
      throw new Error("simulated failure");
    }),
    database.run("INSERT INTO notes VALUES ('concurrent')"),
  ]);

  expect(await database.all("SELECT text FROM notes")).toEqual([
    { text: "concurrent" },
  ]);
});

test("a new migration keeps existing rows", async () => {
  const database = await createNotesDatabase();
  await database.run("INSERT INTO notes VALUES ('first')");

  await migrateDatabase(database, [
    CREATE_NOTES_SQL,
    "ALTER TABLE notes ADD COLUMN author TEXT",
  ]);

  expect(await database.all("SELECT * FROM notes")).toEqual([
    { text: "first", author: null },
  ]);
});

test("a failed migration leaves the version unchanged", async () => {
  const database = await createNotesDatabase();

  await migrateDatabase(database, [CREATE_NOTES_SQL, "INVALID SQL"]).catch(
    () => {},
  );

  expect(await database.get("PRAGMA user_version")).toEqual({
    user_version: 1,
  });
});

test("a database from a later release is refused", async () => {
  const database = await createNotesDatabase();

  await expect(migrateDatabase(database, [])).rejects.toThrow(
    "user_version must be at most 0, got 1",
  );
});
