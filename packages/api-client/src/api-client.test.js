import assert from "node:assert/strict";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import { test } from "node:test";
import { createApiClient, PROTOCOL_LIMITS } from "./index.js";

const openApiDocument = JSON.parse(
  await readFile(new URL("../../../backend/openapi.json", import.meta.url)),
);

/** A client of a local server that gives one response to every request. A string body is sent as HTML. */
async function createClient(t, { status, body }, options) {
  const server = createServer((request, response) => {
    const isHtml = typeof body === "string";
    response.writeHead(status, {
      "Content-Type": isHtml ? "text/html" : "application/json",
    });
    response.end(isHtml ? body : JSON.stringify(body));
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  t.after(() => server.close().closeAllConnections());

  return createApiClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    getToken: () => "token-1",
    ...options,
  });
}

function buildErrorResponse(status, code, fields) {
  return { status, body: { error: { code, message: "Refused", ...fields } } };
}

test("PROTOCOL_LIMITS match the server's", () => {
  assert.deepEqual(PROTOCOL_LIMITS, openApiDocument["x-limits"]);
});

test("each method sends the request of the OpenAPI operation that it is named after", async () => {
  const operations = Object.entries(openApiDocument.paths).flatMap(
    ([path, pathItem]) =>
      Object.entries(pathItem).map(([method, { operationId }]) => [
        operationId,
        `${method} ${path.replace(/\{\w+\}/g, "id")}`,
      ]),
  );
  let sentRequest;
  async function recordRequest({ method, url }) {
    sentRequest = `${method} ${url}`;
    return { status: 200, data: {} };
  }
  const { baseUrl, request, buildUrl, getPhotoUrl, ...methods } =
    createApiClient({
      baseUrl: "https://flankline.test",
      adapter: recordRequest,
    });

  for (const [name, sendRequest] of Object.entries(methods)) {
    await sendRequest("id", "id");
    assert.equal(sentRequest, new Map(operations).get(name));
  }
});

test("an error carries the server's code and retry delay", async (t) => {
  const apiClient = await createClient(
    t,
    buildErrorResponse(503, "code_not_sent", { retryAfterMs: 30_000 }),
  );

  await assert.rejects(apiClient.requestCode("ridge1@example.org"), {
    code: "code_not_sent",
    status: 503,
    retryAfterMs: 30_000,
    isRetryable: true,
  });
});

test("an error of a binary request carries the server's code", async (t) => {
  const apiClient = await createClient(
    t,
    buildErrorResponse(404, "photo_not_found"),
  );

  await assert.rejects(apiClient.downloadPhoto("map", "photo"), {
    code: "photo_not_found",
    isRetryable: false,
  });
});

test("a 401 reports the token that was refused", async (t) => {
  const refusedTokens = [];
  const apiClient = await createClient(
    t,
    buildErrorResponse(401, "unauthenticated"),
    { onUnauthenticated: (token) => refusedTokens.push(token) },
  );

  await assert.rejects(apiClient.getMe());

  assert.deepEqual(refusedTokens, ["token-1"]);
});

for (const status of [200, 401, 403]) {
  test(`a captive portal's page with status ${status} counts as no response`, async (t) => {
    const apiClient = await createClient(t, {
      status,
      body: "<h1>Join the camp Wi-Fi</h1>",
    });

    await assert.rejects(apiClient.pushEdits("map", []), {
      code: "network_error",
      status: 0,
      isRetryable: true,
    });
  });
}

test("pushEdits resolves with the results of a 409", async (t) => {
  const apiClient = await createClient(t, {
    status: 409,
    body: {
      error: { code: "edit_conflict" },
      results: [{ status: "conflict" }],
    },
  });

  const { results } = await apiClient.pushEdits("map", []);

  assert.deepEqual(results, [{ status: "conflict" }]);
});

test("downloadPhoto does not mistake a captive portal's page for the photo", async (t) => {
  const apiClient = await createClient(t, {
    status: 200,
    body: "<h1>Join the camp Wi-Fi</h1>",
  });

  await assert.rejects(apiClient.downloadPhoto("map", "photo"), {
    code: "network_error",
  });
});
