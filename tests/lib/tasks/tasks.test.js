import assert from "node:assert/strict";
import { test } from "node:test";

import { deleteMission } from "../../../lib/missions/commands.js";
import { selectMissionFigures } from "../../../lib/missions/figures.js";
import { deleteTask, saveTask, setTaskDone } from "../../../lib/tasks/commands.js";
import { selectDueTasks, selectTaskGroups } from "../../../lib/tasks/selectors.js";
import { createTestAccount, listRows } from "../../support/accounts.js";
import { runSelector } from "../../support/finance.js";
import { createMission, invoiceAllTime, logTime } from "../../support/work.js";

function listGroupSizes(context, today) {
  return runSelector(context, selectTaskGroups, today).map(({ rows }) => rows.length);
}

test("groups project names that differ by case or accents", async () => {
  const context = await createTestAccount();
  for (const project of ["Été", "ete", "Hiver"])
    await saveTask(context, { title: "Relire", project });

  assert.deepEqual(listGroupSizes(context, "2027-01-08"), [2, 1]);
});

test("keeps two missions with the same title apart", async () => {
  const context = await createTestAccount();
  for (const { id: missionId } of [await createMission(context), await createMission(context)]) {
    await saveTask(context, { title: "Relire", missionId });
  }

  assert.deepEqual(listGroupSizes(context, "2027-01-08"), [1, 1]);
});

test("a ticked task stays in its project until the end of the day", async () => {
  const context = await createTestAccount();
  await setTaskDone(context, (await saveTask(context, { title: "Relire" })).id, true);

  assert.deepEqual(listGroupSizes(context, "2027-01-08"), [1]);
  assert.deepEqual(listGroupSizes(context, "2027-01-09"), []);
});

test("due tasks are the open ones due by the date, the earliest first", async () => {
  const context = await createTestAccount();
  for (const dueDate of ["2027-01-08", "2027-01-09", null, "2026-12-30"])
    await saveTask(context, { title: "Relire", dueDate });
  await saveTask(context, { title: "Relire", dueDate: "2027-01-01", done: true });

  const dueDates = runSelector(context, selectDueTasks, "2027-01-08").map((task) => task.dueDate);

  assert.deepEqual(dueDates, ["2026-12-30", "2027-01-08"]);
});

test("deleting a task keeps its time, with its project, mission and title", async () => {
  const context = await createTestAccount();
  const mission = await createMission(context);
  const task = await saveTask(context, {
    title: "Relire",
    project: "Rapports",
    missionId: mission.id,
  });
  await logTime(context, 25, { taskId: task.id });

  await deleteTask(context, task.id);

  const [{ taskId, missionId, project, note }] = listRows(context, "timeEntries");
  assert.deepEqual(
    { taskId, missionId, project, note },
    { taskId: null, missionId: mission.id, project: "Rapports", note: "Relire" },
  );
});

test("only unbilled time follows a task to another mission", async () => {
  const context = await createTestAccount();
  const [firstMission, secondMission] = [
    await createMission(context),
    await createMission(context),
  ];
  const task = await saveTask(context, { title: "Relire", missionId: firstMission.id });
  await logTime(context, 60, { taskId: task.id });
  await invoiceAllTime(context, firstMission);
  await logTime(context, 25, { taskId: task.id });

  await saveTask(context, { id: task.id, missionId: secondMission.id });

  assert.equal(runSelector(context, selectMissionFigures, firstMission).minutes, 60);
  assert.equal(runSelector(context, selectMissionFigures, secondMission).minutes, 25);
});

test("an edit of a deleted task is refused instead of creating a partial row", async () => {
  const context = await createTestAccount();
  const task = await saveTask(context, { title: "Relire" });
  await deleteTask(context, task.id);

  await assert.rejects(saveTask(context, { id: task.id, dueDate: "2027-01-09" }), {
    code: "rowDeleted",
  });
});

test("a task added to a mission that was just deleted has no link", async () => {
  const context = await createTestAccount();
  const { id: missionId } = await createMission(context);
  await deleteMission(context, missionId);

  assert.equal((await saveTask(context, { title: "Relire", missionId })).missionId, null);
});
