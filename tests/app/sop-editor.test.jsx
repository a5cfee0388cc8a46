import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { saveSop } from "../../lib/sops/commands.js";
import { createTestAccount, openSecondPhone, synchronizeAll } from "../support/accounts.js";
import {
  expectText,
  fillFields,
  findControl,
  launchApp,
  readStoredState,
  tapControl,
} from "../support/screens.jsx";
import { buildStep, createSop } from "../support/sops.js";

async function openNewEditor() {
  const context = await createTestAccount();
  await launchApp(context);
  await tapControl("SOPs");
  await tapControl("New SOP");
  return context;
}

async function openEditor(steps) {
  const context = await createTestAccount();
  const { id, body } = await createSop(context, { title: "Relevé", steps });
  await synchronizeAll(context);
  await launchApp(context);
  await tapControl("SOPs");
  await tapControl(/^Relevé/);
  await tapControl("Edit");
  return { context, sop: { id, body } };
}

function expectStoredSteps(context, steps) {
  return waitFor(async () =>
    expect((await readStoredState(context)).sops.rows).toMatchObject([{ body: { steps } }]),
  );
}

test("saves the formats chosen in the toolbar without a tap on Done", async () => {
  const context = await openNewEditor();
  await act(async () => fireEvent(screen.getByLabelText("Text of step 1"), "focus"));
  await tapControl("Bold");
  await tapControl("Numbered list");
  expect(await findControl("Bold")).toBeChecked();
  await fillFields({ "Text of step 1": "Mesurer" });

  await expectStoredSteps(context, [
    { blocks: [{ type: "numbered", runs: [{ text: "Mesurer", marks: ["bold"] }] }] },
  ]);
});

test("shows pasted HTML as text in the reading view", async () => {
  await openNewEditor();
  await fillFields({ "Text of step 1": "<b>gras</b> & 📐" });
  await tapControl("Done");

  await expectText("<b>gras</b> & 📐");
});

test("stores nothing when a new SOP is left blank", async () => {
  await openNewEditor();
  await fillFields({ "Text of step 1": "" });
  await tapControl("Done");

  await expectText("No SOPs yet");
});

test("adds a step and moves it up", async () => {
  const { context } = await openEditor([buildStep("Voler")]);
  await tapControl("Add a step");
  await fillFields({ "Title of step 2": "Préparer" });
  await tapControl("Move up: Step 2");
  await tapControl("Back");

  await expectStoredSteps(context, [{ title: "Préparer" }, { title: "Voler" }]);
});

test("deletes a written step after a confirmation", async () => {
  const { context } = await openEditor([buildStep("Préparer"), buildStep("Voler")]);
  await tapControl("Delete step 1");
  await tapControl("Delete");

  await expectStoredSteps(context, [{ title: "Voler" }]);
});

test("asks before leaving an SOP that is too large to save", async () => {
  await openNewEditor();
  await fillFields({ "Text of step 1": "a".repeat(200_001) });
  await expectText(/The SOP is not saved. The content exceeds 200 kB/);
  await tapControl("Back");

  await expectText("Discard your changes?");
});

test("an idle editor shows the change of another phone", async () => {
  const { context, sop } = await openEditor([]);
  const secondPhone = await openSecondPhone(context);
  await saveSop(secondPhone, { ...sop, title: "Relevé v2" });
  await synchronizeAll(secondPhone);
  await act(async () => context.services.appState.setState("active"));

  expect(await screen.findByDisplayValue("Relevé v2")).toBeOnTheScreen();
});
