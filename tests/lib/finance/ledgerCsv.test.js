import assert from "node:assert/strict";
import { test } from "node:test";

import Papa from "papaparse";

import { renderLedgerCsv } from "../../../lib/finance/ledgerFiles.js";
import { reverseEntry } from "../../../lib/payments/commands.js";
import { createTestAccount } from "../../support/accounts.js";
import { addReceipt } from "../../support/finance.js";

async function exportCsv(context) {
  return (await renderLedgerCsv(context, "2027")).content;
}

async function exportClientCell(clientName) {
  const context = await createTestAccount();
  await addReceipt(context, 100, { clientName });
  return Papa.parse(await exportCsv(context), { delimiter: ";", newline: "\r\n", header: true })
    .data[0].Client;
}

test("writes the CSV for French Excel, with a reversal as a negative number", async () => {
  const context = await createTestAccount();
  const entry = await addReceipt(context, 123450, { date: "2027-01-05", vatCents: 20575 });
  context.services.clock.setNow("2027-02-02T23:30:00Z");
  await reverseEntry(context, { entryId: entry.id, reason: "Doublon" });

  assert.deepEqual((await exportCsv(context)).split("\r\n"), [
    "\ufeffDate;Facture;Client;Nature;Mode de règlement;Montant HT;TVA;Montant TTC;Observation",
    "05/01/2027;FA-041;Commune de Sérane;Prestation de services;Virement;1028,75;205,75;1234,50;",
    "05/01/2027;FA-041;Commune de Sérane;Prestation de services;Virement;-1028,75;-205,75;-1234,50;" +
      "Contre-passation enregistrée le 03/02/2027 : Doublon",
  ]);
});

test("exports only the entries of the period", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 100, { date: "2026-12-31" });

  assert.equal((await exportCsv(context)).split("\r\n").length, 1);
});

for (const clientName of ["=1+1", "+33 Conseil", "-1+1", "@Home", "-1,00\n=1+1"]) {
  test(`marks the client ${JSON.stringify(clientName)} as text`, async () => {
    assert.equal(await exportClientCell(clientName), `'${clientName}`);
  });
}

test("keeps a client's separators and quotes in one cell", async () => {
  assert.equal(await exportClientCell('Dupont; "Fils"\n& Cie'), 'Dupont; "Fils"\n& Cie');
});
