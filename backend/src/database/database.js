import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";

const CONNECTION_TIMEOUT_MS = 10_000;
const CASING = "snake_case";

/**
 * Opens a connection pool. Close it with `database.$client.end()`.
 *
 * @param {object} options
 * @param {(connection: object) => Promise<void>} options.onConnect Runs on each new connection before any other query.
 */
export function createDatabase({ config, logger, onConnect }) {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    onConnect: (client) => onConnect(drizzle({ client, casing: CASING })),
  });

  // The pool reports idle connections and a client reports itself while it is checked out.
  // Without both listeners, a database restart would end the process.
  const logConnectionError = (err) =>
    logger.warn({ err }, "database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));

  return drizzle({ client: pool, casing: CASING });
}

/**
 * Defines a query that is compiled and planned once per connection.
 * For queries that run on every request, where building the SQL costs more than running it.
 *
 * @param {string} name Unique statement name.
 * @param {(database: object) => object} buildQuery Uses `sql.placeholder` for its parameters.
 * @returns {(database: object, parameters: object) => Promise<object[]>}
 */
export function definePreparedQuery(name, buildQuery) {
  const statements = new WeakMap();

  return (database, parameters) => {
    if (!statements.has(database))
      statements.set(database, buildQuery(database).prepare(name));
    return statements.get(database).execute(parameters);
  };
}

const connectionsByClient = new WeakMap();

/**
 * Like `database.transaction`, but `runQueries` gets the same object each time for a pooled
 * connection, so its prepared queries are not compiled again in every transaction.
 */
export async function runTransaction(database, runQueries) {
  const client = await database.$client.connect();
  if (!connectionsByClient.has(client))
    connectionsByClient.set(client, drizzle({ client, casing: CASING }));
  const connection = connectionsByClient.get(client);

  try {
    return await connection.transaction(() => runQueries(connection));
  } finally {
    client.release();
  }
}
