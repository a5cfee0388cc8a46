import { formatInstant, getWallClock } from "../../functions/domain/wallClock.js";
import { getDateSpan } from "../agenda/days.js";
import { hashText } from "../agenda/hashText.js";
import { formatDay, formatSchedule, getDeadlineTitle, getEventTitle } from "../agenda/labels.js";
import { buildLink } from "../links/links.js";

/** Returns the delivery time that a reminder's notification id holds, or NaN for any other id. */
export function getDeliveryMs(notificationId) {
  return Number(/^reminder-(\d+)-/.exec(notificationId)?.[1]);
}

function describeOccurrence(i18n, occurrence, { timeZone, today, isPrivate }) {
  const { eventId, start, location } = occurrence;
  const schedule = formatSchedule(i18n, occurrence, { timeZone, today });
  return {
    title: isPrivate ? i18n.t("reminders.private.event") : getEventTitle(i18n, occurrence),
    body: location && !isPrivate ? `${schedule} · ${location}` : schedule,
    url: buildLink("Event", { eventId, start }),
    date: getDateSpan(occurrence, timeZone).startDate,
  };
}

function describeDeadline(i18n, deadline, { today, isPrivate }) {
  const { kind, date, route } = deadline;
  return {
    title: isPrivate ? i18n.t(`reminders.private.${kind}`) : getDeadlineTitle(i18n, deadline),
    body: formatDay(i18n, date, today),
    url: buildLink(...route),
    date,
  };
}

function describeGroup({ t }, descriptions) {
  if (descriptions.length === 1) return descriptions[0];
  return {
    title: t("reminders.groupTitle", { total: descriptions.length }),
    body: descriptions.map(({ title, body }) => `${title} · ${body}`).join("\n"),
    url: buildLink("Agenda", { date: descriptions[0].date }),
  };
}

/**
 * Returns the notification of a group of reminders. `isPrivate` omits titles, names and locations.
 * The id derives from the content, so an unchanged notification need not be scheduled again.
 */
export function buildNotification(i18n, group, { timeZone, isPrivate }) {
  const date = formatInstant(group[0].dueMs);
  const options = { timeZone, isPrivate, today: getWallClock(date, timeZone).date };
  const descriptions = group.map(({ occurrence, deadline }) =>
    occurrence
      ? describeOccurrence(i18n, occurrence, options)
      : describeDeadline(i18n, deadline, options),
  );
  const { title, body, url } = describeGroup(i18n, descriptions);
  const channel = { id: "reminders", name: i18n.t("reminders.title") };
  const content = { date, title, body, url, channel };
  return { id: `reminder-${group[0].dueMs}-${hashText(JSON.stringify(content))}`, ...content };
}
