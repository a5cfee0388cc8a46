import { selectMissionOptions } from "../missions/options.js";
import { normalizeText } from "../search.js";
import { createSelector } from "../store/createSelector.js";
import { selectProject } from "../tasks/projects.js";
import { selectOpenTasks } from "../tasks/selectors.js";
import { resolveEntryLinks } from "./links.js";

/** Returns the picker options of what time can be logged to: the open tasks, then the missions. */
export const selectTargetOptions = createSelector(
  ["tasks", "missions", "contacts", "documents"],
  (tasks, missions, contacts, documents) => {
    const tables = { tasks, missions, contacts, documents };
    const taskOptions = selectOpenTasks(tables).map((task) => {
      const { name, clientName } = selectProject(tables, task);
      return {
        value: task.id,
        label: task.title,
        subtitle: [name, clientName].filter(Boolean).join(" · "),
        searchText: normalizeText(`${task.title} ${name} ${clientName}`),
      };
    });
    return [...taskOptions, ...selectMissionOptions(tables)];
  },
);

/** Returns the `{ taskId, missionId, project }` for the `value` of a target option, or for null. */
export function selectTargetLinks(state, value) {
  return resolveEntryLinks(state, { taskId: value, missionId: value });
}
