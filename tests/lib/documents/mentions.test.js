import assert from "node:assert/strict";
import { test } from "node:test";

import { decode } from "html-entities";

import { updateBusiness } from "../../../lib/business/commands.js";
import { renderDocumentHtml } from "../../../lib/documents/pdf.js";
import { createTestAccount, VAT_BUSINESS } from "../../support/accounts.js";
import {
  BANK_DETAILS,
  buildLine,
  createAcceptedQuote,
  createClient,
  createSentInvoice,
  createSentQuote,
  issueCreditNote,
  issueDeposit,
  issueFinalInvoice,
} from "../../support/billing.js";

const EXEMPT = "TVA non applicable, article 293 B du CGI";
const OUTSIDE_EU = "TVA non applicable – art. 259-1 du CGI";
const EU_GOODS = "Exonération de TVA, article 262 ter, I du CGI";
const EXPORT_GOODS = "Exonération de TVA, article 262, I du CGI";

const GERMAN = {
  address: { street: "Hafenweg 2", postcode: "20457", city: "Hamburg", country: "DE" },
  companyId: "",
  vatNumber: "DE136695976",
};
const SWISS = {
  address: { street: "Rue du Lac 3", postcode: "1207", city: "Genève", country: "CH" },
  companyId: "",
};
const CONSUMER = { category: "consumer", vatNumber: "" };
const GOODS = { operationType: "goods" };
const BOTH = { operationType: "both" };
const TRAINER = { ...VAT_BUSINESS, trainingNumber: "84691234569" };

async function createInvoice(business, client, fields) {
  const context = await createTestAccount({ business });
  const { id: contactId } = await createClient(context, client);
  return { context, invoice: await createSentInvoice(context, { contactId, ...fields }) };
}

async function renderText(context, document) {
  const [, body] = (await renderDocumentHtml(context, document.id)).split("<body>");
  return decode(body.replace(/<[^>]*>/g, " ")).replace(/\s+/g, " ");
}

function assertIncludesAll(text, expectedTexts) {
  assert.deepEqual(
    expectedTexts.filter((expected) => !text.includes(expected)),
    [],
    text,
  );
}

for (const [name, business, client, fields, expectedMentions] of [
  ["an exempt seller", {}, {}, {}, [EXEMPT]],
  ["French VAT", VAT_BUSINESS, {}, {}, []],
  [
    "VAT on debits",
    { ...VAT_BUSINESS, hasVatOnDebits: true },
    {},
    {},
    ["Option pour le paiement de la taxe d'après les débits"],
  ],
  ["services to an EU business", VAT_BUSINESS, GERMAN, {}, ["Autoliquidation"]],
  [
    "an exempt seller's services to an EU business",
    { vatNumber: "FR44732829320" },
    GERMAN,
    {},
    [EXEMPT, "Autoliquidation"],
  ],
  ["services to an EU consumer", VAT_BUSINESS, { ...GERMAN, ...CONSUMER }, {}, []],
  ["services to a business outside the EU", VAT_BUSINESS, SWISS, {}, [OUTSIDE_EU]],
  ["goods to an EU business", VAT_BUSINESS, GERMAN, GOODS, [EU_GOODS]],
  ["goods to an EU consumer", VAT_BUSINESS, { ...GERMAN, ...CONSUMER }, GOODS, []],
  ["goods to a business outside the EU", VAT_BUSINESS, SWISS, GOODS, [EXPORT_GOODS]],
  [
    "goods to a consumer outside the EU",
    VAT_BUSINESS,
    { ...SWISS, ...CONSUMER },
    GOODS,
    [EXPORT_GOODS],
  ],
  [
    "goods that stay in France",
    VAT_BUSINESS,
    SWISS,
    { ...GOODS, chosenVatTreatment: "standard" },
    [],
  ],
  ["an exempt seller's goods to an EU business", {}, GERMAN, GOODS, [EXEMPT]],
  [
    "goods and services to an EU business",
    VAT_BUSINESS,
    GERMAN,
    BOTH,
    [`Biens : ${EU_GOODS}`, "Services : Autoliquidation"],
  ],
  [
    "an exempt seller's goods and services outside the EU",
    {},
    SWISS,
    BOTH,
    [`Biens : ${EXEMPT}`, `Services : ${OUTSIDE_EU}`],
  ],
  [
    "exempt training",
    TRAINER,
    {},
    { chosenVatTreatment: "exemptTraining" },
    ["Exonération de TVA, article 261-4-4° a du CGI"],
  ],
]) {
  test(`prints the VAT wording for ${name}`, async () => {
    const { context, invoice } = await createInvoice(business, client, fields);

    assert.deepEqual(invoice.snapshot.mentions.vat, expectedMentions);
    assertIncludesAll(await renderText(context, invoice), expectedMentions);
  });
}

for (const [name, business, client, fields, expectedTexts] of [
  [
    "the base and VAT of each rate",
    VAT_BUSINESS,
    {},
    { lines: [buildLine(100000), buildLine(50000, { vatRate: 10 })] },
    ["TVA 20 % sur 1 000,00 € 200,00 €", "TVA 10 % sur 500,00 € 50,00 €", "Total TTC 1 750,00 €"],
  ],
  [
    "both VAT numbers under the reverse charge",
    VAT_BUSINESS,
    GERMAN,
    {},
    ["N° TVA FR44732829320", "N° TVA DE136695976", "Net à payer 1 450,00 €"],
  ],
  [
    "a company's form, capital and register",
    { legalForm: "SASU", shareCapitalCents: 100000, rcsCity: "Lyon" },
    {},
    {},
    ["SASU au capital de 1 000,00 €", "RCS Lyon"],
  ],
  [
    "the insurance and the training number",
    { ...TRAINER, insurance: "Mutuelle du Rhône, police 42" },
    {},
    {},
    ["Assurance professionnelle : Mutuelle du Rhône, police 42", "formation n° 84691234569"],
  ],
  [
    "a pending SIRET",
    { companyId: "", isCompanyIdPending: true },
    {},
    {},
    ["SIRET en cours d'attribution"],
  ],
  [
    "the Chorus Pro references",
    {},
    { category: "publicBody", companyId: "35600000049837", serviceCode: "URBA" },
    { purchaseOrder: "EJ-42" },
    ["SIRET 35600000049837", "Code service : URBA", "N° d’engagement : EJ-42"],
  ],
  [
    "a French public body's late-payment interest",
    {},
    { category: "publicBody", companyId: "35600000049837" },
    {},
    ["Intérêts moratoires : taux de refinancement de la BCE majoré de 8 points", "40 €"],
  ],
  [
    "a foreign public body's late-payment penalty",
    {},
    { ...SWISS, category: "publicBody" },
    {},
    ["majoré de 10 points"],
  ],
  [
    "the dates",
    {},
    {},
    { serviceDate: "2026-12-01", serviceEndDate: "2026-12-18" },
    ["Date d’émission 08/01/2027", "du 01/12/2026 au 18/12/2026", "Date d’échéance : 07/02/2027"],
  ],
  [
    "the details of an electronic invoice",
    {},
    {},
    { ...GOODS, deliveryAddress: "Dépôt de Voiron" },
    ["SIREN 356000000", "Livraison de biens", "Livraison : Dépôt de Voiron"],
  ],
  [
    "the bank details",
    BANK_DETAILS,
    {},
    {},
    ["IBAN FR76 3000 6000 0112 3456 7890 189 · BIC AGRIFRPP", "Référence à indiquer : F-2027-0001"],
  ],
]) {
  test(`prints ${name}`, async () => {
    const { context, invoice } = await createInvoice(business, client, fields);

    assertIncludesAll(await renderText(context, invoice), expectedTexts);
  });
}

test("asks for the VAT number of an EU business that buys goods", async () => {
  await assert.rejects(createInvoice(VAT_BUSINESS, { ...GERMAN, vatNumber: "" }, GOODS), {
    code: "missingDetails",
    values: { paths: ["contact.vatNumber"] },
  });
});

test("explains the exempt deposit of a final invoice that charges VAT", async () => {
  const context = await createTestAccount();
  const quote = await createAcceptedQuote(context, { lines: [buildLine(1000000)] });
  await issueDeposit(context, quote, 30);
  await updateBusiness(context, VAT_BUSINESS);

  assertIncludesAll(await renderText(context, await issueFinalInvoice(context, quote)), [
    "Acompte déduit : facture F-2027-0001 du 08/01/2027 – -3 000,00 €",
    `Acompte F-2027-0001 : ${EXEMPT}`,
    "TVA 20 % sur 10 000,00 € 2 000,00 €",
    "Total TTC 9 000,00 €",
  ]);
});

test("prints a quote's validity, deposit and signature box", async () => {
  const context = await createTestAccount();

  assertIncludesAll(await renderText(context, await createSentQuote(context, { depositPct: 30 })), [
    "Valable jusqu’au 07/02/2027",
    "Acompte de 30 % à régler à la commande : 435,00 €",
    "Bon pour accord",
  ]);
});

test("a credit note cites its invoice and asks for no payment", async () => {
  const { context, invoice } = await createInvoice(BANK_DETAILS);

  const text = await renderText(
    context,
    await issueCreditNote(context, invoice, [buildLine(25000)]),
  );

  assertIncludesAll(text, [
    "Avoir sur la facture F-2027-0001 du 08/01/2027",
    "Total net -250,00 €",
  ]);
  assert.doesNotMatch(text, /IBAN|Scannez|Pénalités/);
});
