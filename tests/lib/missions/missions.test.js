import assert from "node:assert/strict";
import { test } from "node:test";

import { deleteMission } from "../../../lib/missions/commands.js";
import { selectMissionFigures } from "../../../lib/missions/figures.js";
import { createMissionFromQuote } from "../../../lib/missions/fromQuote.js";
import {
  deletePhase,
  movePhase,
  saveDeliverable,
  savePhase,
  selectMissionProgress,
  selectPhases,
} from "../../../lib/missions/plan.js";
import { selectRows } from "../../../lib/store/selectors.js";
import { PUSHED_TABLES } from "../../../lib/store/tables.js";
import { runTransaction } from "../../../lib/store/transaction.js";
import { saveTask } from "../../../lib/tasks/commands.js";
import { createTestAccount, listRows, VAT_BUSINESS } from "../../support/accounts.js";
import {
  buildLine,
  createAcceptedQuote,
  issueCreditNote,
  issueDeposit,
  issueFinalInvoice,
  issueFullCreditNote,
  payInvoice,
} from "../../support/billing.js";
import { runSelector } from "../../support/finance.js";
import { createMission, invoiceAllTime, listValues, logTime } from "../../support/work.js";

async function createAccountWithMission() {
  const context = await createTestAccount();
  const mission = await createMission(context);
  return { context, mission, missionId: mission.id };
}

test("phases keep the order in which they are added and moved", async () => {
  const { context, missionId } = await createAccountWithMission();
  await savePhase(context, { missionId, title: "Terrain" });
  await savePhase(context, { missionId, title: "Rapport" });
  const phase = await savePhase(context, { missionId, title: "Analyse" });

  await movePhase(context, phase.id, -1);

  const titles = runSelector(context, selectPhases, missionId).map(({ title }) => title);
  assert.deepEqual(titles, ["Terrain", "Analyse", "Rapport"]);
});

test("progress counts deliverables and empty phases; a due date is overdue the day after", async () => {
  const { context, missionId } = await createAccountWithMission();
  const { id: phaseId } = await savePhase(context, { missionId, title: "Terrain" });
  await savePhase(context, { missionId, title: "Rapport", done: true });
  for (const dueDate of ["2027-01-07", "2027-01-08"]) {
    await saveDeliverable(context, { missionId, phaseId, title: "Plan", dueDate });
  }

  assert.deepEqual(runSelector(context, selectMissionProgress, missionId, "2027-01-08"), {
    stepCount: 3,
    doneCount: 1,
    overdueCount: 1,
  });
});

test("deleting a phase keeps its deliverables", async () => {
  const { context, missionId } = await createAccountWithMission();
  const { id: phaseId } = await savePhase(context, { missionId, title: "Terrain" });
  await saveDeliverable(context, { missionId, phaseId, title: "Plan" });

  await deletePhase(context, phaseId);

  assert.deepEqual(listValues(context, "deliverables", "phaseId"), [null]);
});

test("deleting a mission keeps its tasks and time, and leaves no reference to it", async () => {
  const { context, mission, missionId } = await createAccountWithMission();
  await savePhase(context, { missionId, title: "Terrain" });
  await saveDeliverable(context, { missionId, title: "Plan" });
  await saveTask(context, { missionId, title: "Relire" });
  await logTime(context, 60, { missionId });
  await invoiceAllTime(context, mission);
  await runTransaction(context, (transaction) =>
    transaction.save("events", { id: "event", missionId }),
  );

  await deleteMission(context, missionId);

  const state = context.store.getState();
  assert.deepEqual(
    PUSHED_TABLES.flatMap((table) => state[table].findRows("missionId", missionId)),
    [],
  );
  assert.deepEqual(listValues(context, "tasks", "project"), ["Atlas des sentiers"]);
  assert.deepEqual(listValues(context, "timeEntries", "project"), ["Atlas des sentiers"]);
});

test("deletes a mission with more time entries than one commit can hold", async () => {
  const { context, missionId } = await createAccountWithMission();
  const entry = await logTime(context, 25, { missionId });
  await context.store.commit((batch) => {
    for (let index = 1; index < 3000; index += 1)
      batch.put("timeEntries", { ...entry, id: `${entry.id}-${index}` });
  });

  await deleteMission(context, missionId);

  assert.equal(runSelector(context, selectRows, "timeEntries", "missionId", null).length, 3000);
  assert.deepEqual(listRows(context, "missions"), []);
});

async function createTimedQuoteMission() {
  const context = await createTestAccount({ business: VAT_BUSINESS });
  const quote = await createAcceptedQuote(context);
  const mission = await createMissionFromQuote(context, quote.id);
  await logTime(context, 14 * 60, { missionId: mission.id });
  await payInvoice(context, await issueDeposit(context, quote, 30), 52200);
  return { context, quote, mission };
}

test("the day rate uses the quote while only a deposit is invoiced", async () => {
  const { context, mission } = await createTimedQuoteMission();

  assert.equal(runSelector(context, selectMissionFigures, mission).dayRateCents, 72500);
});

test("the day rate uses the quote again once the final invoice is cancelled", async () => {
  const { context, quote, mission } = await createTimedQuoteMission();

  await issueFullCreditNote(context, await issueFinalInvoice(context, quote));

  assert.equal(runSelector(context, selectMissionFigures, mission).dayRateCents, 72500);
});

test("amounts exclude VAT and are net of credit notes", async () => {
  const { context, quote, mission } = await createTimedQuoteMission();
  await issueCreditNote(context, await issueFinalInvoice(context, quote), [buildLine(25000)]);

  const { quotedCents, invoicedCents, collectedCents, dayRateCents } = runSelector(
    context,
    selectMissionFigures,
    mission,
  );

  assert.deepEqual(
    { quotedCents, invoicedCents, collectedCents, dayRateCents },
    { quotedCents: 145000, invoicedCents: 120000, collectedCents: 43500, dayRateCents: 60000 },
  );
});
