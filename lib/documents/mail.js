import { countDaysBetween } from "../../functions/domain/dates.js";
import { assertRule } from "../../functions/domain/errors.js";
import { selectToday } from "../business/selectors.js";
import { sortDescending } from "../collections.js";
import { runTransaction } from "../store/transaction.js";
import { buildCoverMessage, buildReminderMessage } from "./mailText.js";
import { renderDocumentPdf } from "./pdf.js";
import { isPayable, selectDocumentSummary } from "./summaries.js";

// An outcome is "sent", "cancelled", or "unknown" when the platform does not report it.

/** Returns the reminders sent for `documentId`, the latest first. */
export function selectPaymentReminders({ paymentReminders }, documentId) {
  return sortDescending(paymentReminders.findRows("documentId", documentId), ({ date }) => date);
}

/** The client's current address prevails over the one that was frozen at issue. */
export function selectRecipient({ contacts }, document) {
  return (contacts.get(document.contactId) ?? document.snapshot.client).email;
}

function readSummary({ store, services }, documentId) {
  const state = store.getState();
  const today = selectToday(state, services.clock.getNow());
  return { ...selectDocumentSummary(state, documentId, today), today };
}

async function sendMessage(context, summary, { subject, body, isBodyRequired }) {
  const { document, balanceCents, today } = summary;
  const { fileSystem, mailComposer, sharing } = context.services;
  const balance = isPayable(document) ? { amountCents: balanceCents, date: today } : null;
  const { fileName, content, type } = await renderDocumentPdf(context, document.id, { balance });
  const uri = await fileSystem.writeExportFile(fileName, content);
  if (await mailComposer.isAvailable()) {
    const recipients = [selectRecipient(context.store.getState(), document)].filter(Boolean);
    return mailComposer.composeMail({ recipients, subject, body, attachments: [uri] });
  }
  if (mailComposer.canShareMessage) return mailComposer.shareMessage({ subject, body, uri });
  await sharing.shareFile(uri, { ...type, title: fileName });
  if (isBodyRequired) await sharing.shareText(body);
  return "unknown";
}

/** Opens a message with the PDF of the issued document `documentId`. Resolves to the outcome. */
export function sendDocumentByEmail(context, documentId) {
  const summary = readSummary(context, documentId);
  return sendMessage(context, summary, buildCoverMessage(summary));
}

/**
 * Opens a reminder for `invoiceId`, and records it once it is sent. `confirmSent()` decides when
 * the outcome is unknown. Resolves to the recorded row, or to null.
 */
export async function sendPaymentReminder(context, invoiceId, confirmSent) {
  const summary = readSummary(context, invoiceId);
  const { document: invoice, balanceCents, today } = summary;
  assertRule(balanceCents > 0, "nothingToRemind");
  const daysLate = Math.max(0, countDaysBetween(invoice.dueDate, today));
  const previousDate = selectPaymentReminders(context.store.getState(), invoiceId)[0]?.date;
  const message = buildReminderMessage(invoice, { balanceCents, daysLate, previousDate });
  const outcome = await sendMessage(context, summary, { ...message, isBodyRequired: true });
  const isSent = outcome === "unknown" ? await confirmSent() : outcome === "sent";
  if (!isSent) return null;
  return runTransaction(context, (transaction) =>
    transaction.save("paymentReminders", {
      id: transaction.createId(),
      documentId: invoiceId,
      contactId: invoice.contactId,
      date: today,
      balanceCents,
      daysLate,
    }),
  );
}
