import { existsSync } from "node:fs";
import { ConfigError, parseConfig } from "./config.js";

/** Reads the process environment and `.env`, and exits with the reasons if they are invalid. */
export function loadProcessConfig() {
  if (existsSync(".env")) process.loadEnvFile(".env");

  try {
    return parseConfig(process.env);
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
