import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { createStore } from "zustand/vanilla";
import { appState } from "./app-state.js";

/**
 * Whether the phone has a connection. It uses `isConnected`, not `isInternetReachable`, because
 * an incident's server may be on a local network with no internet access.
 */
export function createNetwork() {
  const store = createStore(() => true);
  const applyState = ({ isConnected }) => store.setState(isConnected);

  addNetworkStateListener(applyState);
  getNetworkStateAsync().then(applyState);
  // A suspended app receives no events.
  appState.subscribe((isActive) => {
    if (isActive) getNetworkStateAsync().then(applyState);
  });

  return { isOnline: store.getState, subscribe: store.subscribe };
}
