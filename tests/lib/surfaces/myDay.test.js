import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { getCalendarDate } from "../../../functions/domain/dates.js";
import { enableLock } from "../../../lib/lock/commands.js";
import { findCurrentEntry } from "../../../lib/surfaces/timeline.js";
import { saveTask, setTaskDone } from "../../../lib/tasks/commands.js";
import { createTestAccount } from "../../support/accounts.js";
import { assertProperty } from "../../support/properties.js";
import { addEvent, createPlannedAccount, getTimeline, listLines } from "../../support/surfaces.js";

const DAY_MS = 86_400_000;

function getLinesAt(context, instant, language) {
  return listLines(findCurrentEntry(getTimeline(context, language), Date.parse(instant)));
}

test("lists today's appointments and due tasks", async () => {
  assert.deepEqual(getLinesAt(await createPlannedAccount(), "2027-01-08T09:00Z"), [
    "Fri 8 Jan",
    "2 appointments",
    "11:00 Site survey",
    "15:30 Call Berthaud",
    "2 tasks due",
    "Late Send the map",
    "Order stakes",
  ]);
});

test("drops an appointment when it ends", async () => {
  const context = await createPlannedAccount();

  assert.equal(getLinesAt(context, "2027-01-08T10:59Z")[2], "11:00 Site survey");
  assert.equal(getLinesAt(context, "2027-01-08T11:00Z")[2], "15:30 Call Berthaud");
});

test("moves to the next day at midnight in the business's time zone", async () => {
  assert.deepEqual(getLinesAt(await createPlannedAccount(), "2027-01-08T23:00Z"), [
    "Sat 9 Jan",
    "2 tasks due",
    "Late Send the map",
    "Late Order stakes",
  ]);
});

test("tells an empty day from a finished one", async () => {
  const context = await createTestAccount();
  await addEvent(context, { title: "Call", start: "2027-01-08T07:00Z", end: "2027-01-08T08:00Z" });

  assert.equal(getLinesAt(context, "2027-01-08T09:00Z")[1], "Nothing else planned today.");
  assert.equal(getLinesAt(context, "2027-01-09T09:00Z")[1], "Nothing planned today.");
});

test("shows an all-day event on each of its days only", async () => {
  const context = await createTestAccount();
  await addEvent(context, {
    title: "Fair",
    isAllDay: true,
    start: "2027-01-08T23:00Z",
    end: "2027-01-10T23:00Z",
  });

  const lastLines = ["08", "09", "10", "11"].map((day) =>
    getLinesAt(context, `2027-01-${day}T22:59Z`).at(-1),
  );

  assert.deepEqual(lastLines, [
    "Nothing planned today.",
    "All day Fair",
    "All day Fair",
    "Nothing planned today.",
  ]);
});

test("keeps a weekly event's time across a clock change", async () => {
  const context = await createTestAccount();
  await addEvent(context, {
    title: "Review",
    rrule: "FREQ=WEEKLY;BYDAY=MO",
    start: "2027-01-11T08:00Z",
    end: "2027-01-11T09:00Z",
  });
  context.services.clock.setNow("2027-03-26T09:00Z");

  assert.deepEqual(getLinesAt(context, "2027-03-28T22:00Z"), [
    "Mon 29 Mar",
    "1 appointment",
    "09:00 Review",
  ]);
});

test("omits done, undated and future tasks", async () => {
  const context = await createTestAccount();
  const doneTask = await saveTask(context, { title: "Done", dueDate: "2027-01-08" });
  await setTaskDone(context, doneTask.id, true);
  await saveTask(context, { title: "Undated" });
  await saveTask(context, { title: "Future", dueDate: "2027-01-09" });

  assert.equal(getLinesAt(context, "2027-01-08T09:00Z")[1], "Nothing planned today.");
});

test("opens the to-do list once only tasks remain", async () => {
  const urls = getTimeline(await createPlannedAccount()).map(({ props }) => props.url);

  assert.deepEqual(urls.slice(1, 3), ["alidade://agenda?date=2027-01-08", "alidade://tasks"]);
});

test("holds times and counts but no title with the lock on", async () => {
  const context = await createPlannedAccount();
  await enableLock(context, {});

  const timeline = getTimeline(context);

  assert.deepEqual(listLines(timeline[0]), [
    "Fri 8 Jan",
    "2 appointments",
    "11:00 – 12:00",
    "15:30 – 16:00",
    "2 tasks due",
  ]);
  assert.doesNotMatch(JSON.stringify(timeline), /survey|Berthaud|map|stakes/);
});

test("asks to open the app after 14 days", async () => {
  const context = await createPlannedAccount();

  assert.equal(getLinesAt(context, "2027-01-21T22:59Z")[0], "Thu 21 Jan");
  assert.deepEqual(getLinesAt(context, "2027-01-21T23:00Z"), [
    "Alidade",
    "Open the app to see your day.",
  ]);
});

test("ends a crowded timeline early instead of showing a stale entry", async () => {
  const context = await createTestAccount();
  for (const hour of [10, 11, 12, 13, 14]) {
    await addEvent(context, {
      title: "Class",
      rrule: "FREQ=DAILY",
      start: `2027-01-08T${hour}:00Z`,
      end: `2027-01-08T${hour}:30Z`,
    });
  }

  const timeline = getTimeline(context);

  assert.equal(timeline.length, 49);
  assert.equal(timeline.at(-1).startMs, Date.parse("2027-01-15T23:00Z"));
});

test("holds only values that iOS can store in a property list", async () => {
  JSON.stringify(getTimeline(await createPlannedAccount()), (key, value) => {
    assert.notEqual(value ?? null, null, `${key} is ${value}`);
    return value;
  });
});

test("shows the right day at any instant of the next 12 days", async () => {
  const context = await createTestAccount();
  const instants = fastCheck.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });

  assertProperty(
    fastCheck.property(instants, fastCheck.nat(12 * DAY_MS), (nowMs, delayMs) => {
      context.services.clock.setNow(new Date(nowMs).toISOString());
      const expectedDate = getCalendarDate(new Date(nowMs + delayMs), "Europe/Paris");

      const entry = findCurrentEntry(getTimeline(context), nowMs + delayMs);

      assert.equal(entry.props.url, `alidade://agenda?date=${expectedDate}`);
    }),
  );
});
