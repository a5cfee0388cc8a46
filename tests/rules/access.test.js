import { test } from "node:test";

import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { doc, getDoc } from "firebase/firestore";

import { generateBusiness } from "../../dev/demo/generateBusiness.js";
import { createCallers, writeRow } from "../support/rules.js";

const TABLES = ["business", "contacts", "documents", "quoteDecisions", "payments", "ledgerEntries"];

const { uid, ...callers } = createCallers();
const rowsByTable = generateBusiness({ uid, today: "2027-01-08", size: "demo" });

for (const table of TABLES) {
  const row = rowsByTable[table].find((candidate) => !candidate.number);
  const path = table === "business" ? `businesses/${uid}` : `businesses/${uid}/${table}/${row.id}`;

  for (const caller of ["otherUser", "signedOut"]) {
    test(`${caller} cannot write ${table}`, () =>
      assertFails(writeRow(callers[caller], path, row)));

    test(`${caller} cannot read ${table}`, () => assertFails(getDoc(doc(callers[caller], path))));
  }

  test(`the owner writes ${table}`, () => assertSucceeds(writeRow(callers.owner, path, row)));

  test(`the owner reads ${table}`, () => assertSucceeds(getDoc(doc(callers.owner, path))));
}
