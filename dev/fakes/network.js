import axios, { AxiosError } from "axios";
import { subscribeToField } from "./simulator.js";

/**
 * Returns the `network`, `httpAdapter` and `WebSocket` services, which all lose their connection
 * while the simulator is offline.
 *
 * @param {object} options
 * @param {string | Function} options.httpAdapter The axios adapter used while online.
 * @param {typeof WebSocket} options.WebSocket The socket class used while online.
 */
export function createFakeNetworkServices({
  simulator,
  httpAdapter,
  WebSocket,
}) {
  const network = {
    isOnline: () => simulator.getState().isOnline,
    subscribe: (listener) => subscribeToField(simulator, "isOnline", listener),
  };

  async function sendRequest(config) {
    if (!network.isOnline())
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    return axios.getAdapter(httpAdapter)(config);
  }

  class SimulatedWebSocket extends WebSocket {
    constructor(url) {
      super(url);
      const unsubscribe = network.subscribe(() => this.close());
      this.addEventListener("close", unsubscribe);
      if (!network.isOnline()) this.close();
    }
  }

  return { network, httpAdapter: sendRequest, WebSocket: SimulatedWebSocket };
}
