import { requireSession } from "../auth/middleware.js";
import { authorizeMapAction, getHistoryStart } from "../authority/index.js";
import { batchRequests } from "../http/request-batching.js";
import { defineRoute, describeJsonResponse } from "../http/route-definition.js";
import { getMapRequest } from "../maps/map-request.js";
import { mapParamsSchema, serializeMap } from "../maps/schemas.js";
import { PROTOCOL_LIMITS } from "../protocol-limits.js";
import { pushEdits } from "./push-edits.js";
import { createChangesReader } from "./read-changes.js";
import {
  changesPageSchema,
  changesQuerySchema,
  editBatchSchema,
  editResultsSchema,
  editSchema,
} from "./schemas.js";

// One edit makes every member of its map pull within a few milliseconds of each other.
const PULL_BATCH_INTERVAL_MS = 30;

const CONFLICT_ERROR = {
  code: "edit_conflict",
  message: "The baseVersion of at least one edit is stale",
};

function summarizeResults(results, refusal) {
  if (refusal && results.some((result) => result.code === refusal.code))
    return { status: 403, error: refusal };
  if (results.some((result) => result.status === "conflict"))
    return { status: 409, error: CONFLICT_ERROR };
  return { status: 200 };
}

/** Pushing edits to a map and pulling its changes. */
export function registerSyncRoutes(app, dependencies) {
  const { database, clock } = dependencies;
  const mapRoute = {
    middleware: requireSession(dependencies),
    params: mapParamsSchema,
  };
  const readChanges = createChangesReader(database);
  app.openAPIRegistry.register("Edit", editSchema);

  app.openapi(
    defineRoute({
      ...mapRoute,
      method: "post",
      path: "/maps/{mapId}/edits",
      operationId: "pushEdits",
      summary: "Apply a batch of edits in order; idempotent by edit id",
      body: editBatchSchema,
      maxBodyBytes: PROTOCOL_LIMITS.editsBodyBytes,
      responses: {
        200: describeJsonResponse(
          "No edit was stale or forbidden",
          editResultsSchema,
        ),
        403: describeJsonResponse(
          "The user may not edit the map",
          editResultsSchema,
        ),
        409: describeJsonResponse(
          "Some edits were stale; the others were applied",
          editResultsSchema,
        ),
      },
      errors: [404, 413],
    }),
    async (c) => {
      const { results, sequence, refusal } = await pushEdits(dependencies, {
        ...getMapRequest(c, "edit"),
        ...c.req.valid("json"),
      });

      const { status, error } = summarizeResults(results, refusal);
      return c.json(
        { results, sequence, serverTime: clock.now(), error },
        status,
      );
    },
  );

  app.openapi(
    defineRoute({
      ...mapRoute,
      method: "get",
      path: "/maps/{mapId}/changes",
      operationId: "getChanges",
      summary:
        "Get a page of the entities that changed after a cursor, deletions included",
      middleware: [batchRequests(PULL_BATCH_INTERVAL_MS), mapRoute.middleware],
      query: changesQuerySchema,
      response: changesPageSchema,
      errors: [403, 404, 409],
    }),
    async (c) => {
      const access = await authorizeMapAction(
        database,
        getMapRequest(c, "read"),
      );
      const historyStart = getHistoryStart(c.get("user"), clock.now());

      const { changesJson, ...paging } = await readChanges({
        ...c.req.valid("query"),
        map: access.map,
        historyStart,
      });

      const otherFieldsJson = JSON.stringify({
        ...paging,
        map: serializeMap(access, clock.now()),
        serverTime: clock.now(),
      });
      return c.body(
        `{"changes":${changesJson},${otherFieldsJson.slice(1)}`,
        200,
        { "Content-Type": "application/json" },
      );
    },
  );
}
