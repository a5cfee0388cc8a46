import assert from "node:assert/strict";
import { test } from "node:test";

import { updateEvent } from "../../../lib/agenda/commands.js";
import { duplicateWeek } from "../../../lib/agenda/duplicateWeek.js";
import { createTestAccount } from "../../support/accounts.js";
import { buildEventValues, createTestEvent, formatParisTime } from "../../support/agenda.js";

const WEEKS = { sourceDate: "2027-03-24", targetDate: "2027-04-02" };

test("keeps 09:00 across the clock change", async () => {
  const context = await createTestAccount();
  await createTestEvent(context, { start: "2027-03-22 09:00" });

  const [{ start, end }] = await duplicateWeek(context, WEEKS);

  assert.deepEqual([start, end], ["2027-03-29T07:00:00.000Z", "2027-03-29T08:00:00.000Z"]);
});

test("copies only the events that start from Monday to Sunday", async () => {
  const context = await createTestAccount();
  for (const start of [
    "2027-03-21 23:30",
    "2027-03-22 00:00",
    "2027-03-28 23:30",
    "2027-03-29 00:00",
  ]) {
    await createTestEvent(context, { start });
  }

  const copies = await duplicateWeek(context, WEEKS);

  assert.deepEqual(
    copies.map(({ start }) => formatParisTime(start)),
    ["2027-03-29 00:00", "2027-04-04 23:30"],
  );
});

test("copies an all-day event of 23 hours to a whole day of an earlier week", async () => {
  const context = await createTestAccount();
  await createTestEvent(context, { start: "2027-03-28 09:00", isAllDay: true });

  const [{ start, end }] = await duplicateWeek(context, { ...WEEKS, targetDate: "2027-03-01" });

  assert.deepEqual([start, end].map(formatParisTime), ["2027-03-07 00:00", "2027-03-08 00:00"]);
});

test("copies neither a series nor its edited occurrences", async () => {
  const context = await createTestAccount();
  const fields = { start: "2027-03-22 09:00", repeat: { frequency: "daily" } };
  const { id, start } = await createTestEvent(context, fields);
  const values = buildEventValues({ ...fields, title: "Edited" });
  await updateEvent(context, { eventId: id, start, scope: "occurrence", values });

  assert.deepEqual(await duplicateWeek(context, WEEKS), []);
});

test("refuses to copy a week onto itself", async () => {
  const request = duplicateWeek(await createTestAccount(), { ...WEEKS, targetDate: "2027-03-28" });
  await assert.rejects(request, { code: "sameWeek" });
});
