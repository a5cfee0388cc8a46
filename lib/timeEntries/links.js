/** Returns an entry's references, without those to deleted rows. A task imposes its mission. */
export function resolveEntryLinks({ tasks, missions }, { taskId, missionId, project }) {
  const task = tasks.get(taskId);
  return {
    taskId: task?.id ?? null,
    missionId: missions.get(task ? task.missionId : missionId)?.id ?? null,
    project: task?.project ?? project ?? "",
  };
}

/** Returns the id of the task, else of the mission, that time is logged to. */
export function getTargetId({ taskId, missionId }) {
  return taskId ?? missionId;
}

/** Returns the title of the task `taskId`, else of the mission `missionId`, else "". */
export function selectTargetTitle({ tasks, missions }, taskId, missionId) {
  return (tasks.get(taskId) ?? missions.get(missionId))?.title ?? "";
}
