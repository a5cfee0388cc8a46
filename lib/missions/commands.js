import { assertRule } from "../../functions/domain/errors.js";
import { selectIsEditable } from "../documents/drafts.js";
import { buildLinkChanges, removeRow, writeRow } from "../rowCommands.js";
import { runTransaction } from "../store/transaction.js";
import { EMPTY_MISSION } from "./schemas.js";
import { selectLinkableQuotes } from "./selectors.js";

/** Updates the mission `fields.id`, or creates one. A linked quote fixes the quote and the client. */
export function saveMission(context, fields) {
  return runTransaction(context, (transaction) => {
    const { state } = transaction;
    const storedMission = state.missions.get(fields.id);
    const mission = writeRow(transaction, "missions", fields, EMPTY_MISSION);
    const { quoteId, contactId } = mission;
    if (storedMission?.quoteId) {
      const isUnchanged =
        quoteId === storedMission.quoteId && contactId === storedMission.contactId;
      assertRule(isUnchanged, "missionQuoteFixed");
    } else if (quoteId) {
      const isLinkable = selectLinkableQuotes(state, contactId).some(({ id }) => id === quoteId);
      assertRule(isLinkable, "quoteNotLinkable");
    }
    return mission;
  });
}

function listMissionLinkChanges(state, mission) {
  const findLinkedRows = (table) => state[table].findRows("missionId", mission.id);
  const buildChanges = (table, getFields) =>
    buildLinkChanges(table, findLinkedRows(table), getFields);
  const clearLink = () => ({ missionId: null });
  const moveToProject = (row) => ({ missionId: null, project: row.project || mission.title });
  const drafts = findLinkedRows("documents").filter(({ id }) => selectIsEditable(state, id));
  return [
    ...buildChanges("timeEntries", moveToProject),
    ...buildChanges("tasks", moveToProject),
    ...buildChanges("events", clearLink),
    ...buildLinkChanges("documents", drafts, clearLink),
    ...buildChanges("deliverables", () => null),
    ...buildChanges("phases", () => null),
  ];
}

/** Deletes a mission and its plan. Its tasks and time move to a project named after it. */
export function deleteMission(context, missionId) {
  return removeRow(context, "missions", missionId, listMissionLinkChanges);
}
