async function readBody(response) {
  const contentType = response.headers.get("Content-Type") ?? "";
  if (contentType.includes("json")) return response.json();
  if (contentType.startsWith("text/")) return response.text();
  return Buffer.from(await response.arrayBuffer());
}

/** A client whose methods resolve with `{ status, body, headers }` for any status. */
export function createHttpClient(baseUrl, token) {
  async function sendRequest(method, path, data, extraHeaders) {
    const isJson = data !== undefined && !(data instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      redirect: "manual",
      body: isJson ? JSON.stringify(data) : data,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
        ...extraHeaders,
      },
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await readBody(response),
    };
  }

  return {
    sendRequest,
    get: (path, headers) => sendRequest("GET", path, undefined, headers),
    post: (path, data, headers) => sendRequest("POST", path, data, headers),
    put: (path, data) => sendRequest("PUT", path, data),
    patch: (path, data) => sendRequest("PATCH", path, data),
    delete: (path) => sendRequest("DELETE", path),
  };
}
