import assert from "node:assert/strict";
import { test } from "node:test";

import { createDraftSession } from "../../../lib/documents/draftSession.js";
import { createTestAccount, VAT_BUSINESS } from "../../support/accounts.js";
import { createClient, createSentInvoice } from "../../support/billing.js";

/** A trainer who has invoiced consulting with VAT, then exempt training to another client. */
async function createTrainerAccount() {
  const context = await createTestAccount({
    business: { ...VAT_BUSINESS, trainingNumber: "84691234569" },
  });
  const consultingInvoice = await createSentInvoice(context);
  context.services.clock.setNow("2027-01-09T09:00:00Z");
  await createSentInvoice(context, { chosenVatTreatment: "exemptTraining" });
  return { context, consultingClientId: consultingInvoice.contactId };
}

async function getNewDraftTreatment(context, contactId) {
  const session = createDraftSession(context, "draft-1", { type: "invoice", contactId });
  await session.save({});
  return session.getDraft().vatTreatment;
}

test("a new client's draft repeats the exempt training of the latest document", async () => {
  const { context } = await createTrainerAccount();
  const client = await createClient(context);

  assert.equal(await getNewDraftTreatment(context, client.id), "exemptTraining");
});

test("a client who was last charged VAT is charged it again", async () => {
  const { context, consultingClientId } = await createTrainerAccount();

  assert.equal(await getNewDraftTreatment(context, consultingClientId), "standard");
});

test("a trainer's EU business client keeps the reverse charge", async () => {
  const { context } = await createTrainerAccount();
  const address = { street: "Hafenweg 2", postcode: "20457", city: "Hamburg", country: "DE" };
  const client = await createClient(context, { address, companyId: "" });

  assert.equal(await getNewDraftTreatment(context, client.id), "reverseCharge");
});
