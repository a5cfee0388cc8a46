import assert from "node:assert/strict";
import { test } from "node:test";

import { EMPTY_ADDRESS } from "../../../functions/domain/parties.js";
import { findDetailsRequest } from "../../../lib/documents/detailsRequest.js";
import { buildMissingDetailsForm } from "../../../lib/documents/missingDetailsSchema.js";
import { createTestAccount } from "../../support/accounts.js";
import { createClient, createDraft } from "../../support/billing.js";
import { EU_CLIENT, NON_EU_CLIENT, SALES_BY_TREATMENT } from "../../support/facturx.js";

const NO_SIREN = { companyId: "" };

/** Returns the mandatory and the optional paths that issuing asks for, or null. */
async function findRequestedPaths({
  business,
  client,
  fields,
  type = "invoice",
  now,
  offeredPaths,
}) {
  const context = await createTestAccount({ business });
  if (now) context.services.clock.setNow(now);
  const contactId = (await createClient(context, client)).id;
  const draft = await createDraft(context, type, { ...fields, contactId });
  const request = await findDetailsRequest(context, draft, offeredPaths);
  return request && [request.paths, request.optionalPaths];
}

test("asks nothing for a client with a SIREN and a business without an IBAN", async () => {
  assert.equal(await findRequestedPaths({}), null);
});

test("asks nothing for a quote or a consumer", async () => {
  assert.equal(await findRequestedPaths({ client: NO_SIREN, type: "quote" }), null);
  assert.equal(await findRequestedPaths({ client: { category: "consumer" } }), null);
});

test("the client's SIREN is optional until 2027-08-31", async () => {
  assert.deepEqual(await findRequestedPaths({ client: NO_SIREN, now: "2027-08-31T21:59:00Z" }), [
    [],
    ["contact.companyId"],
  ]);
});

test("the client's SIREN is mandatory from 2027-09-01", async () => {
  assert.deepEqual(await findRequestedPaths({ client: NO_SIREN, now: "2027-08-31T22:00:00Z" }), [
    ["contact.companyId"],
    [],
  ]);
});

test("does not offer an optional detail twice", async () => {
  assert.equal(
    await findRequestedPaths({ client: NO_SIREN, offeredPaths: ["contact.companyId"] }),
    null,
  );
});

test("a foreign client's e-mail and a pending SIRET stay optional", async () => {
  const paths = await findRequestedPaths({
    business: { ...NO_SIREN, isCompanyIdPending: true },
    client: { ...NON_EU_CLIENT, email: "" },
    now: "2027-10-01T09:00:00Z",
  });

  assert.deepEqual(paths, [[], ["business.companyId", "contact.email"]]);
});

test("an intra-EU supply of goods requires the client's VAT number", async () => {
  const sale = { ...SALES_BY_TREATMENT.intraEuGoods, client: { ...EU_CLIENT, vatNumber: "" } };

  assert.deepEqual(await findRequestedPaths(sale), [["contact.vatNumber"], []]);
});

test("a SIRET stays pending until it is entered", () => {
  const request = { paths: [], optionalPaths: ["business.companyId"] };
  const { schema } = buildMissingDetailsForm(request, { business: NO_SIREN });
  const castBusiness = (companyId) =>
    schema.cast({ business: { companyId }, contact: {} }).business;

  assert.deepEqual(castBusiness(" "), { companyId: "", isCompanyIdPending: true });
  assert.deepEqual(castBusiness("732 829 320 00074"), {
    companyId: "73282932000074",
    isCompanyIdPending: false,
  });
});

test("a mandatory SIREN is waived when the same form moves the client abroad", () => {
  const request = { paths: ["contact.address", "contact.companyId"], optionalPaths: [] };
  const { schema } = buildMissingDetailsForm(request, { contact: { address: EMPTY_ADDRESS } });
  const isValidIn = (country) =>
    schema.isValidSync({ contact: { ...NO_SIREN, address: { ...EU_CLIENT.address, country } } });

  assert.deepEqual(["FR", "DE"].map(isValidIn), [false, true]);
});
