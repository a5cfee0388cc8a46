import { recordExternalReceipt } from "../../lib/payments/commands.js";
import { createTestAccount } from "./accounts.js";
import { getToday } from "./billing.js";
import { createFakeClock } from "./fakes/clock.js";
import { createMemoryBackend } from "./fakes/memoryBackend.js";

/** Returns an account whose Business Setup, and whose clock, are on the calendar date `setupDate`. */
export function createAccountOn(setupDate, business) {
  const backend = createMemoryBackend({ clock: createFakeClock(`${setupDate}T09:00:00.000Z`) });
  return createTestAccount({ backend, business });
}

export function setToday({ services }, date) {
  services.clock.setNow(`${date}T10:00:00.000Z`);
}

/** Records a receipt for an invoice from another tool, dated today unless `fields` has a date. */
export function addReceipt(context, amountCents, fields) {
  return recordExternalReceipt(context, {
    clientName: "Commune de Sérane",
    invoiceNumber: "FA-041",
    nature: "Prestation de services",
    method: "transfer",
    date: getToday(context),
    amountCents,
    ...fields,
  });
}

/** Returns `selector(state, ...parameters)` on the current state of `context`. */
export function runSelector({ store }, selector, ...parameters) {
  return selector(store.getState(), ...parameters);
}
