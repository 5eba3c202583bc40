import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

/** Opens an in-memory sql.js database behind the expo-sqlite methods that the app calls. */
export async function openMemoryConnection() {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  sqlite.exec("PRAGMA foreign_keys = ON");

  function selectRows(sql, params) {
    const statement = sqlite.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    getAllAsync: async (sql, params) => selectRows(sql, params),
    getFirstAsync: async (sql, params) => selectRows(sql, params)[0] ?? null,
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, params) {
      sqlite.run(sql, params);
      return selectRows(
        "SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId",
      )[0];
    },
    async withTransactionAsync(callback) {
      sqlite.exec("BEGIN");
      try {
        await callback();
        sqlite.exec("COMMIT");
      } catch (error) {
        sqlite.exec("ROLLBACK");
        throw error;
      }
    },
  };
}
