import { getCalendarDate } from "../functions/domain/dates.js";
import { selectTimeZone } from "../lib/business/selectors.js";
import { useClockValue } from "./useNow.js";
import { useStore } from "./useStore.js";

const POLL_INTERVAL_MS = 30_000;

/** Returns today's calendar date in the business's time zone, and follows midnight. */
export function useToday() {
  const timeZone = useStore(selectTimeZone);
  return useClockValue((now) => getCalendarDate(now, timeZone), POLL_INTERVAL_MS);
}
