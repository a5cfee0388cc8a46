import { addCalendarDays, getCalendarDate } from "../../functions/domain/dates.js";
import { getWeekStart } from "../../lib/agenda/periods.js";
import { getFormatters } from "../../lib/i18n/formatters.js";
import { createTestAccount, listRows, openSecondPhone } from "../support/accounts.js";
import { createTestEvent, formatParisTime, PARIS } from "../support/agenda.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { expectLabel, expectText, launchApp, tapControl } from "../support/screens.jsx";

const EVENTS = [
  { title: "Kick-off", weekdayIndex: 0, startTime: "09:00", endTime: "10:30" },
  { title: "Survey", weekdayIndex: 2, startTime: "14:00", endTime: "17:00" },
  { title: "Review", weekdayIndex: 6, startTime: "18:15", endTime: "19:00" },
];

test("duplicating a week of three events gives three events on the same weekdays and times", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  const weekStart = getWeekStart(getCalendarDate(context.services.clock.getNow(), PARIS));
  const getDate = ({ weekdayIndex }, weekCount) =>
    addCalendarDays(weekStart, 7 * weekCount + weekdayIndex);
  const getStart = (event, weekCount) => `${getDate(event, weekCount)} ${event.startTime}`;
  for (const event of EVENTS)
    await createTestEvent(context, { ...event, start: getStart(event, 0) });
  await launchApp(context);

  await tapControl("Agenda");
  await tapControl("Duplicate week");
  await tapControl("Duplicate");

  await expectText("3 events copied");
  for (const event of EVENTS) {
    const day = getFormatters("en").formatDate(getDate(event, 1), "EEE d MMM");
    await expectLabel(`${event.title}, ${day}, ${event.startTime} – ${event.endTime}`);
  }
  await tapControl("Cockpit");
  await expectText("Up to date");
  const syncedEvents = listRows(await openSecondPhone(context), "events");
  expect(syncedEvents.map(({ start }) => formatParisTime(start)).sort()).toEqual(
    [0, 1].flatMap((weekCount) => EVENTS.map((event) => getStart(event, weekCount))),
  );
});
