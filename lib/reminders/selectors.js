import { addCalendarDays } from "../../functions/domain/dates.js";
import {
  DAY_MINUTES,
  formatInstant,
  MINUTE_MS,
  parseWallClock,
  toInstantMs,
  toWallMs,
} from "../../functions/domain/wallClock.js";
import { selectDeclarationDeadlines, selectFollowUpDeadlines } from "../agenda/deadlines.js";
import { selectOccurrences } from "../agenda/selectors.js";
import { selectTimeZone, selectToday } from "../business/selectors.js";
import { selectReminderSettings, TIMED_REMINDERS } from "./settings.js";

// A reminder is `{ key, dueMs }` with the `occurrence` or the `deadline` that it announces.

const MAX_LEAD_MS = (Math.max(...TIMED_REMINDERS) + 60) * MINUTE_MS;
const LEAD_DAYS_BY_KIND = { followUp: [0], declaration: [7, 0] };

/** Whole days count in wall-clock time, so "1 day before" keeps its hour across a clock change. */
function getDueMs({ start, timeZone, isAllDay, reminderMinutes }) {
  const startMs = Date.parse(start);
  const leadMs = reminderMinutes * MINUTE_MS;
  if (!isAllDay && reminderMinutes < DAY_MINUTES) return startMs - leadMs;
  return toInstantMs(toWallMs(startMs, timeZone) - leadMs, timeZone);
}

/** Returns the reminders due by `maxDueMs` of the occurrences that have not ended at `nowMs`. */
export function selectEventReminders(state, nowMs, maxDueMs) {
  return selectOccurrences(state, formatInstant(nowMs), formatInstant(maxDueMs + MAX_LEAD_MS))
    .filter(({ reminderMinutes }) => Number.isInteger(reminderMinutes))
    .map((occurrence) => {
      const dueMs = getDueMs(occurrence);
      return { key: `${occurrence.eventId} ${dueMs}`, dueMs, occurrence };
    })
    .filter(({ dueMs }) => dueMs <= maxDueMs);
}

/** Returns the reminders of the open follow-ups and of the undeclared periods. */
export function selectDeadlineReminders(state, nowMs) {
  const { deadlineTime } = selectReminderSettings(state);
  const deadlines = [
    ...selectDeclarationDeadlines(state, selectToday(state, new Date(nowMs))),
    ...selectFollowUpDeadlines(state),
  ];
  return deadlines.flatMap((deadline) =>
    LEAD_DAYS_BY_KIND[deadline.kind].map((leadDays) => {
      const wallMs = parseWallClock(addCalendarDays(deadline.date, -leadDays), deadlineTime);
      const dueMs = toInstantMs(wallMs, selectTimeZone(state));
      return { key: `${deadline.id} ${dueMs}`, dueMs, deadline };
    }),
  );
}
