import { act, screen } from "@testing-library/react-native";

import { enableLock } from "../../lib/lock/commands.js";
import { createTestAccount } from "../support/accounts.js";
import { createSentInvoice } from "../support/billing.js";
import { expectText, fillFields, launchApp, renderApp, tapControl } from "../support/screens.jsx";

async function createLockedAccount() {
  const context = await createTestAccount();
  await enableLock(context, {});
  return context;
}

async function lockDuringPayment() {
  const context = await createLockedAccount();
  await createSentInvoice(context);
  await launchApp(context);
  await tapControl("Record payment, F-2027-0001");
  await fillFields({ Amount: "12" });
  await act(async () => context.services.appState.setState("background"));
  return context;
}

test("renders no data at a cold start before unlocking", async () => {
  const { services } = await createLockedAccount();
  services.biometrics.queuedOutcomes.push(false);

  renderApp(services);

  await expectText("Alidade is locked");
  expect(screen.queryByText("Camille Martin", { includeHiddenElements: true })).toBeNull();
});

test("conceals an open sheet", async () => {
  await lockDuringPayment();

  expect(screen.queryByText(/Atelier Berthaud/)).toBeNull();
});

test("keeps a half-typed form", async () => {
  const { services } = await lockDuringPayment();

  await act(async () => services.appState.setState("active"));

  expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("12");
});

test("shows no data in the app switcher", async () => {
  const context = await createLockedAccount();
  await launchApp(context);

  await act(async () => context.services.appState.setState("inactive"));

  expect(screen.queryByText("Camille Martin")).toBeNull();
  expect(context.services.biometrics.isSnapshotHidden).toBe(true);
});

test("disables the switch with an explanation on a phone without biometrics", async () => {
  const context = await createTestAccount();
  context.services.biometrics.isAvailable = async () => false;
  await launchApp(context);

  await tapControl("Settings");

  await expectText(/^Set up a face or a fingerprint/);
  expect(screen.getByRole("switch", { name: "App lock" })).toBeDisabled();
});
