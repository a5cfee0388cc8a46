import assert from "node:assert/strict";
import { test } from "node:test";

import { DEMO_SIGNATURE } from "../../../dev/demo/signature.js";
import { issueDocument } from "../../../lib/documents/issue.js";
import { sendPaymentReminder } from "../../../lib/documents/mail.js";
import { transferPayments } from "../../../lib/documents/paymentTransfer.js";
import { renderDocumentHtml } from "../../../lib/documents/pdf.js";
import { signQuote } from "../../../lib/documents/quotes.js";
import { reissueInvoice, reviseQuote } from "../../../lib/documents/replacements.js";
import { deleteTemplate, saveTemplate } from "../../../lib/templates/commands.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  synchronizeAll,
} from "../../support/accounts.js";
import {
  createSentQuote,
  issueDeposit,
  issueFinalInvoice,
  issueFullCreditNote,
  issuePartialCreditNote,
  payInvoice,
} from "../../support/billing.js";
import { createEmulatorBackend } from "../../support/emulatorBackend.js";
import { createPickedImage } from "../../support/images.js";

test("the server accepts a revision, a signature, a reminder, credit notes and a reissue", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  const revision = await reviseQuote(context, (await createSentQuote(context)).id);
  const quote = await issueDocument(context, revision);
  await signQuote(context, {
    quoteId: quote.id,
    signerName: "Hélène Roussel",
    signature: DEMO_SIGNATURE,
  });
  await issueDeposit(context, quote, 30);
  const invoice = await issueFinalInvoice(context, quote);
  await payInvoice(context, invoice, 50000);
  await sendPaymentReminder(context, invoice.id);
  await issuePartialCreditNote(context, invoice, [{ vatRate: 0, baseCents: 25000 }]);
  await issueFullCreditNote(context, invoice);

  const { id, number } = await issueDocument(context, await reissueInvoice(context, invoice.id));
  await transferPayments(context, id);
  await synchronizeAll(context);

  assert.match(number, /^F-\d{4}-0005$/);
  assert.deepEqual(listRows(context, "syncOps"), []);
});

test("a new phone prints the logo of a template that has since been deleted", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  const template = await saveTemplate(context, {
    name: "Études",
    logo: await createPickedImage(context),
  });
  const quote = await createSentQuote(context);

  await deleteTemplate(context, template.id);
  await synchronizeAll(context);

  assert.deepEqual(listRows(context, "syncOps"), []);
  assert.match(
    await renderDocumentHtml(await openSecondPhone(context), quote.id),
    /src="data:image\/png;base64,/,
  );
});
