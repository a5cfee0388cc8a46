import assert from "node:assert/strict";
import { test } from "node:test";

import {
  eventSchema,
  getDefaultStart,
  getEventValues,
  hasRecurrenceChanged,
  moveStart,
} from "../../../lib/agenda/eventForm.js";
import { buildRule } from "../../../lib/agenda/repeatValues.js";
import { buildAlignedFields } from "../../../lib/agenda/series.js";
import { buildEventValues, PARIS } from "../../support/agenda.js";

const RULE_CASES = [
  [
    "2027-01-12",
    { frequency: "daily", interval: " 2 ", endMode: "count" },
    "FREQ=DAILY;INTERVAL=2;COUNT=10",
  ],
  ["2027-01-12", { frequency: "weekly", weekdays: ["FR", "TU"] }, "FREQ=WEEKLY;BYDAY=TU,FR"],
  ["2027-01-12", { frequency: "monthly" }, "FREQ=MONTHLY;BYMONTHDAY=12"],
  ["2027-01-31", { frequency: "monthly", monthlyMode: "lastDay" }, "FREQ=MONTHLY;BYMONTHDAY=-1"],
  ["2027-01-12", { frequency: "monthly", monthlyMode: "nthWeekday" }, "FREQ=MONTHLY;BYDAY=2TU"],
  ["2027-01-29", { frequency: "monthly", monthlyMode: "lastWeekday" }, "FREQ=MONTHLY;BYDAY=-1FR"],
  ["2028-02-29", { frequency: "yearly" }, "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1"],
  [
    "2027-01-12",
    { frequency: "daily", endMode: "until", untilDate: "2027-06-30" },
    "FREQ=DAILY;UNTIL=20270630T215959Z",
  ],
];

for (const [date, repeat, expectedRule] of RULE_CASES) {
  test(`writes and reads back ${expectedRule}`, () => {
    const fields = buildAlignedFields(buildEventValues({ start: `${date} 09:00`, repeat }));

    assert.equal(fields.rrule, expectedRule);
    assert.equal(buildRule(getEventValues(fields)), expectedRule);
  });
}

test("rejects an end that is not later than the start", () => {
  assert.throws(() => eventSchema.validateSync(buildEventValues({ endTime: "14:00" })), {
    path: "endTime",
    errors: [{ code: "endBeforeStart" }],
  });
});

test("ignores an invalid interval once the event no longer repeats", () => {
  assert.ok(eventSchema.isValidSync(buildEventValues({ repeat: { interval: "abc" } })));
});

test("moving the start keeps the duration across midnight", () => {
  const { endDate, endTime } = moveStart(buildEventValues(), { time: "23:30" });
  assert.deepEqual([endDate, endTime], ["2027-01-13", "00:30"]);
});

test("moving a weekly event to another day is not a change of recurrence", () => {
  const values = buildEventValues({ repeat: { frequency: "weekly" } });
  assert.equal(hasRecurrenceChanged(values, moveStart(values, { date: "2027-01-14" })), false);
});

test("an all-day event ends at the midnight after its last day", () => {
  const values = buildEventValues({
    start: "2027-03-27 09:00",
    isAllDay: true,
    endDate: "2027-03-28",
  });
  const { start, end } = buildAlignedFields(values);
  assert.deepEqual([start, end], ["2027-03-26T23:00:00.000Z", "2027-03-28T22:00:00.000Z"]);
});

test("a series starts on the first day that it matches", () => {
  const values = buildEventValues({ repeat: { frequency: "weekly", weekdays: ["FR"] } });
  assert.equal(buildAlignedFields(values).start, "2027-01-15T13:00:00.000Z");
});

test("refuses a series that ends before its first occurrence", () => {
  const repeat = { frequency: "daily", endMode: "until", untilDate: "2027-01-11" };
  assert.throws(() => buildAlignedFields(buildEventValues({ repeat })), {
    code: "recurrenceEndsBeforeStart",
  });
});

test("refuses a start time that the clock change skips", () => {
  const values = buildEventValues({ start: "2027-03-28 09:00", startTime: "02:30" });
  assert.throws(() => buildAlignedFields(values), { code: "timeSkipped" });
});

test("proposes the next full hour today", () => {
  const now = new Date("2027-01-08T09:20:00Z");
  assert.equal(
    getDefaultStart({ date: "2027-01-08", now, timeZone: PARIS }),
    "2027-01-08T10:00:00.000Z",
  );
});
