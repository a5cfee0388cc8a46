import assert from "node:assert/strict";
import { test } from "node:test";

import { deleteContact } from "../../../lib/contacts/commands.js";
import { selectContactHistory, selectContactTotals } from "../../../lib/contacts/history.js";
import { selectContacts } from "../../../lib/contacts/selectors.js";
import { saveFollowUp } from "../../../lib/followUps/commands.js";
import { selectDueFollowUps } from "../../../lib/followUps/selectors.js";
import { runTransaction } from "../../../lib/store/transaction.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  synchronizeAll,
} from "../../support/accounts.js";
import {
  buildLine,
  createAcceptedQuote,
  createClient,
  createDraft,
  createSentInvoice,
  issueCreditNote,
  issueDeposit,
  issueFinalInvoice,
  payInvoice,
} from "../../support/billing.js";
import { runSelector } from "../../support/finance.js";
import { listValues } from "../../support/work.js";

async function createAccountWithClient() {
  const context = await createTestAccount();
  return { context, contactId: (await createClient(context)).id };
}

test("totals count issued invoices net of credit notes, and no quote or draft", async () => {
  const { context, contactId } = await createAccountWithClient();
  const quote = await createAcceptedQuote(context, { contactId });
  await payInvoice(context, await issueDeposit(context, quote, 30), 43500);
  await issueCreditNote(context, await issueFinalInvoice(context, quote), [buildLine(25000)]);
  await createDraft(context, "invoice", { contactId });

  assert.deepEqual(runSelector(context, selectContactTotals, contactId, "2027-06-01"), {
    invoicedCents: 120000,
    unpaidCents: 76500,
    overdueCents: 76500,
  });
});

test("the history lists drafts, then payment reminders and documents by date", async () => {
  const { context, contactId } = await createAccountWithClient();
  const draft = await createDraft(context, "quote", { contactId });
  const invoice = await createSentInvoice(context, { contactId });
  const reminder = {
    id: "reminder",
    documentId: invoice.id,
    contactId,
    date: "2027-02-10",
    balanceCents: 145000,
    daysLate: 3,
  };
  await runTransaction(context, (transaction) => transaction.save("paymentReminders", reminder));

  const history = runSelector(context, selectContactHistory, contactId);

  assert.deepEqual(
    history.map(({ id }) => id),
    [draft.id, "reminder", invoice.id],
  );
});

test("accepting its quote converts a prospect", async () => {
  const context = await createTestAccount();
  const prospect = await createClient(context, { kind: "prospect" });

  await createAcceptedQuote(context, { contactId: prospect.id });

  assert.deepEqual(listValues(context, "contacts", "kind"), ["client"]);
});

test("deleting a contact hides it and leaves its documents and the ledger whole", async () => {
  const { context, contactId } = await createAccountWithClient();
  await payInvoice(context, await createSentInvoice(context, { contactId }), 50000);
  const { documents, ledgerEntries } = context.store.getState();

  await deleteContact(context, contactId);

  assert.deepEqual(runSelector(context, selectContacts), []);
  assert.deepEqual(listRows(context, "documents"), documents.rows);
  assert.deepEqual(listRows(context, "ledgerEntries"), ledgerEntries.rows);
});

test("a follow-up is due from its date until it is ticked", async () => {
  const { context, contactId } = await createAccountWithClient();
  for (const dueDate of ["2027-01-09", "2027-01-08", "2026-12-01"]) {
    await saveFollowUp(context, { contactId, dueDate });
  }
  await saveFollowUp(context, { contactId, dueDate: "2027-01-02", done: true });

  const followUps = runSelector(context, selectDueFollowUps, "2027-01-08");

  assert.deepEqual(
    followUps.map(({ dueDate }) => dueDate),
    ["2026-12-01", "2027-01-08"],
  );
});

test("a follow-up that another phone adds to a deleted contact is never due", async () => {
  const { context, contactId } = await createAccountWithClient();
  await synchronizeAll(context);
  const secondPhone = await openSecondPhone(context);
  await saveFollowUp(secondPhone, { contactId, dueDate: "2027-01-08" });
  await deleteContact(context, contactId);

  await synchronizeAll(context, secondPhone);

  assert.deepEqual(runSelector(context, selectDueFollowUps, "2027-01-08"), []);
});
