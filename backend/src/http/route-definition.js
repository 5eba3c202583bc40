import { createRoute } from "@hono/zod-openapi";
import { bodyLimit } from "hono/body-limit";
import { PROTOCOL_LIMITS } from "../protocol-limits.js";
import { ApiError } from "./api-error.js";
import { errorSchema } from "./schemas.js";

const JSON_TYPE = "application/json";
const BINARY_SCHEMA = { type: "string", format: "binary" };

/** An OpenAPI response object with a JSON body. */
export function describeJsonResponse(description, schema) {
  return { description, content: { [JSON_TYPE]: { schema } } };
}

function describeSuccess(response, responseType) {
  if (responseType) {
    const content = { [responseType]: { schema: response ?? BINARY_SCHEMA } };
    return { 200: { description: "Success", content } };
  }
  if (response) return { 200: describeJsonResponse("Success", response) };
  return { 204: { description: "Success" } };
}

function limitBodySize(maxSize) {
  const countBodyBytes = bodyLimit({
    maxSize,
    onError() {
      throw new ApiError(
        413,
        "body_too_large",
        `The request body must be at most ${maxSize} bytes`,
      );
    },
  });

  // Node enforces Content-Length, and `bodyLimit` would first convert the body to a web stream.
  return (c, next) =>
    Number(c.req.header("Content-Length")) <= maxSize
      ? next()
      : countBodyBytes(c, next);
}

/**
 * Builds an OpenAPI route with the shared error format and a size limit on its body.
 * `params`, `query`, `body` and `response` are Zod schemas; `errors` lists HTTP statuses.
 * Other options (`method`, `path`, `operationId`, `summary`, `security`) are passed through.
 */
export function defineRoute({
  params,
  query,
  body,
  bodyType = JSON_TYPE,
  maxBodyBytes = PROTOCOL_LIMITS.bodyBytes,
  middleware = [],
  response,
  responseType,
  responses = describeSuccess(response, responseType),
  errors = [],
  ...operation
}) {
  const errorResponses = [...errors, "default"].map((status) => [
    status,
    describeJsonResponse("Error", errorSchema),
  ]);

  return createRoute({
    ...operation,
    middleware: [middleware, body ? limitBodySize(maxBodyBytes) : []].flat(),
    request: {
      params,
      query,
      // Without `required`, a request that has no body skips validation.
      body: body && {
        required: true,
        content: { [bodyType]: { schema: body } },
      },
    },
    responses: { ...Object.fromEntries(errorResponses), ...responses },
  });
}
