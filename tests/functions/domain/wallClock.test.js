import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { getInstant, getWallClock, listTransitions } from "../../../functions/domain/wallClock.js";
import { assertProperty } from "../../support/properties.js";

// The device's own clock changes must not matter.
process.env.TZ = "America/Los_Angeles";

const timeZones = fastCheck.constantFrom(
  "Europe/Paris",
  "America/Miquelon",
  "America/Santiago",
  "Australia/Lord_Howe",
  "Pacific/Marquesas",
  "UTC",
);
const instants = fastCheck
  .nat(366 * 96)
  .map((quarterHourCount) =>
    new Date(Date.UTC(2027, 0, 1, 0, 15 * quarterHourCount)).toISOString(),
  );

test("the wall clock equals the one that Intl formats", () => {
  assertProperty(
    fastCheck.property(instants, timeZones, (instant, timeZone) => {
      const { date, time } = getWallClock(instant, timeZone);
      assert.equal(`${date} ${time}:00`, new Date(instant).toLocaleString("sv-SE", { timeZone }));
    }),
  );
});

test("an existing wall-clock time survives a round trip", () => {
  assertProperty(
    fastCheck.property(instants, timeZones, (instant, timeZone) => {
      const wallClock = getWallClock(instant, timeZone);
      assert.deepEqual(getWallClock(getInstant(wallClock, timeZone), timeZone), wallClock);
    }),
  );
});

test("finds the clock changes of Paris to the minute", () => {
  const transitions = listTransitions("Europe/Paris", Date.UTC(2027, 0), Date.UTC(2028, 0));
  assert.deepEqual(
    transitions.map(({ instantMs }) => new Date(instantMs).toISOString()),
    ["2027-03-28T01:00:00.000Z", "2027-10-31T01:00:00.000Z"],
  );
});
