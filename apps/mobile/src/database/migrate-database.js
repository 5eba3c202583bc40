import { MIGRATIONS } from "./migrations/index.js";

/**
 * Applies each migration that the database lacks, in a transaction with its version number.
 *
 * @param {ReturnType<import("./create-database.js").createDatabase>} database
 * @param {string[]} [migrations] SQL scripts; the script at index N produces version N + 1.
 */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  await database.transaction(async (transaction) => {
    const { user_version: version } = await transaction.get(
      "PRAGMA user_version",
    );
    if (version > migrations.length) {
      throw new RangeError(
        `user_version must be at most ${migrations.length}, got ${version}`,
      );
    }

    for (const sql of migrations.slice(version)) await transaction.exec(sql);
    await transaction.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
