import { assertRule, BusinessRuleError } from "../functions/domain/errors.js";
import { assertCalendarSize } from "../lib/agenda/importLimits.js";
import { ServiceError } from "../lib/errors.js";
import { applyTimeout } from "../lib/timeout.js";

const TIMEOUT_MS = 60_000;

/** Expo's global `fetch` streams the body, so an oversized download stops at the limit. */
async function downloadText(url, signal) {
  const headers = { Accept: "text/calendar, */*" };
  const response = await fetch(url, { headers, credentials: "omit", signal });
  assertRule(response.ok, "calendarHttpError", { status: response.status });
  assertRule(response.body, "notCalendar");
  assertCalendarSize(Number(response.headers.get("Content-Length")));

  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = "";
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    assertCalendarSize(byteCount);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

export const calendarFetcher = {
  /** Resolves to the UTF-8 text at `url`. */
  async fetchText(url) {
    const controller = new AbortController();
    try {
      return await applyTimeout(downloadText(url, controller.signal), TIMEOUT_MS);
    } catch (error) {
      controller.abort();
      if (error instanceof BusinessRuleError) throw error;
      throw new ServiceError("calendarUnreachable", { cause: error });
    }
  },
};
