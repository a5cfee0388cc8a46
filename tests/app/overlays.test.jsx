import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";

import { enableLock } from "../../lib/lock/commands.js";
import { createTestAccount } from "../support/accounts.js";
import { createSentInvoice } from "../support/billing.js";
import { expectText, fillFields, findControl, launchApp, tapControl } from "../support/screens.jsx";
import { createSop } from "../support/sops.js";

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}

async function launchWithInvoice() {
  const context = await createTestAccount();
  await createSentInvoice(context);
  await launchApp(context);
  return context;
}

async function typePayment() {
  await tapControl("Record payment, F-2027-0001");
  await fillFields({ Amount: "12" });
}

test("the back button closes an untouched sheet", async () => {
  await launchWithInvoice();
  await tapControl("Record payment, F-2027-0001");

  await pressBackButton();

  await waitFor(() => expect(screen.queryByLabelText("Amount")).toBeNull());
});

test("a dialog hides the sheet under it from screen readers", async () => {
  await launchWithInvoice();
  await typePayment();

  await tapControl("Close");

  await findControl("Discard");
  expect(screen.queryByLabelText("Amount")).toBeNull();
});

test("the back button closes a dialog and keeps the sheet under it", async () => {
  await launchWithInvoice();
  await typePayment();
  await tapControl("Close");

  await pressBackButton();

  expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("12");
});

test("a sheet waits with its text while another screen is focused", async () => {
  await launchWithInvoice();
  const tile = await findControl("SOPs");
  await typePayment();

  await act(async () => fireEvent.press(tile));
  await expectText("No SOPs yet");
  await tapControl("Back");

  expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("12");
});

test("a sheet and its question close when the session ends", async () => {
  const { services } = await launchWithInvoice();
  await typePayment();
  await tapControl("Close");

  await act(() => services.auth.signOut());

  await findControl("Sign in");
  expect(screen.queryByText(/Discard|F-2027-0001/, { includeHiddenElements: true })).toBeNull();
});

test("the back button skips a dialog that opened under the lock", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
  const context = await createTestAccount();
  const { appState, imagePicker } = context.services;
  let resolveAccess;
  imagePicker.requestAccess = () => new Promise((resolve) => (resolveAccess = resolve));
  await enableLock(context, {});
  await createSop(context);
  await launchApp(context);
  for (const name of ["SOPs", /^Relevé/, "Camera"]) await tapControl(name);
  await act(async () => appState.setState("background"));
  await act(async () => resolveAccess(false));

  await pressBackButton();
  await act(async () => appState.setState("active"));

  expect(exitApp).toHaveBeenCalledTimes(1);
  await expectText("Camera access is denied");
});
