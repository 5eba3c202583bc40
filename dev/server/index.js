export { createTemporaryDatabase } from "../../backend/test-support/temporary-database.js";
export { DatabaseSetupError } from "./database.js";
export { startDevServer } from "./dev-server.js";
export { SEED_USERS } from "./seed-users.js";
export { spawnServerProcess } from "./server-process.js";
