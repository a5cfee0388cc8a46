import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";
import ICAL from "ical.js";

import { buildFeedText } from "../../../functions/domain/calendarFeedText.js";
import { addCalendarDays } from "../../../functions/domain/dates.js";
import { expandOccurrences } from "../../../lib/agenda/recurrence.js";
import {
  END_MODES,
  FREQUENCIES,
  listMonthlyModes,
  WEEKDAYS,
} from "../../../lib/agenda/repeatValues.js";
import { buildAlignedFields } from "../../../lib/agenda/series.js";
import { buildEventValues, expandWithIcalJs } from "../../support/agenda.js";
import { TEST_NOW } from "../../support/fakes/clock.js";
import { assertProperty } from "../../support/properties.js";

const RANGE = { rangeStart: "2026-01-01T00:00:00.000Z", rangeEnd: "2030-06-01T00:00:00.000Z" };

function buildRow(fields) {
  return { ...buildAlignedFields(buildEventValues(fields)), id: "event", updatedAt: TEST_NOW };
}

function buildText(event, hasTitles = false) {
  return buildFeedText([event], { hasTitles, now: new Date(TEST_NOW) });
}

test("publishes only busy times by default", () => {
  const text = buildText(buildRow({ title: "Secret", location: "Secret", contactId: "Secret" }));
  assert.doesNotMatch(text, /Secret/);
  assert.match(text, /DTSTART:20270112T130000Z\r\nDTEND:20270112T140000Z\r\nSUMMARY:Occupé\r\n/);
});

test("a title stays text", () => {
  const text = buildText(buildRow({ title: "a;b,c\\d\r\nEND:VEVENT" }), true);
  const event = ICAL.Component.fromString(text).getFirstSubcomponent("vevent");
  assert.equal(event.getFirstPropertyValue("summary"), "a;b,c\\d END:VEVENT");
});

test("folds lines at 75 octets", () => {
  const lines = buildText(buildRow({ title: `é${"a".repeat(199)}` }), true).split("\r\n");
  assert.equal(Math.max(...lines.map((line) => Buffer.byteLength(line))), 75);
});

test("does not publish imported events", () => {
  assert.doesNotMatch(buildText({ ...buildRow(), externalId: "booking" }), /VEVENT/);
});

test("ical.js expands any series that the editor writes to the app's occurrences", () => {
  const inputs = fastCheck.record({
    dayOffset: fastCheck.nat(730),
    time: fastCheck.constantFrom("00:30", "09:00", "23:30"),
    isAllDay: fastCheck.boolean(),
    modeIndex: fastCheck.nat(3),
    excludedIndex: fastCheck.nat(6),
    repeat: fastCheck.record({
      frequency: fastCheck.constantFrom(...FREQUENCIES),
      interval: fastCheck.constantFrom("1", "2", "3"),
      weekdays: fastCheck.subarray(WEEKDAYS, { minLength: 1, maxLength: 3 }),
      endMode: fastCheck.constantFrom(...END_MODES),
    }),
  });

  assertProperty(
    fastCheck.property(
      inputs,
      ({ dayOffset, time, isAllDay, modeIndex, excludedIndex, repeat }) => {
        const date = addCalendarDays("2027-01-01", dayOffset);
        const monthlyMode = listMonthlyModes(date)[modeIndex] ?? "date";
        const untilDate = addCalendarDays(date, 400);
        const series = buildRow({
          start: `${date} ${time}`,
          isAllDay,
          repeat: { ...repeat, monthlyMode, untilDate },
        });
        const excluded = series.rrule && expandOccurrences(series, RANGE)[excludedIndex];
        const event = { ...series, excludedStarts: excluded ? [excluded.start] : [] };

        assert.deepEqual(
          expandWithIcalJs(buildText(event), RANGE.rangeEnd),
          expandOccurrences(event, RANGE).map(({ start, end }) => `${start} ${end}`),
        );
      },
    ),
    100,
  );
});
