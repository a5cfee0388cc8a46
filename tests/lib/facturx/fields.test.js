import assert from "node:assert/strict";
import { test } from "node:test";

import { LINE_UNITS } from "../../../functions/domain/validateDraft.js";
import { createTestAccount } from "../../support/accounts.js";
import {
  buildLine,
  createAcceptedQuote,
  createExampleFinalInvoice,
  issueDeposit,
  issueFinalInvoice,
  issueFullCreditNote,
} from "../../support/billing.js";
import {
  issueSale,
  PUBLIC_BODY,
  readInvoiceXml,
  readSaleXml,
  SALES_BY_TREATMENT,
} from "../../support/facturx.js";

const IBAN = "FR7630006000011234567890189";

function getDate(element) {
  return element.DateTimeString.value;
}

function getKindCodes(document) {
  const { header, billingFrame } = readInvoiceXml(document);
  return [header.TypeCode, billingFrame];
}

function listReferences({ settlement }) {
  return settlement.InvoiceReferencedDocument.map((reference) => [
    reference.IssuerAssignedID,
    getDate(reference.FormattedIssueDateTime),
  ]);
}

function getNotes({ header }) {
  return Object.fromEntries(header.IncludedNote.map((note) => [note.SubjectCode, note.Content]));
}

async function readProduct(description) {
  const { lines } = await readSaleXml({ fields: { lines: [buildLine(100, { description })] } });
  return lines[0].SpecifiedTradeProduct;
}

test("gives each kind of document its type code and billing frame", async () => {
  const { context, invoice } = await issueSale({ fields: { operationType: "goods" } });
  const quote = await createAcceptedQuote(context);
  const deposit = await issueDeposit(context, quote, 30);
  const finalInvoice = await issueFinalInvoice(context, quote);
  const creditNote = await issueFullCreditNote(context, finalInvoice);

  assert.deepEqual([invoice, deposit, finalInvoice, creditNote].map(getKindCodes), [
    ["380", "B1"],
    ["386", "S1"],
    ["380", "S4"],
    ["381", "S1"],
  ]);
});

test("treats a converted quote without a deposit as an ordinary invoice", async () => {
  const context = await createTestAccount();
  const invoice = await issueFinalInvoice(context, await createAcceptedQuote(context));

  assert.deepEqual(getKindCodes(invoice), ["380", "S1"]);
});

test("writes the number and the issue, service and due dates", async () => {
  const { header, delivery, settlement } = await readSaleXml({
    fields: { serviceDate: "2026-12-18" },
  });

  assert.equal(header.ID, "F-2027-0001");
  assert.equal(getDate(header.IssueDateTime), "20270108");
  assert.equal(getDate(delivery.ActualDeliverySupplyChainEvent.OccurrenceDateTime), "20261218");
  assert.equal(getDate(settlement.SpecifiedTradePaymentTerms.DueDateDateTime), "20270207");
});

test("writes a service period", async () => {
  const fields = { serviceDate: "2026-12-01", serviceEndDate: "2026-12-18" };

  const period = (await readSaleXml({ fields })).settlement.BillingSpecifiedPeriod;

  assert.deepEqual([period.StartDateTime, period.EndDateTime].map(getDate), [
    "20261201",
    "20261218",
  ]);
});

test("cites the deposit and the quote of a final invoice", async () => {
  const xml = readInvoiceXml(await createExampleFinalInvoice(await createTestAccount()));

  assert.deepEqual(listReferences(xml), [["F-2027-0001", "20270108"]]);
  assert.equal(xml.agreement.SellerOrderReferencedDocument.IssuerAssignedID, "D-2027-0001");
});

test("cites the number and date of a credited invoice", async () => {
  const { context, invoice } = await issueSale();
  context.services.clock.setNow("2027-02-03T09:00:00.000Z");

  const xml = readInvoiceXml(await issueFullCreditNote(context, invoice));

  assert.deepEqual(listReferences(xml), [["F-2027-0001", "20270108"]]);
});

test("identifies the seller", async () => {
  const { seller } = await readSaleXml({ business: { tradeName: "Méridienne" } });

  assert.deepEqual(seller, {
    GlobalID: { schemeID: "0009", value: "73282932000074" },
    Name: "Camille Martin EI",
    SpecifiedLegalOrganization: {
      ID: { schemeID: "0002", value: "732829320" },
      TradingBusinessName: "Méridienne",
    },
    PostalTradeAddress: {
      PostcodeCode: "69002",
      LineOne: "12 rue des Cartes",
      CityName: "Lyon",
      CountryID: "FR",
    },
    URIUniversalCommunication: { URIID: { schemeID: "0225", value: "732829320" } },
    SpecifiedTaxRegistration: { ID: { schemeID: "FC", value: "732829320" } },
  });
});

test("identifies a business client", async () => {
  assert.deepEqual((await readSaleXml()).buyer, {
    Name: "Atelier Berthaud",
    SpecifiedLegalOrganization: { ID: { schemeID: "0002", value: "356000000" } },
    PostalTradeAddress: {
      PostcodeCode: "38000",
      LineOne: "4 quai Perrière",
      CityName: "Grenoble",
      CountryID: "FR",
    },
    URIUniversalCommunication: { URIID: { schemeID: "0225", value: "356000000" } },
  });
});

test("addresses a foreign client by e-mail", async () => {
  const { buyer } = await readSaleXml(SALES_BY_TREATMENT.reverseCharge);

  assert.deepEqual(buyer.URIUniversalCommunication.URIID, {
    schemeID: "EM",
    value: "rechnung@kartenwerk.example",
  });
});

test("writes a public body's SIRET, service code and commitment number", async () => {
  const { buyer, agreement } = await readSaleXml({
    client: PUBLIC_BODY,
    fields: { purchaseOrder: "EJ-118" },
  });

  assert.equal(buyer.GlobalID.value, "35600000049837");
  assert.equal(buyer.URIUniversalCommunication.URIID.value, "356000000_35600000049837_URBA-02");
  assert.equal(agreement.BuyerReference, "URBA-02");
  assert.equal(agreement.BuyerOrderReferencedDocument.IssuerAssignedID, "EJ-118");
});

test("keeps a service code with spaces out of the electronic address", async () => {
  const { buyer } = await readSaleXml({ client: { ...PUBLIC_BODY, serviceCode: "Pôle eau" } });

  assert.equal(buyer.URIUniversalCommunication.URIID.value, "356000000_35600000049837");
});

test("splits a delivery address at its postcode", async () => {
  const { delivery } = await readSaleXml({
    fields: { deliveryAddress: "Dépôt, 9 rue Haute, 26000 Valence" },
  });

  assert.deepEqual(delivery.ShipToTradeParty.PostalTradeAddress, {
    PostcodeCode: "26000",
    LineOne: "Dépôt, 9 rue Haute",
    CityName: "Valence",
    CountryID: "FR",
  });
});

test("writes the payment mentions and the user's notes", async () => {
  assert.deepEqual(getNotes(await readSaleXml({ fields: { notes: "Merci." } })), {
    PMD: "Pénalités de retard : taux de refinancement de la BCE majoré de 10 points",
    PMT: "Indemnité forfaitaire pour frais de recouvrement en cas de retard de paiement : 40 €",
    AAB: "Escompte pour paiement anticipé : néant",
    BAR: "B2B",
    AAI: "Merci.",
  });
});

test("has the three mandatory notes on a credit note", async () => {
  const { context, invoice } = await issueSale();

  const notes = getNotes(readInvoiceXml(await issueFullCreditNote(context, invoice)));

  assert.deepEqual(Object.keys(notes), ["PMD", "PMT", "AAB", "BAR"]);
});

test("names a transfer when the seller has an IBAN", async () => {
  const { settlement } = await readSaleXml({ business: { iban: IBAN } });

  assert.deepEqual(settlement.SpecifiedTradeSettlementPaymentMeans, {
    TypeCode: "30",
    PayeePartyCreditorFinancialAccount: { IBANID: IBAN },
  });
});

test("names no means of payment without an IBAN", async () => {
  assert.equal((await readSaleXml()).settlement.SpecifiedTradeSettlementPaymentMeans, undefined);
});

test("has a code for every unit", async () => {
  const fields = { lines: LINE_UNITS.map((unit) => buildLine(100, { unit })) };

  const { lines } = await readSaleXml({ fields });

  assert.deepEqual(
    lines.map((line) => line.SpecifiedLineTradeDelivery.BilledQuantity.unitCode),
    ["DAY", "HUR", "LS", "C62", "MON", "ZP", "KMT", "MTK", "H18"],
  );
});

test("keeps markup characters and emoji as text", async () => {
  const description = `R&D <b>"plan"</b> &amp; ]]> 🗺️`;

  assert.deepEqual(await readProduct(description), { Name: description });
});

test("replaces the characters that XML forbids", async () => {
  assert.deepEqual(await readProduct("Plan\u0000 A\ud83d\vPhase 2"), {
    Name: "Plan\uFFFD A\uFFFD",
    Description: "Plan\uFFFD A\uFFFD\nPhase 2",
  });
});

test("reads a bullet pasted from a word processor", async () => {
  assert.deepEqual(await readProduct("\uF0B7 Relevé"), { Name: "• Relevé" });
});

test("cuts a long item name between characters, and keeps the whole description", async () => {
  const description = "🌍".repeat(300);

  assert.deepEqual(await readProduct(description), {
    Name: "🌍".repeat(255),
    Description: description,
  });
});
