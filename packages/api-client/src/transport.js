import { create as createAxios, isAxiosError } from "axios";
import { ApiError, convertAxiosError } from "./api-error.js";

const DEFAULT_TIMEOUT_MS = 20_000;

/** For bodies of several megabytes on one bar of signal. */
export const TRANSFER_TIMEOUT_MS = 120_000;

/** Sends authenticated requests, and converts every failure to an ApiError. */
export function createTransport({
  baseUrl,
  adapter,
  getToken,
  onUnauthenticated,
}) {
  const http = createAxios({
    baseURL: baseUrl,
    adapter,
    timeout: DEFAULT_TIMEOUT_MS,
  });

  async function sendRequest(options) {
    const token = await getToken?.();
    const authorization = token ? { Authorization: `Bearer ${token}` } : {};

    try {
      return await http.request({
        ...options,
        headers: { ...authorization, ...options.headers },
      });
    } catch (error) {
      if (!isAxiosError(error)) throw error;

      const apiError = convertAxiosError(error);
      if (token && apiError.status === 401)
        onUnauthenticated?.(token, apiError.code);
      throw apiError;
    }
  }

  return {
    /** Takes axios request options and resolves with the response body. */
    async request(options) {
      const { status, data, headers } = await sendRequest(options);
      if (status === 204) return undefined;

      // A captive portal answers every request with its own page.
      const isForeignResponse = options.responseType
        ? String(headers["content-type"]).startsWith("text/html")
        : typeof data !== "object";
      if (isForeignResponse) {
        throw new ApiError({
          code: "network_error",
          message: `The response has the unexpected type ${headers["content-type"]}`,
        });
      }
      return data;
    },

    /** The absolute URL of `path` with the query `params`. */
    buildUrl: (path, params) => http.getUri({ url: path, params }),
  };
}
