// The tests of a journey file share one account and run in date order, so none runs alone.
import { cleanupAsync, screen } from "@testing-library/react-native";

import { createCredentials } from "../support/accounts.js";
import { expectText, fillFields, renderApp, tapControl } from "../support/screens.jsx";

export const CLIENT_DETAILS = {
  "Street address": "4 quai Perrière",
  Postcode: "38000",
  City: "Grenoble",
  "Client’s SIRET or SIREN": "356 000 000 49837",
};

/** Unmounts the running app, then starts it on the device of `services` on the morning of `date`. */
export async function startApp(services, date, { isOnline = true } = {}) {
  const { clock, network } = services;
  await cleanupAsync();
  clock.advance(Date.parse(`${date}T09:00:00Z`) - clock.getNow().getTime());
  network.setOnline(isOnline);
  renderApp(services);
}

/** Starts the app and waits until it has pushed its pending changes. */
export async function openCockpit(services, date) {
  await startApp(services, date);
  await expectText("Up to date");
}

export async function openCockpitOffline(services, date) {
  await startApp(services, date, { isOnline: false });
  await expectText("Offline");
}

/** Signs up and fills in the identity of Business Setup, without submitting it. */
export async function signUp(legalName, { email, password } = createCredentials()) {
  await tapControl("Create an account");
  await fillFields({ "E-mail": email, Password: password });
  await tapControl("Create my account");
  await fillFields({
    "Legal name": legalName,
    "SIRET or SIREN": "732 829 320 00074",
    "Street address": "12 rue des Cartes",
    Postcode: "69002",
    City: "Lyon",
  });
}

export async function startInvoice() {
  await tapControl("Quotes & Invoices");
  await tapControl("Invoices");
  await tapControl("New invoice");
}

export async function addClient(name, category) {
  await tapControl("Client");
  await fillFields({ "Client’s name": name });
  await tapControl(`+ ${category}`);
}

export function fillLine({ description, quantity, price }, lineNumber = 1) {
  return fillFields({
    [`Description, line ${lineNumber}`]: description,
    [`Quantity, line ${lineNumber}`]: quantity,
    [`Price (€), line ${lineNumber}`]: price,
  });
}

/** Issues the open draft. `missingDetails` are the fields that the app is expected to ask for. */
export async function issueDraft(expectedNumber, missingDetails) {
  await tapControl("Mark sent");
  if (missingDetails) {
    await fillFields(missingDetails);
    await tapControl("Save and continue");
  }
  await tapControl("Number and issue");
  await expectText(`Number ${expectedNumber} assigned.`);
}

/** Records a payment from the Cockpit. `amount` defaults to the balance. */
export async function recordPayment(invoiceNumber, amount) {
  await tapControl(`Record payment, ${invoiceNumber}`);
  if (amount) await fillFields({ Amount: amount });
  await tapControl("Save payment");
  await expectText(/^Payment of .* recorded\.$/);
}

export async function readPreviewHtml() {
  await tapControl("Preview PDF");
  return (await screen.findByLabelText("Document pages")).props.html;
}
