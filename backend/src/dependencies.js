import { createReceiptVerifiers } from "./billing/receipt-verifiers.js";
import { createDatabase } from "./database/database.js";
import { createLogger } from "./logger.js";
import { createSmtpMailer } from "./mail/smtp-mailer.js";
import { createObjectStore } from "./object-store/object-store.js";
import { createEventBus } from "./realtime/event-bus.js";
import { detectDatabaseRestore } from "./sync/database-restore.js";

/** Builds the production parts. None of them connects until it is used. */
export function createDependencies(config) {
  const logger = createLogger(config.LOG_LEVEL);
  const clock = { now: Date.now };

  async function checkForRestore(connection) {
    const mapCount = await detectDatabaseRestore(connection, clock.now());
    if (mapCount > 0)
      logger.info({ mapCount }, "database was restarted or restored");
  }

  return {
    config,
    logger,
    clock,
    database: createDatabase({ config, logger, onConnect: checkForRestore }),
    eventBus: createEventBus({ config, logger }),
    mailer: createSmtpMailer(config),
    objectStore: createObjectStore(config),
    receiptVerifiers: createReceiptVerifiers({ config, clock }),
  };
}
