import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { parseCalendar } from "../../../lib/agenda/parseCalendar.js";
import { buildCalendarText, formatParisTime, PARIS } from "../../support/agenda.js";

process.env.TZ = "Asia/Tokyo";

const OPTIONS = {
  rangeStart: new Date("2027-01-01"),
  rangeEnd: "2028-01-01T00:00:00Z",
  timeZone: PARIS,
};
const EVENT = ["UID:a", "SUMMARY:Visit", "DTSTART:20270112T130000Z", "DURATION:PT1H"];

function readFixture(name) {
  return readFileSync(new URL(`../../fixtures/calendars/${name}.ics`, import.meta.url), "utf8");
}

function describeCalendar(icsText) {
  return parseCalendar(icsText, OPTIONS).map(
    ({ start, end, title }) =>
      `${formatParisTime(start).slice(5)} to ${formatParisTime(end).slice(5)} ${title}`,
  );
}

function describeEvents(...events) {
  return describeCalendar(buildCalendarText(...events));
}

test("reads a calendar shaped like Google's", () => {
  assert.deepEqual(describeCalendar(readFixture("google")), [
    "01-12 14:00 to 01-12 14:30 Appel, Hélène",
    "03-15 09:00 to 03-15 10:00 Suivi",
    "03-29 09:00 to 03-29 10:00 Suivi",
    "04-06 14:00 to 04-06 15:00 Suivi décalé",
  ]);
});

test("reads a calendar shaped like Outlook's", () => {
  assert.deepEqual(describeCalendar(readFixture("outlook")), [
    "03-09 10:00 to 03-09 11:30 Comité",
    "04-13 15:00 to 04-13 17:00 Comité élargi",
    "05-11 10:00 to 05-11 11:30 Comité",
  ]);
});

test("reads a calendar shaped like Apple's", () => {
  assert.deepEqual(describeCalendar(readFixture("apple")), [
    "03-16 14:00 to 03-16 15:00 Visio Montréal",
    "03-28 00:00 to 03-30 00:00 Journées d’étude",
  ]);
});

const TEXT_VARIANTS = {
  "a byte order mark": (text) => `\ufeff${text}`,
  "LF line ends": (text) => text.replaceAll("\r\n", "\n"),
  "spaces at the ends of lines": (text) => text.replaceAll("\r\n", "  \r\n"),
  "blank lines": (text) => text.replaceAll("BEGIN:", "\r\nBEGIN:"),
  "decomposed accents": (text) => text.normalize("NFD"),
};

for (const [name, transform] of Object.entries(TEXT_VARIANTS)) {
  test(`gives the same result with ${name}`, () => {
    const text = readFixture("google");
    assert.deepEqual(parseCalendar(transform(text), OPTIONS), parseCalendar(text, OPTIONS));
  });
}

test("a moved occurrence keeps the externalId of its original start", () => {
  const { externalId } = parseCalendar(readFixture("google"), OPTIONS).at(-1);
  assert.equal(externalId, "4k1suivi7q@google.com/2027-04-05T07:00:00.000Z");
});

test("a floating time takes the given time zone", () => {
  const text = buildCalendarText(["UID:a", "DTSTART:20270712T090000", "DTEND:20270712T100000"]);
  const [{ start }] = parseCalendar(text, { ...OPTIONS, timeZone: "Indian/Reunion" });
  assert.equal(start, "2027-07-12T05:00:00.000Z");
});

test("a date without VALUE=DATE or an end lasts one day", () => {
  assert.deepEqual(describeEvents(["SUMMARY:Closed", "DTSTART:20270714"]), [
    "07-14 00:00 to 07-15 00:00 Closed",
  ]);
});

test("a start that does not match its rule is still an occurrence", () => {
  assert.deepEqual(describeEvents([...EVENT, "RRULE:FREQ=WEEKLY;BYDAY=MO;UNTIL=20270118"]), [
    "01-12 14:00 to 01-12 15:00 Visit",
    "01-18 14:00 to 01-18 15:00 Visit",
  ]);
});

test("RDATE adds occurrences", () => {
  assert.deepEqual(describeEvents([...EVENT, "RDATE:20270120T080000Z"]), [
    "01-12 14:00 to 01-12 15:00 Visit",
    "01-20 09:00 to 01-20 10:00 Visit",
  ]);
});

test("a cancelled override removes its occurrence, even without DTSTART", () => {
  const override = ["UID:a", "RECURRENCE-ID:20270112T130000Z", "STATUS:CANCELLED"];
  assert.deepEqual(describeEvents([...EVENT, "RRULE:FREQ=DAILY;COUNT=2"], override), [
    "01-13 14:00 to 01-13 15:00 Visit",
  ]);
});

test("the highest SEQUENCE of a repeated UID wins", () => {
  const revision = [
    "UID:a",
    "SEQUENCE:2",
    "SUMMARY:Moved",
    "DTSTART:20270114T130000Z",
    "DURATION:PT1H",
  ];
  assert.deepEqual(describeEvents(revision, EVENT), ["01-14 14:00 to 01-14 15:00 Moved"]);
});

test("shortens a long title without splitting a character", () => {
  const text = buildCalendarText([`SUMMARY:a${"🗺".repeat(150)}`, "DTSTART:20270714"]);
  assert.equal(parseCalendar(text, OPTIONS)[0].title, `a${"🗺".repeat(99)}`);
});

const dailySeries = Array.from({ length: 28 }, (_, index) => [
  `UID:${index}`,
  "DTSTART:20260101T090000Z",
  "RRULE:FREQ=DAILY",
]);

const REFUSALS = [
  ["a web page", "<!doctype html><title>Agenda</title>", "notCalendar"],
  [
    "a negative count",
    buildCalendarText([...EVENT, "RRULE:FREQ=DAILY;COUNT=-1"]),
    "calendarInvalidEvent",
  ],
  ["an empty file", "", "notCalendar"],
  ["a truncated file", readFixture("google").split("END:VCALENDAR")[0], "calendarMalformed"],
  [
    "more than 10 MB",
    buildCalendarText([...EVENT, `DESCRIPTION:${"a".repeat(1e7)}`]),
    "calendarTooLarge",
  ],
  [
    "a rule that repeats every second",
    buildCalendarText([...EVENT, "RRULE:FREQ=SECONDLY"]),
    "calendarTooManyOccurrences",
  ],
  [
    "a huge count in the past",
    buildCalendarText(["DTSTART:19900101T090000Z", "RRULE:FREQ=SECONDLY;COUNT=999999999"]),
    "calendarTooManyOccurrences",
  ],
  [
    "more than 10,000 occurrences in total",
    buildCalendarText(...dailySeries),
    "calendarTooManyOccurrences",
  ],
  [
    "an hour that a rule never reaches",
    buildCalendarText([...EVENT, "RRULE:FREQ=HOURLY;INTERVAL=2;BYHOUR=4"]),
    "calendarInvalidEvent",
  ],
  ...[
    "FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30",
    "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=29;COUNT=1000",
    "FREQ=DAILY;BYMONTH=2;BYDAY=MO;COUNT=1000",
    `FREQ=YEARLY;BYDAY=MO;BYMINUTE=${[...Array(60).keys()]};BYSECOND=${[...Array(60).keys()]}`,
  ].map((rrule) => [
    `the slow rule ${rrule.slice(0, 40)}`,
    buildCalendarText([...EVENT, `RRULE:${rrule}`]),
    "calendarInvalidEvent",
  ]),
  [
    "a time zone whose clocks change every second",
    readFixture("outlook").replace("FREQ=YEARLY", "FREQ=SECONDLY"),
    "calendarUnknownZone",
  ],
  [
    "an event of 200,000 lines",
    buildCalendarText([...EVENT, "X-A:\n".repeat(200_000)]),
    "calendarTooComplex",
  ],
  [
    "an event without its END line",
    buildCalendarText(EVENT, EVENT).replace("END:VEVENT\r\n", ""),
    "calendarMalformed",
  ],
  [
    "a date that does not exist",
    buildCalendarText(["DTSTART:20270230T090000Z"]),
    "calendarInvalidEvent",
  ],
  [
    "an undefined time zone",
    buildCalendarText(["DTSTART;TZID=Bureau:20270112T090000"]),
    "calendarUnknownZone",
  ],
];

for (const [name, text, code] of REFUSALS) {
  test(`refuses ${name}`, () => {
    assert.throws(() => parseCalendar(text, OPTIONS), { code });
  });
}
