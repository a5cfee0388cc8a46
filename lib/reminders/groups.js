import { DAY_MS, MINUTE_MS } from "../../functions/domain/wallClock.js";
import { sortAscending } from "../collections.js";
import { selectDeadlineReminders, selectEventReminders } from "./selectors.js";

export const GROUP_WINDOW_MS = 5 * MINUTE_MS;

// iOS keeps 64 pending notifications, of which the Pomodoro timer uses two.
const MAX_GROUP_COUNT = 62;
const HORIZONS_DAYS = [21, 92, 731];

/** Groups the reminders due within five minutes of a group's first, so that none is late. */
function groupReminders(reminders) {
  const groups = [];
  for (const reminder of sortAscending(reminders, ({ dueMs }) => dueMs)) {
    const group = groups[groups.length - 1];
    if (group && reminder.dueMs - group[0].dueMs <= GROUP_WINDOW_MS) group.push(reminder);
    else groups.push([reminder]);
  }
  return groups;
}

/** Returns the soonest groups of future reminders, without those whose key `isDelivered`. */
export function selectReminderGroups(state, nowMs, isDelivered) {
  const deadlineReminders = selectDeadlineReminders(state, nowMs);
  let groups;
  for (const dayCount of HORIZONS_DAYS) {
    const maxDueMs = nowMs + dayCount * DAY_MS;
    groups = groupReminders(
      [...selectEventReminders(state, nowMs, maxDueMs), ...deadlineReminders].filter(
        ({ key, dueMs }) => dueMs > nowMs && dueMs <= maxDueMs && !isDelivered(key),
      ),
    );
    if (groups.length > MAX_GROUP_COUNT) break;
  }
  return groups.slice(0, MAX_GROUP_COUNT);
}
