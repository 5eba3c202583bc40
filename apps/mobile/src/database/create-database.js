import pLimit from "p-limit";

/**
 * @typedef {object} Queries
 * @property {(sql: string, params?: unknown[]) => Promise<object[]>} all
 * @property {(sql: string, params?: unknown[]) => Promise<object | null>} get
 * @property {(sql: string, params?: unknown[]) => Promise<{ changes: number, lastInsertRowId: number }>} run
 * @property {(sql: string) => Promise<void>} exec
 */

/**
 * Serialises all access to one SQLite connection, because a statement that runs during another
 * caller's transaction would become part of it. Inside `transaction`, use only the `Queries`
 * passed to the callback: a call on the database itself waits for that transaction to end.
 *
 * @param {() => Promise<import("expo-sqlite").SQLiteDatabase>} openConnection
 * @returns {Queries & { transaction: <T>(callback: (transaction: Queries) => Promise<T>) => Promise<T> }}
 */
export function createDatabase(openConnection) {
  const runExclusively = pLimit(1);
  let connection;

  const queries = {
    all: (sql, params = []) => connection.getAllAsync(sql, params),
    get: (sql, params = []) => connection.getFirstAsync(sql, params),
    run: (sql, params = []) => connection.runAsync(sql, params),
    exec: (sql) => connection.execAsync(sql),
  };

  function enqueueOperation(operation) {
    return runExclusively(async () => {
      connection ??= await openConnection();
      return operation();
    });
  }

  async function runTransaction(callback) {
    let result;
    await connection.withTransactionAsync(async () => {
      result = await callback(queries);
    });
    return result;
  }

  return {
    all: (sql, params) => enqueueOperation(() => queries.all(sql, params)),
    get: (sql, params) => enqueueOperation(() => queries.get(sql, params)),
    run: (sql, params) => enqueueOperation(() => queries.run(sql, params)),
    exec: (sql) => enqueueOperation(() => queries.exec(sql)),
    transaction: (callback) => enqueueOperation(() => runTransaction(callback)),
  };
}
