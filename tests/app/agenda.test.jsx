import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { launchWithEvents, pickTime } from "../support/agendaScreens.jsx";
import {
  expectLabel,
  expectText,
  fillFields,
  pickDate,
  readStoredState,
  tapControl,
} from "../support/screens.jsx";

// Today is Friday 8 January 2027, 10:00 in Paris.
const DAILY_SERIES = {
  title: "Stand-up",
  start: "2027-01-07 11:00",
  repeat: { frequency: "daily" },
};

async function openAgenda(events = [], options) {
  const context = await launchWithEvents(events, options);
  await tapControl("Agenda");
  return context;
}

test("a tap on a free slot creates an event at that hour", async () => {
  await openAgenda();
  await tapControl("Day");
  await tapControl("Next day");
  await tapControl("New event at 15:00");
  await fillFields({ Title: "Site visit" });
  await tapControl("Save");

  await expectLabel("Site visit, Sat 9 Jan, 15:00 – 16:00");
});

test("a swipe changes the week, and Today comes back", async () => {
  await openAgenda();
  await expectText("4 – 10 Jan");

  await act(async () =>
    fireGestureHandler(getByGestureTestId("periodSwipe"), [
      { state: State.END, translationX: -120 },
    ]),
  );
  await expectText("11 – 17 Jan");
  await tapControl("Today");

  await expectText("4 – 10 Jan");
});

test("the month view shows the heatmap and the chosen day's events", async () => {
  await openAgenda([{ start: "2027-01-20 09:00", endTime: "11:30" }]);
  await tapControl("Month");
  await tapControl("Heatmap");
  await tapControl("Wednesday 20 January, 1 event, 2 h 30 booked");

  await expectText("2–4 h");
  await expectLabel("Meeting, Wed 20 Jan, 09:00 – 11:30");
});

test("an end before the start is explained under its field", async () => {
  await openAgenda();
  await tapControl("New event");
  await fillFields({ Title: "Call" });
  await pickTime("End time", "10:30");
  await tapControl("Save");

  await expectText("The end must come after the start.");
});

test("creates a series on chosen weekdays with an interval and an end", async () => {
  const context = await openAgenda();
  await tapControl("New event");
  await fillFields({ Title: "Training" });
  await pickDate("Start date", "2027-01-11");
  for (const name of ["Repeat", "Weekly", "Thu", "After N times"]) await tapControl(name);
  await fillFields({ Every: "2", "Number of times": "6" });
  await tapControl("Save");

  await expectText("Event saved");
  expect((await readStoredState(context)).events.rows).toMatchObject([
    { start: "2027-01-11T10:00:00.000Z", rrule: "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;COUNT=6" },
  ]);
});

test("the agenda moves to the date of a saved event", async () => {
  await openAgenda();
  await tapControl("New event");
  await fillFields({ Title: "Audit" });
  await pickDate("Start date", "2027-02-16");
  await tapControl("Save");

  await expectLabel("Audit, Tue 16 Feb, 11:00 – 12:00");
});

test("editing one occurrence leaves the rest of its series", async () => {
  await openAgenda([DAILY_SERIES]);
  await tapControl("Stand-up, Sat 9 Jan, 11:00 – 12:00");
  await pickTime("Start time", "16:00");
  await tapControl("Save");
  await tapControl("This event");

  await expectLabel("Stand-up, Sat 9 Jan, 16:00 – 17:00");
  await expectLabel("Stand-up, Sun 10 Jan, 11:00 – 12:00");
});

test("deletes an occurrence and the following ones", async () => {
  await openAgenda([DAILY_SERIES]);
  await tapControl("Stand-up, Sat 9 Jan, 11:00 – 12:00");
  await tapControl("Delete the event");
  await tapControl("This and following events");

  await expectLabel("Sunday 10 January, 0 events");
  expect(screen.getAllByLabelText(/^Stand-up/)).toHaveLength(2);
});

test("duplicating into a week that has events asks first", async () => {
  await openAgenda([{ start: "2027-01-05 09:00" }, { start: "2027-01-28 09:00" }]);
  await tapControl("Duplicate week");
  await pickDate("To the week of", "2027-01-31");
  await tapControl("Duplicate");
  await expectText(/^The week of 25 to 31 Jan already has 1 event\./);
  await tapControl("Add anyway");

  await expectLabel("Meeting, Tue 26 Jan, 09:00 – 10:00");
});

test("a phone in another time zone is told that times are those of Paris", async () => {
  await openAgenda([], {
    locale: { getLanguages: () => ["en"], getTimeZone: () => "America/Toronto" },
  });
  await expectText("Week 1 · 2027 · Paris time");
});

test("the Cockpit lists the next five appointments of a series", async () => {
  await launchWithEvents([DAILY_SERIES]);

  await expectLabel("Stand-up, Today, 11:00 – 12:00");
  expect(screen.getAllByLabelText(/^Stand-up/)).toHaveLength(5);
  await expectLabel("Appointments, 7, Next 7 days");
});
