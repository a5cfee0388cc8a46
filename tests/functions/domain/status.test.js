import assert from "node:assert/strict";
import { test } from "node:test";

import { getCalendarDate } from "../../../functions/domain/dates.js";
import { calculateBalanceCents, getDocumentStatus } from "../../../functions/domain/status.js";

const QUOTE = { type: "quote", number: "D-2027-0001", validUntil: "2027-02-10" };
const today = "2027-01-08";

function buildInvoice(totalInclTaxCents, fields) {
  return {
    type: "invoice",
    number: "F-2027-0001",
    dueDate: "2027-02-07",
    totalInclTaxCents,
    ...fields,
  };
}

for (const [instant, expectedStatus] of [
  ["2027-02-10T22:59:00Z", "sent"],
  ["2027-02-10T23:00:00Z", "expired"],
]) {
  test(`a quote valid until 2027-02-10 in Paris is ${expectedStatus} at ${instant}`, () => {
    assert.equal(
      getDocumentStatus(QUOTE, { today: getCalendarDate(instant, "Europe/Paris") }),
      expectedStatus,
    );
  });
}

test("a decision prevails over expiry", () => {
  assert.equal(
    getDocumentStatus(QUOTE, { decision: { outcome: "accepted" }, today: "2027-03-01" }),
    "accepted",
  );
});

test("a draft past its due date stays a draft", () => {
  assert.equal(
    getDocumentStatus(buildInvoice(100, { number: undefined }), { today: "2028-01-01" }),
    "draft",
  );
});

test("an invoice is not overdue on its due date", () => {
  assert.equal(getDocumentStatus(buildInvoice(100), { today: "2027-02-07" }), "sent");
});

test("a partly paid invoice past its due date is overdue", () => {
  assert.equal(
    getDocumentStatus(buildInvoice(101500), {
      payments: [{ amountCents: 50000 }],
      today: "2027-02-08",
    }),
    "overdue",
  );
});

test("a fully credited invoice is cancelled", () => {
  assert.equal(
    getDocumentStatus(buildInvoice(48000), { creditNotes: [buildInvoice(-48000)], today }),
    "cancelled",
  );
});

test("a draft credit note changes nothing", () => {
  assert.equal(
    calculateBalanceCents(buildInvoice(48000), [], [{ totalInclTaxCents: -48000 }]),
    48000,
  );
});

test("the balance is net of credit notes and payments", () => {
  assert.equal(
    calculateBalanceCents(buildInvoice(101500), [{ amountCents: 50000 }], [buildInvoice(-25000)]),
    26500,
  );
});

test("the stored status is ignored", () => {
  assert.equal(getDocumentStatus(buildInvoice(100, { status: "paid" }), { today }), "sent");
});
