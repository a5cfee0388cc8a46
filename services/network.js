import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// `isInternetReachable` is false on some networks that work, so only a missing link is offline.
function hasLink({ isConnected }) {
  return isConnected !== false;
}

export const network = {
  isOnline: async () => hasLink(await getNetworkStateAsync()),

  /** Calls `listener(isOnline)` at each change. Returns a function that unsubscribes. */
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasLink(state)));
    return () => subscription.remove();
  },
};
