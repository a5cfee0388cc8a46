import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE_MS } from "../../../functions/domain/wallClock.js";
import { deleteContact, saveContact } from "../../../lib/contacts/commands.js";
import { issueDocument } from "../../../lib/documents/issue.js";
import { saveFollowUp } from "../../../lib/followUps/commands.js";
import { deleteMission } from "../../../lib/missions/commands.js";
import { createMissionFromQuote } from "../../../lib/missions/fromQuote.js";
import { deletePhase, saveDeliverable, savePhase } from "../../../lib/missions/plan.js";
import { startTimer, stopTimer } from "../../../lib/pomodoro/commands.js";
import { deleteTask, saveTask, setTaskDone } from "../../../lib/tasks/commands.js";
import { saveTimeEntry } from "../../../lib/timeEntries/commands.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  synchronizeAll,
} from "../../support/accounts.js";
import { buildLine, createAcceptedQuote, createClient } from "../../support/billing.js";
import { createEmulatorBackend } from "../../support/emulatorBackend.js";
import {
  createMission,
  createTimedMission,
  invoiceAllTime,
  listValues,
  logTime,
} from "../../support/work.js";

async function assertQueueDrains(context) {
  await synchronizeAll(context);
  assert.deepEqual(listRows(context, "syncOps"), []);
}

test("the rules accept what the contact and follow-up commands write", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  const { id: contactId } = await createClient(context, { kind: "prospect" });
  await saveContact(context, { id: contactId, kind: "client" });
  await saveFollowUp(context, { contactId, dueDate: "2027-02-01", note: "é".repeat(5000) });
  await assertQueueDrains(context);

  await deleteContact(context, contactId);
  await assertQueueDrains(context);
});

test("the rules accept what the mission, task and time commands write", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  const lines = [buildLine(40000, { description: "Relevé détaillé à l’été. ".repeat(160) })];
  const mission = await createMissionFromQuote(
    context,
    (await createAcceptedQuote(context, { lines })).id,
  );
  const missionId = mission.id;
  await createMission(context, { deadline: "2027-03-01", hoursPerDay: 7.5 });
  const phase = await savePhase(context, { missionId, title: "Terrain" });
  await saveDeliverable(context, {
    missionId,
    phaseId: phase.id,
    title: "Plan",
    dueDate: "2027-02-01",
  });
  const task = await saveTask(context, { missionId, title: "Relire" });
  await setTaskDone(context, task.id, true);
  await logTime(context, 90, { taskId: task.id, note: "Chapitre 2" });
  await startTimer(context, { taskId: task.id });
  context.services.clock.advance(MINUTE_MS);
  await stopTimer(context);
  await invoiceAllTime(context, mission);
  await assertQueueDrains(context);

  await deletePhase(context, phase.id);
  await deleteTask(context, task.id);
  await deleteMission(context, missionId);
  await assertQueueDrains(context);

  assert.deepEqual(listValues(await openSecondPhone(context), "timeEntries", "minutes"), [1, 90]);
});

test("the server refuses a draft whose 31st entry is on another mission's invoice", async () => {
  const { context, mission, entry } = await createTimedMission(
    60,
    {},
    { backend: createEmulatorBackend() },
  );
  await synchronizeAll(context);
  const secondPhone = await openSecondPhone(context);
  await issueDocument(context, await invoiceAllTime(context, mission));
  const otherMission = await createMission(secondPhone);
  await saveTimeEntry(secondPhone, { id: entry.id, missionId: otherMission.id });
  // One Firestore filter holds 30 ids.
  for (let index = 0; index < 30; index += 1) {
    await logTime(secondPhone, 5, { missionId: otherMission.id, date: "2024-01-08" });
  }
  const draft = await invoiceAllTime(secondPhone, otherMission);

  await assert.rejects(issueDocument(secondPhone, draft), { code: "timeAlreadyInvoiced" });
});
