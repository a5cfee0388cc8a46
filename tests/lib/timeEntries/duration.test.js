import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { formatMinutes, parseDurationMinutes } from "../../../lib/timeEntries/duration.js";
import { timeEntrySchema } from "../../../lib/timeEntries/schemas.js";
import { assertProperty } from "../../support/properties.js";

for (const text of [
  "1h30",
  "1:30",
  "90 min",
  "90",
  " 1 H 30 ",
  "1h30mn",
  "01:30",
  "1,5h",
  "1.5 hours",
  "1 heure 30 minutes",
  "90 min.",
]) {
  test(`${JSON.stringify(text)} is 90 minutes`, () => {
    assert.equal(parseDurationMinutes(text), 90);
  });
}

for (const text of ["", "h", "1.30", "1:5", "1h75", "-20", "1h30 env", "1e2"]) {
  test(`${JSON.stringify(text)} is refused`, () => {
    assert.equal(parseDurationMinutes(text), null);
  });
}

test("reads back every formatted duration", () => {
  assertProperty(
    fastCheck.property(
      fastCheck.nat(100_000),
      (minutes) => parseDurationMinutes(formatMinutes(minutes)) === minutes,
    ),
  );
});

test("the form accepts one minute to 24 hours", () => {
  const results = ["0", "1", "24h", "24h01"].map((text) =>
    timeEntrySchema.fields.minutes.isValidSync(text),
  );

  assert.deepEqual(results, [false, true, true, false]);
});
