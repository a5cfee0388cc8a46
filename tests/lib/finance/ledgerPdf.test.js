import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { after, before, test } from "node:test";

import { createChromiumPrinter, launchChromium } from "../../../dev/chromium.js";
import { addCalendarDays } from "../../../functions/domain/dates.js";
import { renderLedgerPdf } from "../../../lib/finance/ledgerFiles.js";
import { reverseEntry } from "../../../lib/payments/commands.js";
import { createTestAccount } from "../../support/accounts.js";
import { createSentInvoice, payInvoice } from "../../support/billing.js";
import { addReceipt, createAccountOn } from "../../support/finance.js";

let browser;

before(async () => {
  browser = await launchChromium();
});

after(() => browser.close());

async function renderHtml(context) {
  await renderLedgerPdf(context, "2027");
  return context.services.printer.printedPages.at(-1);
}

async function printPageTexts(context) {
  const input = await createChromiumPrinter(browser).printToPdf(await renderHtml(context));
  const text = execFileSync("pdftotext", ["-layout", "-", "-"], { input, encoding: "utf8" });
  return text
    .split("\f")
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, " "));
}

/** Returns an account with 80 receipts, of which every tenth has texts of the maximum length. */
async function createLongLedger() {
  const context = await createAccountOn("2027-12-31", { legalName: "Martin-Lefèvre ".repeat(13) });
  for (let index = 0; index < 80; index += 1) {
    const hasLongTexts = index % 10 === 0;
    const entry = await addReceipt(context, hasLongTexts ? 99999999 : 12000, {
      date: addCalendarDays("2027-01-01", index * 4),
      invoiceNumber: `FA-${1000 + index}`,
      vatCents: 2000,
      ...(hasLongTexts && { clientName: "W".repeat(200), nature: "Étude ".repeat(33) }),
    });
    if (hasLongTexts)
      await reverseEntry(context, { entryId: entry.id, reason: "Erreur de saisie. ".repeat(27) });
  }
  return context;
}

test("prints the owner, the mandatory columns and the totals", async () => {
  const context = await createTestAccount();
  await payInvoice(context, await createSentInvoice(context), 145000);

  const [page] = await printPageTexts(context);

  for (const expectedText of [
    "Livre des recettes",
    "Camille Martin EI",
    "08/01/2027 F-2027-0001 Atelier Berthaud Prestation de services Virement 1 450,00 €",
    "Total janvier 2027 1 450,00 €",
    "Total 1er trimestre 2027 1 450,00 €",
    "Total 2027 1 450,00 €",
  ]) {
    assert.ok(page.includes(expectedText), `Missing "${expectedText}" in: ${page}`);
  }
});

test("prints markup in a client's name as text", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 100, { clientName: "<b>R&D</b>" });

  assert.match((await printPageTexts(context))[0], /<b>R&D<\/b>/);
});

test("repeats the column headings and the page number on every sheet", async () => {
  const pages = await printPageTexts(await createLongLedger());

  assert.equal(new Set(pages.join(" ").match(/FA-\d{4}/g)).size, 80);
  pages.forEach((page, index) => {
    assert.match(page, new RegExp(`Date Facture Client Nature.*Page ${index + 1}/${pages.length}`));
  });
});

test("ends each page's table above its footer, without help from the print engine", async () => {
  const page = await browser.newPage({ offline: true });
  await page.setContent(await renderHtml(await createLongLedger()));

  const clearancesPx = await page.$$eval(".page", (sections) =>
    sections.map((section) => {
      const getBounds = (selector) => section.querySelector(selector).getBoundingClientRect();
      return getBounds("footer").top - getBounds("table").bottom;
    }),
  );

  assert.ok(
    clearancesPx.length > 1 && Math.min(...clearancesPx) >= 0,
    `Clearances: ${clearancesPx}`,
  );
});
