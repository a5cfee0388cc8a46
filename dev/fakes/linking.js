import { createObservable } from "../../lib/observable.js";

/** Records outgoing URLs in `openedUrls`. `emitUrl` delivers an incoming one. */
export function createFakeLinking({ initialUrl = null } = {}) {
  const incomingUrl = createObservable(null);
  const openedUrls = [];
  return {
    openedUrls,
    emitUrl: incomingUrl.setState,
    openUrl: async (url) => void openedUrls.push(url),
    openSettings: async () => void openedUrls.push("app-settings:"),
    getInitialUrl: async () => initialUrl,
    subscribe: incomingUrl.subscribe,
  };
}
