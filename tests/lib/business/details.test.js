import assert from "node:assert/strict";
import { test } from "node:test";

import { saveBusinessDetails } from "../../../lib/business/details.js";
import { identitySchema, numberingSchema } from "../../../lib/business/schemas.js";
import { createTestAccount } from "../../support/accounts.js";
import { createSentInvoice } from "../../support/billing.js";

const NUMBERING_VALUES = { quotePrefix: "D", invoicePrefix: "F", paymentTermsDays: "30" };

test("changes the last number of an unused series", async () => {
  const context = await createTestAccount({ business: { lastInvoiceSequence: 4 } });

  await saveBusinessDetails(context, { lastInvoiceSequence: 11 });

  assert.equal((await createSentInvoice(context)).number, "F-2027-0012");
});

test("refuses to change the last number of a used series", async () => {
  const context = await createTestAccount();
  await createSentInvoice(context);

  await assert.rejects(saveBusinessDetails(context, { lastInvoiceSequence: 11 }), {
    code: "seriesAlreadyUsed",
  });
});

for (const [text, expectedSequence] of [
  ["F-2027-0041", 41],
  ["F-2027-2031", 2031],
  ["2031", 2031],
]) {
  test(`reads the sequence ${expectedSequence} from "${text}"`, () => {
    assert.equal(numberingSchema.fields.lastInvoiceSequence.cast(text), expectedSequence);
  });
}

for (const text of ["4/2027", "F-041-2027"]) {
  test(`refuses "${text}", which ends with its year`, () => {
    assert.equal(numberingSchema.fields.lastInvoiceSequence.isValidSync(text), false);
  });
}

for (const invoicePrefix of ["d", "", "F-1", "ABCDEFGHIJK"]) {
  test(`refuses the invoice prefix "${invoicePrefix}" beside the quote prefix "D"`, () => {
    assert.equal(numberingSchema.isValidSync({ ...NUMBERING_VALUES, invoicePrefix }), false);
  });
}

for (const companyId of ["732829320", "732 829 320 00074", "35600000049837"]) {
  test(`accepts the company id ${companyId}`, () => {
    assert.equal(identitySchema.fields.companyId.isValidSync(companyId), true);
  });
}
