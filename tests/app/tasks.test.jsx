import { act, fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { buildLink } from "../../lib/links/links.js";
import { createTestAccount } from "../support/accounts.js";
import {
  expectLabel,
  expectText,
  fillFields,
  launchApp,
  pickDate,
  readStoredState,
  tapControl,
} from "../support/screens.jsx";
import { createMission, logTime } from "../support/work.js";

async function openTasks(context) {
  await launchApp(context);
  await tapControl("To-do");
}

async function submitQuickAdd(title) {
  await fillFields({ "New task": title });
  await act(async () => fireEvent(screen.getByLabelText("New task"), "submitEditing"));
}

test("quick add stays open and keeps the project for the next task, offline", async () => {
  const context = await createTestAccount();
  const mission = await createMission(context);
  context.services.network.setOnline(false);
  await openTasks(context);
  await act(async () => fireEvent(screen.getByLabelText("New task"), "focus"));
  await tapControl("Atlas des sentiers · Atelier Berthaud");

  await submitQuickAdd("Relire");
  await submitQuickAdd("Imprimer");

  await expectText("2 open tasks");
  expect(screen.getByLabelText("New task")).toHaveDisplayValue("");
  expect((await readStoredState(context)).tasks.findRows("missionId", mission.id)).toHaveLength(2);
});

test("quick add keeps a title that is too long, and says why", async () => {
  await openTasks(await createTestAccount());

  await submitQuickAdd("a".repeat(201));

  await expectText("At most 200 characters.");
  expect(screen.getByLabelText("New task")).toHaveDisplayValue("a".repeat(201));
});

test("time is added, corrected and deleted by hand", async () => {
  await openTasks(await createTestAccount());
  await tapControl("Time");

  await tapControl("Add time");
  await fillFields({ Duration: "1:30" });
  await tapControl("Save");
  await expectLabel("Total, 1 h 30");

  await tapControl(/Manual entry/);
  await fillFields({ Duration: "45 min" });
  await tapControl("Save");
  await expectLabel("Total, 45 min");

  await tapControl(/Manual entry/);
  await tapControl("Delete this time");
  await tapControl("Delete");
  await expectLabel("Total, 0 min");
});

test("the previous week shows its time per project", async () => {
  const context = await createTestAccount();
  await logTime(context, 25, { date: "2026-12-31", project: "Atlas" });
  await logTime(context, 50, { date: "2027-01-03", project: "Atlas" });
  await openTasks(context);
  await tapControl("Time");

  await tapControl("Previous week");

  await expectText("Week 53");
  await expectLabel("Atlas, 1 h 15");
});

test("saving time in another week shows that week", async () => {
  await openTasks(await createTestAccount());
  await tapControl("Time");
  await tapControl("Add time");
  await fillFields({ Duration: "2h" });
  await pickDate("Date", "2026-12-31");

  await tapControl("Save");

  await expectText("Week 53");
  await expectLabel("Total, 2 h");
});

test("the New Task link leaves the Time view and focuses quick add", async () => {
  const context = await createTestAccount();
  await openTasks(context);
  await tapControl("Time");
  const focus = jest.spyOn(TextInput.prototype, "focus").mockClear();

  await act(async () => context.services.linking.emitUrl(buildLink("Tasks", { quickAdd: true })));

  await expectLabel("New task");
  expect(focus.mock.contexts.map(({ props }) => props["aria-label"])).toEqual(["New task"]);
});
