import { createCredentials } from "../support/accounts.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { expectLabel, expectText, fillFields, renderApp, tapControl } from "../support/screens.jsx";
import { createTestServices } from "../support/testServices.js";

test("a new account opens on an empty Cockpit after Business Setup", async () => {
  const { email, password } = createCredentials();
  renderApp(createTestServices({ backend: createEmulatorBackend() }));

  await tapControl("Create an account");
  await fillFields({ "E-mail": email, Password: password });
  await tapControl("Create my account");
  await fillFields({
    "Legal name": "Camille Martin",
    "SIRET or SIREN": "732 829 320 00074",
    "Street address": "12 rue des Cartes",
    Postcode: "69002",
    City: "Lyon",
  });
  await tapControl("Open my Cockpit");

  await expectLabel(/^Collected this month, €0\.00/);
  await expectLabel("Contributions, €0.00, Estimate at 25.6%");
  await expectLabel("Pending quotes, €0.00, 0 quotes");
  await expectLabel("Create your first client");
  await expectLabel("Create a quote");
  await expectText("Up to date");
});
