import { moveItem, sortAscending } from "../collections.js";
import { buildLinkChanges, getExistingRow, removeRow, writeRow } from "../rowCommands.js";
import { runTransaction } from "../store/transaction.js";
import { EMPTY_DELIVERABLE } from "./schemas.js";

/** Two phones can assign the same position, so the id breaks ties. */
function selectOrderedRows(state, table, missionId) {
  const rows = sortAscending(state[table].findRows("missionId", missionId), (row) => row.id);
  return sortAscending(rows, (row) => row.position);
}

export function selectPhases(state, missionId) {
  return selectOrderedRows(state, "phases", missionId);
}

/** Returns the deliverables of the phase `phaseId`. Null selects those without an existing phase. */
export function selectDeliverables(state, missionId, phaseId) {
  return selectOrderedRows(state, "deliverables", missionId).filter(
    (deliverable) => (state.phases.get(deliverable.phaseId)?.id ?? null) === phaseId,
  );
}

/** Counts a mission's steps: its deliverables, and the phases that have none. */
export function selectMissionProgress(state, missionId, today) {
  const deliverables = state.deliverables.findRows("missionId", missionId);
  const usedPhaseIds = new Set(deliverables.map(({ phaseId }) => phaseId));
  const phases = state.phases.findRows("missionId", missionId);
  const steps = [...deliverables, ...phases.filter(({ id }) => !usedPhaseIds.has(id))];
  return {
    stepCount: steps.length,
    doneCount: steps.filter(({ done }) => done).length,
    overdueCount: deliverables.filter((deliverable) => isPastDue(deliverable, today)).length,
  };
}

/** Tells whether a deliverable, a task or a follow-up is still open after its due date. */
export function isPastDue({ done, dueDate }, today) {
  return !done && Boolean(dueDate) && dueDate < today;
}

function savePlanRow(context, table, fields, defaults) {
  return runTransaction(context, (transaction) => {
    if (fields.id) return writeRow(transaction, table, fields);
    const mission = getExistingRow(transaction.state, "missions", fields.missionId);
    const lastRow = selectOrderedRows(transaction.state, table, mission.id).pop();
    const position = lastRow ? lastRow.position + 1 : 0;
    return writeRow(transaction, table, fields, { ...defaults, position, done: false });
  });
}

/** Updates the phase `fields.id`, or appends one to the mission `fields.missionId`. */
export function savePhase(context, fields) {
  return savePlanRow(context, "phases", fields);
}

/** Updates the deliverable `fields.id`, or appends one to the mission `fields.missionId`. */
export function saveDeliverable(context, fields) {
  return savePlanRow(context, "deliverables", fields, EMPTY_DELIVERABLE);
}

/** Moves a phase by `offset` positions: -1 is earlier, 1 is later. */
export function movePhase(context, phaseId, offset) {
  return runTransaction(context, (transaction) => {
    const phase = getExistingRow(transaction.state, "phases", phaseId);
    const phases = selectPhases(transaction.state, phase.missionId);
    const index = phases.indexOf(phase);
    moveItem(phases, index, Math.max(0, index + offset)).forEach(({ id }, position) =>
      transaction.save("phases", { id, position }),
    );
  });
}

/** Deletes a phase. Its deliverables stay in the mission. */
export function deletePhase(context, phaseId) {
  return removeRow(context, "phases", phaseId, ({ deliverables }) =>
    buildLinkChanges("deliverables", deliverables.findRows("phaseId", phaseId), () => ({
      phaseId: null,
    })),
  );
}

export function deleteDeliverable(context, deliverableId) {
  return removeRow(context, "deliverables", deliverableId);
}
