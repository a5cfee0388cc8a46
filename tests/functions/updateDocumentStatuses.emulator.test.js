import assert from "node:assert/strict";
import { test } from "node:test";

import { readRow } from "../../functions/accountRows.js";
import { createUpdateDocumentStatusesHandler } from "../../functions/updateDocumentStatuses.js";
import { decideQuote } from "../../lib/documents/quotes.js";
import { reverseEntry } from "../../lib/payments/commands.js";
import { createTestAccount } from "../support/accounts.js";
import { createDraft, createSentInvoice, createSentQuote, payInvoice } from "../support/billing.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { adminFirestore, createServerDependencies } from "../support/serverDependencies.js";

const DAY_MS = 86_400_000;

const createAccount = () => createTestAccount({ backend: createEmulatorBackend() });
const readDocument = ({ uid }, { id }) =>
  adminFirestore.doc(`businesses/${uid}/documents/${id}`).get();
const readStatus = async (context, document) =>
  (await readDocument(context, document)).get("status");

async function runSchedule(context, { dayCount }) {
  await context.sync.push();
  const dependencies = createServerDependencies(dayCount * DAY_MS);
  await createUpdateDocumentStatusesHandler({ ...dependencies, pageSize: 3 })();
}

test("stores each status, over several pages", async () => {
  const context = await createAccount();
  const documentsByStatus = {
    expired: await createSentQuote(context),
    accepted: await createSentQuote(context),
    overdue: await createSentInvoice(context),
    paid: await createSentInvoice(context),
    draft: await createDraft(context, "invoice"),
  };
  await decideQuote(context, { quoteId: documentsByStatus.accepted.id, outcome: "accepted" });
  await payInvoice(context, documentsByStatus.overdue, 50000);
  await payInvoice(context, documentsByStatus.paid, 145000);

  await runSchedule(context, { dayCount: 100 });

  for (const [expectedStatus, document] of Object.entries(documentsByStatus)) {
    assert.equal(await readStatus(context, document), expectedStatus);
  }
});

test("writes only the status and the sync time", async () => {
  const context = await createAccount();
  const invoice = await createSentInvoice(context);

  await runSchedule(context, { dayCount: 100 });

  assert.deepEqual(readRow(await readDocument(context, invoice)), {
    ...invoice,
    status: "overdue",
  });
});

test("reopens a paid invoice after a reversal", async () => {
  const context = await createAccount();
  const invoice = await createSentInvoice(context);
  const entry = await payInvoice(context, invoice, 145000);
  await runSchedule(context, { dayCount: 10 });
  await reverseEntry(context, { entryId: entry.id });

  await runSchedule(context, { dayCount: 1 });

  assert.equal(await readStatus(context, invoice), "sent");
});

test("one account's invalid time zone is reported and stops no other", async (t) => {
  const [context, brokenAccount] = [await createAccount(), await createAccount()];
  const invoice = await createSentInvoice(context);
  await createSentInvoice(brokenAccount);
  const brokenBusiness = adminFirestore.doc(`businesses/${brokenAccount.uid}`);
  await brokenBusiness.update({ timeZone: "Invalid/Zone" });
  t.after(() => adminFirestore.recursiveDelete(brokenBusiness));

  await assert.rejects(runSchedule(context, { dayCount: 100 }), /1 updates failed/);
  assert.equal(await readStatus(context, invoice), "overdue");
});
