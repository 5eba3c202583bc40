import { existsSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";

const httpUrl = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/+$/, ""));

const commaSeparatedList = z
  .string()
  .transform((text) => text.split(",").map((entry) => entry.trim()));

const dashboardDirectory = z
  .string()
  .refine(
    (directory) => existsSync(join(directory, "index.html")),
    "must be a dashboard build, with an index.html",
  );

const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    PUBLIC_URL: httpUrl,
    SECRET_KEY: z.string().min(32),
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z
      .enum(["debug", "info", "warn", "error", "silent"])
      .default("info"),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    CORS_ORIGINS: commaSeparatedList.default([]),
    DASHBOARD_DIRECTORY: dashboardDirectory.optional(),
    LAYERS_CONFIG_FILE: z.string().optional(),

    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(3),

    PHOTO_DIRECTORY: z.string().default("data/photos"),
    S3_BUCKET_URL: httpUrl.optional(),
    S3_REGION: z.string().default("us-east-1"),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),

    STORE_PRODUCT_ID: z.string().default("flankline_pro_annual"),
    STORE_ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
    APPLE_BUNDLE_ID: z.string().optional(),
    GOOGLE_PACKAGE_NAME: z.string().optional(),
    GOOGLE_SERVICE_ACCOUNT_FILE: z.string().optional(),

    HOUSE_AD_TITLE: z.string().default("Flankline Pro"),
    HOUSE_AD_BODY: z.string().default("More maps, PDF export and no ads"),
    HOUSE_AD_URL: httpUrl.optional(),
  })
  .check(
    requireTogether([
      "S3_BUCKET_URL",
      "S3_ACCESS_KEY_ID",
      "S3_SECRET_ACCESS_KEY",
    ]),
  )
  .check(
    requireTogether(["GOOGLE_PACKAGE_NAME", "GOOGLE_SERVICE_ACCOUNT_FILE"]),
  );

function requireTogether(names) {
  return z.refine(
    (config) =>
      names.every((name) => config[name]) ||
      names.every((name) => !config[name]),
    `${names.join(", ")} must be set together`,
  );
}

/** The environment is invalid. The message lists each variable at fault. */
export class ConfigError extends Error {}

/**
 * Validates the environment once, at start-up. An empty variable counts as unset.
 *
 * @param {Record<string, string | undefined>} env
 * @throws {ConfigError} Listing every invalid variable.
 */
export function parseConfig(env) {
  const variables = Object.entries(env).filter(([, value]) => value !== "");
  const result = configSchema.safeParse(Object.fromEntries(variables), {
    error: ({ input }) => (input === undefined ? "must be set" : undefined),
  });
  if (!result.success) {
    throw new ConfigError(
      `Invalid configuration:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
