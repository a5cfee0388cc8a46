import { DEFAULT_TIME_ZONE, getCalendarDate } from "../../functions/domain/dates.js";

/** Returns the account's Business, or undefined before Business Setup. */
export function selectBusiness(state) {
  return state.business.rows[0];
}

export function selectTimeZone(state) {
  return selectBusiness(state)?.timeZone ?? DEFAULT_TIME_ZONE;
}

/** Returns the calendar date of the instant `now` in the business's time zone. */
export function selectToday(state, now) {
  return getCalendarDate(now, selectTimeZone(state));
}
