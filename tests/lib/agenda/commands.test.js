import assert from "node:assert/strict";
import { test } from "node:test";

import { buildFeedText } from "../../../functions/domain/calendarFeedText.js";
import { deleteEvent, updateEvent } from "../../../lib/agenda/commands.js";
import { eventSchema, getEventValues, moveStart } from "../../../lib/agenda/eventForm.js";
import { selectOccurrencesOfDays } from "../../../lib/agenda/selectors.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  synchronizeAll,
} from "../../support/accounts.js";
import { createTestEvent, describeAgenda, expandWithIcalJs } from "../../support/agenda.js";

/** Returns an account with a series at 09:00, by default on the Mondays from 4 January. */
async function createSeries(repeat, date = "2027-01-04") {
  const context = await createTestAccount();
  await createTestEvent(context, {
    start: `${date} 09:00`,
    repeat: { frequency: "weekly", ...repeat },
  });
  return context;
}

function findOccurrenceOn({ store }, date) {
  return selectOccurrencesOfDays(store.getState(), date, 1)[0];
}

function moveOccurrence(context, date, scope, newStart) {
  const occurrence = findOccurrenceOn(context, date);
  const values = eventSchema.cast(moveStart(getEventValues(occurrence), newStart));
  return updateEvent(context, { ...occurrence, scope, values });
}

function deleteOccurrence(context, date, scope) {
  return deleteEvent(context, { ...findOccurrenceOn(context, date), scope });
}

/** Returns "MM-DD HH:mm" starts, separated by commas. */
function describeStarts(context, endDate) {
  return describeAgenda(context, endDate)
    .map((text) => text.slice(5, 16))
    .join(", ");
}

const UPDATE_CASES = {
  occurrence: "01-04 09:00, 01-11 09:00, 01-19 10:00, 01-25 09:00",
  following: "01-04 09:00, 01-11 09:00, 01-19 10:00, 01-26 10:00",
  all: "01-05 10:00, 01-12 10:00, 01-19 10:00, 01-26 10:00",
};

for (const [scope, expected] of Object.entries(UPDATE_CASES)) {
  test(`moves the scope "${scope}"`, async () => {
    const context = await createSeries();
    await moveOccurrence(context, "2027-01-18", scope, { date: "2027-01-19", time: "10:00" });
    assert.equal(describeStarts(context), expected);
  });
}

const DELETE_CASES = {
  occurrence: "01-04 09:00, 01-11 09:00, 01-25 09:00",
  following: "01-04 09:00, 01-11 09:00",
  all: "",
};

for (const [scope, expected] of Object.entries(DELETE_CASES)) {
  test(`deletes the scope "${scope}"`, async () => {
    const context = await createSeries();
    await deleteOccurrence(context, "2027-01-18", scope);
    assert.equal(describeStarts(context), expected);
  });
}

test("splitting a series keeps its total count", async () => {
  const context = await createSeries({ endMode: "count", count: "3" });
  await moveOccurrence(context, "2027-01-11", "following", { time: "10:00" });
  assert.equal(describeStarts(context), "01-04 09:00, 01-11 10:00, 01-18 10:00");
});

test("a deleted occurrence stays deleted when its series moves", async () => {
  const context = await createSeries();
  await deleteOccurrence(context, "2027-01-18", "occurrence");
  await moveOccurrence(context, "2027-01-11", "all", { date: "2027-01-12", time: "10:00" });
  assert.equal(describeStarts(context), "01-05 10:00, 01-12 10:00, 01-26 10:00");
});

test("an edited occurrence is not doubled when the series is split before it", async () => {
  const context = await createSeries();
  await moveOccurrence(context, "2027-01-18", "occurrence", { time: "16:00" });
  await moveOccurrence(context, "2027-01-11", "following", { time: "10:00" });
  assert.equal(describeStarts(context), "01-04 09:00, 01-11 10:00, 01-18 16:00, 01-25 10:00");
});

test("deleting a moved series also deletes its edited occurrences", async () => {
  const context = await createSeries();
  await moveOccurrence(context, "2027-01-18", "occurrence", { time: "16:00" });
  await moveOccurrence(context, "2027-01-11", "all", { date: "2027-01-12" });
  await deleteOccurrence(context, "2027-01-05", "following");
  assert.deepEqual(listRows(context, "events"), []);
});

test("moving one weekday of a series leaves the other weekday alone", async () => {
  const context = await createSeries({ weekdays: ["MO", "WE"] });
  await moveOccurrence(context, "2027-01-13", "all", { date: "2027-01-14" });
  assert.equal(describeStarts(context, "2027-01-12"), "01-04 09:00, 01-07 09:00, 01-11 09:00");
});

test("moving the first weekday of a series past another keeps the other's first occurrence", async () => {
  const context = await createSeries({ weekdays: ["MO", "WE"] });
  await moveOccurrence(context, "2027-01-04", "all", { date: "2027-01-08" });
  assert.equal(describeStarts(context, "2027-01-12"), "01-06 09:00, 01-08 09:00");
});

test("moving a weekday past another, from one week on, keeps the other in that week", async () => {
  const context = await createSeries({ weekdays: ["MO", "WE"] });
  await moveOccurrence(context, "2027-01-11", "following", { date: "2027-01-15" });
  assert.equal(
    describeStarts(context, "2027-01-18"),
    "01-04 09:00, 01-06 09:00, 01-13 09:00, 01-15 09:00",
  );
});

test("moving a monthly series to another weekday keeps its first month", async () => {
  const context = await createSeries(
    { frequency: "monthly", monthlyMode: "nthWeekday" },
    "2027-01-14",
  );
  await moveOccurrence(context, "2027-02-11", "all", { date: "2027-02-12" });
  assert.equal(describeStarts(context, "2027-03-01"), "01-08 09:00, 02-12 09:00");
});

test("two phones that edit the same occurrence end with one copy", async () => {
  const context = await createSeries();
  await synchronizeAll(context);
  const secondPhone = await openSecondPhone(context);

  await moveOccurrence(context, "2027-01-04", "occurrence", { time: "10:00" });
  context.services.clock.advance(1000);
  await moveOccurrence(secondPhone, "2027-01-04", "occurrence", { time: "11:00" });
  await synchronizeAll(context, secondPhone);

  assert.equal(describeStarts(context, "2027-01-12"), "01-04 11:00, 01-11 09:00");
});

/** Returns an account whose 11 and 18 January were each moved on a different offline phone. */
async function createConcurrentOverrides() {
  const context = await createSeries();
  await synchronizeAll(context);
  const secondPhone = await openSecondPhone(context);
  await moveOccurrence(context, "2027-01-11", "occurrence", { time: "10:00" });
  context.services.clock.advance(1000);
  await moveOccurrence(secondPhone, "2027-01-18", "occurrence", { time: "11:00" });
  await synchronizeAll(context, secondPhone);
  return context;
}

test("two phones that edit different occurrences end with one copy of each", async () => {
  const context = await createConcurrentOverrides();
  assert.equal(describeStarts(context), "01-04 09:00, 01-11 10:00, 01-18 11:00, 01-25 09:00");
});

test("the feed has one copy of occurrences edited on two phones", async () => {
  const context = await createConcurrentOverrides();
  const text = buildFeedText(listRows(context, "events"), { now: context.services.clock.getNow() });
  assert.deepEqual(
    expandWithIcalJs(text, "2027-01-20").map((bounds) => bounds.slice(5, 16)),
    ["01-04T08:00", "01-11T09:00", "01-18T10:00"],
  );
});

test("occurrences edited on two phones are not doubled when their series moves", async () => {
  const context = await createConcurrentOverrides();
  await moveOccurrence(context, "2027-01-04", "all", { date: "2027-01-05" });
  assert.equal(describeStarts(context), "01-05 09:00, 01-11 10:00, 01-18 11:00, 01-26 09:00");
});

test("occurrences edited on two phones are deleted with their series", async () => {
  const context = await createConcurrentOverrides();
  await deleteOccurrence(context, "2027-01-04", "all");
  assert.deepEqual(listRows(context, "events"), []);
});

test("deleting an occurrence edited on the earlier phone does not restore the original", async () => {
  const context = await createConcurrentOverrides();
  await deleteOccurrence(context, "2027-01-11", "all");
  assert.equal(describeStarts(context), "01-04 09:00, 01-18 11:00, 01-25 09:00");
});

test("refuses to edit an occurrence that has been deleted", async () => {
  const context = await createSeries();
  const occurrence = findOccurrenceOn(context, "2027-01-11");
  await deleteOccurrence(context, "2027-01-11", "occurrence");

  const edit = { ...occurrence, scope: "occurrence", values: getEventValues(occurrence) };
  await assert.rejects(updateEvent(context, edit), { code: "eventMissing" });
});
