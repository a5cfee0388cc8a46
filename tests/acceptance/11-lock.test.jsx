import { act, screen } from "@testing-library/react-native";

import { createTestAccount } from "../support/accounts.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { expectText, launchApp, tapControl } from "../support/screens.jsx";

test("no data is visible after a cancelled prompt, until the next one succeeds", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  const { appState, biometrics } = context.services;
  await launchApp(context);
  await tapControl("Settings");
  await tapControl("App lock");
  await tapControl("Back");

  biometrics.queuedOutcomes.push(false);
  await act(async () => appState.setState("background"));
  await act(async () => appState.setState("active"));

  await expectText("Alidade is locked");
  expect(screen.queryByText("Camille Martin")).toBeNull();
  await tapControl("Unlock");
  await expectText("Camille Martin");
});
