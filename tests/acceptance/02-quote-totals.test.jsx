import { screen } from "@testing-library/react-native";

import { createTestAccount } from "../support/accounts.js";
import { createClient } from "../support/billing.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { expectLabel, fillFields, launchApp, tapControl } from "../support/screens.jsx";

test("an exempt quote of 3 × 400 and 1 × 250 totals 1,450.00 and prints the exemption", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  await createClient(context, { name: "Atelier Berthaud" });
  await launchApp(context);

  await tapControl("New quote");
  await tapControl("Atelier Berthaud");
  await fillFields({
    "Description, line 1": "Relevé",
    "Quantity, line 1": "3",
    "Price (€), line 1": "400",
  });
  await tapControl("Add a line");
  await fillFields({ "Description, line 2": "Rapport", "Price (€), line 2": "250" });
  await expectLabel("Total, €1,450.00");
  await tapControl("Preview PDF");

  const { html } = (await screen.findByLabelText("Document pages")).props;
  expect(html).toContain("TVA non applicable, article 293 B du CGI");
  expect(html).toMatch(/1\s450,00\s€/);
});
