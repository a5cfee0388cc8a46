import assert from "node:assert/strict";
import { test } from "node:test";

import { createIssueNumberHandler } from "../../functions/issueNumber.js";
import { replayAuditEvents } from "../../functions/maintenance/replayAuditEvents.js";
import { saveDraft } from "../../lib/documents/drafts.js";
import { convertQuote, createDepositDraft } from "../../lib/documents/quotes.js";
import { runTransaction } from "../../lib/store/transaction.js";
import { createTestAccount, openSecondPhone } from "../support/accounts.js";
import {
  createAcceptedQuote,
  createDraft,
  createSentInvoice,
  issueFinalInvoice,
} from "../support/billing.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { adminFirestore, createServerDependencies } from "../support/serverDependencies.js";

const createAccount = () => createTestAccount({ backend: createEmulatorBackend() });

/** Calls the function without the phone's own checks. Returns the number's last four digits. */
async function requestNumber({ sync, services }, draft) {
  await sync.push();
  return (await services.callables.call("issueNumber", { draft })).document.number.slice(-4);
}

test("five concurrent issues give five consecutive numbers", async () => {
  const context = await createAccount();
  const drafts = await Promise.all(
    Array.from({ length: 5 }, () => createDraft(context, "invoice")),
  );

  const numbers = await Promise.all(drafts.map((draft) => requestNumber(context, draft)));

  assert.deepEqual(numbers.sort(), ["0001", "0002", "0003", "0004", "0005"]);
});

test("a repeated call gives the same number and uses no other", async () => {
  const context = await createAccount();
  const draft = await createDraft(context, "invoice");

  const numbers = await Promise.all([requestNumber(context, draft), requestNumber(context, draft)]);
  numbers.push(await requestNumber(context, draft));
  numbers.push(await requestNumber(context, await createDraft(context, "invoice")));

  assert.deepEqual(numbers, ["0001", "0001", "0001", "0002"]);
});

test("refuses a stale draft", async () => {
  const context = await createAccount();
  const draft = await createDraft(context, "invoice");
  await saveDraft(context, { id: draft.id, notes: "Changed" });

  await assert.rejects(requestNumber(context, draft), { code: "staleDraft" });
});

test("refuses a second final invoice", async () => {
  const context = await createAccount();
  const draft = await convertQuote(context, (await createAcceptedQuote(context)).id);
  const copy = await runTransaction(context, ({ save }) =>
    save("documents", { ...draft, id: "copy" }),
  );
  await requestNumber(context, draft);

  await assert.rejects(requestNumber(context, copy), { code: "quoteAlreadyConverted" });
});

test("refuses a deposit after the final invoice", async () => {
  const context = await createAccount();
  const quote = await createAcceptedQuote(context);
  await context.sync.push();
  const otherPhone = await openSecondPhone(context);
  const deposit = await createDepositDraft(otherPhone, { quoteId: quote.id, depositPct: 30 });
  await issueFinalInvoice(context, quote);

  await assert.rejects(requestNumber(otherPhone, deposit), { code: "quoteAlreadyConverted" });
});

test("does not see another account's draft", async () => {
  const context = await createAccount();
  const draft = await createDraft(context, "invoice");
  await context.sync.push();

  await assert.rejects(requestNumber(await createAccount(), draft), { code: "documentNotFound" });
});

test("refuses a signed-out caller", async () => {
  const context = await createAccount();
  await context.services.auth.signOut();

  await assert.rejects(requestNumber(context, { id: "draft" }), { code: "signInRequired" });
});

test("does not reuse a number after a restore from an older backup", async () => {
  const context = await createAccount();
  const draft = await createDraft(context, "invoice");
  await context.sync.push();
  const dependencies = createServerDependencies();
  await createIssueNumberHandler(dependencies)({ auth: { uid: context.uid }, data: { draft } });
  await adminFirestore.recursiveDelete(
    adminFirestore.collection(`businesses/${context.uid}/counters`),
  );

  await replayAuditEvents(adminFirestore, dependencies.events);

  assert.match((await createSentInvoice(context)).number, /-0002$/);
});
