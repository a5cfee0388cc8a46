import { removeRow, writeRow } from "../rowCommands.js";
import { runTransaction } from "../store/transaction.js";

/** Updates the follow-up `fields.id`, or creates one from `{ contactId, dueDate, note }`. */
export function saveFollowUp(context, fields) {
  return runTransaction(context, (transaction) =>
    writeRow(transaction, "followUps", fields, { note: "", done: false }),
  );
}

export function deleteFollowUp(context, followUpId) {
  return removeRow(context, "followUps", followUpId);
}
