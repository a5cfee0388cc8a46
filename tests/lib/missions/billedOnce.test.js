import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE_MS } from "../../../functions/domain/wallClock.js";
import { deleteDraft, duplicateDocument, saveDraft } from "../../../lib/documents/drafts.js";
import { issueDocument } from "../../../lib/documents/issue.js";
import { reissueInvoice } from "../../../lib/documents/replacements.js";
import { deleteMission } from "../../../lib/missions/commands.js";
import { selectRow } from "../../../lib/store/selectors.js";
import { deleteTask, saveTask } from "../../../lib/tasks/commands.js";
import { selectEntryInvoice } from "../../../lib/timeEntries/billedEntries.js";
import { deleteTimeEntry, saveTimeEntry } from "../../../lib/timeEntries/commands.js";
import { openSecondPhone, synchronizeAll } from "../../support/accounts.js";
import { buildLine, issueCreditNote, issueFullCreditNote } from "../../support/billing.js";
import { runSelector } from "../../support/finance.js";
import {
  createMission,
  createTimedMission,
  invoiceAllTime,
  listValues,
  logTime,
} from "../../support/work.js";

test("an entry is billed once", async () => {
  const { context, mission } = await createTimedMission(60);
  await issueDocument(context, await invoiceAllTime(context, mission));

  await assert.rejects(invoiceAllTime(context, mission), { code: "noUnbilledTime" });
});

test("an entry on a draft can be neither corrected nor deleted", async () => {
  const { context, mission, entry } = await createTimedMission(60);
  await invoiceAllTime(context, mission);

  await assert.rejects(saveTimeEntry(context, { id: entry.id, minutes: 5 }), {
    code: "timeEntryBilled",
  });
  await assert.rejects(deleteTimeEntry(context, entry.id), { code: "timeEntryBilled" });
});

test("deleting the draft frees its entries", async () => {
  const { context, mission, entry } = await createTimedMission(60);
  await deleteDraft(context, (await invoiceAllTime(context, mission)).id);

  assert.deepEqual((await invoiceAllTime(context, mission)).timeEntryIds, [entry.id]);
});

test("a partly credited invoice keeps its entries", async () => {
  const { context, mission, entry } = await createTimedMission(60);
  const invoice = await issueDocument(context, await invoiceAllTime(context, mission));

  await issueCreditNote(context, invoice, [buildLine(1000)]);

  assert.equal(runSelector(context, selectEntryInvoice, entry.id).id, invoice.id);
});

async function createCancelledTimeInvoice() {
  const { context, mission, entry } = await createTimedMission(60);
  const invoice = await issueDocument(context, await invoiceAllTime(context, mission));
  await issueFullCreditNote(context, invoice);
  return { context, mission, entry, invoice };
}

test("a fully credited invoice frees its entries", async () => {
  const { context, mission, entry } = await createCancelledTimeInvoice();

  const invoice = await issueDocument(context, await invoiceAllTime(context, mission));

  assert.deepEqual(invoice.timeEntryIds, [entry.id]);
});

test("a reissued invoice takes over the entries of the cancelled one", async () => {
  const { context, mission, invoice } = await createCancelledTimeInvoice();
  await reissueInvoice(context, invoice.id);

  await assert.rejects(invoiceAllTime(context, mission), { code: "noUnbilledTime" });
});

for (const [change, applyChange] of Object.entries({
  corrected: ({ context, entry }) => saveTimeEntry(context, { id: entry.id, minutes: 120 }),
  deleted: ({ context, entry }) => deleteTimeEntry(context, entry.id),
  "on another invoice": ({ context, mission }) => invoiceAllTime(context, mission),
})) {
  test(`a cancelled invoice cannot be reissued once its time is ${change}`, async () => {
    const fixture = await createCancelledTimeInvoice();
    fixture.context.services.clock.advance(MINUTE_MS);

    await applyChange(fixture);

    await assert.rejects(reissueInvoice(fixture.context, fixture.invoice.id), {
      code: "invoiceNotReissuable",
    });
  });
}

test("deleting the task of billed time does not prevent a reissue", async () => {
  const { context, mission } = await createTimedMission(60);
  const task = await saveTask(context, { title: "Relire", missionId: mission.id });
  await logTime(context, 30, { taskId: task.id });
  const invoice = await issueDocument(context, await invoiceAllTime(context, mission));
  context.services.clock.advance(MINUTE_MS);
  await deleteTask(context, task.id);
  await issueFullCreditNote(context, invoice);

  const replacement = await issueDocument(context, await reissueInvoice(context, invoice.id));

  assert.equal(replacement.totalExclTaxCents, 9000);
});

test("a duplicate keeps the other lines and omits the time", async () => {
  const { context, mission } = await createTimedMission(60);
  const { id, lines } = await invoiceAllTime(context, mission);
  await saveDraft(context, { id, lines: [...lines, buildLine(1500)] });

  const { totalExclTaxCents, timeEntryIds } = await duplicateDocument(context, id);

  assert.deepEqual([totalExclTaxCents, timeEntryIds], [1500, undefined]);
});

test("two offline phones that invoice the same time end with one draft", async () => {
  const { context, mission } = await createTimedMission(60);
  await synchronizeAll(context);
  const secondPhone = await openSecondPhone(context);
  await invoiceAllTime(context, mission);
  await invoiceAllTime(secondPhone, mission);

  await synchronizeAll(context, secondPhone);

  assert.deepEqual(listValues(context, "documents", "totalExclTaxCents"), [6000]);
});

/** One phone issues an entry, while an offline phone moves it to another mission and drafts it. */
async function createConflictingDraft() {
  const { context, mission, entry } = await createTimedMission(60);
  await synchronizeAll(context);
  const secondPhone = await openSecondPhone(context);
  const invoice = await issueDocument(context, await invoiceAllTime(context, mission));
  const otherMission = await createMission(secondPhone);
  await saveTimeEntry(secondPhone, { id: entry.id, missionId: otherMission.id });
  return { secondPhone, entry, invoice, draft: await invoiceAllTime(secondPhone, otherMission) };
}

test("numbering refuses time that is on an invoice of another mission", async () => {
  const { secondPhone, draft } = await createConflictingDraft();

  await assert.rejects(issueDocument(secondPhone, draft), { code: "timeAlreadyInvoiced" });
});

test("numbering refuses invoiced time after the draft's mission is deleted", async () => {
  const { secondPhone, draft } = await createConflictingDraft();
  await synchronizeAll(secondPhone);
  await deleteMission(secondPhone, draft.missionId);
  const unlinkedDraft = runSelector(secondPhone, selectRow, "documents", draft.id);

  await assert.rejects(issueDocument(secondPhone, unlinkedDraft), { code: "timeAlreadyInvoiced" });
});

test("an entry on both an issued invoice and a draft shows the issued one", async () => {
  const { secondPhone, entry, invoice } = await createConflictingDraft();

  await synchronizeAll(secondPhone);

  assert.equal(runSelector(secondPhone, selectEntryInvoice, entry.id).id, invoice.id);
});
