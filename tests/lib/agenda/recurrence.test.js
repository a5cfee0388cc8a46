import assert from "node:assert/strict";
import { before, describe, test } from "node:test";

import fastCheck from "fast-check";
import rruleModule from "rrule";

import { DAY_MS, formatInstant } from "../../../functions/domain/wallClock.js";
import { expandOccurrences } from "../../../lib/agenda/recurrence.js";
import { PARIS } from "../../support/agenda.js";
import { assertProperty } from "../../support/properties.js";

const { RRule } = rruleModule;
const PHONE_ZONES = ["UTC", "Europe/Paris", "America/Los_Angeles", "Pacific/Kiritimati"];

function listStarts(start, rrule, rangeStart, rangeEnd, fields) {
  const end = formatInstant(Date.parse(start) + 1_800_000);
  const event = { start, end, timeZone: PARIS, rrule, ...fields };
  return expandOccurrences(event, { rangeStart, rangeEnd }).map((occurrence) => occurrence.start);
}

for (const phoneZone of PHONE_ZONES) {
  describe(`on a phone set to ${phoneZone}`, () => {
    before(() => {
      process.env.TZ = phoneZone;
    });

    test("a weekly event stays at 09:00 after the clocks go forward", () => {
      assert.deepEqual(
        listStarts("2027-03-22T08:00Z", "FREQ=WEEKLY;BYDAY=MO", "2027-03-01", "2027-04-01"),
        ["2027-03-22T08:00:00.000Z", "2027-03-29T07:00:00.000Z"],
      );
    });

    test("Thursdays at 00:30 stay on Thursdays, although they are Wednesdays in UTC", () => {
      assert.deepEqual(
        listStarts("2027-03-24T23:30Z", "FREQ=WEEKLY;BYDAY=TH", "2027-03-01", "2027-04-05"),
        ["2027-03-24T23:30:00.000Z", "2027-03-31T22:30:00.000Z"],
      );
    });

    test("the last day of the month gives 28 February and 31 March", () => {
      assert.deepEqual(
        listStarts("2027-01-31T09:00Z", "FREQ=MONTHLY;BYMONTHDAY=-1", "2027-02-01", "2027-04-01"),
        ["2027-02-28T09:00:00.000Z", "2027-03-31T08:00:00.000Z"],
      );
    });

    test("a skipped 02:30 becomes 03:30", () => {
      assert.deepEqual(listStarts("2027-03-01T01:30Z", "FREQ=DAILY", "2027-03-28", "2027-03-29"), [
        "2027-03-28T01:30:00.000Z",
      ]);
    });

    test("a repeated 02:30 occurs once, the first time", () => {
      assert.deepEqual(listStarts("2027-03-01T01:30Z", "FREQ=DAILY", "2027-10-31", "2027-11-01"), [
        "2027-10-31T00:30:00.000Z",
      ]);
    });

    test("a series follows the clock changes of its own time zone", () => {
      const fields = { timeZone: "America/New_York" };
      assert.deepEqual(
        listStarts("2027-03-08T14:00Z", "FREQ=WEEKLY", "2027-03-10", "2027-03-17", fields),
        ["2027-03-15T13:00:00.000Z"],
      );
    });
  });
}

test("includes an occurrence that starts before the range and ends inside it", () => {
  const bounds = [new Date("2027-01-05T08:15Z"), new Date("2027-01-06T08:00Z")];
  assert.deepEqual(listStarts("2027-01-04T08:00Z", "FREQ=DAILY", ...bounds), [
    "2027-01-05T08:00:00.000Z",
  ]);
});

test("an excluded start counts towards COUNT", () => {
  const fields = { excludedStarts: ["2027-01-05T08:00:00.000Z"] };
  assert.deepEqual(
    listStarts("2027-01-04T08:00Z", "FREQ=DAILY;COUNT=3", "2027-01-05", "2027-02-01", fields),
    ["2027-01-06T08:00:00.000Z"],
  );
});

test("a UTC UNTIL includes the occurrence at that instant", () => {
  const rrule = "FREQ=DAILY;UNTIL=20270106T080000Z";
  assert.deepEqual(listStarts("2027-01-04T08:00Z", rrule, "2027-01-06", "2027-02-01"), [
    "2027-01-06T08:00:00.000Z",
  ]);
});

test("a rule that matches no date leaves only the event itself", () => {
  const rrule = "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30";
  assert.deepEqual(listStarts("2027-01-04T08:00Z", rrule, "2027-01-01", "2030-01-01"), [
    "2027-01-04T08:00:00.000Z",
  ]);
});

test("skipping ahead to the range gives what rrule gives from the first start", () => {
  const rules = fastCheck.constantFrom(
    "FREQ=DAILY",
    "FREQ=DAILY;BYDAY=MO,FR",
    "FREQ=DAILY;COUNT=1200",
    "FREQ=WEEKLY;COUNT=90",
    "FREQ=WEEKLY;BYDAY=MO,TH,SU",
    "FREQ=WEEKLY;BYDAY=TU,SU;WKST=SU",
    "FREQ=MONTHLY",
    "FREQ=MONTHLY;BYMONTHDAY=-1",
    "FREQ=MONTHLY;BYDAY=2TU",
    "FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1",
    "FREQ=YEARLY",
    "FREQ=YEARLY;BYMONTH=1,7",
    "FREQ=YEARLY;BYMONTH=5;BYDAY=-1SU",
  );
  const dayOffsets = fastCheck.nat(2000);
  const property = fastCheck.property(
    rules,
    fastCheck.integer({ min: 1, max: 5 }),
    dayOffsets,
    dayOffsets,
    (rule, interval, firstDayOffset, rangeDayOffset) => {
      const rrule = `${rule};INTERVAL=${interval}`;
      const dtstart = new Date(Date.UTC(2020, 0, firstDayOffset, 9));
      const rangeStart = new Date(Date.UTC(2020, 0, firstDayOffset + rangeDayOffset));
      const rangeEnd = new Date(rangeStart.getTime() + 400 * DAY_MS);
      const expected = new RRule({ ...RRule.parseString(rrule), dtstart }).between(
        rangeStart,
        rangeEnd,
      );

      assert.deepEqual(
        listStarts(dtstart.toISOString(), rrule, rangeStart, rangeEnd, { timeZone: "UTC" }),
        expected.map((date) => date.toISOString()),
      );
    },
  );
  assertProperty(property);
});
