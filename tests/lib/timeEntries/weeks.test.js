import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { addCalendarDays, getCalendarDate } from "../../../functions/domain/dates.js";
import { saveTask } from "../../../lib/tasks/commands.js";
import { saveTimeEntry } from "../../../lib/timeEntries/commands.js";
import { filterEntriesByPeriod, getIsoWeek } from "../../../lib/timeEntries/periods.js";
import { selectWeekTotals } from "../../../lib/timeEntries/selectors.js";
import { createTestAccount } from "../../support/accounts.js";
import { runSelector } from "../../support/finance.js";
import { assertProperty } from "../../support/properties.js";
import { createMission, logTime } from "../../support/work.js";

function listWeekTotals(context, date) {
  return runSelector(context, selectWeekTotals, date).map(({ project, minutes }) => [
    project.name,
    minutes,
  ]);
}

test("25 minutes on 2026-12-31 and 50 on 2027-01-03 total 75 in week 2026-W53", async () => {
  const context = await createTestAccount();
  await logTime(context, 25, { date: "2026-12-31", project: "Atlas" });
  await logTime(context, 50, { date: "2027-01-03", project: "Atlas" });
  await logTime(context, 10, { date: "2027-01-04", project: "Atlas" });

  assert.deepEqual(getIsoWeek("2027-01-03"), {
    number: 53,
    startDate: "2026-12-28",
    endDate: "2027-01-03",
  });
  assert.deepEqual(listWeekTotals(context, "2027-01-03"), [["Atlas", 75]]);
});

test("an instant belongs to the week of its local date, and to no neighbouring week", () => {
  const instants = fastCheck.date({
    min: new Date("2025-01-01"),
    max: new Date("2030-01-01"),
    noInvalidDate: true,
  });
  const timeZones = fastCheck.constantFrom("Europe/Paris", "Pacific/Tahiti", "Pacific/Noumea");
  assertProperty(
    fastCheck.property(instants, timeZones, (instant, timeZone) => {
      const entryCounts = [-7, 0, 7].map((dayCount) => {
        const week = getIsoWeek(addCalendarDays(getCalendarDate(instant, timeZone), dayCount));
        return filterEntriesByPeriod([{ start: instant.toISOString() }], week, timeZone).length;
      });
      assert.deepEqual(entryCounts, [0, 1, 0]);
    }),
  );
});

test("time counts in its task's project, else in its mission, else in no project", async () => {
  const context = await createTestAccount();
  const { id: missionId } = await createMission(context);
  const task = await saveTask(context, { title: "Relire", project: "Rapports", missionId });
  await logTime(context, 30, { taskId: task.id });
  await logTime(context, 20, { missionId });
  await logTime(context, 10);

  assert.deepEqual(listWeekTotals(context, "2027-01-08"), [
    ["Rapports", 30],
    ["Atlas des sentiers", 20],
    ["", 10],
  ]);
});

test("correcting a duration keeps the entry's start", async () => {
  const context = await createTestAccount();
  const entry = await logTime(context, 25, { date: "2027-01-04" });

  const { start, minutes } = await saveTimeEntry(context, { id: entry.id, minutes: 40 });

  assert.deepEqual({ start, minutes }, { start: "2027-01-04T11:00:00.000Z", minutes: 40 });
});

test("refuses time in the future", async () => {
  await assert.rejects(logTime(await createTestAccount(), 25, { date: "2027-01-09" }), {
    code: "timeEntryInFuture",
  });
});
