import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import { XMLParser } from "fast-xml-parser";

const DEFAULT_TIMEOUT_MS = 60_000;
const DEFAULT_MAX_BYTES = 200_000_000;
const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const REPEATED_XML_ELEMENTS = new Set(["item", "entry", "parameter"]);

const xmlParser = new XMLParser({
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => REPEATED_XML_ELEMENTS.has(name),
});

/** An unsuccessful response. It names only the host, because a path or query can hold an API key. */
class UpstreamStatusError extends Error {
  constructor(url, status) {
    super(`${new URL(url).host} answered with status ${status}`);
    this.status = status;
  }
}

/** Returns `url` with `parameters` added to its query. Undefined values are left out. */
export function appendQuery(url, parameters) {
  const result = new URL(url);
  for (const [name, value] of Object.entries(parameters)) {
    if (value !== undefined) result.searchParams.set(name, value);
  }
  return result.href;
}

async function readBody(response, maxBytes) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new RangeError(`response body exceeds maxBytes ${maxBytes}`);
    }
    chunks.push(chunk);
  }

  // VicEmergency can send gzip without a Content-Encoding header.
  const body = Buffer.concat(chunks);
  if (!body.subarray(0, 2).equals(GZIP_SIGNATURE)) return body;
  return promisify(gunzip)(body, { maxOutputLength: maxBytes });
}

/**
 * Creates the HTTP client through which every provider and tile server is read.
 *
 * @param {object} options
 * @param {string} options.userAgent Names Flankline and a contact, as providers' terms require.
 * @param {Record<string, string>} [options.headers] Credentials, sent with each request.
 * @param {"follow" | "error"} [options.redirect] With `headers` the default is "error", because a
 *   redirect would pass them to another host.
 */
export function createUpstreamClient({
  userAgent,
  headers = {},
  redirect = Object.keys(headers).length > 0 ? "error" : "follow",
  timeoutMs = DEFAULT_TIMEOUT_MS,
  maxBytes = DEFAULT_MAX_BYTES,
  fetch = globalThis.fetch,
}) {
  async function getBytes(url, requestHeaders = {}) {
    const response = await fetch(url, {
      headers: { "User-Agent": userAgent, ...headers, ...requestHeaders },
      redirect,
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok && response.status !== 304) {
      await response.body?.cancel();
      throw new UpstreamStatusError(url, response.status);
    }
    const body = await readBody(response, maxBytes);
    return { status: response.status, headers: response.headers, body };
  }

  async function getText(url) {
    const { body } = await getBytes(url);
    return new TextDecoder().decode(body);
  }

  return {
    getBytes,
    getText,
    getJson: async (url) => JSON.parse(await getText(url)),
    // Validation rejects a truncated document, which would otherwise parse as a shorter feed.
    getXml: async (url) => xmlParser.parse(await getText(url), true),
  };
}
