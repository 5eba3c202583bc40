import { createAccountMethods } from "./account-methods.js";
import { createMapMethods } from "./map-methods.js";
import { createSyncMethods } from "./sync-methods.js";
import { createTeamMethods } from "./team-methods.js";
import { createTransport } from "./transport.js";

/**
 * Creates the HTTP client. Its methods are named after the OpenAPI operations;
 * each resolves with the response body or throws an ApiError.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {import("axios").AxiosAdapter} [options.adapter]
 * @param {() => string | null | Promise<string | null>} [options.getToken]
 * @param {(token: string, code: string) => void} [options.onUnauthenticated] Called with a token that the server refused, and the error code.
 */
export function createApiClient(options) {
  const transport = createTransport(options);

  return {
    baseUrl: options.baseUrl,
    ...transport,
    ...createAccountMethods(transport),
    ...createMapMethods(transport),
    ...createTeamMethods(transport),
    ...createSyncMethods(transport),
  };
}
