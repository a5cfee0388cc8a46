import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { calculateLineCents } from "../../../functions/domain/money.js";
import { issueDocument } from "../../../lib/documents/issue.js";
import { buildTimeLine } from "../../../lib/missions/timeLine.js";
import { saveTask } from "../../../lib/tasks/commands.js";
import { VAT_BUSINESS } from "../../support/accounts.js";
import { assertProperty } from "../../support/properties.js";
import { createTimedMission, invoiceAllTime, logTime } from "../../support/work.js";

const DAY_RATE = { billingUnit: "day", rateCents: 40000 };

for (const [minutes, missionFields, expectedLine] of [
  [90, {}, { qty: 1.5, unit: "hour", totalCents: 9000 }],
  [25, {}, { qty: 1, unit: "flatRate", totalCents: 2500 }],
  [630, DAY_RATE, { qty: 1.5, unit: "day", totalCents: 60000 }],
  [900, { ...DAY_RATE, hoursPerDay: 7.5 }, { qty: 2, unit: "day", totalCents: 80000 }],
  [600, DAY_RATE, { qty: 1, unit: "flatRate", totalCents: 57143 }],
]) {
  test(`${minutes} minutes give ${JSON.stringify(expectedLine)}`, async () => {
    const { context, mission } = await createTimedMission(minutes, missionFields);

    const {
      lines: [{ qty, unit }],
      totalExclTaxCents,
    } = await invoiceAllTime(context, mission);

    assert.deepEqual({ qty, unit, totalCents: totalExclTaxCents }, expectedLine);
  });
}

test("a line is within half a cent of time multiplied by rate", () => {
  const property = fastCheck.property(
    fastCheck.integer({ min: 1, max: 60_000 }),
    fastCheck.integer({ min: 1, max: 300_000 }),
    fastCheck.constantFrom(7, 7.4, 8),
    (minutes, rateCents, hoursPerDay) => {
      const mission = { title: "Atlas", billingUnit: "day", rateCents, hoursPerDay };
      const line = buildTimeLine({ tasks: new Map() }, mission, [{ minutes }]);
      return Math.abs(calculateLineCents(line) - (rateCents * minutes) / 60 / hoursPerDay) < 0.5001;
    },
  );
  assertProperty(property);
});

test("the line states the time, the rate and the tasks, in French", async () => {
  const { context, mission } = await createTimedMission(25);
  const task = await saveTask(context, { title: "Relire", missionId: mission.id });
  await logTime(context, 65, { taskId: task.id, date: "2027-01-04" });

  const { lines } = await invoiceAllTime(context, mission);

  assert.deepEqual(lines[0].description.replace(/\u00a0/g, " ").split("\n"), [
    "Atlas des sentiers",
    "Temps passé : 1 h 30 à 60,00 € HT par heure",
    "– Relire (1 h 05)",
    "– Autres travaux (25 min)",
  ]);
});

test("a business that charges VAT issues the draft at the standard rate", async () => {
  const { context, mission } = await createTimedMission(60, {}, { business: VAT_BUSINESS });

  const invoice = await issueDocument(context, await invoiceAllTime(context, mission));

  assert.deepEqual([invoice.number, invoice.totalInclTaxCents], ["F-2027-0001", 7200]);
});

test("bills only the period's entries, and dates the service from them", async () => {
  const { context, mission } = await createTimedMission(600);
  for (const date of ["2026-11-30", "2026-12-03", "2026-12-31"])
    await logTime(context, 60, { missionId: mission.id, date });

  const draft = await invoiceAllTime(context, mission, {
    startDate: "2026-12-01",
    endDate: "2026-12-31",
  });

  assert.deepEqual(
    [draft.totalExclTaxCents, draft.serviceDate, draft.serviceEndDate],
    [12000, "2026-12-03", "2026-12-31"],
  );
});
