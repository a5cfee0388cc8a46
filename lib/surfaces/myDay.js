import { addCalendarDays } from "../../functions/domain/dates.js";
import { formatInstant, getInstant, getWallClock } from "../../functions/domain/wallClock.js";
import { selectDays } from "../agenda/days.js";
import { formatDay, getEventTitle } from "../agenda/labels.js";
import { selectTimeZone, selectToday } from "../business/selectors.js";
import { sortAscending } from "../collections.js";
import { buildLink } from "../links/links.js";
import { selectIsLockEnabled } from "../lock/selectors.js";
import { selectDueTasks } from "../tasks/selectors.js";
import { buildEntry, buildOpenAppEntry } from "./timeline.js";

const DAY_COUNT = 14;
// WidgetKit renders every entry in advance, within the extension's memory limit.
const MAX_ENTRY_COUNT = 48;
const MAX_ROW_COUNT = 12;

function getDayStartMs(date, timeZone) {
  return Date.parse(getInstant({ date }, timeZone));
}

/** Returns the day's `{ occurrence, startMs, endMs, isAllDay }`, the all-day ones first. */
function listAppointments({ occurrences, segments }, dayRange) {
  return [
    ...occurrences
      .filter(({ isAllDay }) => isAllDay)
      .map((occurrence) => ({ occurrence, ...dayRange })),
    ...segments,
  ].map(({ occurrence, startMs, endMs }) => {
    const isAllDay = startMs === dayRange.startMs && endMs === dayRange.endMs;
    return { occurrence, startMs, endMs, isAllDay };
  });
}

/** Splits a day wherever an appointment ends. Each period has the appointments that remain. */
function listPeriods(day, timeZone) {
  const dayRange = {
    startMs: getDayStartMs(day.date, timeZone),
    endMs: getDayStartMs(addCalendarDays(day.date, 1), timeZone),
  };
  const appointments = listAppointments(day, dayRange);
  const boundaries = sortAscending(
    [...new Set([dayRange.startMs, dayRange.endMs, ...appointments.map(({ endMs }) => endMs)])],
    Number,
  );
  return boundaries.slice(0, -1).map((startMs, index) => ({
    date: day.date,
    startMs,
    endMs: boundaries[index + 1],
    isFirstOfDay: index === 0,
    appointments: appointments.filter(({ endMs }) => endMs > startMs),
  }));
}

function buildAppointmentSection(state, { date, appointments }, i18n) {
  const isPrivate = selectIsLockEnabled(state);
  const formatTime = (instantMs) =>
    getWallClock(formatInstant(instantMs), selectTimeZone(state)).time;
  const rows = appointments
    .slice(0, MAX_ROW_COUNT)
    .map(({ occurrence, startMs, endMs, isAllDay }) => {
      const times = (isPrivate ? [startMs, endMs] : [startMs]).map(formatTime).join(" – ");
      return {
        label: isAllDay ? i18n.t("surfaces.myDay.allDay") : times,
        title: isPrivate ? "" : getEventTitle(i18n, occurrence),
      };
    });
  return {
    heading: i18n.t("surfaces.myDay.appointments", { count: appointments.length }),
    url: buildLink("Agenda", { date }),
    rows,
  };
}

function buildTaskSection(state, { date, tasks }, { t }) {
  const visibleTasks = selectIsLockEnabled(state) ? [] : tasks.slice(0, MAX_ROW_COUNT);
  const overdueLabel = t("surfaces.myDay.overdue");
  return {
    heading: t("surfaces.myDay.tasks", { count: tasks.length }),
    url: buildLink("Tasks"),
    rows: visibleTasks.map(({ title, dueDate }) =>
      dueDate < date ? { label: overdueLabel, title, isOverdue: true } : { label: "", title },
    ),
  };
}

function buildPeriodEntry(state, period, i18n) {
  const { date, startMs, appointments, isFirstOfDay } = period;
  const heading = formatDay(i18n, date);
  const tasks = selectDueTasks(state, date);
  const sections = [
    appointments.length > 0 && buildAppointmentSection(state, period, i18n),
    tasks.length > 0 && buildTaskSection(state, { date, tasks }, i18n),
  ].filter(Boolean);
  if (sections.length > 0) return buildEntry(startMs, { heading, sections, url: sections[0].url });

  const message = i18n.t(isFirstOfDay ? "surfaces.myDay.empty" : "surfaces.myDay.nothingLeft");
  return buildEntry(startMs, { heading, message, url: buildLink("Agenda", { date }) });
}

/** Returns the parts of `state` that the timeline depends on, for a shallow comparison. */
export function selectMyDayInputs(state) {
  return [state.events, state.tasks, selectTimeZone(state), selectIsLockEnabled(state)];
}

/**
 * Returns what "My Day" shows from `now` on, so that it advances without the app. The last entry
 * asks the user to open the app. `i18n` is `{ t, formatDate }`.
 */
export function buildMyDayTimeline(state, now, i18n) {
  const today = selectToday(state, now);
  const periods = selectDays(state, today, DAY_COUNT, today)
    .flatMap((day) => listPeriods(day, selectTimeZone(state)))
    .filter(({ endMs }) => endMs > now.getTime())
    .slice(0, MAX_ENTRY_COUNT);
  return [
    ...periods.map((period) => buildPeriodEntry(state, period, i18n)),
    buildOpenAppEntry(i18n.t, periods.at(-1).endMs),
  ];
}
