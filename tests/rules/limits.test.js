import { test } from "node:test";

import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";

import { MAX_NAME_LENGTH } from "../../functions/domain/limits.js";
import { createRowCase, deleteRow, shiftVersion, writeRow } from "../support/rules.js";

const DATE = "2027-01-08";

// Firestore denies a request that evaluates over 1,000 expressions, and a filled optional field
// costs more than an empty one. These two tables have the longest rules.
const OPTIONAL_FIELDS = {
  business: {
    tradeName: "Atelier des cartes",
    shareCapitalCents: 100_000,
    email: "camille@example.com",
    phone: "06 12 34 56 78",
    vatDueDate: DATE,
    hasVatOnDebits: true,
    contributionProfile: {},
    declarationFrequency: "quarterly",
    startDate: DATE,
    rcsCity: "Lyon",
    insurance: "MAIF, contrat 123456",
    trainingNumber: "84691234569",
    iban: "FR7630006000011234567890189",
    bic: "AGRIFRPP",
    defaultTemplateId: "template",
    calendarImportUrl: "https://example.com/calendar.ics",
  },
  documents: {
    contactId: "contact",
    templateId: "template",
    sourceQuoteId: "quote",
    creditedInvoiceId: "invoice",
    revisedQuoteId: "quote",
    missionId: "mission",
    timeEntryIds: ["entry"],
    depositPct: 30,
    chosenVatTreatment: "standard",
    validUntil: DATE,
    dueDate: DATE,
    serviceDate: DATE,
    serviceEndDate: DATE,
    invalidInput: { depositPct: "3O" },
  },
};

function createFullRowCase(table) {
  const rowCase = createRowCase(table);
  const { row } = rowCase;
  return { ...rowCase, row: { ...row, ...OPTIONAL_FIELDS[table], createdAt: row.updatedAt } };
}

for (const table of Object.keys(OPTIONAL_FIELDS)) {
  test(`${table} with every optional field is created and updated`, async () => {
    const { owner, path, row } = createFullRowCase(table);

    await assertSucceeds(writeRow(owner, path, row));
    await assertSucceeds(writeRow(owner, path, shiftVersion(row, 1)));
  });
}

test("a draft with every optional field is created again after its tombstone", async () => {
  const rowCase = createFullRowCase("documents");
  const { owner, path, row } = rowCase;
  await writeRow(owner, path, row);
  await deleteRow(owner, rowCase);

  await assertSucceeds(writeRow(owner, path, shiftVersion(row, 2)));
});

for (const character of ["é", "€", "😀"]) {
  test(`the rules measure ${character} in UTF-16 code units, as the forms do`, async () => {
    const { owner, path, row } = createRowCase("tasks");
    const title = character.repeat(MAX_NAME_LENGTH / character.length);

    await assertFails(writeRow(owner, path, { ...row, title: `${title}a` }));
    await assertSucceeds(writeRow(owner, path, { ...row, title }));
  });
}
