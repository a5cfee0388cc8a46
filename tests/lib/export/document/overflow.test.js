import assert from "node:assert/strict";
import { after, test } from "node:test";

import fastCheck from "fast-check";

import { launchChromium } from "../../../../dev/chromium.js";
import { DEMO_SIGNATURE } from "../../../../dev/demo/signature.js";
import { DEFAULT_TEMPLATE, freezeDraft } from "../../../../functions/domain/snapshot.js";
import { calculateDocumentTotals } from "../../../../functions/domain/totals.js";
import { VAT_RATES } from "../../../../functions/domain/vatTreatment.js";
import { buildEmptyDraft } from "../../../../lib/documents/drafts.js";
import { buildDocumentHtml } from "../../../../lib/export/document/documentHtml.js";
import { CONTENT_HEIGHT_PX } from "../../../../lib/export/pageGeometry.js";
import { LINE_LAYOUTS } from "../../../../lib/templates/schemas.js";
import { VAT_BUSINESS } from "../../../support/accounts.js";
import { BANK_DETAILS, buildLine } from "../../../support/billing.js";
import { RED_IMAGE } from "../../../support/images.js";
import { assertProperty } from "../../../support/properties.js";

const TEXT_PATTERNS = {
  prose: "Levé des limites et des réseaux apparents, contrôlé sur deux points. ",
  "one wide word": "W",
  "wide words": "WMW@ ŒŒ%% ",
  "half-column words": `${"n".repeat(29)} `,
  URLs: "https://cartes.example/projets/2027/zones-humides?couche=3 ",
  "line breaks": "a\r\n\n",
  "tabs and spaces": "x\t\t      ",
  "ideographs and emoji": "測量図📐🗺️",
};

const LOGO_DATA_URI = `data:image/png;base64,${Buffer.from(RED_IMAGE.bytes).toString("base64")}`;

const browser = await launchChromium();
const browserPage = await browser.newPage({ offline: true });
await browserPage.emulateMedia({ media: "print" });
after(() => browser.close());

function repeatPattern(pattern, length) {
  return "".padEnd(length, pattern).toWellFormed();
}

/** Returns a document with every optional part. `createText(maxLength)` fills each text field. */
function buildFullDocument({ layout, createText, ...fields }) {
  const name = createText(200);
  const address = { street: name, postcode: "69002", city: name, country: "FR" };
  const party = { address, companyId: "73282932000074", ...VAT_BUSINESS };
  const business = {
    ...party,
    ...BANK_DETAILS,
    paymentTermsDays: 30,
    legalForm: "EI",
    legalName: name,
    tradeName: name,
    rcsCity: name,
    hasVatOnDebits: true,
    insurance: createText(500),
  };
  const draft = {
    ...buildEmptyDraft(business),
    number: "WWWWWWWWWW-2027-0001",
    vatTreatment: "standard",
    operationType: "both",
    depositPct: 33.33,
    serviceDate: "2027-01-04",
    serviceEndDate: "2027-01-08",
    purchaseOrder: name,
    deliveryAddress: name,
    notes: createText(5000),
    ...fields,
  };
  return freezeDraft(
    { ...draft, ...calculateDocumentTotals(draft) },
    {
      business,
      contact: { ...party, category: "business", name, company: `${name}.`, serviceCode: name },
      template: { ...DEFAULT_TEMPLATE, layout, footerText: createText(1000) },
      issueDate: "2027-01-08",
    },
  );
}

/** Returns a description of each page that is too tall and of each element that is too wide. */
async function findOverflows(options) {
  const balance = { amountCents: 1, date: "2027-01-08" };
  const quoteSignature = {
    signerName: options.createText(200),
    signature: DEMO_SIGNATURE,
    date: "2027-01-08",
  };
  await browserPage.setContent(
    buildDocumentHtml(buildFullDocument(options), {
      logoDataUri: LOGO_DATA_URI,
      quoteSignature,
      balance,
    }),
  );
  return browserPage.$$eval(
    ".page, .page div, .page td, .page th, .page p",
    (elements, maxHeightPx) =>
      elements
        .filter(
          ({ offsetHeight, scrollWidth, clientWidth }) =>
            offsetHeight > maxHeightPx || scrollWidth > clientWidth + 1,
        )
        .map(
          (element) =>
            `${element.tagName}.${element.className} ${element.scrollWidth}×${element.offsetHeight}`,
        ),
    CONTENT_HEIGHT_PX,
  );
}

for (const layout of LINE_LAYOUTS) {
  for (const [patternName, pattern] of Object.entries(TEXT_PATTERNS)) {
    test(`${layout}: the largest amounts and texts made of ${patternName} fit their pages`, async () => {
      const createText = (maxLength) => repeatPattern(pattern, maxLength);
      const lines = [
        buildLine(7_000_000_000, { description: createText(5000) }),
        ...VAT_RATES.map((vatRate) =>
          buildLine(1, {
            description: createText(160),
            qty: 999_999_999.999,
            unit: "flatRate",
            discountPct: 88.88,
            vatRate,
          }),
        ),
      ];

      assert.deepEqual(await findOverflows({ layout, createText, type: "invoice", lines }), []);
    });
  }
}

test("generated quotes, invoices and credit notes fit their pages", async () => {
  const patterns = fastCheck.constantFrom(...Object.values(TEXT_PATTERNS));
  const lines = fastCheck
    .tuple(patterns, fastCheck.integer({ min: 1, max: 600 }), fastCheck.nat(99_999_999))
    .map(([pattern, length, cents]) =>
      buildLine(cents, { description: repeatPattern(pattern, length) }),
    );

  await assertProperty(
    fastCheck.asyncProperty(
      fastCheck.constantFrom(...LINE_LAYOUTS),
      fastCheck.constantFrom(
        { type: "quote" },
        { type: "invoice" },
        { type: "invoice", creditedInvoiceId: "invoice" },
      ),
      fastCheck.array(lines, { minLength: 1, maxLength: 40, size: "max" }),
      fastCheck.integer({ min: 1, max: 40 }),
      async (layout, fields, documentLines, fillPct) => {
        const createText = (maxLength) =>
          repeatPattern(TEXT_PATTERNS.prose, (maxLength * fillPct) / 100);
        assert.deepEqual(
          await findOverflows({ ...fields, layout, createText, lines: documentLines }),
          [],
        );
      },
    ),
    60,
  );
});
