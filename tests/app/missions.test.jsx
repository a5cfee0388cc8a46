import { screen } from "@testing-library/react-native";

import { createMissionFromQuote } from "../../lib/missions/fromQuote.js";
import { createTestAccount } from "../support/accounts.js";
import { createAcceptedQuote, createClient, issueFinalInvoice } from "../support/billing.js";
import {
  expectText,
  fillFields,
  findControl,
  launchApp,
  pickDate,
  readStoredState,
  tapControl,
} from "../support/screens.jsx";
import { createMission, logTime } from "../support/work.js";

async function openMissions(context) {
  await launchApp(context);
  await tapControl("Missions");
}

test("a mission started from a card gets a phase and an overdue deliverable", async () => {
  const context = await createTestAccount();
  await createClient(context);
  await launchApp(context);
  await tapControl("Clients & Prospects");
  await tapControl(/Atelier Berthaud/);
  await tapControl("New mission");
  await fillFields({ Title: "Atlas des sentiers" });
  await tapControl("Save");

  await tapControl("New phase");
  await fillFields({ "Phase name": "Terrain" });
  await tapControl("Save");
  await tapControl("New deliverable: Terrain");
  await fillFields({ Deliverable: "Plan" });
  await pickDate("Due date", "2027-01-07");
  await tapControl("Save");

  await expectText("Overdue · 7 Jan 2027");
  await expectText("1 overdue deliverable");
});

test("the list groups by quote and filters by status", async () => {
  const context = await createTestAccount();
  await createMissionFromQuote(context, (await createAcceptedQuote(context)).id);
  await createMission(context, { status: "done" });
  await openMissions(context);

  await tapControl("By quote");
  expect(await screen.findByRole("heading", { name: "D-2027-0001" })).toBeOnTheScreen();
  expect(screen.queryByText("Atlas des sentiers")).toBeNull();
  await tapControl("Completed");

  await expectText("Atlas des sentiers");
  expect(screen.queryByText("Relevé de terrain")).toBeNull();
});

test("invoicing time asks for a missing rate and saves it on the mission", async () => {
  const context = await createTestAccount();
  const mission = await createMission(context, { rateCents: null });
  await logTime(context, 90, { missionId: mission.id });
  await openMissions(context);
  await tapControl(/Atlas des sentiers/);
  await tapControl("Invoice time");
  await tapControl("Create the draft invoice");
  await expectText("This field is required.");

  await fillFields({ "Hourly rate": "62,50" });
  await tapControl("Create the draft invoice");

  await findControl("Save draft");
  const { missions, documents } = await readStoredState(context);
  expect(missions.rows).toMatchObject([{ rateCents: 6250 }]);
  expect(documents.rows).toMatchObject([{ totalExclTaxCents: 9375 }]);
});

test("invoicing time warns when the mission's quote is already invoiced", async () => {
  const context = await createTestAccount();
  const quote = await createAcceptedQuote(context);
  await logTime(context, 90, { missionId: (await createMissionFromQuote(context, quote.id)).id });
  await issueFinalInvoice(context, quote);
  await openMissions(context);
  await tapControl(/Relevé de terrain/);

  await tapControl("Invoice time");

  await expectText(/^Quote D-2027-0001 is already converted to an invoice/);
});

test("deleting a mission returns to the list", async () => {
  const context = await createTestAccount();
  await createMission(context);
  await openMissions(context);
  await tapControl(/Atlas des sentiers/);

  await tapControl("Delete mission");
  await tapControl("Delete");

  await expectText("No missions yet");
});
