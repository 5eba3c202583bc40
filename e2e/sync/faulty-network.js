import { setTimeout as sleep } from "node:timers/promises";
import axios, { AxiosError } from "axios";

const FAULT_PROBABILITY = 0.12;
const MAX_DUPLICATE_DELAY_MS = 100;

const sendHttpRequest = axios.getAdapter("http");

/**
 * An axios adapter that spreads requests over `serverUrls`, loses and duplicates some, and records
 * every edit sent and every result returned, whether or not the phone receives it.
 */
export function createFaultyNetwork({ serverUrls, random, countEvent }) {
  const duplicateRequests = [];
  const network = {
    isFaulty: false,
    sentEdits: [],
    results: [],
    sendRequest,
    waitForDuplicates,
  };

  function injectFault(faultName) {
    const isInjected = network.isFaulty && random() < FAULT_PROBABILITY;
    if (isInjected) countEvent(faultName);
    return isInjected;
  }

  async function forwardRequest(config) {
    const baseURL = serverUrls[Math.floor(random() * serverUrls.length)];
    const response = await sendHttpRequest({
      ...config,
      baseURL,
      validateStatus: null,
    });
    if (config.url.endsWith("/edits"))
      network.results.push(...(JSON.parse(response.data).results ?? []));
    return response;
  }

  async function sendRequest(config) {
    const networkError = new AxiosError(
      "Network Error",
      AxiosError.ERR_NETWORK,
      config,
    );
    if (config.url.endsWith("/edits"))
      network.sentEdits.push(...JSON.parse(config.data).edits);

    if (injectFault("lost requests")) throw networkError;
    if (injectFault("duplicated requests")) {
      const duplicate = sleep(random() * MAX_DUPLICATE_DELAY_MS).then(() =>
        forwardRequest({ ...config, signal: null }),
      );
      // Nobody receives a duplicate's response, or its failure.
      duplicateRequests.push(duplicate.catch(() => {}));
    }
    const response = await forwardRequest(config);
    if (injectFault("lost responses")) throw networkError;
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError(
      `Request failed with status ${response.status}`,
      AxiosError.ERR_BAD_REQUEST,
      config,
      null,
      response,
    );
  }

  async function waitForDuplicates() {
    await Promise.all(duplicateRequests);
  }

  return network;
}
