import { ServiceError } from "../../lib/errors.js";

/** Serves the entries of `textsByUrl`, and records each request in `requestedUrls`. */
export function createFakeCalendarFetcher() {
  const textsByUrl = new Map();
  const requestedUrls = [];
  return {
    textsByUrl,
    requestedUrls,
    async fetchText(url) {
      requestedUrls.push(url);
      if (!textsByUrl.has(url)) throw new ServiceError("calendarUnreachable", { detail: url });
      return textsByUrl.get(url);
    },
  };
}
