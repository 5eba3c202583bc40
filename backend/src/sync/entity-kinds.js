import { z } from "@hono/zod-openapi";
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from "../http/schemas.js";
import { symbolSetSchema } from "../maps/schemas.js";
import { PROTOCOL_LIMITS } from "../protocol-limits.js";
import { geometrySchema } from "./geometry-schema.js";

const { nameLength, notesLength, pointsPerChunk } = PROTOCOL_LIMITS;
const MAX_CODE_LENGTH = 100;
const MAX_ATTRIBUTE_COUNT = 32;
const MAX_ATTRIBUTE_VALUE_LENGTH = 1000;
const MAX_RADIUS_M = 20_000_000;

const GEOMETRY_TYPES = {
  point: ["Point"],
  label: ["Point"],
  circle: ["Point"],
  line: ["LineString", "MultiLineString"],
  polygon: ["Polygon"],
};

/** Imported files contain NUL padding and cut-off emoji. PostgreSQL rejects both, so they are cleaned. */
function createTextSchema(maxLength) {
  return z
    .string()
    .max(maxLength)
    .overwrite((text) => text.replaceAll("\0", "").toWellFormed());
}

const codeSchema = createTextSchema(MAX_CODE_LENGTH);

const attributesSchema = z
  .record(
    codeSchema,
    z.union([
      createTextSchema(MAX_ATTRIBUTE_VALUE_LENGTH),
      z.number(),
      z.boolean(),
      z.null(),
    ]),
  )
  .refine(
    (attributes) => Object.keys(attributes).length <= MAX_ATTRIBUTE_COUNT,
    `must have at most ${MAX_ATTRIBUTE_COUNT} keys`,
  );

export const itemFieldsSchema = z.object({
  type: z.enum(Object.keys(GEOMETRY_TYPES)),
  geometry: geometrySchema,
  radiusM: z.number().positive().max(MAX_RADIUS_M).nullable(),
  symbolSet: symbolSetSchema.nullable(),
  symbolCode: codeSchema.nullable(),
  status: codeSchema.nullable(),
  rotationDeg: z.number().nullable(),
  colour: codeSchema.nullable(),
  name: createTextSchema(nameLength),
  notes: createTextSchema(notesLength),
  trackId: idSchema.nullable(),
  attributes: attributesSchema,
});

export const photoFieldsSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  takenAt: timestampSchema,
  itemId: idSchema.nullable(),
  headingDeg: z.number().nullable(),
  width: z.int().nonnegative().nullable(),
  height: z.int().nonnegative().nullable(),
  note: createTextSchema(notesLength),
  isApproximate: z.boolean(),
});

const trackPointSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  t: timestampSchema,
  alt: z.number().nullish(),
  acc: z.number().nullish(),
});

export const trackChunkFieldsSchema = z.object({
  trackId: idSchema,
  chunkIndex: z.int().nonnegative(),
  segmentIndex: z.int().nonnegative(),
  itemId: idSchema.nullable(),
  points: z.array(trackPointSchema).min(1).max(pointsPerChunk),
});

function findItemProblem({ type, geometry, radiusM }) {
  if (!GEOMETRY_TYPES[type].includes(geometry.type)) {
    return `geometry of type ${type} must be ${GEOMETRY_TYPES[type].join(" or ")}, got ${geometry.type}`;
  }
  if (type === "circle" && radiusM === null)
    return "radiusM is required for type circle";
  return undefined;
}

function defineKind(fieldsSchema, defaults, findProblem) {
  const optionalFields = Object.keys(defaults).filter(
    (field) => field in fieldsSchema.shape,
  );
  const createSchema = fieldsSchema.partial(
    Object.fromEntries(optionalFields.map((field) => [field, true])),
  );
  return {
    createSchema,
    updateSchema: fieldsSchema.partial(),
    defaults,
    findProblem,
  };
}

/**
 * For each kind: its payload schemas, the defaults of fields that a create may omit,
 * and `findProblem`, which checks rules between the fields of the edited entity.
 */
export const ENTITY_KINDS = {
  item: defineKind(
    itemFieldsSchema,
    {
      radiusM: null,
      symbolSet: null,
      symbolCode: null,
      status: null,
      rotationDeg: null,
      colour: null,
      name: "",
      notes: "",
      trackId: null,
      attributes: {},
    },
    findItemProblem,
  ),
  photo: defineKind(photoFieldsSchema, {
    itemId: null,
    headingDeg: null,
    width: null,
    height: null,
    note: "",
    isApproximate: false,
    isUploaded: false,
  }),
  trackChunk: defineKind(trackChunkFieldsSchema, {
    segmentIndex: 0,
    itemId: null,
  }),
};
