import assert from "node:assert/strict";
import { test } from "node:test";

import { formatInTimeZone } from "date-fns-tz";
import { constantFrom, integer, property } from "fast-check";

import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
  getNextUpdatedAt,
  isCalendarDate,
} from "../../../functions/domain/dates.js";
import { assertProperty } from "../../support/properties.js";

const TIME_ZONES = ["Europe/Paris", "America/Santiago", "Pacific/Kiritimati", "Pacific/Tahiti"];

for (const timeZone of TIME_ZONES) {
  test(`adds 30 days to 2027-10-15 on a phone in ${timeZone}`, () => {
    process.env.TZ = timeZone;

    assert.equal(addCalendarDays("2027-10-15", 30), "2027-11-14");
  });
}

test("counts back the days that were added, in any time zone", () => {
  assertProperty(
    property(
      constantFrom(...TIME_ZONES),
      integer({ min: -4000, max: 4000 }),
      (timeZone, dayCount) => {
        process.env.TZ = timeZone;
        assert.equal(
          countDaysBetween("2027-03-28", addCalendarDays("2027-03-28", dayCount)),
          dayCount,
        );
      },
    ),
  );
});

test("agrees with date-fns-tz on the calendar date of any instant", () => {
  process.env.TZ = "UTC";
  const instants = integer({ min: Date.parse("2020-01-01"), max: Date.parse("2040-01-01") });
  assertProperty(
    property(instants, constantFrom(...TIME_ZONES), (instantMs, timeZone) => {
      const instant = new Date(instantMs);
      assert.equal(
        getCalendarDate(instant, timeZone),
        formatInTimeZone(instant, timeZone, "yyyy-MM-dd"),
      );
    }),
    2000,
  );
});

test("refuses a day that the month does not have", () => {
  assert.equal(isCalendarDate("2027-02-29"), false);
});

test("advances updatedAt when the clock is behind", () => {
  const updatedAt = getNextUpdatedAt("2020-01-01T00:00:00.000Z", "2027-01-01T00:00:00.000Z");

  assert.equal(updatedAt, "2027-01-01T00:00:00.001Z");
});
