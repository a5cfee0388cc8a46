import { randomUUID } from "node:crypto";

import { openAccount } from "../../lib/account/openAccount.js";
import { createBusiness } from "../../lib/business/commands.js";
import { SETUP_DEFAULTS, setupSchema } from "../../lib/business/schemas.js";
import { synchronizeNow } from "../../lib/sync/commands.js";
import { createTestServices } from "./testServices.js";

const BUSINESS_VALUES = setupSchema.cast({
  ...SETUP_DEFAULTS,
  legalName: "Camille Martin",
  companyId: "73282932000074",
  address: { street: "12 rue des Cartes", postcode: "69002", city: "Lyon", country: "FR" },
  contributionRate: "25.6",
});

/** The `business` fields of an account that charges VAT. */
export const VAT_BUSINESS = { vatExempt: false, vatNumber: "FR44732829320" };

export function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

/**
 * Signs up, completes Business Setup and synchronizes. Returns the command context, with its
 * `credentials`. Options other than `business` go to `createTestServices`.
 */
export async function createTestAccount({ business, ...serviceOptions } = {}) {
  const services = createTestServices(serviceOptions);
  const credentials = createCredentials();
  const context = await openAccount(services, await services.auth.signUp(credentials));
  await createBusiness(context, { ...BUSINESS_VALUES, ...business });
  await synchronizeNow(context);
  return { ...context, credentials };
}

/** Signs in to the account of `context` on another phone, and completes its first pull. */
export async function openSecondPhone({ services: { backend }, credentials }, serviceOptions) {
  const services = createTestServices({ backend, ...serviceOptions });
  const context = await openAccount(services, await services.auth.signIn(credentials));
  await synchronizeNow(context);
  return { ...context, credentials };
}

/** Synchronizes each phone twice, so that every phone has the changes of all the others. */
export async function synchronizeAll(...contexts) {
  for (const context of [...contexts, ...contexts]) await synchronizeNow(context);
}

export function listRows(context, table) {
  return context.store.getState()[table].rows;
}
