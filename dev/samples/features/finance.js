import { openAccount } from "../../../lib/account/openAccount.js";
import { renderLedgerCsv, renderLedgerPdf } from "../../../lib/finance/ledgerFiles.js";
import { recordPayment, reverseEntry } from "../../../lib/payments/commands.js";
import { createFakeClock } from "../../../tests/support/fakes/clock.js";
import { createTestServices } from "../../../tests/support/testServices.js";
import { generateBusiness } from "../../demo/generateBusiness.js";

const YEAR = "2026";
const TODAY = `${YEAR}-12-31`;

/** A year of the demo business, in which one payment was entered with the wrong method. */
export async function buildSamples({ printer }) {
  const services = createTestServices({ printer, clock: createFakeClock(`${TODAY}T16:00:00Z`) });
  const context = await openAccount(services, "sample");
  const rowsByTable = generateBusiness({ uid: context.uid, today: TODAY, size: "demo" });
  for (const table of ["business", "documents", "payments", "ledgerEntries"]) {
    await context.store.commit((batch) =>
      rowsByTable[table].forEach((row) => batch.put(table, row)),
    );
  }

  const entry = rowsByTable.ledgerEntries.find(({ date }) => date >= `${YEAR}-11-01`);
  await reverseEntry(context, { entryId: entry.id, reason: "Erreur sur le mode de règlement" });
  await recordPayment(context, { ...entry, method: "card" });
  return {
    "ledger.csv": (await renderLedgerCsv(context, YEAR)).content,
    "ledger.pdf": (await renderLedgerPdf(context, YEAR)).content,
  };
}
