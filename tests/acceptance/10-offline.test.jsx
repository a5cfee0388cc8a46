import { act } from "@testing-library/react-native";

import { createTestAccount, listRows, openSecondPhone } from "../support/accounts.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { expectLabel, expectText, fillFields, launchApp, tapControl } from "../support/screens.jsx";

test("a client created offline is usable at once and reaches the server on reconnection", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  context.services.network.setOnline(false);
  await launchApp(context);

  await tapControl("Create your first client");
  await fillFields({ Name: "Hélène Roussel" });
  await tapControl("Save");
  await expectText("1 pending");
  await tapControl("New quote");
  await expectLabel("Hélène Roussel");
  await tapControl("Back");
  act(() => context.services.network.setOnline(true));

  await expectText("Up to date");
  expect(listRows(await openSecondPhone(context), "contacts")).toMatchObject([
    { name: "Hélène Roussel" },
  ]);
});
