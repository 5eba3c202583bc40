import { EventEmitter } from "node:events";
import { sql } from "drizzle-orm";
import pg from "pg";

const CHANNEL = "flankline_events";
const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 10_000;

/**
 * SQL that sends an event to every server instance. Inside a transaction it is delivered on commit.
 * PostgreSQL limits the payload to 8000 bytes, so an event carries ids or a position, never an item.
 */
export function buildEventCall(eventJson) {
  return sql`pg_notify(${CHANNEL}, ${eventJson})`;
}

/** Runs `buildEventCall` as its own statement. */
export async function publishEvent(database, event) {
  await database.execute(sql`select ${buildEventCall(JSON.stringify(event))}`);
}

/**
 * Receives published events on a dedicated connection, and restores that connection when it drops.
 * Emits `event` for each one, and `reconnect` after an interval in which some may have been missed.
 */
export function createEventBus({ config, logger }) {
  const emitter = new EventEmitter();
  let client;
  let reconnectTimer;
  let isStopped = false;

  async function openConnection() {
    client = new pg.Client({
      connectionString: config.DATABASE_URL,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on("notification", ({ payload }) =>
      emitter.emit("event", JSON.parse(payload)),
    );
    client.on("error", (err) => logger.warn({ err }, "event connection lost"));

    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once("end", scheduleReconnect);
  }

  function scheduleReconnect() {
    if (isStopped) return;

    reconnectTimer = setTimeout(async () => {
      try {
        await openConnection();
        emitter.emit("reconnect");
      } catch (err) {
        logger.warn({ err }, "event connection could not be restored");
        await client.end();
        scheduleReconnect();
      }
    }, RECONNECT_DELAY_MS);
  }

  return {
    start: openConnection,
    on: (eventName, listener) => emitter.on(eventName, listener),
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
