import { screen } from "@testing-library/react-native";

import { deleteContact } from "../../lib/contacts/commands.js";
import { saveFollowUp } from "../../lib/followUps/commands.js";
import { deleteMission } from "../../lib/missions/commands.js";
import { deletePhase, saveDeliverable, savePhase } from "../../lib/missions/plan.js";
import { deleteTask, saveTask } from "../../lib/tasks/commands.js";
import { createTestAccount, openSecondPhone, synchronizeAll } from "../support/accounts.js";
import {
  expectLabel,
  expectText,
  fillFields,
  findControl,
  launchApp,
  tapControl,
} from "../support/screens.jsx";
import { createMission, invoiceAllTime, logTime } from "../support/work.js";

/** Runs `deleteRows` on one phone and `addLinks` on an offline one, syncs, and opens the app. */
async function launchAfterConflict({ deleteRows, addLinks }) {
  const context = await createTestAccount();
  const { id: missionId, contactId } = await createMission(context);
  const { id: phaseId } = await savePhase(context, { missionId, title: "Terrain" });
  const { id: taskId } = await saveTask(context, { missionId, title: "Relire" });
  const ids = { contactId, missionId, phaseId, taskId };
  await synchronizeAll(context);
  const secondPhone = await openSecondPhone(context);
  await deleteRows(context, ids);
  await addLinks(secondPhone, ids);
  await synchronizeAll(context, secondPhone);
  await launchApp(context);
}

test("a follow-up added to a deleted contact is not on the Cockpit", async () => {
  await launchAfterConflict({
    deleteRows: (context, { contactId }) => deleteContact(context, contactId),
    addLinks: (context, { contactId }) =>
      saveFollowUp(context, { contactId, dueDate: "2027-01-08" }),
  });

  expect(screen.queryByText("Follow-ups due")).toBeNull();
});

test("a mission added to a deleted contact shows the contact's name", async () => {
  await launchAfterConflict({
    deleteRows: (context, { contactId }) => deleteContact(context, contactId),
    addLinks: (context, { contactId }) => createMission(context, { contactId, title: "Cadastre" }),
  });

  await tapControl("Missions");
  await tapControl(/Cadastre/);

  await findControl("Edit mission");
  await expectText("Atelier Berthaud");
});

test("a deliverable added to a deleted phase stays in its mission", async () => {
  await launchAfterConflict({
    deleteRows: (context, { phaseId }) => deletePhase(context, phaseId),
    addLinks: (context, { missionId, phaseId }) =>
      saveDeliverable(context, { missionId, phaseId, title: "Plan" }),
  });

  await tapControl("Missions");
  await tapControl(/Atlas des sentiers/);

  await expectText("Plan");
});

test("a task added to a deleted mission is listed without a project", async () => {
  await launchAfterConflict({
    deleteRows: (context, { missionId }) => deleteMission(context, missionId),
    addLinks: (context, { missionId }) => saveTask(context, { missionId, title: "Imprimer" }),
  });

  await tapControl("To-do");

  await expectText("No project");
  await expectText("Imprimer");
});

test("time added to a deleted task and mission can be given a project", async () => {
  await launchAfterConflict({
    async deleteRows(context, { missionId, taskId }) {
      await deleteTask(context, taskId);
      await deleteMission(context, missionId);
    },
    addLinks: (context, { taskId }) => logTime(context, 25, { taskId }),
  });
  await tapControl("To-do");
  await tapControl("Time");
  await tapControl(/Manual entry/);

  await tapControl("Project");
  await fillFields({ "Project name": "Divers" });
  await tapControl("Create “Divers”");
  await tapControl("Save");

  await expectLabel("Divers, 25 min");
});

test("a draft for the time of a deleted mission opens from its entry", async () => {
  await launchAfterConflict({
    deleteRows: (context, { missionId }) => deleteMission(context, missionId),
    async addLinks(context, { missionId }) {
      await logTime(context, 60, { missionId });
      await invoiceAllTime(context, { id: missionId });
    },
  });
  await tapControl("To-do");
  await tapControl("Time");

  await tapControl(/On a draft/);

  expect(await findControl("Save draft")).toBeOnTheScreen();
});
