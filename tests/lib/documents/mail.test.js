import assert from "node:assert/strict";
import { test } from "node:test";

import { saveContact } from "../../../lib/contacts/commands.js";
import { sendDocumentByEmail, sendPaymentReminder } from "../../../lib/documents/mail.js";
import { createTestAccount, listRows } from "../../support/accounts.js";
import {
  createClient,
  createSentInvoice,
  createSentQuote,
  issueFullCreditNote,
  payInvoice,
} from "../../support/billing.js";

/** The invoice has 950.00 of 1,450.00 left to pay, and was due on 2027-02-07. */
async function createUnpaidInvoice(mailSettings, today = "2027-02-19") {
  const context = await createTestAccount();
  const { id: contactId } = await createClient(context, { email: "compta@berthaud.example" });
  const invoice = await createSentInvoice(context, { contactId });
  await payInvoice(context, invoice, 50000);
  context.services.clock.setNow(`${today}T09:00:00Z`);
  return {
    context,
    invoice,
    mailComposer: Object.assign(context.services.mailComposer, mailSettings),
  };
}

test("opens the composer with the recipient, the subject and the PDF", async () => {
  const { context, invoice, mailComposer } = await createUnpaidInvoice();

  await sendDocumentByEmail(context, invoice.id);

  const [{ recipients, subject, attachments }] = mailComposer.composedMails;
  assert.deepEqual(
    [recipients, subject],
    [["compta@berthaud.example"], "Facture F-2027-0001 – Camille Martin"],
  );
  assert.match(attachments[0], /F-2027-0001 Atelier Berthaud\.pdf$/);
});

test("writes to the client's current address", async () => {
  const { context, invoice, mailComposer } = await createUnpaidInvoice();
  await saveContact(context, { id: invoice.contactId, email: "factures@berthaud.example" });

  await sendDocumentByEmail(context, invoice.id);

  assert.deepEqual(mailComposer.composedMails[0].recipients, ["factures@berthaud.example"]);
});

test("asks for a pending quote to be returned signed", async () => {
  const context = await createTestAccount();

  await sendDocumentByEmail(context, (await createSentQuote(context)).id);

  assert.match(
    context.services.mailComposer.composedMails[0].body,
    /valable jusqu’au 07\/02\/2027.*Bon pour accord/,
  );
});

test("a credit note's message cites the invoice", async () => {
  const { context, invoice, mailComposer } = await createUnpaidInvoice();

  await sendDocumentByEmail(context, (await issueFullCreditNote(context, invoice)).id);

  assert.match(
    mailComposer.composedMails[0].body,
    /de 1\s450,00\s€\. Il s’applique à la facture F-2027-0001/,
  );
});

test("a reminder states the balance and the days late", async () => {
  const { context, invoice, mailComposer } = await createUnpaidInvoice();

  await sendPaymentReminder(context, invoice.id);

  assert.match(
    mailComposer.composedMails[0].body,
    /il reste 950,00\s€ à régler.*12 jours de retard/,
  );
});

test("a reminder before the due date mentions no delay", async () => {
  const { context, invoice, mailComposer } = await createUnpaidInvoice({}, "2027-02-01");

  await sendPaymentReminder(context, invoice.id);

  assert.match(mailComposer.composedMails[0].body, /arrive à échéance le 07\/02\/2027/);
  assert.doesNotMatch(mailComposer.composedMails[0].body, /retard/);
});

test("a second reminder cites the first", async () => {
  const { context, invoice, mailComposer } = await createUnpaidInvoice();
  await sendPaymentReminder(context, invoice.id);
  context.services.clock.setNow("2027-03-01T09:00:00Z");

  await sendPaymentReminder(context, invoice.id);

  assert.match(mailComposer.composedMails[1].body, /à ce sujet le 19\/02\/2027/);
});

test("keeps a sent reminder in the client's history", async () => {
  const { context, invoice } = await createUnpaidInvoice();

  await sendPaymentReminder(context, invoice.id);

  const [{ contactId, date, balanceCents, daysLate }] = listRows(context, "paymentReminders");
  assert.deepEqual(
    [contactId, date, balanceCents, daysLate],
    [invoice.contactId, "2027-02-19", 95000, 12],
  );
});

for (const [outcome, isConfirmed, expectedCount] of [
  ["cancelled", true, 0],
  ["unknown", false, 0],
  ["unknown", true, 1],
]) {
  test(`records ${expectedCount} reminder when the outcome is ${outcome} and confirmSent gives ${isConfirmed}`, async () => {
    const { context, invoice } = await createUnpaidInvoice({ outcome });

    await sendPaymentReminder(context, invoice.id, async () => isConfirmed);

    assert.equal(listRows(context, "paymentReminders").length, expectedCount);
  });
}

test("shares the text with the PDF when there is no mail account", async () => {
  const { context, invoice, mailComposer } = await createUnpaidInvoice({ hasAccount: false });

  await sendPaymentReminder(context, invoice.id);

  assert.match(mailComposer.sharedMessages[0].body, /12 jours de retard/);
  assert.match(mailComposer.sharedMessages[0].uri, /\.pdf$/);
});

test("shares the PDF, then the reminder's text, where one share sheet cannot take both", async () => {
  const { context, invoice } = await createUnpaidInvoice({
    hasAccount: false,
    canShareMessage: false,
  });

  await sendPaymentReminder(context, invoice.id, async () => true);

  const { sharedFiles, sharedTexts } = context.services.sharing;
  assert.equal(sharedFiles[0].fileName, "F-2027-0001 Atelier Berthaud.pdf");
  assert.match(sharedTexts[0], /12 jours de retard/);
});

test("refuses to remind about a paid invoice", async () => {
  const { context, invoice } = await createUnpaidInvoice();
  await payInvoice(context, invoice, 95000);

  await assert.rejects(sendPaymentReminder(context, invoice.id), { code: "nothingToRemind" });
});
