import { sumField } from "../../functions/domain/money.js";
import { getWallClock } from "../../functions/domain/wallClock.js";
import { selectTimeZone } from "../business/selectors.js";
import { sortDescending } from "../collections.js";
import { createSelector } from "../store/createSelector.js";
import { groupByProject, selectProject } from "../tasks/projects.js";
import { selectEntryInvoice } from "./billedEntries.js";
import { filterEntriesByPeriod, getIsoWeek } from "./periods.js";

function sortLatestFirst(entries) {
  return sortDescending(entries, ({ start, createdAt }) => `${start} ${createdAt}`);
}

const selectEntriesOfWeek = createSelector(["timeEntries"], (timeEntries, date, timeZone) =>
  sortLatestFirst(filterEntriesByPeriod(timeEntries.rows, getIsoWeek(date), timeZone)),
);

/** Returns the entries of the ISO week that contains the calendar date `date`, the latest first. */
export function selectWeekEntries(state, date) {
  return selectEntriesOfWeek(state, date, selectTimeZone(state));
}

export function selectMissionEntries(state, missionId) {
  return sortLatestFirst(state.timeEntries.findRows("missionId", missionId));
}

/** An entry follows its task from one project to another. */
function selectEntryProject(state, entry) {
  return selectProject(state, state.tasks.get(entry.taskId) ?? entry);
}

const selectProjectTotals = createSelector(
  ["tasks", "missions", "contacts"],
  (tasks, missions, contacts, entries) => {
    const tables = { tasks, missions, contacts };
    const totals = groupByProject(entries, (entry) => selectEntryProject(tables, entry)).map(
      ({ project, rows }) => ({ project, minutes: sumField(rows, "minutes") }),
    );
    return sortDescending(totals, ({ minutes }) => minutes);
  },
);

/** Returns `{ project, minutes }` totals for the week that contains `date`, the largest first. */
export function selectWeekTotals(state, date) {
  return selectProjectTotals(state, selectWeekEntries(state, date));
}

/** Returns what a list shows about `entry`. */
export function selectEntrySummary(state, entry) {
  return {
    date: getWallClock(entry.start, selectTimeZone(state)).date,
    taskTitle: state.tasks.get(entry.taskId)?.title ?? "",
    projectName: selectEntryProject(state, entry).name,
    invoice: selectEntryInvoice(state, entry.id),
  };
}
