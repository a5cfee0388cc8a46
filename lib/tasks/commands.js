import { assertRule } from "../../functions/domain/errors.js";
import { MAX_NAME_LENGTH } from "../../functions/domain/limits.js";
import { buildLinkChanges, removeRow, writeRow } from "../rowCommands.js";
import { runTransaction } from "../store/transaction.js";
import { selectUnbilledEntries } from "../timeEntries/billedEntries.js";
import { EMPTY_TASK } from "./schemas.js";

/** Updates the task `fields.id`, or creates one. Its unbilled time follows it to another mission. */
export function saveTask(context, fields) {
  return runTransaction(context, (transaction) => {
    const { state } = transaction;
    const isMissionDeleted = fields.missionId && !state.missions.get(fields.missionId);
    const validFields = isMissionDeleted ? { ...fields, missionId: null } : fields;
    const task = writeRow(transaction, "tasks", validFields, {
      ...EMPTY_TASK,
      done: false,
      doneAt: null,
    });
    const textLength = Math.max(task.title.length, task.project.length);
    assertRule(task.title !== "", "required");
    assertRule(textLength <= MAX_NAME_LENGTH, "textTooLong", { max: MAX_NAME_LENGTH });
    if (fields.id && task.missionId !== state.tasks.get(task.id).missionId) {
      for (const { id } of selectUnbilledEntries(state, "taskId", task.id)) {
        transaction.save("timeEntries", { id, missionId: task.missionId });
      }
    }
    return task;
  });
}

export function setTaskDone(context, taskId, done) {
  return runTransaction(context, (transaction) =>
    writeRow(transaction, "tasks", { id: taskId, done, doneAt: done ? transaction.now : null }),
  );
}

/** Deletes a task. Its time entries stay in its project, and take its title as their note. */
export function deleteTask(context, taskId) {
  return removeRow(context, "tasks", taskId, ({ timeEntries }, task) =>
    buildLinkChanges("timeEntries", timeEntries.findRows("taskId", taskId), (entry) => ({
      taskId: null,
      project: task.project,
      note: entry.note || task.title,
    })),
  );
}
