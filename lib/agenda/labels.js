import { addCalendarDays, getMonth, getYear } from "../../functions/domain/dates.js";
import { getWallClock } from "../../functions/domain/wallClock.js";
import { getDateSpan } from "./days.js";
import { getWeekStart } from "./periods.js";

// `i18n` is `{ t, formatDate }`.

export function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}

export function getEventTitle({ t }, { title }) {
  return title || t("agenda.untitled");
}

export function getDeadlineTitle({ t }, { kind, title }) {
  return t(`agenda.deadlines.${kind}`, { title });
}

/** Returns "Today", "Tomorrow" or a short date. Without `today`, always returns the date. */
export function formatDay({ t, formatDate }, date, today) {
  if (date === today) return t("agenda.today");
  if (today && date === addCalendarDays(today, 1)) return t("agenda.tomorrow");
  const hasYear = today && getYear(date) !== getYear(today);
  return formatDate(date, hasYear ? "EEE d MMM yyyy" : "EEE d MMM");
}

/** Returns "14:00 – 15:00", with the optional `endDay` before the end time. */
export function formatTimeRange({ start, end }, timeZone, endDay) {
  const endPrefix = endDay ? `${endDay}, ` : "";
  return `${getWallClock(start, timeZone).time} – ${endPrefix}${getWallClock(end, timeZone).time}`;
}

/** Returns the days and times of `occurrence` in `timeZone`, such as "Today, 14:00 – 15:00". */
export function formatSchedule(i18n, occurrence, { timeZone, today }) {
  const { startDate, endDate } = getDateSpan(occurrence, timeZone);
  const startDay = formatDay(i18n, startDate, today);
  const endDay = endDate === startDate ? null : formatDay(i18n, endDate, today);
  if (occurrence.isAllDay) {
    return endDay ? `${startDay} – ${endDay}` : i18n.t("agenda.allDayOn", { day: startDay });
  }
  return `${startDay}, ${formatTimeRange(occurrence, timeZone, endDay)}`;
}

/** Returns the first and last days of the week of `date`, such as "4 – 10 Jan". */
export function formatWeek({ formatDate }, date, separator = "–") {
  const firstDate = getWeekStart(date);
  const lastDate = addCalendarDays(firstDate, 6);
  const firstPattern = getMonth(firstDate) === getMonth(lastDate) ? "d" : "d MMM";
  return `${formatDate(firstDate, firstPattern)} ${separator} ${formatDate(lastDate, "d MMM")}`;
}

/** Returns "New York" for "America/New_York". */
export function getZoneCity(timeZone) {
  return timeZone.split("/").pop().replace(/_/g, " ");
}
