import { MINUTE_MS } from "../../functions/domain/wallClock.js";
import { createTestAccount } from "../support/accounts.js";
import {
  expectLabel,
  expectText,
  fillFields,
  launchApp,
  readStoredState,
  tapControl,
} from "../support/screens.jsx";

test("a prospect's quote becomes a mission, whose timed task becomes an invoice", async () => {
  const context = await createTestAccount();
  await launchApp(context);

  await tapControl("Clients & Prospects");
  await tapControl("Prospects");
  await tapControl("New prospect");
  await tapControl("Fill from my contacts");
  await fillFields({ "SIRET or SIREN": "356 000 000" });
  await tapControl("Save");
  await tapControl(/Atelier Valbrune/);

  await tapControl("New quote");
  await fillFields({ "Description, line 1": "Relevé de terrain", "Price (€), line 1": "420" });
  await tapControl("Mark sent");
  await tapControl("Number and issue");
  await tapControl("Mark accepted");

  await tapControl("Create the mission");
  await expectText("0/1");
  await tapControl("New task");
  await fillFields({ Task: "Nettoyer les points GPS" });
  await tapControl("Save");

  await tapControl("Start a Pomodoro: Nettoyer les points GPS");
  await expectText("25:00");
  context.services.clock.advance(25 * MINUTE_MS);
  await expectText("Short break");
  await tapControl("Back");

  await tapControl("Invoice time");
  await expectLabel("Amount excl. VAT, €25.00");
  await tapControl("Create the draft invoice");
  await tapControl("Mark sent");
  await tapControl("Number and issue");

  await expectText("Number F-2027-0001 assigned.");
  const { contacts, documents, missions, timeEntries } = await readStoredState(context);
  expect(contacts.rows).toMatchObject([{ name: "Hélène Roussel", kind: "client" }]);
  expect(documents.findRows("type", "invoice")).toMatchObject([
    {
      totalInclTaxCents: 2500,
      missionId: missions.rows[0].id,
      timeEntryIds: [timeEntries.rows[0].id],
    },
  ]);
});
