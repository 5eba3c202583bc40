import { writeFile } from "node:fs/promises";
import { createApp } from "../src/app.js";
import { parseConfig } from "../src/config.js";
import { createDependencies } from "../src/dependencies.js";
import { buildOpenApiDocument } from "../src/openapi-document.js";

// The app is only described, so nothing connects to these addresses.
const config = parseConfig({
  DATABASE_URL: "postgres://database.invalid",
  PUBLIC_URL: "https://flankline.invalid",
  SECRET_KEY: crypto.randomUUID(),
  SMTP_URL: "smtp://mail.invalid",
  MAIL_FROM: "sign-in@flankline.invalid",
});

const openApiDocument = buildOpenApiDocument(
  createApp(createDependencies(config)),
);
await writeFile(
  new URL("../openapi.json", import.meta.url),
  `${JSON.stringify(openApiDocument, null, 2)}\n`,
);
