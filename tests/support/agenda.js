import { randomBytes } from "node:crypto";

import ICAL from "ical.js";

import {
  applyFeedAction,
  buildFeedToken,
  FEED_ROW_ID,
} from "../../functions/domain/calendarFeed.js";
import { getInstant, getWallClock } from "../../functions/domain/wallClock.js";
import { createEvent } from "../../lib/agenda/commands.js";
import { eventSchema, getNewEventValues } from "../../lib/agenda/eventForm.js";
import { selectOccurrences } from "../../lib/agenda/selectors.js";

export const PARIS = "Europe/Paris";

/** Returns the instant of a "YYYY-MM-DD HH:mm" time, or of a date's midnight, in Paris. */
export function parseParisTime(text) {
  const [date, time] = text.split(" ");
  return getInstant({ date, time }, PARIS);
}

export function formatParisTime(instant) {
  const { date, time } = getWallClock(instant, PARIS);
  return `${date} ${time}`;
}

/** Returns the cast form values of a one-hour event at the Paris time `start`. */
export function buildEventValues({ start = "2027-01-12 14:00", repeat, ...fields } = {}) {
  const values = getNewEventValues({ start: parseParisTime(start), timeZone: PARIS });
  return eventSchema.cast({
    ...values,
    title: "Meeting",
    ...fields,
    repeat: { ...values.repeat, ...repeat },
  });
}

export function createTestEvent(context, fields) {
  return createEvent(context, buildEventValues(fields));
}

/** Returns "YYYY-MM-DD HH:mm title" for each occurrence from 2027 to `endDate`, in Paris time. */
export function describeAgenda({ store }, endDate = "2027-02-01") {
  const bounds = ["2027-01-01", endDate].map(parseParisTime);
  return selectOccurrences(store.getState(), ...bounds).map(
    ({ start, title }) => `${formatParisTime(start)} ${title}`,
  );
}

/** Returns an iCalendar text with one VEVENT per array of content lines. */
export function buildCalendarText(...events) {
  const eventLines = events.flatMap((lines) => ["BEGIN:VEVENT", ...lines, "END:VEVENT"]);
  return ["BEGIN:VCALENDAR", "VERSION:2.0", ...eventLines, "END:VCALENDAR", ""].join("\r\n");
}

/** Expands `icsText` with ical.js alone, and returns sorted "start end" instants. */
export function expandWithIcalJs(icsText, rangeEnd) {
  const toInstant = (time) =>
    time.isDate ? parseParisTime(time.toString()) : time.toJSDate().toISOString();
  const bounds = [];
  for (const component of ICAL.Component.fromString(icsText).getAllSubcomponents("vevent")) {
    const event = new ICAL.Event(component);
    const iterator = event.iterator();
    for (let time = iterator.next(); time && toInstant(time) < rangeEnd; time = iterator.next()) {
      const { startDate, endDate } = event.getOccurrenceDetails(time);
      bounds.push(`${toInstant(startDate)} ${toInstant(endDate)}`);
    }
  }
  return bounds.sort();
}

/** Adds the `setCalendarFeedToken` callable to the in-memory `backend`. */
export function addFeedHandler(backend) {
  backend.handlers.setCalendarFeedToken = ({ database, clock, uid }, { action }) => {
    const row = applyFeedAction(database.getRow(uid, "calendarFeed", FEED_ROW_ID), action, {
      newToken: buildFeedToken(uid, randomBytes(24).toString("hex")),
      now: clock.getNow().toISOString(),
    });
    database.putRow(uid, "calendarFeed", row);
    return row;
  };
}
