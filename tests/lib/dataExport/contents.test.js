import assert from "node:assert/strict";
import { test } from "node:test";

import { generateBusiness } from "../../../dev/demo/generateBusiness.js";
import { updateBusiness } from "../../../lib/business/commands.js";
import { sortAscending } from "../../../lib/collections.js";
import { PUSHED_TABLES } from "../../../lib/store/tables.js";
import { createTestAccount, listRows } from "../../support/accounts.js";
import {
  createDraft,
  createExampleFinalInvoice,
  getToday,
  payInvoice,
} from "../../support/billing.js";
import { readExport } from "../../support/dataExport.js";
import { extractInvoiceXml, issueSale } from "../../support/facturx.js";

function sortById(rows) {
  return sortAscending(rows, ({ id }) => id);
}

test("holds every row of every synced table", async () => {
  const context = await createTestAccount();
  const rowsByTable = generateBusiness({
    uid: context.uid,
    today: getToday(context),
    size: "demo",
    seed: 1,
  });
  for (const [table, rows] of Object.entries(rowsByTable)) {
    await context.store.commit((batch) => rows.forEach((row) => batch.put(table, row)));
  }

  const { readJson } = await readExport(context);

  for (const table of [...PUSHED_TABLES, "counters"]) {
    assert.deepEqual(
      sortById(readJson(`donnees/${table}.json`)),
      sortById(listRows(context, table)),
    );
  }
});

test("holds no device table", async () => {
  const { listPaths } = await readExport(await createTestAccount());

  assert.deepEqual(listPaths(/syncOps|deviceState|mediaFiles/), []);
});

test("holds neither the feed token nor the imported calendar's address", async () => {
  const context = await createTestAccount();
  await updateBusiness(context, { calendarImportUrl: "https://example.com/SECRET.ics" });
  await context.store.commit((batch) =>
    batch.put("calendarFeed", { id: "feed", token: "SECRET", hasTitles: true }),
  );

  const { listPaths, readText, readJson } = await readExport(context);

  assert.deepEqual(
    listPaths(/./).filter((path) => readText(path).includes("SECRET")),
    [],
  );
  assert.deepEqual(readJson("donnees/calendarFeed.json"), [{ id: "feed", hasTitles: true }]);
});

test("holds a PDF for each issued document and none for a draft, offline", async () => {
  const context = await createTestAccount();
  await createExampleFinalInvoice(context);
  await createDraft(context, "invoice");
  context.services.network.setOnline(false);

  assert.deepEqual((await readExport(context)).listPaths(/\.pdf$/), [
    "devis/2027/D-2027-0001 Atelier Berthaud.pdf",
    "factures/2027/F-2027-0001 Atelier Berthaud.pdf",
    "factures/2027/F-2027-0002 Atelier Berthaud.pdf",
  ]);
});

test("an exported invoice is a Factur-X file", async () => {
  const { listPaths, bytesByPath } = await readExport((await issueSale()).context);

  assert.match(await extractInvoiceXml(bytesByPath[listPaths(/\.pdf$/)[0]]), /F-2027-0001/);
});

test("a client's name cannot change a file's directory", async () => {
  const { context } = await issueSale({ client: { name: "Été/../A\\B 🗺️" } });

  assert.deepEqual((await readExport(context)).listPaths(/\.pdf$/), [
    "factures/2027/F-2027-0001 Été .. A B 🗺️.pdf",
  ]);
});

test("holds the ledger as CSV with its byte order mark", async () => {
  const { context, invoice } = await issueSale();
  await payInvoice(context, invoice, 50016);

  const { bytesByPath, readText } = await readExport(context);

  assert.deepEqual([...bytesByPath["livre-des-recettes.csv"].slice(0, 3)], [0xef, 0xbb, 0xbf]);
  assert.match(readText("livre-des-recettes.csv"), /Atelier Berthaud.*500,16/);
});

test("names a document that cannot be printed, and exports the others", async (testContext) => {
  const context = await createTestAccount();
  await createExampleFinalInvoice(context);
  testContext.mock
    .method(context.services.printer, "printToPdf")
    .mock.mockImplementationOnce(() => Promise.reject(new Error("The web view crashed")));

  const { readJson, listPaths } = await readExport(context);

  assert.deepEqual(readJson("manifest.json").missingFiles, [
    { name: "D-2027-0001 Atelier Berthaud.pdf", errorCode: "unexpected" },
  ]);
  assert.equal(listPaths(/\.pdf$/).length, 2);
});
