import { renderDocumentPdf } from "../../../lib/documents/pdf.js";
import { buildInvoiceXml } from "../../../lib/export/facturx/invoiceXml.js";
import { buildLine, EXAMPLE_LINES } from "../../../tests/support/billing.js";
import { issueSale, PUBLIC_BODY, SALES_BY_TREATMENT } from "../../../tests/support/facturx.js";

const SALES_BY_NAME = {
  "factur-x-public-body": {
    business: { iban: "FR7630006000011234567890189", bic: "AGRIFRPP" },
    client: PUBLIC_BODY,
    fields: {
      purchaseOrder: "EJ-2027-118",
      lines: [
        ...EXAMPLE_LINES,
        buildLine(9000, {
          description: "Plans & cartes < 1:5 000 🗺️",
          unit: "item",
          discountPct: 10,
        }),
      ],
    },
  },
  "factur-x-reverse-charge": SALES_BY_TREATMENT.reverseCharge,
};

export async function buildSamples({ printer }) {
  const samples = {};
  for (const [name, sale] of Object.entries(SALES_BY_NAME)) {
    const { context, invoice } = await issueSale({ ...sale, printer });
    samples[`${name}.pdf`] = (await renderDocumentPdf(context, invoice.id)).content;
    samples[`${name}.xml`] = buildInvoiceXml(invoice);
  }
  return samples;
}
