import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { inMemoryPersistence } from "firebase/auth";
import { doc, setDoc } from "firebase/firestore/lite";

import { createEmulatorClients } from "../../dev/emulators.js";
import { addCalendarDays } from "../../functions/domain/dates.js";
import { connectCalendar, disconnectCalendar } from "../../lib/agenda/calendarImport.js";
import { deleteEvent, SCOPES, updateEvent } from "../../lib/agenda/commands.js";
import { duplicateWeek } from "../../lib/agenda/duplicateWeek.js";
import { getEventValues, moveStart } from "../../lib/agenda/eventForm.js";
import { changeFeed, getFeedUrl, selectFeed } from "../../lib/agenda/feed.js";
import { selectOccurrences } from "../../lib/agenda/selectors.js";
import { synchronizeNow } from "../../lib/sync/commands.js";
import { createTestAccount, listRows, openSecondPhone } from "../support/accounts.js";
import {
  buildCalendarText,
  createTestEvent,
  expandWithIcalJs,
  parseParisTime,
} from "../support/agenda.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";

// The emulator keeps the real time.
const TODAY = new Date().toISOString().slice(0, 10);
const RANGE = [TODAY, addCalendarDays(TODAY, 730)].map(parseParisTime);

function listOccurrences({ store }) {
  return selectOccurrences(store.getState(), ...RANGE);
}

async function createPublishedAccount() {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  await createTestEvent(context, { title: "Audit Roussel", start: `${TODAY} 14:00` });
  await synchronizeNow(context);
  return { context, url: getFeedUrl(context.services, await changeFeed(context, "enable")) };
}

async function fetchStatus(url, options) {
  return (await fetch(url, options)).status;
}

async function fetchText(url) {
  return (await fetch(url)).text();
}

test("after every kind of edit, ical.js reads the app's occurrences from the feed", async () => {
  const { context, url } = await createPublishedAccount();
  await createTestEvent(context, { start: `${TODAY} 09:00`, repeat: { frequency: "weekly" } });
  await createTestEvent(context, {
    start: `${TODAY} 09:00`,
    isAllDay: true,
    repeat: { frequency: "monthly" },
  });
  await duplicateWeek(context, { sourceDate: TODAY, targetDate: addCalendarDays(TODAY, 14) });
  const findWeekly = (index) =>
    listOccurrences(context).filter(({ rrule }) => rrule?.includes("WEEKLY"))[index];
  for (const [index, scope] of SCOPES.entries()) {
    const occurrence = findWeekly(10 * (index + 1));
    const values = moveStart(getEventValues(occurrence), { time: `1${index}:00` });
    await updateEvent(context, { ...occurrence, scope, values });
  }
  await deleteEvent(context, { ...findWeekly(40), scope: "occurrence" });
  await deleteEvent(context, { ...findWeekly(80), scope: "following" });
  await synchronizeNow(context);

  const response = await fetch(url);

  assert.equal(response.headers.get("content-type"), "text/calendar; charset=utf-8");
  assert.deepEqual(listRows(context, "syncOps"), []);
  assert.deepEqual(
    expandWithIcalJs(await response.text(), RANGE[1]),
    listOccurrences(context).map(({ start, end }) => `${start} ${end}`),
  );
});

test("titles appear only once the user asks for them", async () => {
  const { context, url } = await createPublishedAccount();
  assert.doesNotMatch(await fetchText(url), /Roussel/);
  await changeFeed(context, "showTitles");
  assert.match(await fetchText(url), /SUMMARY:Audit Roussel/);
});

test("an unknown token gets 404", async () => {
  const { context } = await createPublishedAccount();
  const secret = "0".repeat(48);
  for (const token of ["", "unknown", `${context.uid}.${secret}`, `nobody.${secret}`]) {
    assert.equal(await fetchStatus(getFeedUrl(context.services, { token })), 404);
  }
});

test("renewing replaces the address, on every phone", async () => {
  const { context, url } = await createPublishedAccount();
  await changeFeed(context, "renew");
  const { services, store } = await openSecondPhone(context);

  assert.equal(await fetchStatus(url), 404);
  assert.equal(await fetchStatus(getFeedUrl(services, selectFeed(store.getState()))), 200);
});

test("a revoked address gets 404", async () => {
  const { context, url } = await createPublishedAccount();
  await changeFeed(context, "revoke");
  assert.equal(await fetchStatus(url), 404);
});

test("the feed only answers reads", async () => {
  const { url } = await createPublishedAccount();
  assert.equal(await fetchStatus(url, { method: "POST" }), 405);
});

test("the erasure marker closes the feed and its callable", async () => {
  const { context, url } = await createPublishedAccount();
  const { firestore } = createEmulatorClients({
    isAdmin: true,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  await setDoc(doc(firestore, "erasedAccounts", context.uid), {});

  assert.equal(await fetchStatus(url), 404);
  await assert.rejects(changeFeed(context, "renew"), { code: "accountErased" });
});

test("the rules accept imported events and their removal", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  const url = "https://site.example/bookings.ics";
  const booking = ["UID:a/b@site.example", `DTSTART:${TODAY.replaceAll("-", "")}T090000Z`];
  context.services.calendarFetcher.textsByUrl.set(url, buildCalendarText(booking));

  await connectCalendar(context, { url });
  await synchronizeNow(context);
  assert.equal(listRows(await openSecondPhone(context), "events").length, 1);

  await disconnectCalendar(context);
  await synchronizeNow(context);
  assert.deepEqual(listRows(context, "syncOps"), []);
});
