import { screen } from "@testing-library/react-native";

import { createTestAccount } from "../support/accounts.js";
import {
  expectText,
  fillFields,
  launchApp,
  readStoredState,
  renderApp,
  tapControl,
} from "../support/screens.jsx";

async function openSettings() {
  const context = await createTestAccount();
  await launchApp(context);
  await tapControl("Settings");
  return context;
}

test("keeps the chosen language after a restart", async () => {
  const { services } = await openSettings();
  await tapControl("Français");

  screen.unmount();
  renderApp(services);

  await expectText("Nouveau devis");
});

test("applies the dark theme at once", async () => {
  await openSettings();

  await tapControl("Dark");

  expect(screen.getByText("Theme")).toHaveStyle({ color: "#F5F5F5" });
});

test("stores an IBAN typed in lower case with spaces", async () => {
  const context = await openSettings();
  await tapControl("Business details");

  await fillFields({ IBAN: "fr76 3000 6000 0112 3456 7890 189" });
  await tapControl("Save");

  await expectText(/^Saved/);
  expect((await readStoredState(context)).business.rows).toMatchObject([
    { iban: "FR7630006000011234567890189" },
  ]);
});

test("refuses an IBAN with a wrong digit", async () => {
  await openSettings();
  await tapControl("Business details");

  await fillFields({ IBAN: "FR76 3000 6000 0112 3456 7890 188" });

  await expectText(/^This IBAN is not valid/);
});

test("shows the number that follows the last one from another tool", async () => {
  await openSettings();
  await tapControl("Business details");
  await tapControl(/another tool/);

  await fillFields({ "Last invoice": "41" });

  await expectText(/F-2027-0042/);
});

test("warns that a new activity keeps the contribution rate", async () => {
  await openSettings();
  await tapControl("Business details");

  await tapControl("Services");

  await expectText(/^Your contribution rate does not change/);
});
