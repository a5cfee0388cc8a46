import { getInstant } from "../../functions/domain/wallClock.js";
import { selectTimeZone } from "../business/selectors.js";
import { sortAscending, sortDescending } from "../collections.js";
import { createSelector } from "../store/createSelector.js";
import { groupByProject, selectProject } from "./projects.js";

/** Sorts by due date, then in order of creation. Tasks without a due date come last. */
function sortByDueDate(tasks) {
  return sortAscending(tasks, (task) => `${task.dueDate ?? "none"} ${task.createdAt}`);
}

/** Returns the open tasks that are due on or before the calendar date `date`, the earliest first. */
export const selectDueTasks = createSelector(["tasks"], (tasks, date) =>
  sortByDueDate(tasks.findRows("done", false).filter(({ dueDate }) => dueDate && dueDate <= date)),
);

export const selectOpenTasks = createSelector(["tasks"], (tasks) =>
  sortByDueDate(tasks.findRows("done", false)),
);

/** Returns the done tasks, the most recently ticked first. */
export const selectDoneTasks = createSelector(["tasks"], (tasks) =>
  sortDescending(tasks.findRows("done", true), (task) => task.doneAt),
);

const selectGroupsSince = createSelector(
  ["tasks", "missions", "contacts"],
  (tasks, missions, contacts, today, timeZone) => {
    const minDoneAt = getInstant({ date: today }, timeZone);
    return groupByProject(
      sortByDueDate(tasks.rows.filter((task) => !task.done || task.doneAt >= minDoneAt)),
      (task) => selectProject({ missions, contacts }, task),
    );
  },
);

/** Returns `{ project, rows }` groups of the open tasks and of those ticked `today`. */
export function selectTaskGroups(state, today) {
  return selectGroupsSince(state, today, selectTimeZone(state));
}

/** Returns the tasks linked to a mission, the open ones first. */
export function selectMissionTasks(state, missionId) {
  const tasks = sortByDueDate(state.tasks.findRows("missionId", missionId));
  return sortAscending(tasks, (task) => Number(task.done));
}
