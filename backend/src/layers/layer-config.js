import { readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { ConfigError } from "../config.js";
import { FIRMS_FILE_PATHS } from "../feeds/hotspots/providers/nasa-firms.js";
import { PROVIDERS } from "../feeds/providers.js";
import { boundsSchema } from "./bounds.js";

const DEFAULT_CONFIG_FILE = path.join(
  import.meta.dirname,
  "../../config/layers.json",
);

/** The highest zoom that is served. Tiles above a source's `maxZoom` are enlarged from it. */
export const MAX_TILE_ZOOM = 22;

const httpUrl = z
  .string()
  .regex(/^https?:\/\/\S+$/, "must be an http or https URL");
const headersSchema = z.record(z.string(), z.string()).default({});
const zoomSchema = z.int().min(0).max(MAX_TILE_ZOOM);

const providerSettingsSchema = z.strictObject({
  enabled: z.boolean().default(true),
  url: httpUrl,
  apiKey: z.string().optional(),
  headers: headersSchema,
  products: z
    .array(z.enum(Object.keys(FIRMS_FILE_PATHS)))
    .min(1)
    .optional(),
  imageOrigins: z.array(httpUrl).default([]),
});

/** The fields of a tile source that clients may see. */
export const publicTileSourceSchema = z.object({
  id: z.string().regex(/^[a-z0-9-]{1,64}$/),
  name: z.string().min(1),
  role: z.enum(["basemap", "overlay", "agency"]),
  style: z.enum(["terrain", "street", "satellite"]).nullable().default(null),
  tone: z.enum(["light", "dark"]).default("light"),
  bounds: boundsSchema,
  minZoom: zoomSchema.default(0),
  maxZoom: zoomSchema,
  tileSizePx: z.union([z.literal(256), z.literal(512)]).default(256),
  attribution: z.string().min(1),
  allowsOffline: z.boolean().default(false),
  averageTileBytes: z.int().positive().default(25_000),
});

function hasTilePlaceholders(url) {
  return (
    url.includes("{bbox}") ||
    ["{z}", "{x}", "{y}"].every((name) => url.includes(name))
  );
}

const tileSourceSchema = z
  .strictObject({
    ...publicTileSourceSchema.shape,
    file: z.string().optional(),
    opacity: z.number().positive().max(1).default(1),
    url: httpUrl
      .refine(hasTilePlaceholders, "must contain {z}, {x} and {y}, or {bbox}")
      .optional(),
    headers: headersSchema,
  })
  .refine(
    ({ file, url }) => Boolean(file) !== Boolean(url),
    "must have either file or url",
  )
  .refine(
    ({ minZoom, maxZoom }) => minZoom <= maxZoom,
    "minZoom must not exceed maxZoom",
  )
  .refine(
    ({ role, allowsOffline }) => role !== "agency" || !allowsOffline,
    "an agency layer cannot set allowsOffline",
  );

const layerConfigSchema = z.strictObject({
  contact: z.string().optional(),
  providers: z
    .partialRecord(
      z.enum(PROVIDERS.map(({ id }) => id)),
      providerSettingsSchema,
    )
    .default({}),
  tileSources: z
    .array(tileSourceSchema)
    .refine(
      (sources) => new Set(sources.map(({ id }) => id)).size === sources.length,
      "ids must be unique",
    )
    .default([]),
});

function readJsonFile(filePath) {
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  } catch (error) {
    throw new ConfigError(
      `Cannot read LAYERS_CONFIG_FILE ${filePath}: ${error.message}`,
    );
  }
}

/**
 * Reads and validates the providers and tile sources. A tile source's `file` is relative to the
 * configuration file.
 *
 * @throws {ConfigError} Listing every invalid field.
 */
export function readLayerConfig({
  LAYERS_CONFIG_FILE = DEFAULT_CONFIG_FILE,
  PUBLIC_URL,
}) {
  const result = layerConfigSchema.safeParse(readJsonFile(LAYERS_CONFIG_FILE));
  if (!result.success) {
    throw new ConfigError(
      `Invalid LAYERS_CONFIG_FILE ${LAYERS_CONFIG_FILE}:\n${z.prettifyError(result.error)}`,
    );
  }

  const { contact = PUBLIC_URL, providers, tileSources } = result.data;
  const directory = path.dirname(LAYERS_CONFIG_FILE);
  return {
    userAgent: `Flankline/1.0 (${contact})`,
    providers,
    tileSources: tileSources.map((source) => ({
      ...source,
      file: source.file && path.resolve(directory, source.file),
    })),
  };
}
