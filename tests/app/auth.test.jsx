import { screen } from "@testing-library/react-native";

import { createCredentials, createTestAccount } from "../support/accounts.js";
import { expectText, fillFields, launchApp, renderApp, tapControl } from "../support/screens.jsx";
import { createTestServices } from "../support/testServices.js";

async function renderSignedOut() {
  const { credentials, services } = await createTestAccount();
  renderApp(createTestServices({ backend: services.backend }));
  return credentials;
}

async function renderBusinessSetup() {
  const services = createTestServices();
  await services.auth.signUp(createCredentials());
  renderApp(services);
}

test("shows a wrong password under its field", async () => {
  const { email } = await renderSignedOut();

  await fillFields({ "E-mail": email, Password: "incorrect" });
  await tapControl("Sign in");

  await expectText("Wrong e-mail or password.");
});

test("refuses to sign up with an address in use", async () => {
  const { email } = await renderSignedOut();

  await tapControl("Create an account");
  await fillFields({ "E-mail": email, Password: "another password" });
  await tapControl("Create my account");

  await expectText("An account already exists with this address.");
});

test("skips Business Setup on a new phone", async () => {
  const { email, password } = await renderSignedOut();

  await fillFields({ "E-mail": ` ${email} `, Password: password });
  await tapControl("Sign in");

  await expectText("Camille Martin");
});

test("opens the last session while the auth service is silent", async () => {
  const context = await createTestAccount();
  await launchApp(context);
  screen.unmount();
  context.services.network.setOnline(false);

  renderApp({ ...context.services, auth: { ...context.services.auth, subscribe: () => () => {} } });

  await expectText("Camille Martin");
});

test("checks the SIRET in Business Setup", async () => {
  await renderBusinessSetup();

  await fillFields({ "SIRET or SIREN": "73282932000075" });

  await expectText(/This number is not valid/);
});

test("proposes the contribution rate of the chosen activity", async () => {
  await renderBusinessSetup();

  await tapControl("Commercial");

  expect(screen.getByLabelText("Contribution rate")).toHaveDisplayValue("12.3");
});
