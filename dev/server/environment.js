import path from "node:path";

/** The backend variables that every development server shares. They name no outside service. */
export const DEV_ENV = {
  PUBLIC_URL: "http://localhost",
  SECRET_KEY: "a-secret-key-that-only-development-uses",
  SMTP_URL: "smtp://mail.invalid",
  MAIL_FROM: "Flankline <sign-in@example.org>",

  LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
  LAYERS_CONFIG_FILE: path.join(
    import.meta.dirname,
    "../../backend/test-support/no-layers.json",
  ),
};
