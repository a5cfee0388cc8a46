import { createI18n } from "../../../lib/i18n/createI18n.js";
import { createTestAccount } from "../../../tests/support/accounts.js";
import { createExampleFinalInvoice, payInvoice } from "../../../tests/support/billing.js";
import { runExport } from "../../../tests/support/dataExport.js";

export async function buildSamples({ printer }) {
  const context = await createTestAccount({ printer });
  await payInvoice(context, await createExampleFinalInvoice(context), 50000);
  return { "data-export.zip": (await runExport(context, { t: createI18n("fr").t })).content };
}
