import { groupItems, sortAscending } from "../collections.js";
import { selectContactName } from "../contacts/selectors.js";
import { normalizeText } from "../search.js";
import { createSelector } from "../store/createSelector.js";

export const NO_PROJECT_FIELDS = { project: "", missionId: null };

/**
 * Returns the `{ id, name, clientName, missionId }` project of a task or a time entry: its typed
 * `project`, ignoring case and accents, or else its mission. Without either, `name` is "".
 */
export function selectProject(state, { project, missionId }) {
  const mission = project ? undefined : state.missions.get(missionId);
  if (mission) {
    const clientName = selectContactName(state, mission.contactId);
    return { id: `mission:${missionId}`, name: mission.title, clientName, missionId };
  }
  const name = project ?? "";
  return { id: `project:${normalizeText(name)}`, name, clientName: "", missionId: null };
}

/** Inverse of `selectProject`: returns the fields that put a task in `project`. */
export function getProjectFields({ name, missionId }) {
  return { project: missionId ? "" : name, missionId };
}

/** Returns `{ project, rows }` groups by project name. Each group keeps the order of `rows`. */
export function groupByProject(rows, getProject) {
  const groups = [...groupItems(rows, (row) => getProject(row).id).values()].map((groupRows) => ({
    project: getProject(groupRows[0]),
    rows: groupRows,
  }));
  return sortAscending(groups, ({ project }) => `${normalizeText(project.name)}\n${project.id}`);
}

/** Returns the project names typed on any task. */
export const selectProjectNames = createSelector(["tasks"], (tasks) => {
  const names = new Set(tasks.rows.map((task) => task.project).filter(Boolean));
  return sortAscending([...names], normalizeText);
});

/** Returns the projects that have an open task, and the missions that are not done. */
export const selectCurrentProjects = createSelector(
  ["tasks", "missions", "contacts"],
  (tasks, missions, contacts) => {
    const openTasks = tasks.rows.filter((task) => !task.done);
    const missionLinks = missions.rows
      .filter((mission) => mission.status !== "done")
      .map((mission) => ({ missionId: mission.id }));
    const getProject = (row) => selectProject({ missions, contacts }, row);
    return groupByProject([...openTasks, ...missionLinks], getProject)
      .map(({ project }) => project)
      .filter(({ name }) => name !== "");
  },
);
