import assert from "node:assert/strict";
import { test } from "node:test";

import { buildFeedText } from "../../../functions/domain/calendarFeedText.js";
import { MINUTE_MS } from "../../../functions/domain/wallClock.js";
import {
  calendarUrlSchema,
  connectCalendar,
  disconnectCalendar,
  refreshCalendar,
  selectImportStatus,
  selectImportUrl,
} from "../../../lib/agenda/calendarImport.js";
import { deleteEvent } from "../../../lib/agenda/commands.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  synchronizeAll,
} from "../../support/accounts.js";
import { buildCalendarText, createTestEvent, describeAgenda } from "../../support/agenda.js";

const url = "https://site.example/bookings.ics";
const IMPORTED_AGENDA = ["2027-01-12 10:00 First", "2027-01-13 10:00 Second"];

function buildBooking(title, date) {
  return [`UID:${title}`, `SUMMARY:${title}`, `DTSTART:${date}T090000Z`, "DURATION:PT1H"];
}

const CALENDAR_TEXT = buildCalendarText(
  buildBooking("First", "20270112"),
  buildBooking("Second", "20270113"),
);

function serveText({ services }, text) {
  services.calendarFetcher.textsByUrl.set(url, text);
}

async function createConnectedAccount(text = CALENDAR_TEXT) {
  const context = await createTestAccount();
  serveText(context, text);
  await connectCalendar(context, { url });
  return context;
}

function refreshAfter(context, minutes) {
  context.services.clock.advance(minutes * MINUTE_MS);
  return refreshCalendar(context);
}

test("accepts webcal and scheme-less addresses as https", () => {
  for (const text of [" WEBCAL://site.example/bookings.ics\n", "site.example/bookings.ics"]) {
    assert.deepEqual(calendarUrlSchema.validateSync({ url: text }), { url });
  }
});

test("rejects other schemes", () => {
  for (const text of ["http://site.example/a.ics", "file:///a.ics", "my calendar"]) {
    assert.equal(calendarUrlSchema.isValidSync({ url: text }), false);
  }
});

test("does not store an address that is not a calendar", async () => {
  const context = await createTestAccount();
  serveText(context, "<html></html>");

  await assert.rejects(connectCalendar(context, { url }), { code: "notCalendar" });
  assert.equal(selectImportUrl(context.store.getState()), null);
});

test("a refresh moves and removes events as the website did", async () => {
  const context = await createConnectedAccount();
  serveText(context, buildCalendarText(buildBooking("First", "20270120")));
  await refreshAfter(context, 15);
  assert.deepEqual(describeAgenda(context), ["2027-01-20 10:00 First"]);
});

test("fetches at most every 15 minutes", async () => {
  const context = await createConnectedAccount();
  for (const minutes of [14, 1, 14]) await refreshAfter(context, minutes);
  assert.equal(context.services.calendarFetcher.requestedUrls.length, 2);
});

/** Makes each reading of the monotonic clock `stepMs` later than the previous one. */
function simulateSlowSteps({ services }, stepMs) {
  let monotonicMs = 0;
  services.clock.getMonotonicMs = () => (monotonicMs += stepMs);
}

test("a long import lets timers run before it has read the whole file", async () => {
  const context = await createTestAccount();
  serveText(context, buildCalendarText(buildBooking("First", "20270112"), ["UID:invalid"]));
  simulateSlowSteps(context, 100);
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);

  await assert.rejects(connectCalendar(context, { url }), { code: "calendarInvalidEvent" });
  assert.equal(hasTimerRun, true);
});

test("refuses a calendar that takes more than 30 seconds to read", async () => {
  const context = await createTestAccount();
  serveText(context, CALENDAR_TEXT);
  simulateSlowSteps(context, 5000);
  await assert.rejects(connectCalendar(context, { url }), { code: "calendarTooComplex" });
});

test("fetches a calendar that is over a limit only every 6 hours", async () => {
  const context = await createConnectedAccount();
  serveText(context, CALENDAR_TEXT.padEnd(10_000_001));
  for (const minutes of [15, 15, 344, 1]) await refreshAfter(context, minutes);
  assert.equal(context.services.calendarFetcher.requestedUrls.length, 3);
});

test("an unchanged calendar queues nothing to sync", async () => {
  const context = await createConnectedAccount();
  await synchronizeAll(context);
  await refreshAfter(context, 15);
  assert.deepEqual(listRows(context, "syncOps"), []);
});

test("a failed fetch keeps the events and records the cause", async () => {
  const context = await createConnectedAccount();
  context.services.calendarFetcher.textsByUrl.clear();
  await refreshAfter(context, 15);

  assert.deepEqual(describeAgenda(context), IMPORTED_AGENDA);
  assert.equal(selectImportStatus(context.store.getState()).error.code, "calendarUnreachable");
});

test("keeps events from 3 months back to 12 months ahead", async () => {
  const dates = ["20261007", "20261008", "20280107", "20280108"];
  const context = await createConnectedAccount(
    buildCalendarText(...dates.map((date) => buildBooking(date, date))),
  );
  assert.deepEqual(
    listRows(context, "events")
      .map(({ title }) => title)
      .sort(),
    ["20261008", "20280107"],
  );
});

test("two phones that import the same calendar hold each event once", async () => {
  const context = await createConnectedAccount();
  const secondPhone = await openSecondPhone(context);
  serveText(secondPhone, CALENDAR_TEXT);
  await connectCalendar(secondPhone, { url });
  await synchronizeAll(context, secondPhone);

  assert.deepEqual(describeAgenda(secondPhone), IMPORTED_AGENDA);
  assert.deepEqual(listRows(secondPhone, "syncOps"), []);
});

test("ignores the account's own feed when the website sends it back", async () => {
  const context = await createConnectedAccount();
  const event = await createTestEvent(context);
  serveText(context, buildFeedText([event], { now: context.services.clock.getNow() }));
  await refreshAfter(context, 15);
  assert.deepEqual(describeAgenda(context), ["2027-01-12 14:00 Meeting"]);
});

test("an imported event is read-only", async () => {
  const context = await createConnectedAccount();
  const [{ id }] = listRows(context, "events");
  await assert.rejects(deleteEvent(context, { eventId: id, scope: "all" }), {
    code: "eventReadOnly",
  });
});

test("disconnecting removes the imported events only", async () => {
  const context = await createConnectedAccount();
  await createTestEvent(context);
  await disconnectCalendar(context);
  assert.deepEqual(describeAgenda(context), ["2027-01-12 14:00 Meeting"]);
});

test("removes events that were imported while another phone was disconnecting", async () => {
  const context = await createConnectedAccount();
  await synchronizeAll(context);
  const secondPhone = await openSecondPhone(context);
  await disconnectCalendar(secondPhone);
  serveText(context, buildCalendarText(buildBooking("Late", "20270120")));
  await refreshAfter(context, 15);

  await synchronizeAll(context, secondPhone);
  await refreshCalendar(context);

  assert.deepEqual(describeAgenda(context), []);
});
